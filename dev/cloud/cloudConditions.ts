import type { FakeCloudProvider } from './FakeCloudProvider';

/** What each switch of the preview frame and of the phone's developer menu does to a fake provider. */
export const CLOUD_CONDITIONS: Record<string, (provider: FakeCloudProvider, isOn: boolean) => void> = {
  'Cloud slow': (provider, isOn) => (provider.isSlow = isOn),
  'Cloud unreachable': (provider, isOn) => (provider.isUnreachable = isOn),
  'Cloud full': (provider, isOn) => (provider.isFull = isOn),
  'Cloud token revoked, until sign-in': (provider, isOn) => (provider.isRevoked = isOn),
  'Cloud not set up': (provider, isOn) => (provider.isConfigured = !isOn),
  'Cloud sign-in canceled': (provider, isOn) => (provider.cancelsSignIn = isOn),
};
