import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import type { CloudAccount } from '../../store/database/cloudAccountRepository';
import type { UploadJob } from '../../store/database/uploadJobRepository';
import { getAccountsQuery, getJobsQuery } from '../../store/upload/uploadQueries';
import { summarizeUploads, type UploadSummary } from '../../store/upload/uploadSummary';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';

/** Returns undefined while the rows load. A failed read leads to the screen that offers a restart. */
export function useCloudAccounts(): CloudAccount[] | undefined {
  return useQuery({ ...getAccountsQuery(useAppStore()), throwOnError: true }).data;
}

export function useUploadJobs(): UploadJob[] {
  return useQuery(getJobsQuery(useAppStore())).data ?? [];
}

export function useIsOnline(): boolean {
  const { onlineStatus } = useServices();
  const subscribe = useCallback((listener: () => void) => onlineStatus.subscribe(listener), [onlineStatus]);
  return useSyncExternalStore(subscribe, () => onlineStatus.getValue());
}

export function useUploadSummary(): UploadSummary | undefined {
  return summarizeUploads(useUploadJobs(), useIsOnline());
}
