import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitRemotePath } from '../../api/cloud/remotePaths';
import { isJobPending, type UploadJob } from '../../store/database/uploadJobRepository';
import { cancelUploadJob, retryUploadJobs } from '../../store/upload/uploadJobs';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { ProgressBar } from '../components/ProgressBar';
import { TextButton } from '../components/TextButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStore } from '../hooks/useAppStore';
import { useJobStatus } from './useJobStatus';
import { useShowChangeFailure } from './useShowChangeFailure';

interface UploadJobRowProps {
  job: UploadJob;
  onReconnect(): void;
}

export function UploadJobRow({ job, onReconnect }: UploadJobRowProps): ReactElement {
  const { t } = useTranslation(['upload', 'common']);
  const store = useAppStore();
  const showChangeFailure = useShowChangeFailure();
  const status = useJobStatus(job);
  const { fileName } = splitRemotePath(job.remotePath);
  const [initialState] = useState(job.state);
  const hasJustEnded = job.state !== initialState && !isJobPending(job);
  useAnnouncement(hasJustEnded ? t('job.announcement', { fileName, status: status.text }) : undefined);

  const recoveryButton =
    job.accountStatus === 'reconnectNeeded' ? (
      <TextButton label={t('reconnect')} aria-label={t('job.reconnect', { fileName })} onPress={onReconnect} />
    ) : (
      <TextButton
        label={t('common:retry')}
        aria-label={t('job.retry', { fileName })}
        onPress={() => retryUploadJobs(store, [job.id]).catch(showChangeFailure)}
      />
    );
  const buttons = (
    <View style={styles.buttons}>
      {job.state === 'failed' && job.error !== 'fileMissing' && recoveryButton}
      <IconButton
        icon={XIcon}
        iconSize={20}
        color="onSurfaceVariant"
        label={t('job.cancel', { fileName })}
        onPress={() => cancelUploadJob(store, job.id).catch(showChangeFailure)}
      />
    </View>
  );

  return (
    <ListRow
      title={fileName}
      subtitle={status.text}
      subtitleColor={job.state === 'failed' ? 'error' : undefined}
      trailing={job.state === 'done' ? <Icon icon={CircleCheckIcon} color="success" /> : buttons}
    >
      {status.progress !== undefined && (
        <ProgressBar label={fileName} progress={status.progress} style={styles.progressBar} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Aligns the cancel icon with the check mark of the other rows.
  buttons: { flexDirection: 'row', marginRight: -11 },
  progressBar: { marginTop: 6 },
});
