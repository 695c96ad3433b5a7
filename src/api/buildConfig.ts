import buildConfigValues from '../../build-config.json';

export interface OAuthClient {
  clientId: string;
  redirectUrl: string;
}

/** A property is undefined when its value in build-config.json is empty. */
export interface BuildConfig {
  dropboxClient?: OAuthClient;
  googleDriveClient?: OAuthClient;
  supportAddress?: string;
}

// android/app/build.gradle and ios/register-redirect-scheme.sh register the schemes of both redirect URLs.
const DROPBOX_REDIRECT_URL = 'app.foldout://oauth/dropbox';

export function readBuildConfig(platform: 'ios' | 'android', values = buildConfigValues): BuildConfig {
  const { dropboxClientId, supportAddress } = values;
  const googleClientId = platform === 'ios' ? values.googleDriveIosClientId : values.googleDriveAndroidClientId;
  return {
    dropboxClient: dropboxClientId ? { clientId: dropboxClientId, redirectUrl: DROPBOX_REDIRECT_URL } : undefined,
    googleDriveClient: googleClientId ? createGoogleClient(googleClientId) : undefined,
    supportAddress: supportAddress || undefined,
  };
}

function createGoogleClient(clientId: string): OAuthClient {
  const reversedClientId = clientId.split('.').reverse().join('.');
  return { clientId, redirectUrl: `${reversedClientId}:/oauth2redirect` };
}
