import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { retryUploadJobs } from '../../store/upload/uploadJobs';
import { Dialog } from '../components/Dialog';
import { useAppStore } from '../hooks/useAppStore';
import { useShowChangeFailure } from './useShowChangeFailure';
import type { SignIn } from './useSignIn';

export function SignInDialogs({ signIn: { state, startSignIn, dismissResult } }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation(['upload', 'common']);
  const store = useAppStore();
  const showChangeFailure = useShowChangeFailure();
  const provider = state && t(`providers.${state.provider}`);
  const connection = state?.step === 'offeringRetry' ? state.connection : undefined;
  const failedJobIds = connection?.failedJobIds ?? [];

  function retryFailedJobs(): void {
    dismissResult();
    retryUploadJobs(store, failedJobIds).catch(showChangeFailure);
  }

  return (
    <>
      <Dialog
        isOpen={state?.step === 'notConfigured'}
        onClose={dismissResult}
        title={t('signIn.notConfigured.title', { provider })}
        message={t('signIn.notConfigured.message', { provider })}
        actions={[{ label: t('common:ok'), onPress: dismissResult }]}
      />
      <Dialog
        isOpen={state?.step === 'failed'}
        onClose={dismissResult}
        title={t('signIn.failed.title', { provider })}
        message={t('signIn.failed.message')}
        actions={[
          { label: t('common:cancel'), variant: 'tonal', onPress: dismissResult },
          { label: t('common:retry'), onPress: () => state && startSignIn(state.provider) },
        ]}
      />
      <Dialog
        isOpen={connection !== undefined}
        onClose={dismissResult}
        title={t('retryOffer.title', { count: failedJobIds.length })}
        message={t('retryOffer.message', { provider, displayName: connection?.account.displayName })}
        actions={[
          { label: t('retryOffer.notNow'), variant: 'tonal', onPress: dismissResult },
          { label: t('common:retry'), onPress: retryFailedJobs },
        ]}
      />
    </>
  );
}
