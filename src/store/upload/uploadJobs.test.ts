import { createUploadFixture, type UploadFixture } from '../../../test/support/createUploadFixture';
import { deleteItems } from '../files/deleteItems';
import { clearCache, measureStorageUsage } from '../settings/storageUsage';
import { describeStoredFile } from '../share/outgoingFiles';
import { disconnectAccount } from './cloudAccounts';
import { addUploadJob, cancelUploadJob, clearDoneJobs, retryUploadJobs } from './uploadJobs';

let fixture: UploadFixture;

beforeEach(async () => {
  fixture = await createUploadFixture();
});

describe('while offline', () => {
  beforeEach(() => fixture.services.onlineStatus.setValue(false));

  it('keeps the export when the cache is cleared', async () => {
    await fixture.queueUpload();

    await clearCache(fixture.store);
    fixture.services.onlineStatus.setValue(true);

    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });

  it('counts the export once in the storage used', async () => {
    await fixture.queueUpload();

    expect(await measureStorageUsage(fixture.store)).toMatchObject({ pdfs: 2 * fixture.pdf.sizeBytes });
  });

  it('makes no copy of an original', async () => {
    const source = { documentId: fixture.pdf.id, format: 'original', file: describeStoredFile(fixture.pdf) };

    await addUploadJob(fixture.store, source, { accountId: fixture.account.id, folderPath: '/' });

    expect(await fixture.readJobs()).toMatchObject([{ filePath: fixture.pdf.filePath, remotePath: '/Plan.pdf' }]);
    expect(fixture.listExports()).toEqual([]);
  });

  it('fails a job whose export is gone', async () => {
    await fixture.queueUpload();

    await fixture.services.fileSystem.removePath('uploads');
    fixture.services.onlineStatus.setValue(true);

    expect(await fixture.readJobs()).toMatchObject([{ state: 'failed', error: 'fileMissing' }]);
  });
});

it.each([
  ['it is canceled', (jobId: string) => cancelUploadJob(fixture.store, jobId)],
  ['its document is deleted', () => deleteItems(fixture.store, [fixture.pdf.id])],
  ['its account is disconnected', () => disconnectAccount(fixture.store, fixture.account)],
])('stops a running job and removes its export when %s', async (_event, endJob) => {
  await endJob(await fixture.startStalledUpload());

  expect(await fixture.readJobs()).toEqual([]);
  expect(fixture.listExports()).toEqual([]);
  expect(fixture.dropbox.filesByPath.size).toBe(0);
});

it('keeps the export of a failed job until a retry completes it', async () => {
  fixture.dropbox.isFull = true;
  const jobId = await fixture.queueUpload();
  expect(await fixture.readJobs()).toMatchObject([{ state: 'failed' }]);
  fixture.dropbox.isFull = false;

  await retryUploadJobs(fixture.store, [jobId]);

  expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  expect(fixture.listExports()).toEqual([]);
});

it('ignores a retry of a job that is done', async () => {
  const jobId = await fixture.queueUpload();
  await fixture.store.uploads.waitUntilIdle();

  await retryUploadJobs(fixture.store, [jobId]);

  expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
});

it('leaves neither a job nor an export when the row cannot be written', async () => {
  jest.spyOn(fixture.store.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));

  await expect(fixture.queueUpload()).rejects.toThrow('disk is full');

  expect(await fixture.readJobs()).toEqual([]);
  expect(fixture.listExports()).toEqual([]);
});

it('removes at startup an export whose job was never committed', async () => {
  await fixture.services.fileSystem.writeFile('uploads/interrupted', 'partial');

  await fixture.restartStore();
  await fixture.store.uploads.waitUntilIdle();

  expect(fixture.listExports()).toEqual([]);
});

it('clears only the jobs that are done', async () => {
  await fixture.queueUpload();
  await fixture.store.uploads.waitUntilIdle();
  fixture.dropbox.isFull = true;
  await fixture.queueUpload();

  await clearDoneJobs(fixture.store);

  expect(await fixture.readJobs()).toMatchObject([{ state: 'failed' }]);
});
