import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeletionSummaryQuery, type DeletionSummary } from '../../../store/files/deleteItems';
import { getItemName, type LibraryItem } from '../../../store/files/folderListing';
import { Dialog } from '../../components/Dialog';
import { useAppStore } from '../../hooks/useAppStore';

function describeDeletion(t: TFunction<['files', 'common']>, summary: DeletionSummary): string {
  const counts = [
    ['folderCount', summary.folderCount],
    ['documentCount', summary.documentCount],
    ['common:annotationCount', summary.annotationCount],
    ['unsentUploadCount', summary.unsentUploadCount],
  ] as const;
  const contents = counts.filter(([, count]) => count > 0).map(([key, count]) => t(key, { count }));
  const sentences = [
    contents.length > 0 && t('delete.contents', { contents: contents.join(', ') }),
    summary.keptPdfCount > 0 && t('delete.keptPdfs', { count: summary.keptPdfCount }),
    t('delete.permanent'),
  ];
  return sentences.filter(Boolean).join(' ');
}

interface DeleteDialogProps {
  /** Empty while the dialog is closed. */
  items: LibraryItem[];
  onClose(): void;
  onConfirm(itemIds: string[]): void;
}

export function DeleteDialog({ items, onClose, onConfirm }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const itemIds = items.map(({ id }) => id);
  const { data: summary, isPending } = useQuery({
    ...getDeletionSummaryQuery(useAppStore(), itemIds),
    enabled: items.length > 0,
  });
  return (
    <Dialog
      isOpen={items.length > 0 && !isPending}
      onClose={onClose}
      title={t('delete.title', { count: items.length, name: items[0] && getItemName(items[0]) })}
      message={summary ? describeDeletion(t, summary) : t('delete.permanent')}
      actions={[
        { label: t('common:cancel'), variant: 'tonal', onPress: onClose },
        { label: t('common:delete'), variant: 'destructive', onPress: () => onConfirm(itemIds) },
      ]}
    />
  );
}
