import { fireEvent, render, screen } from '@testing-library/react-native';
import { setPlatform } from '../../../test/native/mocks/platform';
import { DevicePdfView } from './DevicePdfView';

// The JavaScript of react-native-pdf runs, so the tests see the props and events of its native view.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => {} } }));

const URI = 'file:///caches/Rack%3A%2050%25.pdf';

const getNativeView = () => screen.UNSAFE_getByType('RNPDFPdfView');
const emitMessage = message => fireEvent(getNativeView(), 'change', { nativeEvent: { message } });

it.each([
  ['ios', 'an encoded path', '/caches/Rack%3A%2050%25.pdf'],
  ['android', 'a URI', URI],
] as const)('gives the native view on %s %s', (platform, _description, expected) => {
  setPlatform(platform);

  render(<DevicePdfView uri={URI} onError={jest.fn()} />);

  expect(getNativeView().props.path).toBe(expected);
});

it.each([
  ['loadComplete|3|612|792', 'onLoad', 3],
  ['pageChanged|2|3', 'onPageChange', 1],
  ['error|Password required or incorrect password.', 'onError', 'passwordRequired'],
  ['error|Load pdf failed. path=/caches/Password list.pdf', 'onError', 'damaged'],
])('maps the message "%s" to %s(%p)', (message, callbackName, expected) => {
  const callbacks = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };
  render(<DevicePdfView uri={URI} {...callbacks} />);

  emitMessage(message);

  expect(callbacks[callbackName].mock.calls).toEqual([[expected]]);
});

it('mounts a new native view for a new password', () => {
  render(<DevicePdfView uri={URI} password="wrong" onError={jest.fn()} />);
  const firstView = getNativeView();

  screen.rerender(<DevicePdfView uri={URI} password="correct" onError={jest.fn()} />);

  expect(getNativeView() === firstView).toBe(false);
});
