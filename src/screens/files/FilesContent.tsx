import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ErrorState } from '../components/ErrorState';
import { IconTile } from '../components/IconTile';
import { LoadingState } from '../components/LoadingState';
import { MessageState } from '../components/MessageState';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { SHADOWS } from '../theme/tokens';
import { EmptyLibrary } from './empty/EmptyLibrary';
import { ImportButton } from './ImportButton';
import { useItemControls } from './list/ItemControls';
import { ItemList } from './list/ItemList';
import type { FileBrowser } from './useFileBrowser';
import { useFilesLayout } from './useFilesLayout';

const BOTTOM_MARGIN = 16;
const FLOATING_BUTTON_HEIGHT = 54;

/** The list of a folder or a search, or the state that says why there is none. */
export function FilesContent({ browser }: { browser: FileBrowser }): ReactElement {
  const { t } = useTranslation('files');
  const { screenPadding } = useScreenLayout();
  const { hasSingleRowHeader, listLayout } = useFilesLayout();
  const { selection } = useItemControls();
  const { folderId, path, listing, items, isSearching, searchText } = browser;

  if (browser.hasFailed) {
    return (
      <ErrorState title={t('loadFailed.title')} message={t('loadFailed.message')} onRetry={browser.reloadListing} />
    );
  }
  if (listing === undefined) return <LoadingState message={t('loading')} />;
  if (browser.isLibraryEmpty) return <EmptyLibrary />;
  if (items.length === 0 && isSearching) {
    return (
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <MessageState
          graphic={<IconTile icon={SearchXIcon} size={64} />}
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage', { searchText: searchText.trim() })}
        />
      </KeyboardAvoidingView>
    );
  }
  if (items.length === 0) {
    return (
      <MessageState
        graphic={<IconTile icon={FolderOpenIcon} size={64} />}
        title={t('emptyFolder.title')}
        message={t('emptyFolder.message')}
      >
        {hasSingleRowHeader ? undefined : <ImportButton folderId={folderId} />}
      </MessageState>
    );
  }

  const hasFloatingButton = !hasSingleRowHeader && !isSearching && !selection.isActive;
  return (
    <View style={styles.content}>
      <ItemList
        // Another folder starts at its top.
        key={isSearching ? 'search' : path.at(-1)?.id}
        listing={listing}
        layout={listLayout}
        paddingBottom={hasFloatingButton ? FLOATING_BUTTON_HEIGHT + 2 * BOTTOM_MARGIN : BOTTOM_MARGIN}
        onEndReached={browser.loadMoreItems}
      />
      {hasFloatingButton && (
        <ImportButton folderId={folderId} style={[styles.floatingButton, { right: screenPadding.paddingRight }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  floatingButton: {
    position: 'absolute',
    bottom: BOTTOM_MARGIN,
    minHeight: FLOATING_BUTTON_HEIGHT,
    paddingHorizontal: 22,
    borderRadius: 18,
    boxShadow: SHADOWS.floating,
  },
});
