import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { OAuthServer } from '../../../src/api/cloud/BrowserAuthorizer';
import { ProviderServer, type ReceivedRequest, type Reply, type RequestHead } from './ProviderServer';

const SESSION_ROUTE = 'POST content.dropboxapi.com/2/files/upload_session';

/** `tags` are those of the nested error unions, from the outermost. */
export function createDropboxError(status: number, tags: string[], fields = {}): Reply {
  const error = tags
    .slice(0, -1)
    .reduceRight((inner, tag) => ({ '.tag': tag, [tag]: inner }), { '.tag': tags.at(-1), ...fields });
  return { status, body: { error_summary: `${tags.join('/')}/..`, error } };
}

function readArgument({ headers }: RequestHead) {
  return JSON.parse(headers['dropbox-api-arg'] as string);
}

/** Follows files.stone, users.stone and auth.stone of dropbox/dropbox-api-spec. */
export class DropboxServer extends ProviderServer {
  private readonly files: { id: string; path: string; content: Buffer }[] = [];
  private readonly sessionsById = new Map<string, { content: Buffer; isClosed: boolean }>();

  constructor() {
    super('POST api.dropboxapi.com/oauth2/token');
  }

  listFiles() {
    return new Map(this.files.map(file => [file.path, file.content]));
  }

  expireSessions() {
    this.sessionsById.clear();
  }

  getChunkOffset(request: RequestHead) {
    return request.route === `${SESSION_ROUTE}/append_v2` ? readArgument(request).cursor.offset : undefined;
  }

  isCommitRequest(request: RequestHead) {
    return request.route === `${SESSION_ROUTE}/finish` && !this.findFile(readArgument(request).commit.path);
  }

  protected checkAuthorizationRequest(server: OAuthServer) {
    assert.equal(server.authorizationEndpoint, 'https://www.dropbox.com/oauth2/authorize');
    assert.equal(server.authorizationParameters.token_access_type, 'offline');
    assert.equal([...server.scopes].sort().join(' '), 'account_info.read files.content.write');
  }

  protected handleApiRequest(request: ReceivedRequest): Reply {
    if (!this.isAuthorized(request)) {
      return createDropboxError(401, [this.refreshTokens.size > 0 ? 'expired_access_token' : 'invalid_access_token']);
    }
    if (request.route.startsWith(SESSION_ROUTE)) return this.handleSessionRequest(request);
    if (String(request.body) !== 'null') return { status: 400, body: 'request body: expected null' };
    switch (request.route) {
      case 'POST api.dropboxapi.com/2/users/get_current_account':
        return { status: 200, body: { account_id: 'dbid:1', email: 'site-a@example.com' } };
      case 'POST api.dropboxapi.com/2/auth/token/revoke':
        this.revokeTokens();
        return { status: 200, body: null };
      default:
        return { status: 400, body: `Unknown API function: ${request.route}` };
    }
  }

  private handleSessionRequest(request: ReceivedRequest): Reply {
    const { route, headers, body } = request;
    if (headers['content-type'] !== 'application/octet-stream') return { status: 400, body: 'Bad Content-Type' };
    if (/[^ -~]/.test(headers['dropbox-api-arg'] as string)) return { status: 400, body: 'Bad Dropbox-API-Arg' };
    if (route === `${SESSION_ROUTE}/start`) {
      const sessionId = randomUUID();
      this.sessionsById.set(sessionId, { content: body, isClosed: false });
      return { status: 200, body: { session_id: sessionId } };
    }

    const { cursor, commit } = readArgument(request);
    const isFinish = route === `${SESSION_ROUTE}/finish`;
    const outerTags = isFinish ? ['lookup_failed'] : [];
    const session = this.sessionsById.get(cursor.session_id);
    if (!session) return createDropboxError(409, [...outerTags, 'not_found']);
    if (session.isClosed) return createDropboxError(409, [...outerTags, 'closed']);
    if (cursor.offset !== session.content.length) {
      return createDropboxError(409, [...outerTags, 'incorrect_offset'], { correct_offset: session.content.length });
    }
    session.content = Buffer.concat([session.content, body]);
    if (!isFinish) return { status: 200, body: null };
    const reply = this.commitFile(commit, session.content);
    session.isClosed = reply.status === 200;
    return reply;
  }

  private commitFile({ path, mode, autorename }, content: Buffer): Reply {
    if (mode !== 'add' || autorename) return { status: 400, body: 'This server implements only plain "add"' };
    if (!/^(\/[^/\\]*[^/\\\s])+$/.test(path)) return createDropboxError(409, ['path', 'malformed_path']);
    if (this.isFull) return createDropboxError(409, ['path', 'insufficient_space']);
    if (this.files.some(file => path.startsWith(`${file.path}/`))) {
      return createDropboxError(409, ['path', 'conflict', 'file_ancestor']);
    }
    if (!this.findFile(path)) this.files.push({ id: `id:${randomUUID()}`, path, content });
    const file = this.findFile(path);
    if (!file.content.equals(content)) return createDropboxError(409, ['path', 'conflict', 'file']);
    return { status: 200, body: { id: file.id, path_display: file.path, size: content.length } };
  }

  private findFile(path: string) {
    return this.files.find(file => file.path.toLowerCase() === path.toLowerCase());
  }
}
