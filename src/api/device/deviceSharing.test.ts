import { NativeModules } from 'react-native';
import { PLATFORMS, setPlatform } from '../../../test/native/mocks/platform';
import { deviceMailer, deviceSystemShare } from './deviceSharing';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'app.foldout' }));
// The library's JavaScript decides whether canceling is an error, so only its native module is replaced.
jest.mock('react-native-share', () => {
  require('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
    shareSingle: jest.fn(async () => [true, '']),
  };
  return jest.requireActual('react-native-share');
});

const { open, shareSingle } = NativeModules.RNShare;

const FILE = { path: 'cache/share/Rack #2 v1.5.pdf', mimeType: 'application/pdf' };
const FILE_URI = 'file:///caches/cache/share/Rack%20%232%20v1.5.pdf';
const DRAFT = { recipient: 'support@example.com', subject: 'Rack', body: '', attachment: FILE };
const MAIL_FIELDS = {
  email: 'support@example.com',
  subject: 'Rack',
  message: '',
  url: FILE_URI,
  type: 'application/pdf',
};

it('shares the encoded URI with its MIME type', async () => {
  await deviceSystemShare.shareFile(FILE);

  expect(open.mock.lastCall[0]).toMatchObject({ urls: [FILE_URI], type: 'application/pdf' });
});

it.each(PLATFORMS)('resolves when the user cancels on %s', async platform => {
  setPlatform(platform);
  open.mockResolvedValueOnce({ success: false });

  await expect(deviceSystemShare.shareFile(FILE)).resolves.toBeUndefined();
});

it('opens a draft through the share intent on Android', async () => {
  setPlatform('android');

  expect(await deviceMailer.openDraft(DRAFT)).toBe('opened');
  expect(open.mock.lastCall[0]).toMatchObject(MAIL_FIELDS);
});

it('gives the share sheet on iOS a subject, and no empty message', async () => {
  setPlatform('ios');

  await deviceSystemShare.shareFile(DRAFT.attachment, DRAFT);

  expect(open.mock.lastCall[0]).toMatchObject({ subject: 'Rack', message: undefined });
});

it('opens the mail composer on iOS, with a filename that has no extension', async () => {
  expect(await deviceMailer.openDraft(DRAFT)).toBe('opened');
  expect(shareSingle.mock.lastCall[0]).toMatchObject({ ...MAIL_FIELDS, social: 'email', filename: 'Rack #2 v1.5' });
});

it('reports a missing mail account on iOS', async () => {
  shareSingle.mockRejectedValueOnce(new Error('Mail services are not available.'));

  expect(await deviceMailer.openDraft(DRAFT)).toBe('noMailAccount');
});

it('rejects when the attachment is unreadable', async () => {
  shareSingle.mockRejectedValueOnce(new Error('no data'));

  await expect(deviceMailer.openDraft(DRAFT)).rejects.toThrow('no data');
});
