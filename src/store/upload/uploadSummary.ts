import { isJobPending, type UploadJob } from '../database/uploadJobRepository';

export interface UploadSummary {
  status: 'failed' | 'offline' | 'pending';
  /** The jobs that have `status`. */
  count: number;
}

/** Returns what most needs the user's attention, or undefined when every job is done. */
export function summarizeUploads(jobs: readonly UploadJob[], isOnline: boolean): UploadSummary | undefined {
  const failedCount = jobs.filter(job => job.state === 'failed').length;
  if (failedCount > 0) return { status: 'failed', count: failedCount };
  const pendingCount = jobs.filter(isJobPending).length;
  return pendingCount > 0 ? { status: isOnline ? 'pending' : 'offline', count: pendingCount } : undefined;
}
