import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversion, ConversionOptions } from '../../store/convert/convertDiagram';
import { isStorageFullError } from '../../store/storage/freeStorage';
import { useShowToast } from '../components/ToastProvider';
import { useCancelableTask, type CancelableTask, type TaskControls } from '../hooks/useCancelableTask';

export interface ConversionTask {
  task: CancelableTask;
  failure: 'storageFull' | 'unexpected' | undefined;
  startConversion(): void;
  dismissFailure(): void;
}

/** Runs `convert` for `ConversionDialogs`, and tells the user about the pages that it could not draw. */
export function useConversionTask<Result extends Pick<Conversion, 'failedPageIndexes'>>(
  convert: (options: ConversionOptions) => Promise<Result>,
  onSuccess: (result: Result) => void,
): ConversionTask {
  const { t } = useTranslation(['convert', 'viewer']);
  const showToast = useShowToast();
  const task = useCancelableTask();
  const [failure, setFailure] = useState<ConversionTask['failure']>();

  async function runConversion(controls: TaskControls): Promise<void> {
    const result = await convert({ ...controls, failedPageText: t('viewer:failedPage.title') });
    if (controls.signal.aborted) return;
    onSuccess(result);
    const pageNumbers = result.failedPageIndexes.map(pageIndex => pageIndex + 1);
    if (pageNumbers.length > 0)
      showToast(t('failedPages', { count: pageNumbers.length, pageNumbers: pageNumbers.join(', ') }));
  }

  return {
    task,
    failure,
    startConversion(): void {
      setFailure(undefined);
      task.runTask(runConversion, error => setFailure(isStorageFullError(error) ? 'storageFull' : 'unexpected'));
    },
    dismissFailure: () => setFailure(undefined),
  };
}
