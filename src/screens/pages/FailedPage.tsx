import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../utils/limits';
import type { FileProblem } from '../../utils/visio/fileProblem';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';

interface FailedPageProps {
  /** Named when it is an exceeded limit. The messages of other problems describe a whole file. */
  problem?: FileProblem | null;
  /** Present when the fault may not be in the file, so that another attempt can succeed. */
  onRetry?(): void;
  /** Offered when there is no `onRetry`. */
  onReport?(): void;
}

export function FailedPage({ problem, onRetry, onReport }: FailedPageProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common', 'fileProblems']);
  const handlePress = onRetry ?? onReport;
  const limitMessage = problem && problem in LIMITS ? t(`fileProblems:${problem}`) : undefined;
  return (
    <MessageState
      graphic={<IconTile icon={TriangleAlertIcon} tone="warning" size={56} />}
      title={t('failedPage.title')}
      message={limitMessage ?? t(onRetry && !problem ? 'failedPage.retryMessage' : 'failedPage.message')}
    >
      {handlePress && (
        <Button variant="tonal" label={t(onRetry ? 'common:retry' : 'reportProblem')} onPress={handlePress} />
      )}
    </MessageState>
  );
}
