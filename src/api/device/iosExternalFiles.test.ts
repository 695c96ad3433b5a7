import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { entriesByPath, mkdir } from '../../../test/native/mocks/reactNativeFs';
import { FileTooLargeError } from './ExternalFile';
import { createIosExternalFile, watchIosIncomingFiles } from './iosExternalFiles';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({ fs: require('../../../test/native/mocks/reactNativeFs') }));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));

const INBOX_PATH = '/documents/Inbox/図面 50%.vsdx';
const INBOX_URI = 'file:///documents/Inbox/%E5%9B%B3%E9%9D%A2%2050%25.vsdx';
const INBOX_FILE = expect.objectContaining({ name: '図面 50%.vsdx', sizeBytes: 10 });

beforeEach(() => {
  entriesByPath.set(INBOX_PATH, Buffer.from('0123456789'));
});

function startWatching(initialUrl = null) {
  const onFiles = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  watchIosIncomingFiles(onFiles);
  return { onFiles, emitUrlEvent: jest.mocked(Linking.addEventListener).mock.lastCall[1] };
}

it('copies a file of maxBytes into app storage', async () => {
  const file = await createIosExternalFile(INBOX_URI);

  await file.copyTo('imports/a', 10);

  expect(entriesByPath.get('/documents/storage/imports/a').toString()).toBe('0123456789');
});

it('rejects a file above maxBytes', async () => {
  const file = await createIosExternalFile(INBOX_URI);

  await expect(file.copyTo('imports/a', 9)).rejects.toThrow(FileTooLargeError);
});

it("deletes the system's copy on release", async () => {
  const file = await createIosExternalFile(INBOX_URI);

  await file.release();

  expect(entriesByPath.has(INBOX_PATH)).toBe(false);
});

it('reports an unreadable file from copyTo', async () => {
  const file = await createIosExternalFile('file:///documents/Inbox/missing.vsdx');

  await expect(file.copyTo('imports/a', 10)).rejects.toThrow('ENOENT');
});

it('receives the file that launched the app', async () => {
  const { onFiles } = startWatching(INBOX_URI);

  await waitFor(() => expect(onFiles).toHaveBeenCalledWith([INBOX_FILE]));
});

it('receives each of several files that launched the app once', async () => {
  await mkdir('/documents/Inbox');
  entriesByPath.set('/documents/Inbox/Racks.vsd', Buffer.from('01'));

  const { onFiles } = startWatching(INBOX_URI);

  await waitFor(() =>
    expect(onFiles.mock.calls).toEqual([[[INBOX_FILE, expect.objectContaining({ name: 'Racks.vsd' })]]]),
  );
});

it('receives a file while the app runs', async () => {
  const { onFiles, emitUrlEvent } = startWatching();

  await emitUrlEvent({ url: INBOX_URI });

  expect(onFiles.mock.calls).toEqual([[[INBOX_FILE]]]);
});

it('removes orphaned copies on a launch without a file', async () => {
  await mkdir('/documents/Inbox');

  startWatching();

  await waitFor(() => expect(entriesByPath.has(INBOX_PATH)).toBe(false));
});

it('ignores a URL that is not a file', async () => {
  const { onFiles, emitUrlEvent } = startWatching();

  await emitUrlEvent({ url: 'app.foldout://oauth/dropbox?code=1' });

  expect(onFiles).not.toHaveBeenCalled();
});
