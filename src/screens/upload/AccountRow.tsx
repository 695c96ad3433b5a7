import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import type { CloudAccount } from '../../store/database/cloudAccountRepository';
import { ListRow } from '../components/ListRow';
import { TextButton } from '../components/TextButton';
import { ProviderTile } from './ProviderTile';

const ACTIONS_BY_STATUS = { notConnected: 'connect', reconnectNeeded: 'reconnect', connected: 'disconnect' } as const;

interface AccountRowProps {
  provider: CloudProviderId;
  account: CloudAccount | undefined;
  isConnecting: boolean;
  /** Connect, Reconnect or Disconnect, by the account's status. */
  onAction(): void;
}

export function AccountRow({ provider, account, isConnecting, onAction }: AccountRowProps): ReactElement {
  const { t } = useTranslation('upload');
  const providerName = t(`providers.${provider}`);
  const status = account?.status ?? 'notConnected';
  const action = t(ACTIONS_BY_STATUS[status]);
  return (
    <ListRow
      title={providerName}
      subtitle={status === 'connected' ? account?.displayName : t(status)}
      subtitleColor={status === 'reconnectNeeded' ? 'error' : undefined}
      leading={<ProviderTile provider={provider} />}
      trailing={
        isConnecting ? (
          <ActivityIndicator size={22} aria-label={t('connecting', { provider: providerName })} />
        ) : (
          <TextButton
            label={action}
            aria-label={t('accountAction', { action, provider: providerName })}
            onPress={onAction}
          />
        )
      }
    />
  );
}
