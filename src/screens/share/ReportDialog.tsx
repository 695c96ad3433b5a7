import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileName, type Document } from '../../store/database/documentRepository';
import { reportProblem } from '../../store/share/reportProblem';
import { isStorageFullError } from '../../store/storage/freeStorage';
import { Card } from '../components/Card';
import { Dialog } from '../components/Dialog';
import { ListRow } from '../components/ListRow';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import { DocumentThumbnail } from '../thumbnails/DocumentThumbnail';

interface ReportDialogProps {
  document: Document;
  pageIndex: number | undefined;
}

/** Says that the file will be attached, and then opens the mail draft. It is open when it mounts. */
export function ReportDialog({ document, pageIndex }: ReportDialogProps): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const store = useAppStore();
  const showToast = useShowToast();
  const { formatSize } = useLocaleFormatter();
  const [isOpen, setIsOpen] = useState(true);
  const { supportAddress } = store.services;
  const fileName = getFileName(document);

  function openDraft(): void {
    setIsOpen(false);
    // The system's share sheet, which replaces a missing mail account, has no field for a recipient.
    const addressLine = supportAddress ? t('report.addressLine', { supportAddress }) : '';
    reportProblem(store, {
      documentId: document.id,
      pageIndex,
      subject: t('report.subject', { fileName }),
      introduction: addressLine + t('report.introduction'),
    }).catch((error: unknown) => {
      const message = t(isStorageFullError(error) ? 'report.storageFull' : 'report.failed');
      showToast(message, { label: t('common:retry'), onPress: openDraft });
    });
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={t('report.title')}
      message={t('report.message')}
      actions={[
        { label: t('common:cancel'), variant: 'tonal', onPress: () => setIsOpen(false) },
        { label: t('report.writeEmail'), onPress: openDraft },
      ]}
    >
      <Card>
        <ListRow
          title={fileName}
          subtitle={formatSize(document.sizeBytes)}
          leading={<DocumentThumbnail document={document} width={56} height={40} />}
        />
      </Card>
    </Dialog>
  );
}
