import type { OAuthServer } from './BrowserAuthorizer';
import type { LocalFile, RemoteFile, UploadOptions } from './CloudProvider';
import type { FileRange, HttpTransport } from './HttpTransport';

/** Small enough to finish on a poor connection, and a multiple of the 256 KiB that Google Drive requires. */
export const CHUNK_BYTES = 2 * 1024 * 1024;

export interface UploadRequest extends Omit<UploadOptions, 'tokenRef' | 'signal'> {
  file: LocalFile;
  remotePath: string;
}

/** What differs between the providers. `transport` authorizes each request, and rejects for 401, 429 and 5xx. */
export interface CloudApi {
  oauthServer: OAuthServer;
  fetchAccountName(transport: HttpTransport): Promise<string>;
  uploadFile(transport: HttpTransport, upload: UploadRequest): Promise<RemoteFile>;
}

export function getChunk({ path, sizeBytes }: LocalFile, offset: number): FileRange {
  return { path, offset, length: Math.min(CHUNK_BYTES, sizeBytes - offset) };
}
