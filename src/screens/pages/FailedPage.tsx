import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';

interface FailedPageProps {
  /** Present when the fault is not in the file, so that another attempt can succeed. */
  onRetry?(): void;
  /** Offered when there is no `onRetry`. */
  onReport?(): void;
}

export function FailedPage({ onRetry, onReport }: FailedPageProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const handlePress = onRetry ?? onReport;
  return (
    <MessageState
      graphic={<IconTile icon={TriangleAlertIcon} tone="warning" size={56} />}
      title={t('failedPage.title')}
      message={t(onRetry ? 'failedPage.retryMessage' : 'failedPage.message')}
    >
      {handlePress && (
        <Button variant="tonal" label={t(onRetry ? 'common:retry' : 'reportProblem')} onPress={handlePress} />
      )}
    </MessageState>
  );
}
