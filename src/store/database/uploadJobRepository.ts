import type { CloudProblem } from '../../api/cloud/CloudError';
import type { StoragePath } from '../../api/device/FileSystem';
import type { SqlDatabase, SqlStatement } from '../../api/device/SqlDatabase';
import type { ShareFormat } from '../share/exportPlan';
import type { CloudAccount } from './cloudAccountRepository';
import { buildInsert, buildSelectList, buildUpdate } from './rowStatements';

export type UploadProblem = CloudProblem | 'fileMissing' | 'storageFull' | 'unexpected';

export interface NewUploadJob {
  id: string;
  documentId: string;
  accountId: string;
  format: ShareFormat;
  /** The bytes that every attempt sends: the document's own file, or the job's export. */
  filePath: StoragePath;
  mimeType: string;
  sizeBytes: number;
  /** Once the job is done, the path that the file was given. */
  remotePath: string;
}

interface UploadJobRow extends NewUploadJob {
  state: 'queued' | 'uploading' | 'done' | 'failed';
  /** The number of the retry that is scheduled, running or was last made. The initial request is not one. */
  attempts: number;
  /** Null when a queued job can start at once. */
  nextAttemptAt: string | null;
  /** The most that the provider has confirmed in any session. */
  confirmedBytes: number;
  checkpointJson: string | null;
  /** Why the job failed, or why it waits for a retry. */
  error: UploadProblem | null;
  /** The provider's own reason for `rejected`. */
  errorDetail: string | null;
  remoteId: string | null;
  completedAt: string | null;
}

export interface UploadJob extends UploadJobRow, Pick<CloudAccount, 'provider' | 'tokenRef'> {
  accountStatus: CloudAccount['status'];
}

export type UploadJobChanges = Partial<Omit<UploadJobRow, 'id'>>;

const JOB_SELECT_LIST = buildSelectList('upload_jobs', [
  'id',
  'documentId',
  'accountId',
  'format',
  'filePath',
  'mimeType',
  'sizeBytes',
  'remotePath',
  'state',
  'attempts',
  'nextAttemptAt',
  'confirmedBytes',
  'checkpointJson',
  'error',
  'errorDetail',
  'remoteId',
  'completedAt',
] satisfies (keyof UploadJobRow)[]);

export function isJobPending({ state }: UploadJob): boolean {
  return state === 'queued' || state === 'uploading';
}

/** The oldest is first. */
export function listJobs(database: SqlDatabase): Promise<UploadJob[]> {
  return database.execute<UploadJob>(
    `SELECT ${JOB_SELECT_LIST}, provider, token_ref AS tokenRef, status AS accountStatus
     FROM upload_jobs JOIN cloud_accounts ON cloud_accounts.id = account_id
     ORDER BY upload_jobs.rowid`,
  );
}

export function buildJobInsert(job: NewUploadJob): SqlStatement {
  return buildInsert('upload_jobs', { ...job, state: 'queued' });
}

export function buildJobUpdate(jobId: string, changes: UploadJobChanges): SqlStatement {
  return buildUpdate('upload_jobs', jobId, changes);
}

export function updateJob(database: SqlDatabase, jobId: string, changes: UploadJobChanges): Promise<void> {
  return database.runTransaction([buildJobUpdate(jobId, changes)]);
}

export function buildJobDelete(jobId: string): SqlStatement {
  return { sql: 'DELETE FROM upload_jobs WHERE id = ?', parameters: [jobId] };
}

/** Deletes the jobs that are done, except the latest `keptCount`. */
export function buildDoneJobsDelete(keptCount: number): SqlStatement {
  return {
    sql: `DELETE FROM upload_jobs WHERE state = 'done'
      AND id NOT IN (SELECT id FROM upload_jobs WHERE state = 'done' ORDER BY completed_at DESC, rowid DESC LIMIT ?)`,
    parameters: [keptCount],
  };
}
