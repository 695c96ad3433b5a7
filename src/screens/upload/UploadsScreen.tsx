import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clearDoneJobs } from '../../store/upload/uploadJobs';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { useAppStore } from '../hooks/useAppStore';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { SignInDialogs } from './SignInDialogs';
import { UploadJobList } from './UploadJobList';
import { useShowChangeFailure } from './useShowChangeFailure';
import { useSignIn } from './useSignIn';
import { useUploadJobs } from './useUploadState';

export function UploadsScreen(): ReactElement {
  const { t } = useTranslation('upload');
  const store = useAppStore();
  const { insets, screenPadding } = useScreenLayout();
  const showChangeFailure = useShowChangeFailure();
  const signIn = useSignIn();
  const jobs = useUploadJobs();
  return (
    <>
      <ScreenHeader title={t('uploads')}>
        {jobs.some(job => job.state === 'done') && (
          <TextButton
            label={t('clearDone')}
            onPress={() => clearDoneJobs(store).catch(showChangeFailure)}
            style={styles.clearButton}
          />
        )}
      </ScreenHeader>
      {jobs.length === 0 ? (
        <MessageState
          graphic={<IconTile icon={CloudUploadIcon} size={64} />}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <ScrollView contentContainerStyle={[screenPadding, { paddingBottom: insets.bottom }]}>
          <View style={styles.list}>
            <UploadJobList jobs={jobs} signIn={signIn} />
          </View>
        </ScrollView>
      )}
      <SignInDialogs signIn={signIn} />
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { paddingHorizontal: 10 },
  list: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingBottom: 16 },
});
