import { createDriveError, GoogleDriveServer } from '../../../../test/support/cloud/GoogleDriveServer';
import { startConnectedProviderTest } from '../../../../test/support/cloud/startProviderTest';

const startSignedIn = () => startConnectedProviderTest('gdrive', new GoogleDriveServer());

it.each([
  [createDriveError(403, 'rateLimitExceeded'), { problem: 'rateLimited' }],
  [createDriveError(403, 'userRateLimitExceeded'), { problem: 'rateLimited' }],
  [createDriveError(403, 'insufficientFilePermissions'), { problem: 'permissionDenied' }],
  [createDriveError(403, 'insufficientPermissions'), { problem: 'reconnectNeeded' }],
  [
    createDriveError(403, 'domainPolicy', 'Drive apps are off.'),
    { problem: 'rejected', message: 'Drive apps are off.' },
  ],
  [createDriveError(404, 'notFound'), { isTransient: true }],
])('reports %j as %j', async (reply, expectedError) => {
  const { server, createUpload } = await startSignedIn();
  server.injectFault(request => server.isCommitRequest(request), reply);

  await expect((await createUpload()).runAttempt()).rejects.toMatchObject(expectedError);
});

it('gives the file its MIME type', async () => {
  const { server, createUpload } = await startSignedIn();

  await (await createUpload('/Plan.pdf')).runAttempt();

  expect(server.files).toMatchObject([{ name: 'Plan.pdf', mimeType: 'application/pdf' }]);
});

it.each(["Bob's", "x' or name != '", 'a\\b'])('finds the existing folder %s instead of making another', async name => {
  const { server, createUpload } = await startSignedIn();

  await (await createUpload(`/${name}/A.pdf`)).runAttempt();
  await (await createUpload(`/${name}/B.pdf`)).runAttempt();

  expect(server.files.map(file => file.name)).toEqual([name, 'A.pdf', 'B.pdf']);
});

it('makes no second folder when the response to its creation is lost', async () => {
  const { server, createUpload } = await startSignedIn();
  const upload = await createUpload();
  server.injectFault(({ route }) => route === 'POST www.googleapis.com/drive/v3/files', 'dropResponse');
  await expect(upload.runAttempt()).rejects.toThrow();

  await upload.runAttempt();

  expect(server.files.map(file => file.name)).toEqual(['Diagrams', 'Plan.pdf']);
});

it('continues after the Range of a chunk that was stored in part', async () => {
  const { server, createUpload } = await startSignedIn();
  const upload = await createUpload('/Plan.pdf', 600_000);
  server.maxStoredChunkBytes = 262_144;

  await upload.runAttempt();

  expect(upload.listCopies()).toEqual(['/Plan.pdf']);
});

it('ends the attempt when nothing of a chunk is stored', async () => {
  const { server, createUpload } = await startSignedIn();
  server.maxStoredChunkBytes = 0;

  await expect((await createUpload()).runAttempt()).rejects.toMatchObject({ problem: 'serverError' });
});
