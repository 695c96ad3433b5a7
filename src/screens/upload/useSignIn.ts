import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCloudProblem } from '../../api/cloud/CloudError';
import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import { connectAccount, UPLOAD_PROVIDER_PREFERENCE, type Connection } from '../../store/upload/cloudAccounts';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';
import { usePreference } from '../hooks/usePreference';

type SignInState = { provider: CloudProviderId } & (
  { step: 'running' | 'notConfigured' | 'failed' } | { step: 'offeringRetry'; connection: Connection }
);

export interface SignIn {
  state: SignInState | undefined;
  runningProvider: CloudProviderId | undefined;
  startSignIn(provider: CloudProviderId): void;
  dismissResult(): void;
}

/** Connects an account, and makes it the one to upload to. `SignInDialogs` shows the result. */
export function useSignIn(): SignIn {
  const { t } = useTranslation('upload');
  const store = useAppStore();
  const showToast = useShowToast();
  const [, setUploadProvider] = usePreference(UPLOAD_PROVIDER_PREFERENCE);
  const [state, setState] = useState<SignInState>();
  const runningProvider = state?.step === 'running' ? state.provider : undefined;

  async function startSignIn(provider: CloudProviderId): Promise<void> {
    if (runningProvider) return;
    setState({ provider, step: 'running' });
    try {
      const connection = await connectAccount(store, provider);
      setUploadProvider(provider);
      setState(connection.failedJobIds.length > 0 ? { provider, step: 'offeringRetry', connection } : undefined);
    } catch (error) {
      if (hasCloudProblem(error, 'signInCanceled')) {
        setState(undefined);
        showToast(t('problems.signInCanceled', { provider: t(`providers.${provider}`) }));
      } else {
        setState({ provider, step: hasCloudProblem(error, 'notConfigured') ? 'notConfigured' : 'failed' });
      }
    }
  }

  return { state, runningProvider, startSignIn, dismissResult: () => setState(undefined) };
}
