import CircleXIcon from 'lucide-react-native/icons/circle-x';
import FolderPlusIcon from 'lucide-react-native/icons/folder-plus';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import ListIcon from 'lucide-react-native/icons/list';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { TabHeader } from '../components/TabHeader';
import { TextField } from '../components/TextField';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { ImportButton } from './ImportButton';
import type { FileBrowser } from './useFileBrowser';
import { useFilesLayout } from './useFilesLayout';

const LAYOUT_ICONS = { grid: LayoutGridIcon, list: ListIcon };

interface FilesHeaderProps {
  browser: FileBrowser;
  onCreateFolder(): void;
}

export function FilesHeader({ browser, onCreateFolder }: FilesHeaderProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { screenPadding, isNarrow } = useScreenLayout();
  const { hasSingleRowHeader, listLayout, setListLayout } = useFilesLayout();
  const { folderId, searchText, setSearchText, isLibraryEmpty } = browser;
  const otherLayout = listLayout === 'list' ? 'grid' : 'list';

  const searchField = !isLibraryEmpty && (
    <TextField
      label={t('search.label')}
      placeholder={t(isNarrow ? 'search.shortLabel' : 'search.label')}
      icon={SearchIcon}
      value={searchText}
      onChangeText={setSearchText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      disableFullscreenUI
      trailing={
        searchText !== '' && (
          <IconButton
            icon={CircleXIcon}
            iconSize={20}
            color="onSurfaceVariant"
            feedback="opacity"
            label={t('search.clear')}
            onPress={() => setSearchText('')}
            style={styles.clearButton}
          />
        )
      }
      style={hasSingleRowHeader ? styles.inlineSearchField : screenPadding}
    />
  );

  return (
    <>
      <TabHeader title={t('common:tabs.files')}>
        {hasSingleRowHeader && searchField}
        <View style={styles.iconButtons}>
          <IconButton icon={FolderPlusIcon} label={t('newFolder')} onPress={onCreateFolder} />
          {!isLibraryEmpty && (
            <IconButton
              icon={LAYOUT_ICONS[otherLayout]}
              label={t(`showLayout.${otherLayout}`)}
              onPress={() => setListLayout(otherLayout)}
            />
          )}
        </View>
        {hasSingleRowHeader && !isLibraryEmpty && <ImportButton folderId={folderId} style={styles.importButton} />}
      </TabHeader>
      {!hasSingleRowHeader && searchField}
    </>
  );
}

// The negative margins align an icon, instead of its larger touch target, with the edge.
const styles = StyleSheet.create({
  inlineSearchField: { flex: 3, maxWidth: 360, marginRight: 12 },
  clearButton: { marginVertical: -2, marginRight: -11 },
  iconButtons: { flexDirection: 'row', marginRight: -10 },
  importButton: { minHeight: MIN_TOUCH_TARGET, marginLeft: 22, paddingHorizontal: 20 },
});
