import { createStore, type StoreApi } from 'zustand/vanilla';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import {
  buildDoneJobsDelete,
  buildJobUpdate,
  isJobPending,
  listJobs,
  updateJob,
  type UploadJob,
} from '../database/uploadJobRepository';
import type { StoreContext } from '../StoreContext';
import { markAccountsWithoutCredentials, markReconnectNeeded } from './reconnectNeeded';
import { getRetryDelayMs } from './retryPolicy';
import { UploadAttempt } from './UploadAttempt';
import { removeUnusedExports } from './uploadExports';
import { invalidateUploads } from './uploadQueries';

const MAX_DONE_JOB_COUNT = 20;
/** How long the queue pauses when it cannot read or write its own rows, as on a full disk. */
const DATABASE_RETRY_DELAY_MS = 30_000;

export interface UploadContext extends StoreContext {
  uploads: UploadQueue;
}

export interface UploadProgress {
  jobId: string;
  sentBytes: number;
}

/** Runs the pending jobs of the database, one at a time, while the device is online. */
export class UploadQueue {
  /** Undefined while no job is running. */
  readonly progress: StoreApi<UploadProgress | undefined> = createStore<UploadProgress | undefined>(() => undefined);
  private readonly changeQueue = new SerialQueue();
  private readonly workerQueue = new SerialQueue();
  private unsubscribeFunctions: (() => void)[] = [];
  private runningAttempt: UploadAttempt | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isDisposed: boolean = false;

  constructor(private readonly context: StoreContext) {}

  /** Continues the jobs of the last run, including one that was interrupted. */
  resumeJobs(): void {
    const { onlineStatus, foregroundStatus } = this.context.services;
    this.unsubscribeFunctions = [
      onlineStatus.subscribe(isOnline => this.handleOnlineChange(isOnline)),
      foregroundStatus.subscribe(isInForeground => this.handleForegroundChange(isInForeground)),
    ];
    this.applyOptionalChange(async () => {
      await this.context.database.execute("UPDATE upload_jobs SET state = 'queued' WHERE state = 'uploading'");
      await markAccountsWithoutCredentials(this.context);
    });
  }

  /** Runs `change` to jobs or accounts, and then brings the running upload, the exports and the screens in line. */
  applyChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return this.changeQueue.runTask(async () => {
      try {
        return await change();
      } finally {
        await this.synchronizeJobs();
        this.startWorker();
      }
    });
  }

  /** Call this after deleting documents, whose jobs are deleted with them. It never rejects. */
  handleDeletedDocuments(): Promise<void> {
    return this.changeQueue.runTask(() => this.synchronizeJobs());
  }

  /** Resolves when no job is running or due. */
  async waitUntilIdle(): Promise<void> {
    await this.changeQueue.waitUntilIdle();
    await this.workerQueue.waitUntilIdle();
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.runningAttempt?.abortTransfer();
    await this.waitUntilIdle();
    clearTimeout(this.retryTimer);
  }

  /** For a change without which the jobs still reach the same result. */
  private applyOptionalChange(change: () => Promise<unknown>): void {
    this.applyChange(change).catch(() => undefined);
  }

  private handleOnlineChange(isOnline: boolean): void {
    if (!isOnline) return this.runningAttempt?.abortTransfer();
    // A new connection ends the wait for a connection, but not a wait that the provider asked for.
    this.applyOptionalChange(() =>
      this.context.database.execute("UPDATE upload_jobs SET next_attempt_at = NULL WHERE error = 'connectionFailed'"),
    );
  }

  private handleForegroundChange(isInForeground: boolean): void {
    // Timers stop in the background, so a retry may be overdue.
    if (isInForeground) this.startWorker();
    else if (this.runningAttempt) this.runningAttempt.hasLeftForeground = true;
  }

  private async synchronizeJobs(): Promise<void> {
    // The next change repeats a release that fails.
    await this.releaseEndedJobs().catch(() => undefined);
    await invalidateUploads(this.context);
  }

  private async releaseEndedJobs(): Promise<void> {
    const jobs = await listJobs(this.context.database);
    const attempt = this.runningAttempt;
    if (attempt && !jobs.some(job => job.id === attempt.job.id)) attempt.abortTransfer();
    await removeUnusedExports(this.context.services.fileSystem, jobs);
  }

  private startWorker(): void {
    this.workerQueue.runTask(() => this.runDueJobs().catch(() => this.scheduleWorker(DATABASE_RETRY_DELAY_MS)));
  }

  private scheduleWorker(delayMs: number): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.startWorker(), delayMs);
  }

  private canRunJobs(): boolean {
    return !this.isDisposed && this.context.services.onlineStatus.getValue();
  }

  private async runDueJobs(): Promise<void> {
    while (this.canRunJobs()) {
      const pendingJobs = (await listJobs(this.context.database)).filter(isJobPending);
      if (pendingJobs.length === 0 || !this.canRunJobs()) return;
      const delaysMs = pendingJobs.map(getRetryDelayMs);
      if (!delaysMs.includes(0)) return this.scheduleWorker(Math.min(...delaysMs));
      await this.runJob(pendingJobs[delaysMs.indexOf(0)]);
    }
  }

  private async runJob(job: UploadJob): Promise<void> {
    const { database } = this.context;
    const reportProgress = (sentBytes: number): void => this.progress.setState({ jobId: job.id, sentBytes }, true);
    this.runningAttempt = new UploadAttempt(this.context, job);
    try {
      await updateJob(database, job.id, { state: 'uploading', error: null, nextAttemptAt: null });
      reportProgress(job.confirmedBytes);
      await invalidateUploads(this.context);
      const outcome = await this.runningAttempt.runTransfer(reportProgress);
      if (outcome.error === 'reconnectNeeded') await markReconnectNeeded(this.context, job.accountId);
      else await database.runTransaction([buildJobUpdate(job.id, outcome), buildDoneJobsDelete(MAX_DONE_JOB_COUNT)]);
    } finally {
      this.runningAttempt = undefined;
      await this.changeQueue.runTask(() => this.synchronizeJobs());
      this.progress.setState(undefined, true);
    }
  }
}
