import { useNavigation } from '@react-navigation/native';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CLOUD_PROVIDER_IDS, type CloudProviderId } from '../../api/cloud/CloudProvider';
import type { CloudAccount } from '../../store/database/cloudAccountRepository';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { NavigationRow } from '../components/NavigationRow';
import { SectionLabel } from '../components/SectionLabel';
import type { RootNavigation } from '../navigation/routes';
import { AccountRow } from './AccountRow';
import { DisconnectDialog } from './DisconnectDialog';
import { SignInDialogs } from './SignInDialogs';
import { useSignIn } from './useSignIn';
import { useCloudAccounts, useUploadSummary } from './useUploadState';

/** The section of Settings with the cloud accounts and the way to the uploads. */
export function CloudSection(): ReactElement | null {
  const { t } = useTranslation('upload');
  const accounts = useCloudAccounts();
  const signIn = useSignIn();
  const [accountToDisconnect, setAccountToDisconnect] = useState<CloudAccount>();
  if (accounts === undefined) return null;

  function renderAccountRow(provider: CloudProviderId): ReactElement {
    const account = accounts?.find(candidate => candidate.provider === provider);
    return (
      <AccountRow
        key={provider}
        provider={provider}
        account={account}
        isConnecting={signIn.runningProvider === provider}
        onConnect={() => signIn.startSignIn(provider)}
        onDisconnect={() => setAccountToDisconnect(account)}
      />
    );
  }

  return (
    <>
      <SectionLabel>{t('cloudAccounts')}</SectionLabel>
      <Card>
        {CLOUD_PROVIDER_IDS.map(renderAccountRow)}
        {accounts.length > 0 && <UploadsRow />}
      </Card>
      <SignInDialogs signIn={signIn} />
      <DisconnectDialog account={accountToDisconnect} onClose={() => setAccountToDisconnect(undefined)} />
    </>
  );
}

function UploadsRow(): ReactElement {
  const { t } = useTranslation('upload');
  const navigation = useNavigation<RootNavigation>();
  const summary = useUploadSummary();
  return (
    <NavigationRow
      title={t('uploads')}
      leading={<Icon icon={CloudUploadIcon} color="onSurfaceVariant" />}
      value={
        summary && (
          <AppText color={summary.status === 'failed' ? 'error' : 'onSurfaceVariant'}>
            {t(`shortSummary.${summary.status}`, { count: summary.count })}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
