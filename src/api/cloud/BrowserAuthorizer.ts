import type { OAuthClient } from '../buildConfig';
import type { HttpRequest } from './HttpTransport';

export interface OAuthServer {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  scopes: string[];
  authorizationParameters: Record<string, string>;
  /** The request has to end the refresh token too. */
  buildRevocationRequest(accessToken: string): HttpRequest;
}

export interface AuthorizationGrant {
  authorizationCode: string;
  codeVerifier: string;
}

export interface BrowserAuthorizer {
  /** Runs the authorization request with PKCE in the system browser. Returns undefined when the user declines. */
  requestAuthorization(server: OAuthServer, client: OAuthClient): Promise<AuthorizationGrant | undefined>;
}
