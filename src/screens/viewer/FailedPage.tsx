import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';

interface FailedPageProps {
  /** Present when the fault is not in the file, so that another attempt can succeed. */
  onRetry?(): void;
  onReport(): void;
}

export function FailedPage({ onRetry, onReport }: FailedPageProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  return (
    <MessageState
      graphic={<IconTile icon={TriangleAlertIcon} tone="warning" size={56} />}
      title={t('failedPage.title')}
      message={t(onRetry ? 'failedPage.retryMessage' : 'failedPage.message')}
    >
      <Button variant="tonal" label={t(onRetry ? 'common:retry' : 'reportProblem')} onPress={onRetry ?? onReport} />
    </MessageState>
  );
}
