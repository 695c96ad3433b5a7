import { hasCloudProblem } from '../../api/cloud/CloudError';
import type { UploadCheckpoint } from '../../api/cloud/CloudProvider';
import { updateJob, type UploadJob, type UploadJobChanges } from '../database/uploadJobRepository';
import type { StoreContext } from '../StoreContext';
import { applyRetryPolicy, getFailedJobChanges } from './retryPolicy';

/** One run of a job, from its checkpoint to its completion or its next failure. */
export class UploadAttempt {
  /** The system closes the connections of an app in the background, which is no fault of the provider. */
  hasLeftForeground: boolean = false;
  private readonly controller = new AbortController();
  private attempts: number;
  private confirmedBytes: number;

  constructor(
    private readonly context: StoreContext,
    readonly job: UploadJob,
  ) {
    this.attempts = job.attempts;
    this.confirmedBytes = job.confirmedBytes;
  }

  /** Ends the attempt without consuming a retry. */
  abortTransfer(): void {
    this.controller.abort();
  }

  /** Returns the changes that record the outcome. It never rejects. */
  async runTransfer(onProgress: (sentBytes: number) => void): Promise<UploadJobChanges> {
    try {
      return await this.uploadFile(onProgress);
    } catch (error) {
      const wasSuspended = this.hasLeftForeground && hasCloudProblem(error, 'connectionFailed');
      if (this.controller.signal.aborted || wasSuspended) return { state: 'queued' };
      return applyRetryPolicy(this.attempts, error);
    }
  }

  private async uploadFile(onProgress: (sentBytes: number) => void): Promise<UploadJobChanges> {
    const { cloudProviders, fileSystem } = this.context.services;
    const { provider, tokenRef, filePath: path, mimeType, sizeBytes, remotePath, checkpointJson } = this.job;
    if ((await fileSystem.getFileSize(path)) !== sizeBytes) return getFailedJobChanges('fileMissing');
    const remoteFile = await cloudProviders[provider].upload({ path, mimeType, sizeBytes }, remotePath, {
      tokenRef,
      signal: this.controller.signal,
      checkpoint: checkpointJson === null ? undefined : JSON.parse(checkpointJson),
      onCheckpoint: checkpoint => this.saveCheckpoint(checkpoint),
      onProgress,
    });
    return {
      state: 'done',
      remoteId: remoteFile.id,
      remotePath: remoteFile.path,
      checkpointJson: null,
      completedAt: new Date().toISOString(),
    };
  }

  private saveCheckpoint(checkpoint: UploadCheckpoint): Promise<void> {
    // Chunks that a new session repeats do not count, or a job whose sessions keep ending would never fail.
    if (checkpoint.confirmedBytes > this.confirmedBytes) {
      this.confirmedBytes = checkpoint.confirmedBytes;
      this.attempts = 0;
    }
    return updateJob(this.context.database, this.job.id, {
      checkpointJson: JSON.stringify(checkpoint),
      confirmedBytes: this.confirmedBytes,
      attempts: this.attempts,
    });
  }
}
