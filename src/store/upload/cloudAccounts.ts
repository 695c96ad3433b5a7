import { nanoid } from 'nanoid';
import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import type { SqlDatabase } from '../../api/device/SqlDatabase';
import {
  buildAccountDelete,
  buildAccountInsert,
  buildAccountUpdate,
  listAccounts,
  type CloudAccount,
} from '../database/cloudAccountRepository';
import { buildJobUpdate, listJobs } from '../database/uploadJobRepository';
import type { Preference } from '../preferences/PreferenceStore';
import type { UploadContext } from './UploadQueue';

export const UPLOAD_PROVIDER_PREFERENCE: Preference<CloudProviderId> = {
  key: 'uploadProvider',
  defaultValue: 'dropbox',
};

export interface Connection {
  account: CloudAccount;
  /** They stay failed until the user retries them, because the new sign-in can be another person's. */
  failedJobIds: string[];
}

/** An account that needs reconnecting is not replaced by another, which could send a file to the wrong cloud. */
export function chooseUploadAccount(
  accounts: readonly CloudAccount[],
  preferredProvider: CloudProviderId,
): CloudAccount | undefined {
  const account = accounts.find(({ provider }) => provider === preferredProvider) ?? accounts[0];
  return account?.status === 'connected' ? account : undefined;
}

/** Signs in, and links the provider's account or reconnects it. */
export async function connectAccount(context: UploadContext, provider: CloudProviderId): Promise<Connection> {
  const { database, services, uploads } = context;
  // With one key for each provider, a sign-in replaces any secret that an interrupted one left behind.
  const tokenRef = `cloud.${provider}`;
  const previousAccount = (await listAccounts(database)).find(account => account.provider === provider);
  const displayName = await services.cloudProviders[provider].connect(tokenRef);

  try {
    return await uploads.applyChange(() => saveAccount(database, previousAccount, { provider, displayName, tokenRef }));
  } catch (error) {
    // The tokens belong to no stored account, so the user could not disconnect them.
    await services.cloudProviders[provider].disconnect(tokenRef).catch(() => undefined);
    throw error;
  }
}

async function saveAccount(
  database: SqlDatabase,
  previousAccount: CloudAccount | undefined,
  signIn: Pick<CloudAccount, 'provider' | 'displayName' | 'tokenRef'>,
): Promise<Connection> {
  const id = previousAccount?.id ?? nanoid();
  const linkedAt = new Date().toISOString();
  const account: CloudAccount = { ...signIn, id, linkedAt, status: 'connected' };
  const failedJobs = (await listJobs(database)).filter(job => job.accountId === id && job.state === 'failed');
  // An upload session belongs to the user who started it.
  const restartedJobs = previousAccount?.displayName === signIn.displayName ? [] : failedJobs;
  await database.runTransaction([
    previousAccount ? buildAccountUpdate(id, account) : buildAccountInsert(account),
    ...restartedJobs.map(job => buildJobUpdate(job.id, { checkpointJson: null, confirmedBytes: 0 })),
  ]);
  return { account, failedJobIds: failedJobs.map(job => job.id) };
}

/** Removes the account with its jobs and its secret, also when the provider cannot be asked to revoke the token. */
export async function disconnectAccount(
  { database, services, uploads }: UploadContext,
  { id, provider, tokenRef }: CloudAccount,
): Promise<'revoked' | 'notRevoked'> {
  await uploads.applyChange(() => database.runTransaction([buildAccountDelete(id)]));
  try {
    await services.cloudProviders[provider].disconnect(tokenRef);
    return 'revoked';
  } catch {
    return 'notRevoked';
  }
}
