import type { CloudApi } from '../CloudApi';
import { createJsonBody, getString } from '../httpMessages';
import type { HttpRequest } from '../HttpTransport';
import { throwIfFailed } from './dropboxErrors';
import { uploadToDropbox } from './uploadToDropbox';

const API_URL = 'https://api.dropboxapi.com';

/** For a route that takes no argument. */
function buildRpcRequest(route: string): HttpRequest {
  return { method: 'POST', url: `${API_URL}/2/${route}`, body: createJsonBody(null) };
}

export const dropboxApi: CloudApi = {
  oauthServer: {
    authorizationEndpoint: 'https://www.dropbox.com/oauth2/authorize',
    tokenEndpoint: `${API_URL}/oauth2/token`,
    scopes: ['files.content.write', 'account_info.read'],
    // Without this, Dropbox returns no refresh token.
    authorizationParameters: { token_access_type: 'offline' },
    buildRevocationRequest: accessToken => ({
      ...buildRpcRequest('auth/token/revoke'),
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
  },

  async fetchAccountName(transport) {
    const response = await transport.sendRequest(buildRpcRequest('users/get_current_account'));
    throwIfFailed(response);
    return getString(response, 'email');
  },

  uploadFile: uploadToDropbox,
};
