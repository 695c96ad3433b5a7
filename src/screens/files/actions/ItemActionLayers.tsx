import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../store/database/folderRepository';
import { deleteItems } from '../../../store/files/deleteItems';
import { getParentFolderId } from '../../../store/files/folderListing';
import { moveItems } from '../../../store/files/moveItems';
import { useShowToast } from '../../components/ToastProvider';
import { useAppStore } from '../../hooks/useAppStore';
import type { FileBrowser } from '../useFileBrowser';
import type { Selection } from '../useSelection';
import { DeleteDialog } from './DeleteDialog';
import { describeChangeError } from './describeChangeError';
import type { ItemAction } from './ItemAction';
import { ItemMenu } from './ItemMenu';
import { MoveSheet } from './MoveSheet';
import { NewFolderDialog } from './NewFolderDialog';
import { RenameDialog } from './RenameDialog';

interface ItemActionLayersProps {
  action: ItemAction | undefined;
  onChange(action: ItemAction | undefined): void;
  browser: FileBrowser;
  selection: Selection;
}

/** Shows the sheet or dialog of `action`, and carries out what the user confirms there. */
export function ItemActionLayers({ action, onChange, browser, selection }: ItemActionLayersProps): ReactElement {
  const { t } = useTranslation('files');
  const store = useAppStore();
  const showToast = useShowToast();
  const closeLayer = (): void => onChange(undefined);

  /** After a failure the selection stays, so that the user can try again. */
  async function applyChange(change: () => Promise<void>): Promise<void> {
    closeLayer();
    try {
      await change();
      selection.endSelection();
    } catch (error) {
      showToast(describeChangeError(t, error));
    }
  }

  async function moveToFolder(itemIds: string[], destination: Folder | undefined): Promise<void> {
    const destinationId = destination?.id ?? null;
    await moveItems(store, itemIds, destinationId);
    showToast(t('move.done', { folderName: destination?.name ?? t('allFiles') }), {
      label: t('move.show'),
      onPress: () => browser.openFolder(destinationId),
    });
  }

  function leaveAndDelete(itemIds: string[]): Promise<void> {
    const deletedAncestor = browser.path.find(({ id }) => itemIds.includes(id));
    if (deletedAncestor) browser.openFolder(deletedAncestor.parentId);
    return deleteItems(store, itemIds);
  }

  return (
    <>
      <ItemMenu
        item={action?.type === 'menu' ? action.item : undefined}
        onClose={closeLayer}
        onAction={onChange}
        onSelect={item => selection.toggleItem(item.id)}
        onShowInFolder={item => browser.openFolder(getParentFolderId(item))}
      />
      <NewFolderDialog isOpen={action?.type === 'createFolder'} parentId={browser.folderId} onClose={closeLayer} />
      <RenameDialog item={action?.type === 'rename' ? action.item : undefined} onClose={closeLayer} />
      <MoveSheet
        items={action?.type === 'move' ? action.items : []}
        onClose={closeLayer}
        onConfirm={(itemIds, destination) => applyChange(() => moveToFolder(itemIds, destination))}
      />
      <DeleteDialog
        items={action?.type === 'delete' ? action.items : []}
        onClose={closeLayer}
        onConfirm={itemIds => applyChange(() => leaveAndDelete(itemIds))}
      />
    </>
  );
}
