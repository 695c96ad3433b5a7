import { nanoid } from 'nanoid';
import { CloudError } from '../../src/api/cloud/CloudError';
import type {
  CloudProvider,
  CloudProviderId,
  LocalFile,
  RemoteFile,
  UploadOptions,
} from '../../src/api/cloud/CloudProvider';
import { addCopyNumber } from '../../src/api/cloud/remotePaths';
import type { FileSystem } from '../../src/api/device/FileSystem';
import type { SystemFlag } from '../../src/api/device/systemServices';
import { AbortError, throwIfAborted } from '../../src/utils/tasks/abort';

const CHUNK_COUNT = 10;
const SLOW_CHUNK_DURATION_MS = 1500;

interface Device {
  fileSystem: FileSystem;
  onlineStatus: SystemFlag;
}

/** A cloud account in memory, with a test login. Every file is sent in ten chunks. */
export class FakeCloudProvider implements CloudProvider {
  accountName: string = 'site-a@example.com';
  isConfigured: boolean = true;
  cancelsSignIn: boolean = false;
  /** Lasts until the next sign-in, like `isSecretMissing`. */
  isRevoked: boolean = false;
  /** As after a restore to another device. */
  isSecretMissing: boolean = false;
  isSlow: boolean = false;
  /** Connections fail although the device is online. */
  isUnreachable: boolean = false;
  isFull: boolean = false;
  /** Runs before each chunk. It may throw, or delay the chunk. */
  beforeChunk?: (chunkIndex: number) => void | Promise<void>;
  onFileUploaded?: (path: string, mimeType: string, bytes: Uint8Array) => void;

  readonly filesByPath = new Map<string, Uint8Array>();
  uploadCallCount: number = 0;
  private readonly filesBySessionId = new Map<string, RemoteFile>();

  constructor(private readonly device: Device) {}

  async connect(): Promise<string> {
    if (!this.isConfigured) throw new CloudError('notConfigured', 'isConfigured is false');
    if (this.cancelsSignIn) throw new CloudError('signInCanceled', 'cancelsSignIn is true');
    this.checkConnection();
    this.isRevoked = false;
    this.isSecretMissing = false;
    return this.accountName;
  }

  async hasCredentials(): Promise<boolean> {
    return !this.isSecretMissing;
  }

  async upload(file: LocalFile, remotePath: string, options: UploadOptions): Promise<RemoteFile> {
    this.uploadCallCount++;
    const sessionId = options.checkpoint?.sessionId ?? nanoid();
    const committedFile = this.filesBySessionId.get(sessionId);
    if (committedFile) return committedFile;

    const bytes = await this.device.fileSystem.readFile(file.path);
    const chunkBytes = Math.ceil(bytes.length / CHUNK_COUNT);
    let confirmedBytes = options.checkpoint?.confirmedBytes ?? 0;
    while (confirmedBytes < bytes.length) {
      await rejectOnAbort(this.transferChunk(confirmedBytes / chunkBytes), options.signal);
      confirmedBytes = Math.min(confirmedBytes + chunkBytes, bytes.length);
      options.onProgress(confirmedBytes);
      await options.onCheckpoint({ sessionId, confirmedBytes });
    }
    if (this.isFull) throw new CloudError('quotaExceeded', 'isFull is true');

    let copyNumber = 1;
    while (this.filesByPath.has(addCopyNumber(remotePath, copyNumber))) copyNumber++;
    const path = addCopyNumber(remotePath, copyNumber);
    this.filesByPath.set(path, bytes);
    this.onFileUploaded?.(path, file.mimeType, bytes);
    const remoteFile = { id: `file-${this.filesByPath.size}`, path };
    this.filesBySessionId.set(sessionId, remoteFile);
    return remoteFile;
  }

  async disconnect(): Promise<void> {
    this.isSecretMissing = true;
    this.checkConnection();
    this.isRevoked = true;
  }

  private async transferChunk(chunkIndex: number): Promise<void> {
    await this.beforeChunk?.(chunkIndex);
    if (this.isSlow) await new Promise(resolve => setTimeout(resolve, SLOW_CHUNK_DURATION_MS));
    this.checkConnection();
    if (this.isRevoked || this.isSecretMissing) throw new CloudError('reconnectNeeded', 'the token is not valid');
  }

  private checkConnection(): void {
    const isOnline = this.device.onlineStatus.getValue();
    if (!isOnline || this.isUnreachable) throw new CloudError('connectionFailed', `isOnline is ${isOnline}`);
  }
}

function rejectOnAbort(task: Promise<void>, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AbortError());
    signal.addEventListener('abort', handleAbort);
    task.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
    throwIfAborted(signal);
  });
}

export function createFakeCloudProviders(device: Device): Record<CloudProviderId, FakeCloudProvider> {
  return { dropbox: new FakeCloudProvider(device), gdrive: new FakeCloudProvider(device) };
}
