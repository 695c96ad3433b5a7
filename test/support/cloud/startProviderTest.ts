import { randomBytes, randomUUID } from 'node:crypto';
import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import type { BuildConfig } from '../../../src/api/buildConfig';
import type { CloudProviderId, UploadCheckpoint, UploadOptions } from '../../../src/api/cloud/CloudProvider';
import { createCloudProviders } from '../../../src/api/cloud/createCloudProviders';
import { createLoopbackTransport } from './createLoopbackTransport';
import type { ProviderServer } from './ProviderServer';

export const TOKEN_REF = 'cloud.test';

const CLIENT = { clientId: 'test-client', redirectUrl: 'app.foldout://oauth/test' };

const runningServers: ProviderServer[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map(server => server.stopListening())));

/** Starts `server`, and returns the real client of `providerId` for it. */
export async function startProviderTest<Server extends ProviderServer>(
  providerId: CloudProviderId,
  server: Server,
  buildConfig: BuildConfig = { dropboxClient: CLIENT, googleDriveClient: CLIENT },
) {
  runningServers.push(server);
  const fileSystem = new MemoryFileSystem();
  const secrets = new Map<string, string>();
  const services = {
    transport: createLoopbackTransport(await server.startListening(), fileSystem),
    authorizer: { requestAuthorization: async (oauthServer, client) => server.grantAuthorization(oauthServer, client) },
    secureStore: {
      getSecret: async key => secrets.get(key),
      setSecret: async (key, secret) => void secrets.set(key, secret),
      deleteSecret: async key => void secrets.delete(key),
    },
  };
  const provider = createCloudProviders(services, buildConfig)[providerId];

  /** Makes a file of random bytes. Each `runAttempt` continues from the last checkpoint, as the queue does. */
  async function createUpload(remotePath = '/Diagrams/Plan.pdf', sizeBytes = 1000) {
    const content = randomBytes(sizeBytes);
    const file = { path: `uploads/${randomUUID()}`, mimeType: 'application/pdf', sizeBytes };
    await fileSystem.writeFile(file.path, content);
    let checkpoint: UploadCheckpoint | undefined;
    const runAttempt = (options: Partial<UploadOptions> = {}) =>
      provider.upload(file, remotePath, {
        tokenRef: TOKEN_REF,
        signal: new AbortController().signal,
        checkpoint,
        onCheckpoint: async nextCheckpoint => void (checkpoint = nextCheckpoint),
        onProgress: () => undefined,
        ...options,
      });
    /** Returns the paths at which the server has exactly this file. */
    const listCopies = () => [...server.listFiles()].filter(([, bytes]) => bytes.equals(content)).map(([path]) => path);
    return { runAttempt, listCopies };
  }

  return { server, provider, services, secrets, createUpload };
}

export async function startConnectedProviderTest<Server extends ProviderServer>(
  providerId: CloudProviderId,
  server: Server,
) {
  const fixture = await startProviderTest(providerId, server);
  await fixture.provider.connect(TOKEN_REF);
  return fixture;
}
