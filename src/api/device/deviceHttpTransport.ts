import { nanoid } from 'nanoid';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { AbortError, throwIfAborted } from '../../utils/tasks/abort';
import { CloudError } from '../cloud/CloudError';
import type { FileRange, HttpRequest, HttpResponse, HttpTransport } from '../cloud/HttpTransport';
import { deviceFileSystem } from './deviceFileSystem';
import { getFileUri, prepareDestination, resolveAbsolutePath } from './devicePaths';
import { CACHE_DIRECTORY, type StoragePath } from './FileSystem';

// Android has no default timeout, and XMLHttpRequest's own would limit the whole request, however well it progresses.
const STALL_TIMEOUT_MS = 60_000;

/** React Native streams a `{ uri }` body from disk, so the file never passes through JavaScript. */
type NativeBody = string | { uri: string } | undefined;

export const deviceHttpTransport: HttpTransport = {
  sendRequest(request) {
    const content = request.body?.content;
    return typeof content === 'object' ? sendFileRange(request, content) : sendNativeRequest(request, content);
  },
};

/** React Native can send only a whole file, so a part is copied to a file of its own. */
async function sendFileRange(request: HttpRequest, range: FileRange): Promise<HttpResponse> {
  const isWholeFile = range.length === (await deviceFileSystem.getFileSize(range.path));
  if (isWholeFile) return sendNativeRequest(request, { uri: getFileUri(range.path) });

  const chunkPath = `${CACHE_DIRECTORY}/uploadChunks/${nanoid()}`;
  try {
    await copyFileRange(range, chunkPath);
    return await sendNativeRequest(request, { uri: getFileUri(chunkPath) });
  } finally {
    await deviceFileSystem.removePath(chunkPath).catch(() => undefined);
  }
}

async function copyFileRange({ path, offset, length }: FileRange, chunkPath: StoragePath): Promise<void> {
  const absoluteChunkPath = await prepareDestination(chunkPath);
  await ReactNativeBlobUtil.fs.slice(resolveAbsolutePath(path), absoluteChunkPath, offset, offset + length);
  // On iOS, slice ignores failed writes.
  const sizeBytes = await deviceFileSystem.getFileSize(chunkPath);
  if (sizeBytes !== length) throw new Error(`ENOSPC: chunk has sizeBytes ${sizeBytes}, expected ${length}`);
}

// Both platforms follow a 308 only when it has a Location header, so Google Drive's "resume incomplete" arrives here.
function sendNativeRequest(request: HttpRequest, nativeBody: NativeBody): Promise<HttpResponse> {
  const { signal, onProgress } = request;
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const xhr = openRequest(request);
    let stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);

    function stopWatching(): void {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', handleAbort);
    }

    // React Native dispatches no abort event for a request that has no response yet.
    function failRequest(error: Error): void {
      stopWatching();
      xhr.abort();
      reject(error);
    }

    function handleStall(): void {
      failRequest(new CloudError('connectionFailed', `request made no progress for ${STALL_TIMEOUT_MS} ms`));
    }

    function handleAbort(): void {
      failRequest(new AbortError());
    }

    signal?.addEventListener('abort', handleAbort);
    xhr.upload.onprogress = event => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
      onProgress?.(event.loaded);
    };
    xhr.onerror = () => failRequest(new CloudError('connectionFailed', 'request got no response'));
    xhr.onload = () => {
      stopWatching();
      resolve({
        status: xhr.status,
        text: xhr.responseText,
        getHeader: name => xhr.getResponseHeader(name) ?? undefined,
      });
    };
    xhr.send(nativeBody);
  });
}

function openRequest({ method, url, headers = {}, body }: HttpRequest): XMLHttpRequest {
  const xhr = new XMLHttpRequest();
  xhr.open(method, url);
  xhr.withCredentials = false;
  // A request in the system's HTTP cache would put its token on disk.
  xhr.setRequestHeader('Cache-Control', 'no-store');
  if (body) xhr.setRequestHeader('Content-Type', body.contentType);
  for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
  return xhr;
}
