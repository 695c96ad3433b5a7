import type { UseQueryOptions } from '@tanstack/react-query';
import { listAccounts, type CloudAccount } from '../database/cloudAccountRepository';
import { listJobs, type UploadJob } from '../database/uploadJobRepository';
import type { StoreContext } from '../StoreContext';

const UPLOAD_QUERY_KEY = 'upload';

export function getAccountsQuery({ database }: StoreContext): UseQueryOptions<CloudAccount[]> {
  return { queryKey: [UPLOAD_QUERY_KEY, 'accounts'], queryFn: () => listAccounts(database) };
}

export function getJobsQuery({ database }: StoreContext): UseQueryOptions<UploadJob[]> {
  return { queryKey: [UPLOAD_QUERY_KEY, 'jobs'], queryFn: () => listJobs(database) };
}

/** Never rejects. */
export function invalidateUploads({ queryClient }: StoreContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [UPLOAD_QUERY_KEY] });
}
