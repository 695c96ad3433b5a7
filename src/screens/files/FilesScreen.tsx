import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { canOpenDocument } from '../../store/database/documentRepository';
import type { LibraryItem } from '../../store/files/folderListing';
import { useBackButton } from '../hooks/useBackButton';
import { useOpenDocument } from '../hooks/useOpenDocument';
import { UploadBanner } from '../upload/UploadBanner';
import type { ItemAction } from './actions/ItemAction';
import { ItemActionLayers } from './actions/ItemActionLayers';
import { FilesContent } from './FilesContent';
import { FilesHeader } from './FilesHeader';
import { ItemControlsContext, type ItemControls } from './list/ItemControls';
import { LocationBar } from './LocationBar';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { useFileBrowser } from './useFileBrowser';
import { useSelection } from './useSelection';

export function FilesScreen(): ReactElement {
  const isFocused = useIsFocused();
  const openDocument = useOpenDocument();
  const browser = useFileBrowser();
  const selection = useSelection(browser.items);
  const [action, setAction] = useState<ItemAction>();

  useBackButton(
    isFocused && (selection.isActive || browser.canGoBack),
    selection.isActive ? selection.endSelection : browser.goBack,
  );

  function startAction(nextAction: ItemAction): void {
    Keyboard.dismiss();
    setAction(nextAction);
  }

  function openItem(item: LibraryItem): void {
    Keyboard.dismiss();
    if (item.type === 'folder') browser.openFolder(item.id);
    else if (canOpenDocument(item)) openDocument(item, item.textMatch?.searchText);
    else setAction({ type: 'menu', item });
  }

  const itemControls: ItemControls = { selection, openItem, showMenu: item => startAction({ type: 'menu', item }) };

  return (
    <ItemControlsContext value={itemControls}>
      <View style={styles.screen}>
        {selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <>
            <FilesHeader browser={browser} onCreateFolder={() => startAction({ type: 'createFolder' })} />
            <LocationBar browser={browser} />
          </>
        )}
        <FilesContent browser={browser} />
        {selection.isActive ? <SelectionBar items={selection.items} onAction={startAction} /> : <UploadBanner />}
        <ItemActionLayers action={action} onChange={setAction} browser={browser} selection={selection} />
      </View>
    </ItemControlsContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
