import { getChunk, type UploadRequest } from '../CloudApi';
import { CloudError } from '../CloudError';
import type { RemoteFile } from '../CloudProvider';
import { createJsonBody, getString, HTTP_STATUS, isSuccessful } from '../httpMessages';
import type { FileRange, HttpRequest, HttpResponse, HttpTransport } from '../HttpTransport';
import { joinRemotePath, splitRemotePath } from '../remotePaths';
import { throwIfFailed } from './driveErrors';
import { fetchResource, findUnusedName, resolveFolder } from './driveResources';

const FILE_FIELDS = 'id,name';
const START_URL = `https://www.googleapis.com/upload/drive/v3/files?uploadType=resumable&fields=${FILE_FIELDS}`;

/** Every attempt uses the same `fileId`, so Drive answers a repeated upload with 409 and makes no duplicate. */
interface DriveUpload extends UploadRequest {
  transport: HttpTransport;
  fileId: string;
}

export async function uploadToDrive(transport: HttpTransport, request: UploadRequest): Promise<RemoteFile> {
  const fileId = request.checkpoint?.fileId ?? (await reserveFileId(transport));
  const upload = { ...request, transport, fileId };
  let response = (await resumeSession(upload)) ?? (await runNewSession(upload));
  if (response.status === HTTP_STATUS.conflict) {
    response = await fetchResource(transport, `files/${fileId}`, { fields: FILE_FIELDS });
  }
  throwIfFailed(response);
  const { folderPath } = splitRemotePath(request.remotePath);
  return { id: fileId, path: joinRemotePath(folderPath, getString(response, 'name')) };
}

async function reserveFileId(transport: HttpTransport): Promise<string> {
  return getString(await fetchResource(transport, 'files/generateIds', { count: '1' }), 'ids.0');
}

/** Returns the session's last response. Returns undefined without a usable session: any 4xx ends one. */
async function resumeSession(upload: DriveUpload): Promise<HttpResponse | undefined> {
  if (!upload.checkpoint) return undefined;
  const sessionUrl = upload.checkpoint.sessionId;
  const response = await upload.transport.sendRequest(buildSessionRequest(upload, sessionUrl));
  if (response.status === HTTP_STATUS.resumeIncomplete) return sendChunks(upload, sessionUrl, getNextOffset(response));
  return isSuccessful(response) ? response : undefined;
}

/** Returns the session's last response. */
async function runNewSession(upload: DriveUpload): Promise<HttpResponse> {
  const { transport, file, fileId } = upload;
  const { folderPath, fileName } = splitRemotePath(upload.remotePath);
  const folderId = await resolveFolder(transport, folderPath);
  const name = await findUnusedName(transport, folderId, fileName);
  const response = await transport.sendRequest({
    method: 'POST',
    url: START_URL,
    headers: { 'X-Upload-Content-Type': file.mimeType, 'X-Upload-Content-Length': String(file.sizeBytes) },
    body: createJsonBody({ id: fileId, name, parents: [folderId] }),
  });
  if (!isSuccessful(response)) return response;
  const sessionUrl = response.getHeader('Location');
  if (sessionUrl === undefined) throw new CloudError('serverError', 'a new upload session has no Location header');
  return sendChunks(upload, sessionUrl, 0);
}

async function sendChunks(upload: DriveUpload, sessionUrl: string, startOffset: number): Promise<HttpResponse> {
  let offset = startOffset;
  for (;;) {
    await upload.onCheckpoint({ sessionId: sessionUrl, confirmedBytes: offset, fileId: upload.fileId });
    const chunk = getChunk(upload.file, offset);
    const response = await upload.transport.sendRequest({
      ...buildSessionRequest(upload, sessionUrl, chunk),
      onProgress: sentBytes => upload.onProgress(chunk.offset + sentBytes),
    });
    if (response.status !== HTTP_STATUS.resumeIncomplete) return response;
    offset = getNextOffset(response);
    if (offset <= chunk.offset) throw new CloudError('serverError', `chunk at offset ${chunk.offset} was not stored`);
  }
}

/** Without content, the request asks how much the session has received. */
function buildSessionRequest({ file }: DriveUpload, sessionUrl: string, chunk?: FileRange): HttpRequest {
  const byteRange = chunk?.length ? `${chunk.offset}-${chunk.offset + chunk.length - 1}` : '*';
  return {
    method: 'PUT',
    url: sessionUrl,
    headers: { 'Content-Range': `bytes ${byteRange}/${file.sizeBytes}` },
    body: { contentType: file.mimeType, content: chunk ?? '' },
  };
}

/** Drive may store less than it was sent. It omits `Range` until it has stored a byte. */
function getNextOffset(response: HttpResponse): number {
  const lastByteIndex = response.getHeader('Range')?.match(/-(\d+)$/)?.[1];
  return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
}
