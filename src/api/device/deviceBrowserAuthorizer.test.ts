import { authorize } from 'react-native-app-auth';
import { dropboxApi } from '../cloud/dropbox/dropboxApi';
import { deviceBrowserAuthorizer } from './deviceBrowserAuthorizer';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const CLIENT = { clientId: 'key', redirectUrl: 'app.foldout://oauth/dropbox' };

const requestAuthorization = () => deviceBrowserAuthorizer.requestAuthorization(dropboxApi.oauthServer, CLIENT);

function failAuthorization(code: string, message: string) {
  jest.mocked(authorize).mockRejectedValue(Object.assign(new Error(message), { code }));
}

it('asks for a code with PKCE, and returns it with its verifier', async () => {
  jest.mocked(authorize).mockResolvedValue({ authorizationCode: 'code', codeVerifier: 'verifier', accessToken: '' });

  expect(await requestAuthorization()).toEqual({ authorizationCode: 'code', codeVerifier: 'verifier' });
  expect(authorize).toHaveBeenLastCalledWith(
    expect.objectContaining({
      ...CLIENT,
      usePKCE: true,
      skipCodeExchange: true,
      additionalParameters: { token_access_type: 'offline' },
    }),
  );
});

it.each([
  ['authentication_error', 'User cancelled flow'],
  ['authentication_error', 'Data intent is null'],
  ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
  ['authentication_failed', 'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)'],
  ['access_denied', 'The user chose not to give your app access.'],
])('returns no grant for %s: %s', async (code, message) => {
  failAuthorization(code, message);

  expect(await requestAuthorization()).toBeUndefined();
});

it('rejects for any other failure', async () => {
  failAuthorization('authentication_failed', '(org.openid.appauth.general error -13.)');

  await expect(requestAuthorization()).rejects.toThrow('-13');
});
