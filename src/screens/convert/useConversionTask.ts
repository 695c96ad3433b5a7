import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversion, ConversionOptions } from '../../store/convert/convertDiagram';
import { isStorageFullError } from '../../store/storage/freeStorage';
import { useShowToast } from '../components/ToastProvider';
import { useCancelableTask, type CancelableTask, type TaskControls } from '../hooks/useCancelableTask';
import { describeFailedPages } from './describeFailedPages';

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
  const { t } = useTranslation('viewer');
  const showToast = useShowToast();
  const task = useCancelableTask();
  const [failure, setFailure] = useState<ConversionTask['failure']>();

  async function runConversion(controls: TaskControls): Promise<void> {
    const result = await convert({ ...controls, failedPageText: t('failedPage.title') });
    if (controls.signal.aborted) return;
    onSuccess(result);
    if (result.failedPageIndexes.length > 0) showToast(describeFailedPages(result.failedPageIndexes));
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
