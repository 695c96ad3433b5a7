import type { FileSystem, StoragePath } from '../../api/device/FileSystem';
import type { UploadJob } from '../database/uploadJobRepository';

/** Holds the PDFs that were built for unfinished jobs. It is outside the cache, which the system may empty. */
export const UPLOAD_EXPORT_DIRECTORY: StoragePath = 'uploads';

export function getExportPath(jobId: string): StoragePath {
  return `${UPLOAD_EXPORT_DIRECTORY}/${jobId}`;
}

/** A failed job keeps its export for Retry. This must not run while a job is being added. */
export async function removeUnusedExports(fileSystem: FileSystem, jobs: readonly UploadJob[]): Promise<void> {
  const unfinishedJobIds = new Set(jobs.filter(job => job.state !== 'done').map(job => job.id));
  for (const { name: jobId } of await fileSystem.listDirectory(UPLOAD_EXPORT_DIRECTORY)) {
    if (!unfinishedJobIds.has(jobId)) await fileSystem.removePath(getExportPath(jobId));
  }
}
