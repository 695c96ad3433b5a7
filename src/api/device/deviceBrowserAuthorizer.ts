import { authorize } from 'react-native-app-auth';
import { getErrorMessage } from '../../utils/errors';
import type { BrowserAuthorizer } from '../cloud/BrowserAuthorizer';

// The library has no error code for a closed browser. Android has two messages for it. The message on iOS is
// localized, and names AppAuth's error domain and its code -3.
const CLOSED_BROWSER_PATTERN = /User cancelled flow|Data intent is null|org\.openid\.appauth\.general\D+3(?!\d)/;

export const deviceBrowserAuthorizer: BrowserAuthorizer = {
  async requestAuthorization({ authorizationEndpoint, tokenEndpoint, scopes, authorizationParameters }, client) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        ...client,
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
        scopes,
        additionalParameters: authorizationParameters,
        usePKCE: true,
        // A nonce belongs to OpenID Connect, which neither provider is asked for.
        useNonce: false,
        // On Android, the library would also send `additionalParameters` to the token endpoint.
        skipCodeExchange: true,
      });
      if (!codeVerifier) throw new Error('authorize returned no codeVerifier');
      return { authorizationCode, codeVerifier };
    } catch (error) {
      if (isDeclinedByUser(error)) return undefined;
      throw error;
    }
  },
};

function isDeclinedByUser(error: unknown): boolean {
  const isAccessDenied = error instanceof Error && 'code' in error && error.code === 'access_denied';
  return isAccessDenied || CLOSED_BROWSER_PATTERN.test(getErrorMessage(error));
}
