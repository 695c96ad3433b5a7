import { createJsonBody, encodeQuery, findString, getString } from '../httpMessages';
import type { HttpResponse, HttpTransport } from '../HttpTransport';
import { addCopyNumber } from '../remotePaths';
import { throwIfFailed } from './driveErrors';

const API_URL = 'https://www.googleapis.com/drive/v3';
const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

export async function fetchResource(
  transport: HttpTransport,
  resourcePath: string,
  parameters: Record<string, string>,
): Promise<HttpResponse> {
  const url = `${API_URL}/${resourcePath}?${encodeQuery(parameters)}`;
  const response = await transport.sendRequest({ method: 'GET', url });
  throwIfFailed(response);
  return response;
}

/** Returns the id of the folder at `folderPath`. Names are not unique, so concurrent calls could create it twice. */
export async function resolveFolder(transport: HttpTransport, folderPath: string): Promise<string> {
  let folderId = 'root';
  for (const name of folderPath.split('/').filter(segment => segment !== '')) {
    const query = `${buildChildQuery(folderId, name)} and mimeType = '${FOLDER_MIME_TYPE}'`;
    folderId = (await findOldestFileId(transport, query)) ?? (await createFolder(transport, folderId, name));
  }
  return folderId;
}

export async function findUnusedName(transport: HttpTransport, folderId: string, fileName: string): Promise<string> {
  for (let copyNumber = 1; ; copyNumber++) {
    const name = addCopyNumber(fileName, copyNumber);
    if ((await findOldestFileId(transport, buildChildQuery(folderId, name))) === undefined) return name;
  }
}

async function createFolder(transport: HttpTransport, parentId: string, name: string): Promise<string> {
  const body = createJsonBody({ name, mimeType: FOLDER_MIME_TYPE, parents: [parentId] });
  const response = await transport.sendRequest({ method: 'POST', url: `${API_URL}/files?fields=id`, body });
  throwIfFailed(response);
  return getString(response, 'id');
}

/** A page can be empty although later pages have matches. */
async function findOldestFileId(transport: HttpTransport, query: string): Promise<string | undefined> {
  const parameters: Record<string, string> = { q: query, orderBy: 'createdTime', fields: 'nextPageToken,files(id)' };
  for (;;) {
    const response = await fetchResource(transport, 'files', parameters);
    const fileId = findString(response, 'files.0.id');
    const pageToken = findString(response, 'nextPageToken');
    if (fileId !== undefined || !pageToken) return fileId;
    parameters.pageToken = pageToken;
  }
}

function buildChildQuery(parentId: string, name: string): string {
  return `${quoteQueryValue(parentId)} in parents and name = ${quoteQueryValue(name)} and trashed = false`;
}

function quoteQueryValue(value: string): string {
  return `'${value.replace(/[\\']/g, '\\$&')}'`;
}
