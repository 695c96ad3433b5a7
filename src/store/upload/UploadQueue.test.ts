import { createUploadFixture, type UploadFixture } from '../../../test/support/createUploadFixture';
import { CloudError } from '../../api/cloud/CloudError';
import { retryUploadJobs } from './uploadJobs';

const CONNECTION_ERROR = new CloudError('connectionFailed', 'test');

let fixture: UploadFixture;

beforeEach(async () => {
  fixture = await createUploadFixture();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => jest.useRealTimers());

function failNextChunk(error: Error) {
  fixture.dropbox.beforeChunk = jest.fn().mockRejectedValueOnce(error);
}

async function advanceTime(durationMs: number) {
  await fixture.store.uploads.waitUntilIdle();
  await jest.advanceTimersByTimeAsync(durationMs);
  await fixture.store.uploads.waitUntilIdle();
}

it('uploads a job and records the remote file', async () => {
  await fixture.queueUpload();

  expect(await fixture.readJobs()).toMatchObject([{ state: 'done', attempts: 0, remoteId: 'file-1' }]);
  const storedBytes = await fixture.services.fileSystem.readFile(fixture.pdf.filePath);
  expect(fixture.dropbox.filesByPath.get('/Diagrams/Plan.pdf')).toEqual(storedBytes);
});

it('runs jobs in order, and records the name that each file was given', async () => {
  fixture.services.onlineStatus.setValue(false);
  await fixture.queueUpload();
  await fixture.queueUpload();

  fixture.services.onlineStatus.setValue(true);

  expect((await fixture.readJobs()).map(job => job.remotePath)).toEqual([
    '/Diagrams/Plan.pdf',
    '/Diagrams/Plan (2).pdf',
  ]);
});

it('keeps the latest 20 finished jobs', async () => {
  for (let jobIndex = 0; jobIndex < 21; jobIndex++) await fixture.queueUpload();

  const jobs = await fixture.readJobs();

  expect(jobs).toHaveLength(20);
  expect(jobs[0].remotePath).toBe('/Diagrams/Plan (2).pdf');
});

describe('retries', () => {
  it('follow after 5 s, 30 s and 2 min, and then the job fails', async () => {
    const startTimeMs = Date.now();
    const attemptTimesMs: number[] = [];
    fixture.dropbox.beforeChunk = () => void attemptTimesMs.push(Date.now() - startTimeMs);
    fixture.dropbox.isUnreachable = true;

    await fixture.queueUpload();
    await advanceTime(3_600_000);

    expect(attemptTimesMs).toEqual([0, 5_000, 35_000, 155_000]);
    expect(await fixture.readJobs()).toMatchObject([{ state: 'failed', attempts: 3, error: 'connectionFailed' }]);
  });

  it('wait for Retry-After, also across a new connection', async () => {
    failNextChunk(new CloudError('rateLimited', 'test', 90_000));
    await fixture.queueUpload();

    await advanceTime(89_000);
    fixture.services.onlineStatus.setValue(false);
    fixture.services.onlineStatus.setValue(true);
    expect(await fixture.readJobs()).toMatchObject([{ state: 'queued' }]);

    await advanceTime(1_000);
    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });

  it.each([
    [new CloudError('quotaExceeded', 'test'), { error: 'quotaExceeded', errorDetail: null }],
    [new CloudError('invalidPath', 'test'), { error: 'invalidPath' }],
    [new CloudError('rejected', 'Ask your admin.'), { error: 'rejected', errorDetail: 'Ask your admin.' }],
    [new Error('ENOSPC'), { error: 'storageFull' }],
    [new TypeError('test'), { error: 'unexpected' }],
  ])('are not made for the permanent error %#', async (error, expectedFields) => {
    failNextChunk(error);

    await fixture.queueUpload();

    expect(await fixture.readJobs()).toMatchObject([{ state: 'failed', attempts: 0, ...expectedFields }]);
  });

  it('start over for as long as each one transfers a further chunk', async () => {
    let chunkCallCount = 0;
    fixture.dropbox.beforeChunk = () => {
      if (chunkCallCount++ % 2 === 1) throw CONNECTION_ERROR;
    };

    await fixture.queueUpload();
    await advanceTime(9 * 5_000);

    expect(fixture.dropbox.uploadCallCount).toBe(10);
    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });

  it('run out when each one only repeats the same chunks in a new session', async () => {
    fixture.dropbox.upload = async (_file, _remotePath, { onCheckpoint }) => {
      await onCheckpoint({ sessionId: 'new', confirmedBytes: 0 });
      await onCheckpoint({ sessionId: 'new', confirmedBytes: 100 });
      throw CONNECTION_ERROR;
    };

    await fixture.queueUpload();
    await advanceTime(155_000);

    expect(await fixture.readJobs()).toMatchObject([{ state: 'failed' }]);
  });

  it('do not hold up a later job', async () => {
    failNextChunk(CONNECTION_ERROR);

    await fixture.queueUpload();
    await fixture.queueUpload();

    expect(await fixture.readJobs()).toMatchObject([{ state: 'queued' }, { state: 'done' }]);
  });

  it('start anew when the user retries a failed job', async () => {
    fixture.dropbox.isUnreachable = true;
    const jobId = await fixture.queueUpload();
    await advanceTime(155_000);

    await retryUploadJobs(fixture.store, [jobId]);

    expect(await fixture.readJobs()).toMatchObject([{ state: 'queued', attempts: 1 }]);
  });
});

describe('connectivity', () => {
  it('makes no attempt while offline', async () => {
    fixture.services.onlineStatus.setValue(false);

    await fixture.queueUpload();
    await advanceTime(3_600_000);

    expect(fixture.dropbox.uploadCallCount).toBe(0);
    expect(await fixture.readJobs()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('consumes no attempt when the device goes offline mid-upload', async () => {
    await fixture.startStalledUpload();

    fixture.services.onlineStatus.setValue(false);

    expect(await fixture.readJobs()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('retries a failed connection as soon as the device is online again', async () => {
    failNextChunk(CONNECTION_ERROR);
    await fixture.queueUpload();
    await advanceTime(1_000);

    fixture.services.onlineStatus.setValue(false);
    fixture.services.onlineStatus.setValue(true);

    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });
});

describe('the background', () => {
  it('runs an overdue retry on returning to the foreground', async () => {
    failNextChunk(CONNECTION_ERROR);
    await fixture.queueUpload();
    await advanceTime(1_000);
    fixture.services.foregroundStatus.setValue(false);
    jest.setSystemTime(Date.now() + 60_000);

    fixture.services.foregroundStatus.setValue(true);

    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });

  it('continues at once when a connection was lost in the background', async () => {
    fixture.dropbox.beforeChunk = jest.fn().mockImplementationOnce(() => {
      fixture.services.foregroundStatus.setValue(false);
      fixture.services.foregroundStatus.setValue(true);
      throw CONNECTION_ERROR;
    });

    await fixture.queueUpload();

    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });
});

describe('a restart', () => {
  it('continues an interrupted upload at its next chunk', async () => {
    await fixture.startStalledUpload();
    fixture.dropbox.beforeChunk = jest.fn();

    await fixture.restartStore();

    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
    expect(fixture.dropbox.beforeChunk).toHaveBeenNthCalledWith(1, 3);
  });

  it('queues an interrupted upload until the system reports a connection', async () => {
    await fixture.startStalledUpload();
    await fixture.store.database.close();
    fixture.services.onlineStatus.setValue(false);

    await fixture.restartStore();
    expect(await fixture.readJobs()).toMatchObject([{ state: 'queued' }]);

    fixture.services.onlineStatus.setValue(true);
    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });

  it('keeps the time of the next retry', async () => {
    failNextChunk(CONNECTION_ERROR);
    await fixture.queueUpload();
    await advanceTime(1_000);

    await fixture.restartStore();
    expect(await fixture.readJobs()).toMatchObject([{ state: 'queued', attempts: 1 }]);

    await advanceTime(4_000);
    expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  });
});

it('records a completion that could not be stored later, without a duplicate', async () => {
  fixture.dropbox.onFileUploaded = () =>
    jest.spyOn(fixture.store.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));

  await fixture.queueUpload();
  await advanceTime(30_000);

  expect(await fixture.readJobs()).toMatchObject([{ state: 'done' }]);
  expect(fixture.dropbox.filesByPath.size).toBe(1);
});
