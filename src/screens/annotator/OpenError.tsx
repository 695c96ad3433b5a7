import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';

interface OpenErrorProps {
  message: string;
  /** Present when another attempt can succeed. */
  onRetry?(): void;
}

export function OpenError({ message, onRetry }: OpenErrorProps): ReactElement {
  const { t } = useTranslation(['annotator', 'common']);
  const navigation = useNavigation();
  const graphic = <IconTile icon={TriangleAlertIcon} tone="error" size={64} />;
  return (
    <MessageState graphic={graphic} title={t('openError.title')} message={message}>
      {onRetry ? (
        <Button label={t('common:retry')} onPress={onRetry} />
      ) : (
        <Button label={t('openError.back')} onPress={() => navigation.goBack()} />
      )}
    </MessageState>
  );
}
