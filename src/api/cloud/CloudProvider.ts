import type { StoragePath } from '../device/FileSystem';

export const CLOUD_PROVIDER_IDS = ['dropbox', 'gdrive'] as const;

export type CloudProviderId = (typeof CLOUD_PROVIDER_IDS)[number];

export interface LocalFile {
  path: StoragePath;
  mimeType: string;
  sizeBytes: number;
}

export interface RemoteFile {
  id: string;
  /** It differs from the requested path when that name was taken. */
  path: string;
}

/** Where an upload continues. The queue stores it as JSON, so a change needs a migration. */
export interface UploadCheckpoint {
  sessionId: string;
  confirmedBytes: number;
  /** The id that was reserved for the file, where the provider supports that. */
  fileId?: string;
}

export interface UploadOptions {
  tokenRef: string;
  signal: AbortSignal;
  /** The last one that an earlier attempt with the same file and path reported. */
  checkpoint: UploadCheckpoint | undefined;
  /** The upload continues once the checkpoint is stored. */
  onCheckpoint(checkpoint: UploadCheckpoint): Promise<void>;
  onProgress(sentBytes: number): void;
}

/** `tokenRef` is the key of an account's secret in the secure store. Expected failures are a `CloudError`. */
export interface CloudProvider {
  /** Signs in through the system browser, and returns the account's display name. */
  connect(tokenRef: string): Promise<string>;
  hasCredentials(tokenRef: string): Promise<boolean>;
  /** Creates missing folders. It never overwrites a file, and repeating it with its checkpoint makes no duplicate. */
  upload(file: LocalFile, remotePath: string, options: UploadOptions): Promise<RemoteFile>;
  /** Deletes the secret, and then rejects if the provider does not confirm the revocation. */
  disconnect(tokenRef: string): Promise<void>;
}
