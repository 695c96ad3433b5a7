import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { OAuthServer } from '../../../src/api/cloud/BrowserAuthorizer';
import { ProviderServer, readForm, type ReceivedRequest, type Reply, type RequestHead } from './ProviderServer';

const FILES_PATH = 'www.googleapis.com/drive/v3/files';
const UPLOAD_PATH = 'www.googleapis.com/upload/drive/v3/files';
const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';
const CHUNK_GRANULARITY_BYTES = 262_144;
const QUOTED_VALUE = String.raw`'((?:[^'\\]|\\['\\])*)'`;
const QUERY_PATTERN = new RegExp(
  `^${QUOTED_VALUE} in parents and name = ${QUOTED_VALUE} and trashed = false(?: and mimeType = ${QUOTED_VALUE})?$`,
);

interface DriveFile {
  id: string;
  name: string;
  parents: string[];
  mimeType: string;
  content?: Buffer;
}

export function createDriveError(status: number, reason: string, message = reason): Reply {
  return { status, body: { error: { code: status, message, errors: [{ domain: 'global', reason, message }] } } };
}

function readContentRange({ headers }: RequestHead) {
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(headers['content-range'] ?? '');
  return match ? { start: Number(match[1]), end: Number(match[2]) + 1, total: Number(match[3]) } : undefined;
}

/** Follows the Drive API v3 guides to resumable uploads, searching and errors. */
export class GoogleDriveServer extends ProviderServer {
  readonly files: DriveFile[] = [];
  /** The server keeps no more than this of a chunk. */
  maxStoredChunkBytes = Infinity;
  private readonly generatedIds = new Set<string>();
  private readonly sessionsById = new Map<string, { file: DriveFile; sizeBytes: number }>();

  constructor() {
    super('POST oauth2.googleapis.com/token');
  }

  listFiles() {
    const paths = this.files.map(file => this.getPath(file.id));
    assert.equal(new Set(paths).size, paths.length, `paths has a duplicate: ${paths}`);
    return new Map(this.files.filter(file => file.content).map(file => [this.getPath(file.id), file.content]));
  }

  expireSessions() {
    this.sessionsById.clear();
  }

  getChunkOffset(request: RequestHead) {
    return readContentRange(request)?.start;
  }

  isCommitRequest(request: RequestHead) {
    const range = readContentRange(request);
    return range !== undefined && range.end === range.total;
  }

  protected checkAuthorizationRequest(server: OAuthServer) {
    assert.equal(server.authorizationEndpoint, 'https://accounts.google.com/o/oauth2/v2/auth');
    assert.equal(server.scopes.join(' '), 'https://www.googleapis.com/auth/drive.file');
  }

  protected handleApiRequest(request: ReceivedRequest): Reply {
    if (request.route === 'POST oauth2.googleapis.com/revoke') return this.revokeGrant(readForm(request).token);
    if (!this.isAuthorized(request)) return createDriveError(401, 'authError');
    switch (request.route) {
      case 'GET www.googleapis.com/drive/v3/about':
        if (!request.query.has('fields')) return createDriveError(400, 'required');
        return { status: 200, body: { user: { emailAddress: 'site-a@example.com' } } };
      case `GET ${FILES_PATH}/generateIds`:
        return { status: 200, body: { ids: [this.generateId()] } };
      case `GET ${FILES_PATH}`:
        return this.searchFiles(request.query);
      case `POST ${FILES_PATH}`:
        return this.createFile({ ...JSON.parse(String(request.body)), id: this.generateId() });
      case `POST ${UPLOAD_PATH}`:
        return this.startSession(request);
      case `PUT ${UPLOAD_PATH}`:
        return this.continueSession(request);
      default:
        return this.describeFile(request.route.replace(`GET ${FILES_PATH}/`, ''));
    }
  }

  private revokeGrant(token: string): Reply {
    const isValid = this.accessTokens.has(token) || this.refreshTokens.has(token);
    if (isValid) this.revokeTokens();
    return isValid ? { status: 200, body: {} } : { status: 400, body: { error: 'invalid_token' } };
  }

  private generateId() {
    const id = randomUUID();
    this.generatedIds.add(id);
    return id;
  }

  /** The first page is always empty, which the reference allows. */
  private searchFiles(query: URLSearchParams): Reply {
    const match = QUERY_PATTERN.exec(query.get('q'));
    if (!match) return createDriveError(400, 'invalid', 'Invalid Value');
    if (!query.has('pageToken')) return { status: 200, body: { files: [], nextPageToken: 'page+2=' } };
    const [parentId, name, mimeType] = match.slice(1).map(value => value?.replace(/\\(.)/g, '$1'));
    const files = this.files.filter(
      file => file.parents[0] === parentId && file.name === name && file.mimeType === (mimeType ?? file.mimeType),
    );
    return { status: 200, body: { files: files.map(({ id }) => ({ id })) } };
  }

  private startSession({ query, headers, body }: ReceivedRequest): Reply {
    const file = { ...JSON.parse(String(body)), mimeType: headers['x-upload-content-type'], content: Buffer.alloc(0) };
    if (query.get('uploadType') !== 'resumable') return createDriveError(400, 'badRequest');
    const error = this.findCreationError(file);
    if (error) return error;
    const sessionId = randomUUID();
    this.sessionsById.set(sessionId, { file, sizeBytes: Number(headers['x-upload-content-length']) });
    return { status: 200, headers: { Location: `https://${UPLOAD_PATH}?${query}&upload_id=${sessionId}` } };
  }

  private continueSession(request: ReceivedRequest): Reply {
    const session = this.sessionsById.get(request.query.get('upload_id'));
    if (!session) return { status: 404, body: 'Not Found' };
    const { file, sizeBytes } = session;
    if (this.files.includes(file)) return this.describeFile(file.id);

    if (request.headers['content-range'] !== `bytes */${sizeBytes}`) {
      const { start, end, total } = readContentRange(request);
      const isAligned = end === total || request.body.length % CHUNK_GRANULARITY_BYTES === 0;
      const isConsistent = start === file.content.length && end - start === request.body.length && total === sizeBytes;
      if (!isAligned || !isConsistent) return { status: 400, body: 'Invalid Content-Range' };
      file.content = Buffer.concat([file.content, request.body.subarray(0, this.maxStoredChunkBytes)]);
    }
    const storedBytes = file.content.length;
    if (storedBytes === sizeBytes)
      return this.isFull ? createDriveError(403, 'storageQuotaExceeded') : this.createFile(file);
    return { status: 308, headers: storedBytes > 0 ? { Range: `bytes=0-${storedBytes - 1}` } : {} };
  }

  private createFile(file: DriveFile): Reply {
    const error = this.findCreationError(file);
    if (error) return error;
    this.files.push(file);
    return this.describeFile(file.id);
  }

  private findCreationError({ id, parents: [parentId] }: DriveFile) {
    if (!this.generatedIds.has(id)) return createDriveError(400, 'fileIdNotUsable');
    if (this.findFile(id)) return createDriveError(409, 'fileIdInUse');
    const hasFolder = parentId === 'root' || this.findFile(parentId)?.mimeType === FOLDER_MIME_TYPE;
    return hasFolder ? undefined : createDriveError(404, 'notFound');
  }

  private describeFile(id: string): Reply {
    const file = this.findFile(id);
    return file ? { status: 200, body: { id, name: file.name } } : createDriveError(404, 'notFound');
  }

  private findFile(id: string) {
    return this.files.find(file => file.id === id);
  }

  private getPath(id: string): string {
    if (id === 'root') return '';
    const { parents, name } = this.findFile(id);
    return `${this.getPath(parents[0])}/${name}`;
  }
}
