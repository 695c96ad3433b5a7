import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { splitRemotePath } from '../../api/cloud/remotePaths';
import type { UploadJob } from '../../store/database/uploadJobRepository';
import { getRetryDelayMs } from '../../store/upload/retryPolicy';
import { useAppStore } from '../hooks/useAppStore';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import { useIsOnline } from './useUploadState';

const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;

export interface JobStatus {
  text: string;
  /** From 0 to 1, while the job is running. */
  progress?: number;
}

function useSecondsUntilRetry(job: UploadJob): number {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const isWaiting = job.nextAttemptAt !== null;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(renderAgain, SECOND_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);
  return Math.ceil(getRetryDelayMs(job) / SECOND_MS);
}

export function useJobStatus(job: UploadJob): JobStatus {
  const { t } = useTranslation('upload');
  const { formatSize, formatDate } = useLocaleFormatter();
  const isOnline = useIsOnline();
  const secondCount = useSecondsUntilRetry(job);
  const sentBytes = useStore(useAppStore().uploads.progress, progress =>
    progress?.jobId === job.id ? progress.sentBytes : undefined,
  );
  const provider = t(`providers.${job.provider}`);

  if (job.completedAt !== null) {
    const { folderPath } = splitRemotePath(job.remotePath);
    const destination = folderPath === '/' ? provider : folderPath;
    return { text: t('job.done', { destination, date: formatDate(job.completedAt) }) };
  }
  if (job.state === 'failed') {
    const isReconnected = job.error === 'reconnectNeeded' && job.accountStatus === 'connected';
    if (isReconnected) return { text: t('job.failedBeforeReconnect') };
    // No retry can succeed before a reconnect, so that takes precedence over the job's own error.
    const needsReconnect = job.accountStatus === 'reconnectNeeded' && job.error !== 'fileMissing';
    if (needsReconnect) return { text: t('problems.reconnectNeeded') };
    return { text: t(`problems.${job.error ?? 'unexpected'}`, { provider, detail: job.errorDetail }) };
  }
  if (!isOnline) return { text: t('job.offline') };
  if (sentBytes !== undefined) {
    const text = t('job.progress', { sentSize: formatSize(sentBytes), size: formatSize(job.sizeBytes) });
    return { text, progress: sentBytes / job.sizeBytes };
  }
  if (secondCount === 0) return { text: t('job.queued') };
  const duration =
    secondCount > SECONDS_PER_MINUTE
      ? t('job.minutes', { count: Math.ceil(secondCount / SECONDS_PER_MINUTE) })
      : t('job.seconds', { count: secondCount });
  return { text: t('job.waiting', { duration }) };
}
