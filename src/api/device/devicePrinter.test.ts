import { NativeModules } from 'react-native';
import { devicePrinter } from './devicePrinter';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-print', () => {
  require('react-native').NativeModules.RNPrint = { print: jest.fn(async ({ jobName }) => jobName) };
  return jest.requireActual('react-native-print');
});

it('passes a plain absolute path and the options', async () => {
  await devicePrinter.printPdf('cache/share/Site A.pdf', { jobName: 'Site A', isLandscape: true });

  expect(NativeModules.RNPrint.print).toHaveBeenCalledWith({
    filePath: '/caches/cache/share/Site A.pdf',
    jobName: 'Site A',
    isLandscape: true,
  });
});
