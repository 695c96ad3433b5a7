import { useTranslation } from 'react-i18next';
import { canOpenDocument } from '../../../store/database/documentRepository';
import type { DocumentItem } from '../../../store/files/folderListing';
import { useLocaleFormatter } from '../../hooks/useLocaleFormatter';
import { useDrawingProgress } from '../useDrawingProgress';
import { formatLocation } from './formatLocation';

/** The texts about a listed document, in reading order. Those that do not apply are undefined. */
export interface DocumentDescription {
  size: string;
  date: string;
  annotationCount?: string;
  status?: string;
  reason?: string;
  matchPage?: string;
  location?: string;
}

export function useDocumentDescription(document: DocumentItem): DocumentDescription {
  const { t } = useTranslation(['files', 'fileProblems', 'common']);
  const { formatSize, formatDate } = useLocaleFormatter();
  const progress = useDrawingProgress(document.id);
  const { annotationCount, parseStatus, parseError, textMatch } = document;
  return {
    size: formatSize(document.sizeBytes),
    date: formatDate(document.updatedAt),
    annotationCount: annotationCount > 0 ? t('common:annotationCount', { count: annotationCount }) : undefined,
    status: parseStatus === 'ok' ? undefined : (progress?.label ?? t(`status.${parseStatus}`)),
    reason: canOpenDocument(document) ? undefined : t(`fileProblems:${parseError ?? 'unexpectedError'}`),
    matchPage: textMatch && t('search.page', { pageNumber: textMatch.pageIndex + 1 }),
    location: formatLocation(t, document),
  };
}
