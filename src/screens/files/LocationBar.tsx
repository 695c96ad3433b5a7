import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { Breadcrumb } from './Breadcrumb';
import { useItemControls } from './list/ItemControls';
import { SortButton } from './SortButton';
import type { FileBrowser } from './useFileBrowser';

/** Says what the list below it holds, and how that is sorted. */
export function LocationBar({ browser }: { browser: FileBrowser }): ReactElement | null {
  const { t } = useTranslation('files');
  const { screenPadding } = useScreenLayout();
  const { showMenu } = useItemControls();
  const { path, itemCount, isSearching, isLibraryEmpty, openFolder } = browser;
  const folder = path.at(-1);
  const resultCountText = isSearching ? t('search.resultCount', { count: itemCount }) : undefined;
  useAnnouncement(resultCountText);

  if (isLibraryEmpty || (isSearching && itemCount === 0)) return null;
  return (
    <View style={[styles.bar, screenPadding]}>
      {isSearching ? (
        <AppText variant="labelStrong" style={styles.resultCount}>
          {resultCountText}
        </AppText>
      ) : (
        <Breadcrumb
          path={path}
          onOpenFolder={openFolder}
          onShowMenu={folder && (() => showMenu({ ...folder, type: 'folder', itemCount }))}
        />
      )}
      {itemCount > 0 && <SortButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  resultCount: { flex: 1, paddingLeft: 4 },
});
