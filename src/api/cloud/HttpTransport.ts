import type { StoragePath } from '../device/FileSystem';

export interface FileRange {
  path: StoragePath;
  offset: number;
  length: number;
}

export interface HttpBody {
  contentType: string;
  content: string | FileRange;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  /** Values are printable ASCII. */
  headers?: Record<string, string>;
  body?: HttpBody;
  signal?: AbortSignal;
  onProgress?(sentBytes: number): void;
}

export interface HttpResponse {
  status: number;
  text: string;
  getHeader(name: string): string | undefined;
}

export interface HttpTransport {
  /**
   * Resolves for every status. Rejects with `AbortError`, or with the `CloudError` `connectionFailed` when the
   * connection fails or stalls.
   */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
