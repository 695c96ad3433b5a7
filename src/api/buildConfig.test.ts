import { readBuildConfig } from './buildConfig';

const EMPTY_VALUES = {
  dropboxClientId: '',
  googleDriveAndroidClientId: '',
  googleDriveIosClientId: '',
  supportAddress: '',
};

it('omits empty values', () => {
  expect(readBuildConfig('ios', EMPTY_VALUES)).toEqual({});
});

it('returns the support address', () => {
  const values = { ...EMPTY_VALUES, supportAddress: 'support@example.com' };

  expect(readBuildConfig('ios', values).supportAddress).toBe('support@example.com');
});

it("redirects Dropbox to the app's own scheme", () => {
  const { dropboxClient } = readBuildConfig('android', { ...EMPTY_VALUES, dropboxClientId: 'key' });

  expect(dropboxClient).toEqual({ clientId: 'key', redirectUrl: 'app.foldout://oauth/dropbox' });
});

it.each(['ios', 'android'] as const)('redirects Google to the reversed %s client id', platform => {
  const values = {
    ...EMPTY_VALUES,
    googleDriveIosClientId: '1-ios.apps.googleusercontent.com',
    googleDriveAndroidClientId: '1-android.apps.googleusercontent.com',
  };

  expect(readBuildConfig(platform, values).googleDriveClient).toEqual({
    clientId: `1-${platform}.apps.googleusercontent.com`,
    redirectUrl: `com.googleusercontent.apps.1-${platform}:/oauth2redirect`,
  });
});
