import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CLOUD_PROVIDER_IDS, type CloudProviderId } from '../../api/cloud/CloudProvider';
import type { CloudAccount } from '../../store/database/cloudAccountRepository';
import { Card } from '../components/Card';
import { RadioRow } from '../components/RadioRow';
import { AccountRow } from './AccountRow';
import { ProviderTile } from './ProviderTile';
import type { SignIn } from './useSignIn';

interface AccountPickerProps {
  accounts: readonly CloudAccount[];
  selectedProvider: CloudProviderId | undefined;
  onSelect(provider: CloudProviderId): void;
  signIn: SignIn;
}

export function AccountPicker({ accounts, selectedProvider, onSelect, signIn }: AccountPickerProps): ReactElement {
  const { t } = useTranslation('upload');
  return (
    <Card>
      {CLOUD_PROVIDER_IDS.map(provider => {
        const account = accounts.find(candidate => candidate.provider === provider);
        return account?.status === 'connected' ? (
          <RadioRow
            key={provider}
            title={t(`providers.${provider}`)}
            subtitle={account.displayName}
            leading={<ProviderTile provider={provider} />}
            isSelected={provider === selectedProvider}
            onPress={() => onSelect(provider)}
          />
        ) : (
          <AccountRow
            key={provider}
            provider={provider}
            account={account}
            isConnecting={signIn.runningProvider === provider}
            onConnect={() => signIn.startSignIn(provider)}
          />
        );
      })}
    </Card>
  );
}
