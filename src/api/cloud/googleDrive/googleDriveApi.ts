import type { CloudApi } from '../CloudApi';
import { createFormBody, getString } from '../httpMessages';
import { fetchResource } from './driveResources';
import { uploadToDrive } from './uploadToDrive';

export const googleDriveApi: CloudApi = {
  oauthServer: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    // This scope sees only the files and folders that the app created.
    scopes: ['https://www.googleapis.com/auth/drive.file'],
    authorizationParameters: { prompt: 'select_account' },
    buildRevocationRequest: token => ({
      method: 'POST',
      url: 'https://oauth2.googleapis.com/revoke',
      body: createFormBody({ token }),
    }),
  },

  async fetchAccountName(transport) {
    return getString(await fetchResource(transport, 'about', { fields: 'user(emailAddress)' }), 'user.emailAddress');
  },

  uploadFile: uploadToDrive,
};
