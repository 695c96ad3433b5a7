import { DropboxServer } from '../../../test/support/cloud/DropboxServer';
import { GoogleDriveServer } from '../../../test/support/cloud/GoogleDriveServer';
import type { ProviderServer } from '../../../test/support/cloud/ProviderServer';
import {
  startConnectedProviderTest,
  startProviderTest,
  TOKEN_REF,
} from '../../../test/support/cloud/startProviderTest';
import { AbortError } from '../../utils/tasks/abort';
import { CHUNK_BYTES } from './CloudApi';

const PATH = '/Diagrams/Plan.pdf';
const THREE_CHUNK_BYTES = 2 * CHUNK_BYTES + 1000;

const matchAnyRequest = () => true;

function listChunkOffsets(server: ProviderServer) {
  return server.requests.map(request => server.getChunkOffset(request)).filter(offset => offset !== undefined);
}

describe.each([
  ['dropbox', DropboxServer],
  ['gdrive', GoogleDriveServer],
] as const)('the CloudProvider contract of %s', (providerId, Server) => {
  const startSignedOut = (buildConfig?) => startProviderTest(providerId, new Server(), buildConfig);
  const startSignedIn = () => startConnectedProviderTest(providerId, new Server());

  describe('connect', () => {
    it("returns the account's email address", async () => {
      const { provider } = await startSignedOut();

      expect(await provider.connect(TOKEN_REF)).toBe('site-a@example.com');
    });

    it('stores the refresh token under tokenRef', async () => {
      const { server, secrets, provider } = await startSignedIn();

      expect([...secrets]).toEqual([[TOKEN_REF, ...server.refreshTokens]]);
      expect(await provider.hasCredentials(TOKEN_REF)).toBe(true);
    });

    it('reports a build without a client id', async () => {
      const { provider } = await startSignedOut({});

      await expect(provider.connect(TOKEN_REF)).rejects.toMatchObject({ problem: 'notConfigured' });
    });

    it('reports a canceled sign-in', async () => {
      const { provider, services } = await startSignedOut();
      services.authorizer.requestAuthorization = async () => undefined;

      await expect(provider.connect(TOKEN_REF)).rejects.toMatchObject({ problem: 'signInCanceled' });
    });

    it('keeps no token when the account cannot be read', async () => {
      const { server, provider, secrets } = await startSignedOut();
      server.injectFault(request => !server.isTokenRequest(request), { status: 503 });

      await expect(provider.connect(TOKEN_REF)).rejects.toMatchObject({ problem: 'serverError' });
      expect(secrets.size).toBe(0);
    });
  });

  describe('disconnect', () => {
    it('revokes the tokens and deletes the secret', async () => {
      const { server, provider } = await startSignedIn();

      await provider.disconnect(TOKEN_REF);

      expect(server.refreshTokens.size).toBe(0);
      expect(await provider.hasCredentials(TOKEN_REF)).toBe(false);
    });

    it('accepts a token that is already revoked', async () => {
      const { server, provider } = await startSignedIn();
      server.revokeTokens();

      await expect(provider.disconnect(TOKEN_REF)).resolves.toBeUndefined();
    });

    it('deletes the secret and rejects when the provider cannot be reached', async () => {
      const { server, provider, secrets } = await startSignedIn();
      server.injectFault(matchAnyRequest, 'dropRequest');

      await expect(provider.disconnect(TOKEN_REF)).rejects.toMatchObject({ problem: 'connectionFailed' });
      expect(secrets.size).toBe(0);
    });
  });

  describe('tokens', () => {
    it('refreshes a token that expires mid-upload, and repeats the request', async () => {
      const { server, createUpload } = await startSignedIn();
      const upload = await createUpload(PATH, THREE_CHUNK_BYTES);

      await upload.runAttempt({ onCheckpoint: async () => server.accessTokens.clear() });

      expect(upload.listCopies()).toEqual([PATH]);
    });

    it('refreshes a token that is about to expire before it uses it', async () => {
      const { server, provider, createUpload } = await startSignedOut();
      server.accessTokenLifetimeSeconds = 60;
      await provider.connect(TOKEN_REF);
      server.requests.length = 0;

      await (await createUpload()).runAttempt();

      expect(server.isTokenRequest(server.requests[0])).toBe(true);
    });

    it('needs a reconnection when the token is revoked', async () => {
      const { server, createUpload } = await startSignedIn();
      server.revokeTokens();

      await expect((await createUpload()).runAttempt()).rejects.toMatchObject({ problem: 'reconnectNeeded' });
    });

    it('needs a reconnection when a refreshed token is refused too', async () => {
      const { server, createUpload } = await startSignedIn();
      server.injectFault(request => !server.isTokenRequest(request), { status: 401 });
      server.injectFault(request => !server.isTokenRequest(request), { status: 401 });

      await expect((await createUpload()).runAttempt()).rejects.toMatchObject({ problem: 'reconnectNeeded' });
    });

    it('needs a reconnection when the secret is missing', async () => {
      const { createUpload } = await startSignedOut();

      await expect((await createUpload()).runAttempt()).rejects.toMatchObject({ problem: 'reconnectNeeded' });
    });

    it('treats an outage of the token endpoint as transient', async () => {
      const { server, createUpload } = await startSignedIn();
      server.accessTokens.clear();
      server.injectFault(request => server.isTokenRequest(request), { status: 503 });

      await expect((await createUpload()).runAttempt()).rejects.toMatchObject({ isTransient: true });
    });

    it('puts no token in a URL', async () => {
      const { server, provider, createUpload } = await startSignedIn();
      await (await createUpload()).runAttempt();
      server.revokeTokens = () => undefined;
      await provider.disconnect(TOKEN_REF);

      const urls = server.requests.map(({ route, query }) => [route, ...query.values()]).join(' ');
      expect([...server.accessTokens, ...server.refreshTokens].filter(token => urls.includes(token))).toEqual([]);
    });
  });

  describe('upload', () => {
    it.each([
      '/Plan.pdf',
      '/Diagrams/Site A/Level 2/Plan.pdf',
      `/Bob's "site"/5' 6" & 100% + #1.pdf`,
      '/🏗️/Plan 📐.pdf',
      '/図面/東京データセンター.pdf',
    ])('stores a file at %s, and creates its folders', async remotePath => {
      const upload = await (await startSignedIn()).createUpload(remotePath);

      expect(await upload.runAttempt()).toEqual({ id: expect.any(String), path: remotePath });
      expect(upload.listCopies()).toEqual([remotePath]);
    });

    it.each([
      [CHUNK_BYTES, [0]],
      [CHUNK_BYTES + 1, [0, CHUNK_BYTES]],
      [THREE_CHUNK_BYTES, [0, CHUNK_BYTES, 2 * CHUNK_BYTES]],
    ])('sends %i bytes in chunks at %j', async (sizeBytes, expectedOffsets) => {
      const { server, createUpload } = await startSignedIn();
      const upload = await createUpload(PATH, sizeBytes);

      await upload.runAttempt();

      expect(listChunkOffsets(server)).toEqual(expectedOffsets);
      expect(upload.listCopies()).toEqual([PATH]);
    });

    it('reports progress across chunks', async () => {
      const upload = await (await startSignedIn()).createUpload(PATH, THREE_CHUNK_BYTES);
      const onProgress = jest.fn();

      await upload.runAttempt({ onProgress });

      expect(onProgress.mock.calls.flat()).toEqual([CHUNK_BYTES, 2 * CHUNK_BYTES, THREE_CHUNK_BYTES]);
    });

    it('numbers a name that is taken, and overwrites nothing', async () => {
      const { createUpload } = await startSignedIn();
      const uploads = [await createUpload(), await createUpload(), await createUpload()];

      const returnedPaths = [];
      for (const upload of uploads) returnedPaths.push((await upload.runAttempt()).path);

      expect(returnedPaths).toEqual([PATH, '/Diagrams/Plan (2).pdf', '/Diagrams/Plan (3).pdf']);
      expect(uploads.flatMap(upload => upload.listCopies())).toEqual(returnedPaths);
    });

    it('stops when it is aborted, and leaves no file', async () => {
      const { server, createUpload } = await startSignedIn();
      const upload = await createUpload(PATH, THREE_CHUNK_BYTES);
      const controller = new AbortController();

      const uploadPromise = upload.runAttempt({ signal: controller.signal, onProgress: () => controller.abort() });

      await expect(uploadPromise).rejects.toThrow(AbortError);
      expect(server.listFiles().size).toBe(0);
    });

    it('reports a full quota as permanent', async () => {
      const { server, createUpload } = await startSignedIn();
      server.isFull = true;

      const uploadPromise = (await createUpload()).runAttempt();

      await expect(uploadPromise).rejects.toMatchObject({ problem: 'quotaExceeded', isTransient: false });
    });

    it.each([
      [{ status: 429, headers: { 'Retry-After': '90' }, body: 'Too many requests' }, 'rateLimited', 90_000],
      [{ status: 429, body: {} }, 'rateLimited', 0],
      [{ status: 500, body: '<html>Error</html>' }, 'serverError', 0],
      [{ status: 503, headers: { 'Retry-After': '7' } }, 'serverError', 7_000],
    ])('reports %j as the transient problem %s', async (reply, problem, retryAfterMs) => {
      const { server, createUpload } = await startSignedIn();
      server.injectFault(request => server.getChunkOffset(request) === 0, reply);

      const uploadPromise = (await createUpload()).runAttempt();

      await expect(uploadPromise).rejects.toMatchObject({ problem, retryAfterMs, isTransient: true });
    });

    it('reports a success response without the expected fields as transient', async () => {
      const { server, createUpload } = await startSignedIn();
      server.injectFault(matchAnyRequest, { status: 200, body: '<html>Sign in to this network</html>' });

      await expect((await createUpload()).runAttempt()).rejects.toMatchObject({ isTransient: true });
    });
  });

  describe('a retry', () => {
    it.each(['dropRequest', 'dropResponse'] as const)('resumes after %s in the second chunk', async fault => {
      const { server, createUpload } = await startSignedIn();
      const upload = await createUpload(PATH, THREE_CHUNK_BYTES);
      server.injectFault(request => server.getChunkOffset(request) === CHUNK_BYTES, fault);
      await expect(upload.runAttempt()).rejects.toMatchObject({ problem: 'connectionFailed' });
      server.requests.length = 0;

      await upload.runAttempt();

      expect(listChunkOffsets(server)).not.toContain(0);
      expect(upload.listCopies()).toEqual([PATH]);
    });

    it('starts over when the session has expired', async () => {
      const { server, createUpload } = await startSignedIn();
      const upload = await createUpload(PATH, THREE_CHUNK_BYTES);
      server.injectFault(request => server.getChunkOffset(request) === CHUNK_BYTES, 'dropRequest');
      await expect(upload.runAttempt()).rejects.toThrow();
      server.expireSessions();

      await upload.runAttempt();

      expect(upload.listCopies()).toEqual([PATH]);
    });

    it('completes once a full account has space', async () => {
      const { server, createUpload } = await startSignedIn();
      const upload = await createUpload();
      server.isFull = true;
      await expect(upload.runAttempt()).rejects.toThrow();
      server.isFull = false;

      await upload.runAttempt();

      expect(upload.listCopies()).toEqual([PATH]);
    });

    it.each([
      { isNameTaken: false, hasSessionExpired: false, expectedPath: PATH },
      { isNameTaken: false, hasSessionExpired: true, expectedPath: PATH },
      { isNameTaken: true, hasSessionExpired: false, expectedPath: '/Diagrams/Plan (2).pdf' },
      { isNameTaken: true, hasSessionExpired: true, expectedPath: '/Diagrams/Plan (2).pdf' },
    ])(
      'makes no duplicate after a lost success response: %j',
      async ({ isNameTaken, hasSessionExpired, expectedPath }) => {
        const { server, createUpload } = await startSignedIn();
        if (isNameTaken) await (await createUpload()).runAttempt();
        const upload = await createUpload();
        server.injectFault(request => server.isCommitRequest(request), 'dropResponse');
        await expect(upload.runAttempt()).rejects.toMatchObject({ problem: 'connectionFailed' });
        if (hasSessionExpired) server.expireSessions();

        const remoteFile = await upload.runAttempt();

        expect(remoteFile.path).toBe(expectedPath);
        expect(upload.listCopies()).toEqual([expectedPath]);
      },
    );
  });
});
