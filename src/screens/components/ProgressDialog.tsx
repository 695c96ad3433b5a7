import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CancelableTask } from '../hooks/useCancelableTask';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { PROGRESS_DELAY_MS } from '../theme/tokens';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

interface ProgressDialogProps {
  task: Omit<CancelableTask, 'runTask'>;
  title: string;
  message?: string;
}

/** Shows the progress of `task` and a Cancel button, once the task has run long enough to be noticed. */
export function ProgressDialog({ task, title, message }: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = useDelayedFlag(task.isRunning, PROGRESS_DELAY_MS);
  return (
    <Dialog
      isOpen={isOpen}
      onClose={task.cancelTask}
      title={title}
      message={message}
      actions={[{ label: t('cancel'), variant: 'tonal', onPress: task.cancelTask }]}
    >
      <ProgressBar label={title} progress={task.progress} />
    </Dialog>
  );
}
