import { getChunk, type UploadRequest } from '../CloudApi';
import { CloudError } from '../CloudError';
import type { RemoteFile, UploadCheckpoint } from '../CloudProvider';
import { findField, getString } from '../httpMessages';
import type { FileRange, HttpRequest, HttpResponse, HttpTransport } from '../HttpTransport';
import { addCopyNumber } from '../remotePaths';
import { listErrorTags, throwIfFailed } from './dropboxErrors';

const SESSION_URL = 'https://content.dropboxapi.com/2/files/upload_session';
const ENDED_SESSION_TAGS = ['not_found', 'closed', 'lookup_failed'];

export async function uploadToDropbox(transport: HttpTransport, upload: UploadRequest): Promise<RemoteFile> {
  const resumedFile = upload.checkpoint && (await completeSession(transport, upload, upload.checkpoint));
  if (resumedFile) return resumedFile;

  const response = await transport.sendRequest(buildSessionRequest('start', {}));
  throwIfFailed(response);
  const checkpoint = { sessionId: getString(response, 'session_id'), confirmedBytes: 0 };
  await upload.onCheckpoint(checkpoint);
  const remoteFile = await completeSession(transport, upload, checkpoint);
  if (!remoteFile) throw new CloudError('serverError', 'a new upload session ended before its commit');
  return remoteFile;
}

/** Returns undefined when the session has expired or was already committed. */
async function completeSession(
  transport: HttpTransport,
  upload: UploadRequest,
  { sessionId, confirmedBytes }: UploadCheckpoint,
): Promise<RemoteFile | undefined> {
  let offset = confirmedBytes;
  while (offset < upload.file.sizeBytes) {
    const chunk = getChunk(upload.file, offset);
    const response = await transport.sendRequest({
      ...buildSessionRequest('append_v2', { cursor: { session_id: sessionId, offset } }, chunk),
      onProgress: sentBytes => upload.onProgress(chunk.offset + sentBytes),
    });
    if (hasSessionEnded(response)) return undefined;
    offset = getNextOffset(response, chunk);
    await upload.onCheckpoint({ sessionId, confirmedBytes: offset });
  }
  return commitSession(transport, upload, sessionId);
}

function getNextOffset(response: HttpResponse, chunk: FileRange): number {
  // Dropbox reports this when it stored a chunk whose response was lost.
  const correctOffset = findField(response, 'error.correct_offset');
  if (typeof correctOffset === 'number') return correctOffset;
  throwIfFailed(response);
  return chunk.offset + chunk.length;
}

/**
 * Identical content at a path is no conflict, so a repeated commit stops at the name that the first one took. With
 * `autorename`, it would take another name and leave a duplicate.
 */
async function commitSession(
  transport: HttpTransport,
  { file, remotePath }: UploadRequest,
  sessionId: string,
): Promise<RemoteFile | undefined> {
  const cursor = { session_id: sessionId, offset: file.sizeBytes };
  for (let copyNumber = 1; ; copyNumber++) {
    const commit = { path: addCopyNumber(remotePath, copyNumber), mode: 'add', autorename: false };
    const response = await transport.sendRequest(buildSessionRequest('finish', { cursor, commit }));
    if (isNameTaken(response)) continue;
    if (hasSessionEnded(response)) return undefined;
    throwIfFailed(response);
    return { id: getString(response, 'id'), path: commit.path };
  }
}

function hasSessionEnded(response: HttpResponse): boolean {
  return ENDED_SESSION_TAGS.includes(listErrorTags(response)[0]);
}

function isNameTaken(response: HttpResponse): boolean {
  const tags = listErrorTags(response);
  return tags.includes('conflict') && (tags.includes('file') || tags.includes('folder'));
}

function buildSessionRequest(route: string, argument: object, chunk?: FileRange): HttpRequest {
  return {
    method: 'POST',
    url: `${SESSION_URL}/${route}`,
    headers: { 'Dropbox-API-Arg': encodeHeaderJson(argument) },
    body: { contentType: 'application/octet-stream', content: chunk ?? '' },
  };
}

function encodeHeaderJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
