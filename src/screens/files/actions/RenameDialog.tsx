import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredItem } from '../../../store/files/folderListing';
import { renameDocument, renameFolder } from '../../../store/files/nameItems';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { useAppStore } from '../../hooks/useAppStore';
import { describeChangeError } from './describeChangeError';

interface RenameDialogProps {
  /** Undefined while the dialog is closed. */
  item: StoredItem | undefined;
  onClose(): void;
}

export function RenameDialog({ item, onClose }: RenameDialogProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const store = useAppStore();
  const renameItem = item?.type === 'folder' ? renameFolder : renameDocument;
  return (
    <TextPromptDialog
      isOpen={item !== undefined}
      onClose={onClose}
      title={t(`name.renameTitle.${item?.type ?? 'document'}`)}
      initialText={item?.name}
      submitLabel={t('common:save')}
      fieldProps={{ label: t('name.label'), placeholder: t('name.label') }}
      onSubmit={async text => item && renameItem(store, item.id, text)}
      describeError={error => describeChangeError(t, error)}
    />
  );
}
