import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { closePdf, openPdf, type OpenedPdf } from '../../store/annotations/openPdf';
import type { Document } from '../../store/database/documentRepository';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';

/** Both fields are undefined while the PDF opens. */
interface OpenResult {
  openedPdf?: OpenedPdf;
  error?: unknown;
}

/** Keeps a PDF open for annotating while the component is mounted, and saves its edits when that unmounts. */
export function useOpenedPdf({ id, filePath }: Document): OpenResult {
  const { t } = useTranslation('annotator');
  const store = useAppStore();
  const showToast = useShowToast();
  const [result, setResult] = useState<OpenResult>({});
  const reportUnsavedEdits = useEffectEvent(() => showToast(t('save.failedOnLeaving')));

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const resultPromise = openPdf(store, { id, filePath }, signal).then(
      (openedPdf): OpenResult => ({ openedPdf }),
      (error: unknown): OpenResult => ({ error }),
    );
    void resultPromise.then(nextResult => signal.aborted || setResult(nextResult));
    return () => {
      controller.abort();
      void resultPromise.then(async ({ openedPdf }) => {
        if (openedPdf && !(await closePdf(store, openedPdf))) reportUnsavedEdits();
      });
    };
  }, [store, id, filePath]);

  return result;
}
