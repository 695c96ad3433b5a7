import { useQuery } from '@tanstack/react-query';
import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileName, type Document } from '../../../store/database/documentRepository';
import type { Folder } from '../../../store/database/folderRepository';
import type { StoredItem } from '../../../store/files/folderListing';
import { getFolderPathQuery } from '../../../store/files/libraryQueries';
import { moveItems } from '../../../store/files/moveItems';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useShowToast } from '../../components/ToastProvider';
import { useAppStore } from '../../hooks/useAppStore';
import { describeChangeError } from './describeChangeError';
import { MoveSheet } from './MoveSheet';
import { RenameDialog } from './RenameDialog';

interface OpenDocumentMenuProps {
  document: Document;
  isOpen: boolean;
  onClose(): void;
  /** The screen's own actions, above and below Rename and Move. */
  leadingActions?: SheetAction[];
  trailingActions?: SheetAction[];
}

/** The menu of the document on screen. It names the document's folder, and renames or moves it without leaving. */
export function OpenDocumentMenu(props: OpenDocumentMenuProps): ReactElement {
  const { document, isOpen, onClose, leadingActions = [], trailingActions = [] } = props;
  const { t } = useTranslation('files');
  const store = useAppStore();
  const showToast = useShowToast();
  const { data: folderPath } = useQuery(getFolderPathQuery(store, document.folderId));
  const [actionType, setActionType] = useState<'rename' | 'move'>();
  const endAction = (): void => setActionType(undefined);
  const item: StoredItem = { ...document, type: 'document' };

  function moveToFolder(itemIds: string[], destination: Folder | undefined): void {
    endAction();
    moveItems(store, itemIds, destination?.id ?? null).then(
      () => showToast(t('move.done', { folderName: destination?.name ?? t('allFiles') })),
      (error: unknown) => showToast(describeChangeError(t, error)),
    );
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={getFileName(document)}
        subtitle={folderPath && t('menu.location', { folderName: folderPath.at(-1)?.name ?? t('allFiles') })}
        actions={[
          ...leadingActions,
          { label: t('menu.rename'), icon: PencilIcon, onPress: () => setActionType('rename') },
          { label: t('menu.move'), icon: FolderInputIcon, onPress: () => setActionType('move') },
          ...trailingActions,
        ]}
      />
      <RenameDialog item={actionType === 'rename' ? item : undefined} onClose={endAction} />
      <MoveSheet items={actionType === 'move' ? [item] : []} onClose={endAction} onConfirm={moveToFolder} />
    </>
  );
}
