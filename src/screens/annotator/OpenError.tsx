import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';

interface OpenErrorProps {
  message: string;
  /** Present when another attempt can succeed. */
  onRetry?(): void;
}

export function OpenError({ message, onRetry }: OpenErrorProps): ReactElement {
  const { t } = useTranslation('annotator');
  const navigation = useNavigation();
  return (
    <ErrorState title={t('openError.title')} message={message} onRetry={onRetry}>
      <Button label={t('openError.back')} onPress={() => navigation.goBack()} />
    </ErrorState>
  );
}
