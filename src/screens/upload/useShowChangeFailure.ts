import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ToastProvider';

/** Returns the handler for a change to jobs or accounts that could not be stored. */
export function useShowChangeFailure(): () => void {
  const { t } = useTranslation('upload');
  const showToast = useShowToast();
  return () => showToast(t('changeFailed'));
}
