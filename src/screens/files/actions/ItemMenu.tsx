import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CopyIcon from 'lucide-react-native/icons/copy';
import FlagIcon from 'lucide-react-native/icons/flag';
import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileName, type Document, type ParseStatus } from '../../../store/database/documentRepository';
import { duplicateDocument } from '../../../store/files/duplicateDocument';
import type { LibraryItem } from '../../../store/files/folderListing';
import { resetFailures } from '../../../store/pages/documentStatus';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useShowToast } from '../../components/ToastProvider';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { useReportProblem, useShareDocument } from '../../share/ShareRequestProvider';
import { describeChangeError } from './describeChangeError';
import type { ItemAction } from './ItemAction';
import { ItemMenuHeader } from './ItemMenuHeader';

const REPORTABLE_STATUSES: ParseStatus[] = ['partial', 'unsupported', 'failed'];

interface ItemMenuProps {
  /** Undefined while the menu is closed. */
  item: LibraryItem | undefined;
  onClose(): void;
  onAction(action: ItemAction): void;
  onSelect(item: LibraryItem): void;
  onShowInFolder(item: LibraryItem): void;
}

export function ItemMenu({ item: menuItem, onClose, onAction, onSelect, onShowInFolder }: ItemMenuProps): ReactElement {
  const { t } = useTranslation(['files', 'share', 'common']);
  const store = useAppStore();
  const showToast = useShowToast();
  const shareDocument = useShareDocument();
  const openDocument = useOpenDocument();
  const reportProblem = useReportProblem();

  async function createCopy(documentId: string): Promise<void> {
    try {
      showToast(t('duplicated', { name: getFileName(await duplicateDocument(store, documentId)) }));
    } catch (error) {
      showToast(describeChangeError(t, error));
    }
  }

  function retryDocument(document: Document): void {
    resetFailures(store, document.id).then(
      () => openDocument(document),
      (error: unknown) => showToast(describeChangeError(t, error)),
    );
  }

  function listActions(item: LibraryItem): SheetAction[] {
    const isReportable = item.type === 'document' && REPORTABLE_STATUSES.includes(item.parseStatus);
    const actions = [
      item.type === 'document' &&
        item.parseStatus === 'failed' && {
          label: t('menu.retry'),
          icon: RotateCwIcon,
          onPress: () => retryDocument(item),
        },
      item.type === 'document' && { label: t('common:share'), icon: ShareIcon, onPress: () => shareDocument(item) },
      isReportable && { label: t('share:report.title'), icon: FlagIcon, onPress: () => reportProblem(item) },
      item.location !== undefined && {
        label: t('menu.showInFolder'),
        icon: FolderOpenIcon,
        onPress: () => onShowInFolder(item),
      },
      { label: t('menu.rename'), icon: PencilIcon, onPress: () => onAction({ type: 'rename', item }) },
      { label: t('menu.move'), icon: FolderInputIcon, onPress: () => onAction({ type: 'move', items: [item] }) },
      item.type === 'document' && { label: t('menu.duplicate'), icon: CopyIcon, onPress: () => createCopy(item.id) },
      { label: t('menu.select'), icon: CircleCheckIcon, onPress: () => onSelect(item) },
      {
        label: t('common:delete'),
        icon: TrashIcon,
        isDestructive: true,
        onPress: () => onAction({ type: 'delete', items: [item] }),
      },
    ];
    return actions.filter(action => action !== false);
  }

  return (
    <ActionSheet isOpen={menuItem !== undefined} onClose={onClose} actions={menuItem ? listActions(menuItem) : []}>
      {menuItem && <ItemMenuHeader item={menuItem} />}
    </ActionSheet>
  );
}
