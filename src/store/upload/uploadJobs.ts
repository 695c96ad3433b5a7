import { nanoid } from 'nanoid';
import { joinRemotePath } from '../../api/cloud/remotePaths';
import {
  buildDoneJobsDelete,
  buildJobDelete,
  buildJobInsert,
  listJobs,
  updateJob,
  type UploadJobChanges,
} from '../database/uploadJobRepository';
import type { ShareFormat } from '../share/exportPlan';
import type { ExportedFile } from '../share/outgoingFiles';
import { getExportPath } from './uploadExports';
import type { UploadContext } from './UploadQueue';

export interface UploadSource {
  documentId: string;
  format: ShareFormat;
  /** For `original`, the document's stored file, which never changes and so needs no copy. */
  file: ExportedFile;
}

export interface UploadDestination {
  accountId: string;
  folderPath: string;
}

const RETRY_CHANGES: UploadJobChanges = { state: 'queued', attempts: 0, error: null, errorDetail: null };

/** Returns the job's id. Its row is committed only after its export is complete. */
export function addUploadJob(
  { database, services, uploads }: UploadContext,
  { documentId, format, file }: UploadSource,
  destination: UploadDestination,
): Promise<string> {
  return uploads.applyChange(async () => {
    const id = nanoid();
    const filePath = format === 'original' ? file.path : getExportPath(id);
    if (filePath !== file.path) await services.fileSystem.copyFile(file.path, filePath);
    await database.runTransaction([
      buildJobInsert({
        id,
        documentId,
        accountId: destination.accountId,
        format,
        filePath,
        mimeType: file.mimeType,
        sizeBytes: file.sizeBytes,
        remotePath: joinRemotePath(destination.folderPath, file.fileName),
      }),
    ]);
    return id;
  });
}

/** Gives the failed jobs among `jobIds` a new series of retries. */
export function retryUploadJobs({ database, uploads }: UploadContext, jobIds: readonly string[]): Promise<void> {
  return uploads.applyChange(async () => {
    const failedJobs = (await listJobs(database)).filter(job => job.state === 'failed' && jobIds.includes(job.id));
    await Promise.all(failedJobs.map(job => updateJob(database, job.id, RETRY_CHANGES)));
  });
}

export function cancelUploadJob({ database, uploads }: UploadContext, jobId: string): Promise<void> {
  return uploads.applyChange(() => database.runTransaction([buildJobDelete(jobId)]));
}

export function clearDoneJobs({ database, uploads }: UploadContext): Promise<void> {
  return uploads.applyChange(() => database.runTransaction([buildDoneJobsDelete(0)]));
}
