import type { BuildConfig } from '../buildConfig';
import type { CloudApi } from './CloudApi';
import { CloudError } from './CloudError';
import type { CloudProvider, CloudProviderId } from './CloudProvider';
import { dropboxApi } from './dropbox/dropboxApi';
import { googleDriveApi } from './googleDrive/googleDriveApi';
import { HTTP_STATUS, throwIfUnavailable } from './httpMessages';
import type { HttpRequest, HttpResponse, HttpTransport } from './HttpTransport';
import { OAuthTokenSource, type OAuthServices } from './OAuthTokenSource';
import type { TokenSource } from './TokenSource';

export function createCloudProviders(
  services: OAuthServices,
  { dropboxClient, googleDriveClient }: BuildConfig,
): Record<CloudProviderId, CloudProvider> {
  const dropboxTokens = new OAuthTokenSource(services, dropboxApi.oauthServer, dropboxClient);
  const googleTokens = new OAuthTokenSource(services, googleDriveApi.oauthServer, googleDriveClient);
  return {
    dropbox: createCloudProvider(dropboxApi, dropboxTokens, services.transport),
    gdrive: createCloudProvider(googleDriveApi, googleTokens, services.transport),
  };
}

function createCloudProvider(api: CloudApi, tokenSource: TokenSource, transport: HttpTransport): CloudProvider {
  async function sendWithToken(tokenRef: string, request: HttpRequest): Promise<HttpResponse> {
    const accessToken = await tokenSource.getAccessToken(tokenRef, request.signal);
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return transport.sendRequest({ ...request, headers });
  }

  async function sendAuthorized(tokenRef: string, request: HttpRequest): Promise<HttpResponse> {
    let response = await sendWithToken(tokenRef, request);
    if (response.status === HTTP_STATUS.unauthorized) {
      tokenSource.invalidateAccessToken(tokenRef);
      response = await sendWithToken(tokenRef, request);
    }
    if (response.status === HTTP_STATUS.unauthorized) {
      throw new CloudError('reconnectNeeded', `a new access token of tokenRef ${tokenRef} was refused`);
    }
    throwIfUnavailable(response);
    return response;
  }

  return {
    async connect(tokenRef): Promise<string> {
      await tokenSource.signIn(tokenRef);
      try {
        return await api.fetchAccountName({ sendRequest: request => sendAuthorized(tokenRef, request) });
      } catch (error) {
        // No account will refer to these tokens, so the user could never disconnect them.
        await tokenSource.signOut(tokenRef).catch(() => undefined);
        throw error;
      }
    },
    hasCredentials: tokenRef => tokenSource.hasTokens(tokenRef),
    upload: (file, remotePath, { tokenRef, signal, ...options }) =>
      api.uploadFile(
        { sendRequest: request => sendAuthorized(tokenRef, { ...request, signal }) },
        { ...options, file, remotePath },
      ),
    disconnect: tokenRef => tokenSource.signOut(tokenRef),
  };
}
