import * as RNPrint from 'react-native-print';
import { devicePrinter } from './devicePrinter';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-print', () => ({ print: jest.fn(async ({ jobName }) => jobName) }));

it('passes a plain absolute path and the options', async () => {
  await devicePrinter.printPdf('cache/share/Site A.pdf', { jobName: 'Site A', isLandscape: true });

  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: '/caches/cache/share/Site A.pdf',
    jobName: 'Site A',
    isLandscape: true,
  });
});
