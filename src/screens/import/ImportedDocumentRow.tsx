import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { canOpenDocument, getFileName, type Document } from '../../store/database/documentRepository';
import { isEntryFinished } from '../../store/import/ImportQueue';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { ProgressBar } from '../components/ProgressBar';
import { TextButton } from '../components/TextButton';
import { useDrawingProgress } from '../files/useDrawingProgress';
import { useAppStore } from '../hooks/useAppStore';
import { useDocument } from '../hooks/useDocument';
import { useReportProblem } from '../share/ShareRequestProvider';
import { DocumentThumbnail } from '../thumbnails/DocumentThumbnail';
import { useOpenImportedDocument } from './useOpenImportedDocument';

export const LEADING_SIZE = 44;

interface ImportedDocumentRowProps {
  /** The row as it was when the import ended. Its status changes while the other pages are drawn. */
  importedDocument: Document;
  isExisting: boolean;
}

export function ImportedDocumentRow({ importedDocument, isExisting }: ImportedDocumentRowProps): ReactElement {
  const { t } = useTranslation(['fileImport', 'fileProblems', 'share', 'common']);
  const { imports } = useAppStore();
  const openDocument = useOpenImportedDocument();
  const reportProblem = useReportProblem();
  const document = useDocument(importedDocument.id) ?? importedDocument;
  const progress = useDrawingProgress(document.id);
  const isQueueFinished = useStore(imports.entries, entries => entries.every(isEntryFinished));
  const title = getFileName(document);

  if (!canOpenDocument(document)) {
    const tone = document.parseStatus === 'unsupported' ? 'warning' : 'error';
    return (
      <ListRow
        title={title}
        subtitle={t(`fileProblems:${document.parseError ?? 'unexpectedError'}`)}
        subtitleColor={tone}
        leading={<IconTile icon={FileXIcon} tone={tone} size={LEADING_SIZE} />}
      >
        <TextButton
          label={t('share:report.title')}
          onPress={() => reportProblem(document)}
          style={styles.reportButton}
        />
      </ListRow>
    );
  }

  const result =
    document.pageCount === null ? t('status.imported') : t('common:pageCount', { count: document.pageCount });
  return (
    <ListRow
      title={title}
      subtitle={progress?.label ?? (isExisting ? t('status.existing') : result)}
      leading={<DocumentThumbnail document={document} width={LEADING_SIZE} height={LEADING_SIZE} />}
      trailing={!progress && <Icon icon={CircleCheckIcon} color="success" size={24} />}
      // Closing the sheet would cancel the imports that are still running.
      onPress={isQueueFinished ? () => openDocument(document) : undefined}
    >
      {progress && <ProgressBar label={title} progress={progress.fraction} style={styles.progressBar} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  reportButton: { alignSelf: 'flex-start', marginBottom: -10 },
  progressBar: { marginTop: 6 },
});
