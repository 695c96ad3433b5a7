import { readDeviceInfo } from './readDeviceInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '7',
  getSystemName: () => 'iPadOS',
  getSystemVersion: () => '18.1',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true,
}));

it('reads the versions and the preferred locale', () => {
  expect(readDeviceInfo()).toEqual({
    appVersion: '1.2.0',
    buildNumber: '7',
    systemName: 'iPadOS',
    systemVersion: '18.1',
    localeTag: 'de-CH',
    uses24HourClock: true,
  });
});
