import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppStore } from '../hooks/useAppStore';

/** Returns undefined unless the document's remaining pages are being drawn in the background. */
export function useDrawingProgress(documentId: string): { label: string; fraction: number } | undefined {
  const { t } = useTranslation('files');
  const progress = useStore(useAppStore().pages.progress, progressById => progressById[documentId]);
  if (progress === undefined) return undefined;
  const { renderedPageCount, pageCount } = progress;
  return {
    label: t('status.drawing', { pageNumber: Math.min(renderedPageCount + 1, pageCount), pageCount }),
    fraction: renderedPageCount / pageCount,
  };
}
