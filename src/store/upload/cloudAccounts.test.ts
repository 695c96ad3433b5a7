import { failTransactions } from '../../../test/support/annotatorData';
import { createUploadFixture, type UploadFixture } from '../../../test/support/createUploadFixture';
import { linkAccount, queuePdfUpload } from '../../../test/support/uploadData';
import { chooseUploadAccount, connectAccount, disconnectAccount } from './cloudAccounts';

const FAILED_FOR_RECONNECTION = { state: 'failed', error: 'reconnectNeeded', accountStatus: 'reconnectNeeded' };

let fixture: UploadFixture;

beforeEach(async () => {
  fixture = await createUploadFixture();
});

async function revokeTokenMidUpload() {
  fixture.dropbox.beforeChunk = chunkIndex => void (fixture.dropbox.isRevoked = chunkIndex === 3);
  const jobId = await fixture.queueUpload();
  await fixture.store.uploads.waitUntilIdle();
  return jobId;
}

it("fails the pending jobs of a revoked account after one request, and no other account's", async () => {
  const driveAccount = await linkAccount(fixture.store, 'gdrive');
  fixture.services.onlineStatus.setValue(false);
  await fixture.queueUpload();
  await fixture.queueUpload();
  await queuePdfUpload(fixture.store, fixture.pdf.id, driveAccount.id);
  fixture.dropbox.isRevoked = true;

  fixture.services.onlineStatus.setValue(true);

  expect(await fixture.readJobs()).toMatchObject([FAILED_FOR_RECONNECTION, FAILED_FOR_RECONNECTION, { state: 'done' }]);
  expect(fixture.dropbox.uploadCallCount).toBe(1);
});

it('chooses the only account when the preferred provider has none', () => {
  expect(chooseUploadAccount([fixture.account], 'gdrive')).toBe(fixture.account);
});

it('chooses no other account in place of one that needs reconnecting', async () => {
  await linkAccount(fixture.store, 'gdrive');

  await revokeTokenMidUpload();

  expect(chooseUploadAccount(await fixture.readAccounts(), 'dropbox')).toBeUndefined();
});

it('marks an account that was restored without its secret at startup', async () => {
  fixture.dropbox.isSecretMissing = true;

  await fixture.restartStore();

  expect(await fixture.readAccounts()).toMatchObject([{ status: 'reconnectNeeded' }]);
});

it('reconnects the same account, and returns its failed jobs without retrying them', async () => {
  const jobId = await revokeTokenMidUpload();

  const connection = await connectAccount(fixture.store, 'dropbox');

  expect(connection).toMatchObject({ account: { id: fixture.account.id }, failedJobIds: [jobId] });
  expect(await fixture.readJobs()).toMatchObject([{ state: 'failed', accountStatus: 'connected' }]);
});

it.each([
  ['keeps', 'site-a@example.com', expect.any(String)],
  ['discards', 'site-b@example.com', null],
])('%s the upload session on reconnecting as %s', async (_outcome, accountName, checkpointJson) => {
  await revokeTokenMidUpload();
  fixture.dropbox.accountName = accountName;

  await connectAccount(fixture.store, 'dropbox');

  expect(await fixture.readJobs()).toMatchObject([{ checkpointJson }]);
});

it.each([
  [true, 'revoked'],
  [false, 'notRevoked'],
])('removes the account when isOnline is %s, and returns %s', async (isOnline, expectedResult) => {
  fixture.services.onlineStatus.setValue(isOnline);

  expect(await disconnectAccount(fixture.store, fixture.account)).toBe(expectedResult);
  expect(await fixture.readAccounts()).toEqual([]);
});

it('keeps no token when the account cannot be stored', async () => {
  failTransactions(fixture.store.database);

  await expect(connectAccount(fixture.store, 'gdrive')).rejects.toThrow('disk is full');

  expect(await fixture.services.cloudProviders.gdrive.hasCredentials()).toBe(false);
});
