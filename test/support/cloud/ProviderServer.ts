import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { OAuthClient } from '../../../src/api/buildConfig';
import type { OAuthServer } from '../../../src/api/cloud/BrowserAuthorizer';

export interface ReceivedRequest {
  /** The method, host and path, such as `POST api.dropboxapi.com/oauth2/token`. */
  route: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  /** A string is sent as plain text, and any other value as JSON. */
  body?: unknown;
}

/** `dropRequest` closes the connection while the body arrives. `dropResponse` closes it after the request took effect. */
export type Fault = Reply | 'dropRequest' | 'dropResponse';

export type RequestHead = Omit<ReceivedRequest, 'body'>;

const hashVerifier = (codeVerifier: string) => createHash('sha256').update(codeVerifier).digest('base64url');

/** An HTTP server on loopback with the OAuth endpoints that both providers share, and with fault injection. */
export abstract class ProviderServer {
  readonly requests: ReceivedRequest[] = [];
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  accessTokenLifetimeSeconds = 3600;
  isFull = false;
  private readonly faults: { matches(request: RequestHead): boolean; fault: Fault }[] = [];
  private readonly grantsByCode = new Map<string, OAuthClient & { codeChallenge: string }>();
  private readonly httpServer = createServer((request, response) => this.handleConnection(request, response));

  constructor(private readonly tokenRoute: string) {}

  /** Returns the contents of each file by its path. It throws when two files have the same path. */
  abstract listFiles(): Map<string, Buffer>;
  abstract expireSessions(): void;
  /** Returns the file offset at which the request's content starts, or undefined for a request without content. */
  abstract getChunkOffset(request: RequestHead): number | undefined;
  abstract isCommitRequest(request: RequestHead): boolean;
  protected abstract checkAuthorizationRequest(server: OAuthServer): void;
  protected abstract handleApiRequest(request: ReceivedRequest): Reply;

  async startListening() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return (this.httpServer.address() as AddressInfo).port;
  }

  async stopListening() {
    this.httpServer.closeAllConnections();
    await once(this.httpServer.close(), 'close');
  }

  /** Applies `fault` once, to the next request that matches. */
  injectFault(matches: (request: RequestHead) => boolean, fault: Fault) {
    this.faults.push({ matches, fault });
  }

  /** Stands in for the user's consent in the browser. */
  grantAuthorization(server: OAuthServer, client: OAuthClient) {
    this.checkAuthorizationRequest(server);
    const grant = { authorizationCode: `4/${randomUUID()}`, codeVerifier: randomUUID() };
    this.grantsByCode.set(grant.authorizationCode, { ...client, codeChallenge: hashVerifier(grant.codeVerifier) });
    return grant;
  }

  revokeTokens() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  isTokenRequest({ route }: RequestHead) {
    return route === this.tokenRoute;
  }

  protected isAuthorized({ headers }: ReceivedRequest) {
    return this.accessTokens.has(/^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1]);
  }

  private async handleConnection(message: IncomingMessage, response: ServerResponse) {
    const { host, pathname, searchParams } = new URL(`https://${message.headers.host}${message.url}`);
    const head = { route: `${message.method} ${host}${pathname}`, query: searchParams, headers: message.headers };
    const faultIndex = this.faults.findIndex(({ matches }) => matches(head));
    const fault = faultIndex === -1 ? undefined : this.faults.splice(faultIndex, 1)[0].fault;
    if (fault === 'dropRequest') return message.destroy();

    // The client can abort while it sends.
    const body = await buffer(message).catch(() => undefined);
    if (body === undefined) return;
    const request = { ...head, body };
    this.requests.push(request);
    const reply = typeof fault === 'object' ? fault : this.handleRequest(request);
    if (fault === 'dropResponse') return response.destroy();

    const isText = typeof reply.body === 'string';
    response.writeHead(reply.status, { 'Content-Type': isText ? 'text/plain' : 'application/json', ...reply.headers });
    response.end(isText ? reply.body : JSON.stringify(reply.body));
  }

  private handleRequest(request: ReceivedRequest): Reply {
    if (!this.isTokenRequest(request)) return this.handleApiRequest(request);
    const form = readForm(request);
    if (!form.client_id) return { status: 400, body: { error: 'invalid_client' } };
    if (form.grant_type === 'refresh_token' && this.refreshTokens.has(form.refresh_token)) return this.issueTokens();
    if (form.grant_type === 'authorization_code' && this.redeemCode(form))
      return this.issueTokens(`1//+${randomUUID()}`);
    return { status: 400, body: { error: 'invalid_grant' } };
  }

  private redeemCode(form: Record<string, string>) {
    const grant = this.grantsByCode.get(form.code);
    this.grantsByCode.delete(form.code);
    return (
      grant?.clientId === form.client_id &&
      grant.redirectUrl === form.redirect_uri &&
      grant.codeChallenge === hashVerifier(form.code_verifier)
    );
  }

  private issueTokens(refreshToken?: string): Reply {
    const accessToken = randomUUID();
    this.accessTokens.add(accessToken);
    if (refreshToken) this.refreshTokens.add(refreshToken);
    const body = {
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: this.accessTokenLifetimeSeconds,
    };
    return { status: 200, body };
  }
}

export function readForm({ headers, body }: ReceivedRequest): Record<string, string> {
  const isForm = headers['content-type'] === 'application/x-www-form-urlencoded';
  return Object.fromEntries(new URLSearchParams(isForm ? String(body) : ''));
}
