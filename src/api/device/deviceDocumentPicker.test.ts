import { pick } from '@react-native-documents/picker';
import { setPlatform } from '../../../test/native/mocks/platform';
import { entriesByPath } from '../../../test/native/mocks/reactNativeFs';
import { deviceDocumentPicker } from './deviceDocumentPicker';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({ fs: require('../../../test/native/mocks/reactNativeFs') }));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(async () => []),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: error => 'code' in error,
}));

it('asks for copies of several files of any type', async () => {
  await deviceDocumentPicker.pickFiles();

  expect(pick).toHaveBeenLastCalledWith({ mode: 'import', allowMultiSelection: true });
});

it("describes the system's copy on iOS", async () => {
  entriesByPath.set('/inbox/Site A.vsd', Buffer.alloc(3));
  jest.mocked(pick).mockResolvedValueOnce([{ uri: 'file:///inbox/Site%20A.vsd', name: null, size: null }]);

  expect(await deviceDocumentPicker.pickFiles()).toMatchObject([{ name: 'Site A.vsd', sizeBytes: 3 }]);
});

it("uses the provider's description on Android", async () => {
  setPlatform('android');
  jest.mocked(pick).mockResolvedValueOnce([{ uri: 'content://drive/7', name: 'Site A.vsd', size: 3 }]);

  expect(await deviceDocumentPicker.pickFiles()).toMatchObject([{ name: 'Site A.vsd', sizeBytes: 3 }]);
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns no files for the error code %s', async code => {
  jest.mocked(pick).mockRejectedValueOnce({ code });

  expect(await deviceDocumentPicker.pickFiles()).toEqual([]);
});

it('reports any other error', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(deviceDocumentPicker.pickFiles()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
