import { CloudError } from '../../api/cloud/CloudError';
import type { UploadJob, UploadJobChanges, UploadProblem } from '../database/uploadJobRepository';
import { isStorageFullError } from '../storage/freeStorage';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** Returns 0 for a job that is due. */
export function getRetryDelayMs({ nextAttemptAt }: UploadJob): number {
  return nextAttemptAt === null ? 0 : Math.max(0, Date.parse(nextAttemptAt) - Date.now());
}

export function getFailedJobChanges(error: UploadProblem, errorDetail: string | null = null): UploadJobChanges {
  return { state: 'failed', error, errorDetail, nextAttemptAt: null };
}

/** Schedules the next retry of a job whose retry number `attempts` ended in `error`, or fails the job. */
export function applyRetryPolicy(attempts: number, error: unknown): UploadJobChanges {
  if (!(error instanceof CloudError)) {
    return getFailedJobChanges(isStorageFullError(error) ? 'storageFull' : 'unexpected');
  }
  if (!error.isTransient || attempts >= RETRY_DELAYS_MS.length) {
    return getFailedJobChanges(error.problem, error.problem === 'rejected' ? error.message : null);
  }
  const delayMs = Math.max(RETRY_DELAYS_MS[attempts], error.retryAfterMs);
  return {
    state: 'queued',
    error: error.problem,
    attempts: attempts + 1,
    nextAttemptAt: new Date(Date.now() + delayMs).toISOString(),
  };
}
