import type { OAuthClient } from '../buildConfig';
import type { SecureStore } from '../device/systemServices';
import type { BrowserAuthorizer, OAuthServer } from './BrowserAuthorizer';
import { CloudError, hasCloudProblem } from './CloudError';
import {
  createFormBody,
  createRejectionError,
  findField,
  findString,
  getString,
  isSuccessful,
  throwIfUnavailable,
} from './httpMessages';
import type { HttpResponse, HttpTransport } from './HttpTransport';
import type { TokenSource } from './TokenSource';

/** A token that expires during a slow request would waste the chunk that the request sends. */
const EXPIRY_MARGIN_MS = 5 * 60 * 1000;

export interface OAuthServices {
  transport: HttpTransport;
  authorizer: BrowserAuthorizer;
  secureStore: SecureStore;
}

/** The authorization code flow. The secure store holds the refresh token, and access tokens stay in memory. */
export class OAuthTokenSource implements TokenSource {
  private readonly accessTokensByRef = new Map<string, { value: string; expiresAtMs: number }>();

  constructor(
    private readonly services: OAuthServices,
    private readonly server: OAuthServer,
    private readonly client: OAuthClient | undefined,
  ) {}

  async signIn(tokenRef: string): Promise<void> {
    const client = this.getClient();
    const grant = await this.services.authorizer.requestAuthorization(this.server, client);
    if (grant === undefined) throw new CloudError('signInCanceled', 'authorization returned no grant');
    const response = await this.requestTokens({
      grant_type: 'authorization_code',
      code: grant.authorizationCode,
      code_verifier: grant.codeVerifier,
      redirect_uri: client.redirectUrl,
    });
    await this.services.secureStore.setSecret(tokenRef, getString(response, 'refresh_token'));
    this.cacheAccessToken(tokenRef, response);
  }

  async hasTokens(tokenRef: string): Promise<boolean> {
    return (await this.readRefreshToken(tokenRef)) !== undefined;
  }

  async getAccessToken(tokenRef: string, signal?: AbortSignal): Promise<string> {
    const accessToken = this.accessTokensByRef.get(tokenRef);
    if (accessToken && Date.now() < accessToken.expiresAtMs - EXPIRY_MARGIN_MS) return accessToken.value;
    const refreshToken = await this.readRefreshToken(tokenRef);
    if (refreshToken === undefined) throw new CloudError('reconnectNeeded', `tokenRef ${tokenRef} has no secret`);
    return this.cacheAccessToken(tokenRef, await this.redeemRefreshToken(refreshToken, signal));
  }

  invalidateAccessToken(tokenRef: string): void {
    this.accessTokensByRef.delete(tokenRef);
  }

  async signOut(tokenRef: string): Promise<void> {
    const refreshToken = await this.readRefreshToken(tokenRef);
    this.invalidateAccessToken(tokenRef);
    await this.services.secureStore.deleteSecret(tokenRef);
    if (refreshToken === undefined) return;
    try {
      const accessToken = getString(await this.redeemRefreshToken(refreshToken), 'access_token');
      const response = await this.services.transport.sendRequest(this.server.buildRevocationRequest(accessToken));
      if (!isSuccessful(response)) throw createRejectionError(response, undefined);
    } catch (error) {
      const isAlreadyRevoked = hasCloudProblem(error, 'reconnectNeeded');
      if (!isAlreadyRevoked) throw error;
    }
  }

  private getClient(): OAuthClient {
    if (this.client) return this.client;
    throw new CloudError('notConfigured', `build-config.json has no client id for ${this.server.tokenEndpoint}`);
  }

  /** A secret that cannot be decrypted, as after a Keystore reset, is as lost as a missing one. */
  private readRefreshToken(tokenRef: string): Promise<string | undefined> {
    return this.services.secureStore.getSecret(tokenRef).catch(() => undefined);
  }

  private redeemRefreshToken(refreshToken: string, signal?: AbortSignal): Promise<HttpResponse> {
    return this.requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }, signal);
  }

  private async requestTokens(grantParameters: Record<string, string>, signal?: AbortSignal): Promise<HttpResponse> {
    const response = await this.services.transport.sendRequest({
      method: 'POST',
      url: this.server.tokenEndpoint,
      body: createFormBody({ ...grantParameters, client_id: this.getClient().clientId }),
      signal,
    });
    throwIfUnavailable(response);
    if (isSuccessful(response)) return response;
    const errorCode = findString(response, 'error');
    if (errorCode === 'invalid_grant') throw new CloudError('reconnectNeeded', 'tokenEndpoint returned invalid_grant');
    throw createRejectionError(response, errorCode);
  }

  private cacheAccessToken(tokenRef: string, response: HttpResponse): string {
    const value = getString(response, 'access_token');
    const expiresAtMs = Date.now() + Number(findField(response, 'expires_in')) * 1000;
    this.accessTokensByRef.set(tokenRef, { value, expiresAtMs });
    return value;
  }
}
