import { setPlatform } from '../../../test/native/mocks/platform';
import { entriesByPath } from '../../../test/native/mocks/reactNativeFs';
import { deviceBundledAssets } from './deviceBundledAssets';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));

it.each([
  ['ios', '/Foldout.app/assets/fonts/A.ttf'],
  ['android', 'apk:fonts/A.ttf'],
] as const)('reads an asset on %s from %s', async (platform, nativePath) => {
  setPlatform(platform);
  entriesByPath.set(nativePath, Buffer.of(0, 255));

  expect([...(await deviceBundledAssets.readAsset('fonts/A.ttf'))]).toEqual([0, 255]);
});
