import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../store/database/folderRepository';
import { createFolder } from '../../../store/files/nameItems';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { useAppStore } from '../../hooks/useAppStore';
import { describeChangeError } from './describeChangeError';

interface NewFolderDialogProps {
  isOpen: boolean;
  parentId: string | null;
  onClose(): void;
  onCreate?(folder: Folder): void;
}

export function NewFolderDialog({ isOpen, parentId, onClose, onCreate }: NewFolderDialogProps): ReactElement {
  const { t } = useTranslation('files');
  const store = useAppStore();
  return (
    <TextPromptDialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('newFolder')}
      submitLabel={t('name.create')}
      fieldProps={{ label: t('name.label'), placeholder: t('name.label') }}
      onSubmit={text => createFolder(store, parentId, text).then(onCreate)}
      describeError={error => describeChangeError(t, error)}
    />
  );
}
