import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { canOpenDocument } from '../../store/database/documentRepository';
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

  const isSelectionLoading = selection.isActive && browser.items.length < browser.itemCount;
  const loadAllItems = useEffectEvent(browser.loadAllItems);
  useEffect(() => {
    if (isSelectionLoading) loadAllItems();
  }, [isSelectionLoading]);

  const startAction = useCallback((nextAction: ItemAction) => {
    Keyboard.dismiss();
    setAction(nextAction);
  }, []);

  // Every row reads this object, so a new one would render all rows for each key that is typed into the search field.
  const { openFolder } = browser;
  const itemControls = useMemo(
    (): ItemControls => ({
      selection,
      openItem(item): void {
        Keyboard.dismiss();
        if (item.type === 'folder') openFolder(item.id);
        else if (canOpenDocument(item)) openDocument(item, item.textMatch?.searchText);
        else setAction({ type: 'menu', item });
      },
      showMenu: item => startAction({ type: 'menu', item }),
    }),
    [selection, openFolder, openDocument, startAction],
  );

  return (
    <ItemControlsContext value={itemControls}>
      <View style={styles.screen}>
        {selection.isActive ? (
          <SelectionHeader selection={selection} isLoading={isSelectionLoading} />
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
