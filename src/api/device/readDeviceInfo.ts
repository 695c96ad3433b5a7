import { getBuildNumber, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceInfo } from './systemServices';

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    systemName: getSystemName(),
    systemVersion: getSystemVersion(),
    localeTag: getLocales()[0].languageTag,
    uses24HourClock: uses24HourClock(),
  };
}
