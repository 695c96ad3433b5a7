import { waitFor } from '@testing-library/react-native';
import { entriesByPath, writeFile } from '../../../test/native/mocks/reactNativeFs';
import { createAndroidExternalFile, watchAndroidIncomingFiles } from './androidExternalFiles';
import { FileTooLargeError } from './ExternalFile';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({ fs: require('../../../test/native/mocks/reactNativeFs') }));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('./specs/NativeExternalFilesAndroid', () => ({ getExternalFilesModule: () => mockModule }));

const CONTENTS = '0123456789';
const DESCRIPTION = { uri: 'content://mail/1', name: 'Plan.vsdx', sizeBytes: null };

const mockModule = {
  takeIncomingFiles: jest.fn(async () => []),
  onFilesReceived: jest.fn(),
  async copyFile(_uri, destinationPath, maxBytes) {
    await writeFile(destinationPath, CONTENTS.slice(0, maxBytes), 'utf8');
    return CONTENTS.length <= maxBytes;
  },
};

it('copies the contents into app storage', async () => {
  await createAndroidExternalFile(DESCRIPTION).copyTo('imports/a', 10);

  expect(entriesByPath.get('/documents/storage/imports/a').toString()).toBe(CONTENTS);
});

it('leaves no partial file when the contents exceed maxBytes', async () => {
  await expect(createAndroidExternalFile(DESCRIPTION).copyTo('imports/a', 9)).rejects.toThrow(FileTooLargeError);

  expect(entriesByPath.has('/documents/storage/imports/a')).toBe(false);
});

it.each([
  [-1, null],
  [0, null],
  [10, 10],
])('reports the provider size %i as %p', (sizeBytes, expected) => {
  expect(createAndroidExternalFile({ ...DESCRIPTION, sizeBytes }).sizeBytes).toBe(expected);
});

it('takes the files that launched the app', async () => {
  const onFiles = jest.fn();
  mockModule.takeIncomingFiles.mockResolvedValueOnce([DESCRIPTION]);

  watchAndroidIncomingFiles(onFiles);

  await waitFor(() => expect(onFiles).toHaveBeenCalledWith([expect.objectContaining({ name: 'Plan.vsdx' })]));
});

it('takes the files that arrive while the app runs', async () => {
  const onFiles = jest.fn();
  watchAndroidIncomingFiles(onFiles);
  const [emitFilesReceived] = mockModule.onFilesReceived.mock.lastCall;

  mockModule.takeIncomingFiles.mockResolvedValueOnce([{ ...DESCRIPTION, name: null }]);
  await emitFilesReceived();

  expect(onFiles).toHaveBeenLastCalledWith([expect.objectContaining({ name: null })]);
});
