import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadablePdfError } from '../../api/rasterizer/PageRasterizer';
import { exportFile, type ExportLosses, type ExportResult } from '../../store/share/exportFile';
import type { ExportPlan, ShareFormat } from '../../store/share/exportPlan';
import { describeStoredFile, type ExportedFile } from '../../store/share/outgoingFiles';
import { emailFile, printFile } from '../../store/share/sendFile';
import { isStorageFullError } from '../../store/storage/freeStorage';
import { throwIfAborted } from '../../utils/tasks/abort';
import { getExportLabels } from '../annotator/getExportLabels';
import { useAppStore } from '../hooks/useAppStore';
import { useCancelableTask, type CancelableTask, type TaskControls } from '../hooks/useCancelableTask';
import type { RootNavigation } from '../navigation/routes';

export type Destination = 'cloud' | 'email' | 'print' | 'system';

export interface ShareAction {
  target: Destination | 'preview';
  format: ShareFormat;
  plan: ExportPlan;
}

type FailureType = 'storageFull' | 'damagedPdf' | 'unexpected';

/** What stopped an action. `proceed` repeats the action, or sends the incomplete PDF. */
export type ShareProblem = { proceed(): void } & ({ type: FailureType } | { type: 'losses'; losses: ExportLosses });

export interface ShareFlow {
  task: CancelableTask;
  previewFile: ExportedFile | undefined;
  problem: ShareProblem | undefined;
  startAction(action: ShareAction): void;
  closePreview(): void;
  dismissProblem(): void;
}

function getFailureType(error: unknown): FailureType {
  if (error instanceof UnreadablePdfError) return 'damagedPdf';
  return isStorageFullError(error) ? 'storageFull' : 'unexpected';
}

/** Prepares an action's file and hands it over. `onHandOver` closes the share sheet. */
export function useShareFlow(onHandOver: () => void): ShareFlow {
  const { t } = useTranslation('viewer');
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const task = useCancelableTask();
  const [previewFile, setPreviewFile] = useState<ExportedFile>();
  const [problem, setProblem] = useState<ShareProblem>();
  /** Lets a previewed file be sent without building it again. */
  const lastExportRef = useRef<ExportResult & ExportPlan>(undefined);

  async function prepareFile({ target, plan }: ShareAction, controls: TaskControls): Promise<ExportResult> {
    if (target === 'cloud' && plan.mode === 'stored') {
      return { file: describeStoredFile(plan.source), failedPageIndexes: [] };
    }
    const lastExport = lastExportRef.current;
    if (lastExport?.source.id === plan.source.id && lastExport.mode === plan.mode) return lastExport;
    const options = { ...controls, labels: getExportLabels(), failedPageText: t('failedPage.title') };
    lastExportRef.current = { ...plan, ...(await exportFile(store, plan, options)) };
    return lastExportRef.current;
  }

  async function handOverFile({ target, format, plan }: ShareAction, file: ExportedFile): Promise<void> {
    const { services } = store;
    if (target === 'preview') return setPreviewFile(file);
    setProblem(undefined);
    setPreviewFile(undefined);
    onHandOver();
    switch (target) {
      case 'cloud':
        return navigation.navigate('Upload', { source: { documentId: plan.source.id, format, file } });
      case 'email':
        return emailFile(services, { subject: plan.source.name, body: '', attachment: file });
      case 'print':
        return printFile(services, file);
      case 'system':
        return services.systemShare.shareFile(file);
    }
  }

  function startAction(action: ShareAction): void {
    function showFailure(error: unknown): void {
      lastExportRef.current = undefined;
      setProblem({
        type: getFailureType(error),
        proceed: () => startAction(action),
      });
    }

    setProblem(undefined);
    task.runTask(async controls => {
      const { file, ...losses } = await prepareFile(action, controls);
      throwIfAborted(controls.signal);
      // The task ends here, because the system's sheet stays open for as long as the user likes.
      const proceed = (): void => void handOverFile(action, file).catch(showFailure);
      const isComplete = losses.failedPageIndexes.length === 0 && !losses.isRasterized;
      if (isComplete || action.target === 'preview') proceed();
      else setProblem({ type: 'losses', losses, proceed });
    }, showFailure);
  }

  return {
    task,
    previewFile,
    problem,
    startAction,
    closePreview: () => setPreviewFile(undefined),
    dismissProblem: () => setProblem(undefined),
  };
}
