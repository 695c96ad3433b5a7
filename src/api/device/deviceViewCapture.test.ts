import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { PLATFORMS, setPlatform } from '../../../test/native/mocks/platform';
import { entriesByPath } from '../../../test/native/mocks/reactNativeFs';
import { deviceViewCapture } from './deviceViewCapture';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
jest.mocked(captureRef).mockImplementation(async (_view, { format, width, height }) => {
  const scale = Platform.OS === 'ios' ? 3 : 1;
  return Buffer.from(`${format} ${width * scale} x ${height * scale}`).toString('base64');
});

it.each(PLATFORMS)('writes a PNG of sizePx on %s', async platform => {
  setPlatform(platform);

  await deviceViewCapture.captureView({}, { width: 300, height: 150 }, 'cache/thumbnails/a.png');

  expect(entriesByPath.get('/caches/cache/thumbnails/a.png').toString()).toBe('png 300 x 150');
});
