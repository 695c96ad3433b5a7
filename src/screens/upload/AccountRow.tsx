import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import type { CloudAccount } from '../../store/database/cloudAccountRepository';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { TextButton } from '../components/TextButton';
import { ProviderTile } from './ProviderTile';

const ACTIONS_BY_STATUS = { notConnected: 'connect', reconnectNeeded: 'reconnect', connected: 'disconnect' } as const;

interface AccountRowProps {
  provider: CloudProviderId;
  account: CloudAccount | undefined;
  isConnecting: boolean;
  onConnect(): void;
  onDisconnect?(): void;
}

export function AccountRow({
  provider,
  account,
  isConnecting,
  onConnect,
  onDisconnect,
}: AccountRowProps): ReactElement {
  const { t } = useTranslation('upload');
  const providerName = t(`providers.${provider}`);
  const status = account?.status ?? 'notConnected';
  const action = t(ACTIONS_BY_STATUS[status]);
  const buttons = (
    <View style={styles.buttons}>
      <TextButton
        label={action}
        aria-label={t('accountAction', { action, provider: providerName })}
        onPress={status === 'connected' ? onDisconnect : onConnect}
      />
      {/* An account that can no longer be signed in to must still be removable. */}
      {status === 'reconnectNeeded' && onDisconnect && (
        <IconButton
          icon={XIcon}
          iconSize={20}
          color="onSurfaceVariant"
          label={t('accountAction', { action: t('disconnect'), provider: providerName })}
          onPress={onDisconnect}
          style={styles.disconnectButton}
        />
      )}
    </View>
  );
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
          buttons
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  // Aligns the icon with the trailing edge of the other rows.
  disconnectButton: { marginRight: -11 },
});
