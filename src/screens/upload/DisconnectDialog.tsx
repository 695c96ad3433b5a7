import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CloudAccount } from '../../store/database/cloudAccountRepository';
import { disconnectAccount } from '../../store/upload/cloudAccounts';
import { AppText } from '../components/AppText';
import { Dialog } from '../components/Dialog';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';
import { useShowChangeFailure } from './useShowChangeFailure';
import { useUploadJobs } from './useUploadState';

interface DisconnectDialogProps {
  /** Undefined while the dialog is closed. */
  account: CloudAccount | undefined;
  onClose(): void;
}

export function DisconnectDialog({ account, onClose }: DisconnectDialogProps): ReactElement {
  const { t } = useTranslation(['upload', 'common']);
  const store = useAppStore();
  const showToast = useShowToast();
  const showChangeFailure = useShowChangeFailure();
  const unsentJobs = useUploadJobs().filter(job => job.accountId === account?.id && job.state !== 'done');
  const provider = account && t(`providers.${account.provider}`);

  function confirmDisconnection(): void {
    onClose();
    if (!account) return;
    disconnectAccount(store, account).then(
      result => showToast(t(`disconnection.${result}`, { provider })),
      showChangeFailure,
    );
  }

  return (
    <Dialog
      isOpen={account !== undefined}
      onClose={onClose}
      title={t('disconnection.title', { provider })}
      message={t('disconnection.message', { provider, displayName: account?.displayName })}
      actions={[
        { label: t('common:cancel'), variant: 'tonal', onPress: onClose },
        { label: t('disconnect'), variant: 'destructive', onPress: confirmDisconnection },
      ]}
    >
      {unsentJobs.length > 0 && (
        <AppText color="error">{t('disconnection.unsent', { count: unsentJobs.length })}</AppText>
      )}
    </Dialog>
  );
}
