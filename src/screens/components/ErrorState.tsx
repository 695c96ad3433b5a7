import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { MessageState } from './MessageState';

interface ErrorStateProps {
  title: string;
  message?: string;
  /** Present when another attempt can succeed. */
  onRetry?(): void;
  /** The next step when there is no `onRetry`. */
  children?: ReactNode;
}

/** Fills its parent in place of content that failed to load. */
export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const graphic = <IconTile icon={TriangleAlertIcon} tone="error" size={64} />;
  return (
    <MessageState graphic={graphic} title={title} message={message}>
      {onRetry ? <Button label={t('retry')} onPress={() => onRetry()} /> : children}
    </MessageState>
  );
}
