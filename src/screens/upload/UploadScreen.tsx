import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { SectionLabel } from '../components/SectionLabel';
import { TextField } from '../components/TextField';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import type { RootScreenProps } from '../navigation/routes';
import { AccountPicker } from './AccountPicker';
import { SignInDialogs } from './SignInDialogs';
import { UploadFrame } from './UploadFrame';
import { UploadJobList } from './UploadJobList';
import { useSignIn } from './useSignIn';
import { useUploadForm } from './useUploadForm';
import { useCloudAccounts, useUploadJobs } from './useUploadState';

export function UploadScreen({ navigation, route }: RootScreenProps<'Upload'>): ReactElement | null {
  const { source } = route.params;
  const { t } = useTranslation(['upload', 'common']);
  const { formatSize } = useLocaleFormatter();
  const accounts = useCloudAccounts();
  const jobs = useUploadJobs();
  const signIn = useSignIn();
  const form = useUploadForm(source, accounts ?? []);
  if (accounts === undefined) return null;

  const provider = form.account?.provider;
  const submitLabel = provider ? t('uploadTo', { provider: t(`providers.${provider}`) }) : t('title');
  return (
    <UploadFrame
      subtitle={`${source.file.fileName} · ${formatSize(source.file.sizeBytes)}`}
      buttonLabel={form.isSubmitted ? t('common:done') : submitLabel}
      onPressButton={form.isSubmitted ? navigation.goBack : form.submitForm}
      jobList={<UploadJobList jobs={jobs} signIn={signIn} />}
      revealsJobList={form.isSubmitted}
    >
      <SectionLabel>{t('account')}</SectionLabel>
      <AccountPicker accounts={accounts} selectedProvider={provider} onSelect={form.selectProvider} signIn={signIn} />
      {accounts.length === 0 && <Hint>{t('noAccount')}</Hint>}

      <SectionLabel>{t('folder.label')}</SectionLabel>
      <TextField
        label={t('folder.label')}
        icon={FolderIcon}
        value={form.folderText}
        onChangeText={form.setFolderText}
        errorText={form.folderProblem && t(`folder.${form.folderProblem}`)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {provider && !form.folderProblem && <Hint>{t(`folder.hint.${provider}`)}</Hint>}
      <SignInDialogs signIn={signIn} />
    </UploadFrame>
  );
}

function Hint({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 6, marginHorizontal: 4 },
});
