import { buildAccountUpdate, listAccounts } from '../database/cloudAccountRepository';
import { buildJobUpdate, isJobPending, listJobs } from '../database/uploadJobRepository';
import type { StoreContext } from '../StoreContext';
import { getFailedJobChanges } from './retryPolicy';

/** Marks the account, and fails its pending jobs with that reason. */
export async function markReconnectNeeded({ database }: StoreContext, accountId: string): Promise<void> {
  const pendingJobs = (await listJobs(database)).filter(job => job.accountId === accountId && isJobPending(job));
  await database.runTransaction([
    buildAccountUpdate(accountId, { status: 'reconnectNeeded' }),
    ...pendingJobs.map(job => buildJobUpdate(job.id, getFailedJobChanges('reconnectNeeded'))),
  ]);
}

/** A backup restores the accounts without their secrets. */
export async function markAccountsWithoutCredentials(context: StoreContext): Promise<void> {
  for (const { id, provider, tokenRef } of await listAccounts(context.database)) {
    if (!(await context.services.cloudProviders[provider].hasCredentials(tokenRef))) {
      await markReconnectNeeded(context, id);
    }
  }
}
