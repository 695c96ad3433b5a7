import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { entriesByPath, unlink } from '../../../test/native/mocks/reactNativeFs';
import { deviceImagePicker } from './deviceImagePicker';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

jest.mocked(launchImageLibrary).mockImplementation(async ({ includeBase64 }) => {
  const contents = Buffer.of(0xff, 0xd8);
  entriesByPath.set('/caches/photo.jpg', contents);
  return {
    assets: [{ uri: 'file:///caches/photo.jpg', base64: includeBase64 ? contents.toString('base64') : undefined }],
  };
});

it('returns the bytes of the chosen photo', async () => {
  expect(await deviceImagePicker.pickImage('library')).toEqual({ status: 'picked', bytes: Uint8Array.of(0xff, 0xd8) });
});

it("deletes the picker's temporary copy", async () => {
  await deviceImagePicker.pickImage('library');

  expect(entriesByPath.size).toBe(0);
});

it('returns the photo when its temporary copy cannot be deleted', async () => {
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  expect(await deviceImagePicker.pickImage('library')).toMatchObject({ status: 'picked' });
});

it.each([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
])('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValueOnce(response);

  expect(await deviceImagePicker.pickImage('camera')).toEqual({ status });
});

it('reports any other error with its message', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(deviceImagePicker.pickImage('camera')).rejects.toThrow('Activity error');
});
