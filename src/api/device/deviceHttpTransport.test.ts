import { waitFor } from '@testing-library/react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { entriesByPath } from '../../../test/native/mocks/reactNativeFs';
import { AbortError } from '../../utils/tasks/abort';
import type { HttpRequest } from '../cloud/HttpTransport';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceHttpTransport } from './deviceHttpTransport';
import { decodeFileUri } from './devicePaths';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-blob-util', () => ({
  fs: { ...require('../../../test/native/mocks/reactNativeFs'), slice: jest.fn() },
}));
// React Native's own XMLHttpRequest runs on top of this stand-in for the native module.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const EventEmitter = require('react-native/Libraries/vendor/emitter/EventEmitter').default;
  return {
    __esModule: true,
    default: Object.assign(new EventEmitter(), { sendRequest: jest.fn(), abortRequest: jest.fn() }),
  };
});

const networking = require('react-native/Libraries/Network/RCTNetworking').default;
const REQUEST_ID = 1;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  jest.mocked(ReactNativeBlobUtil.fs.slice).mockImplementation(async (sourcePath, destinationPath, start, end) => {
    entriesByPath.set(destinationPath, entriesByPath.get(sourcePath).subarray(start, end));
    return destinationPath;
  });
  await deviceFileSystem.writeFile('uploads/job', '0123456789');
});

afterEach(() => {
  networking.removeAllListeners();
  jest.useRealTimers();
});

function createFileBody(offset: number, length: number) {
  return { contentType: 'application/pdf', content: { path: 'uploads/job', offset, length } };
}

/** `outcome` resolves to the response or to the error. */
async function startRequest(request: Partial<HttpRequest> = {}) {
  const outcome = deviceHttpTransport
    .sendRequest({ method: 'PUT', url: 'https://example.test/upload', ...request })
    .catch(error => error);
  await waitFor(() => expect(networking.sendRequest).toHaveBeenCalled());
  const [, , , headers, data, , , , onCreated] = networking.sendRequest.mock.lastCall;
  onCreated(REQUEST_ID);
  return { outcome, headers, data };
}

function sendResponse(status: number, headers = {}, text = '') {
  networking.emit('didReceiveNetworkResponse', [REQUEST_ID, status, headers, 'https://example.test/upload']);
  networking.emit('didReceiveNetworkData', [REQUEST_ID, text]);
  networking.emit('didCompleteNetworkResponse', [REQUEST_ID, '', false]);
}

it('resolves with the status, headers and text of a 308', async () => {
  const { outcome } = await startRequest();

  sendResponse(308, { range: 'bytes=0-3' }, 'Resume');

  expect(await outcome).toMatchObject({ status: 308, text: 'Resume' });
  expect((await outcome).getHeader('Range')).toBe('bytes=0-3');
});

it('sends a whole file by its URI, with the Content-Type that Android requires', async () => {
  const { headers, data } = await startRequest({ body: createFileBody(0, 10) });

  expect(data).toEqual({ uri: 'file:///documents/storage/uploads/job' });
  expect(headers['content-type']).toBe('application/pdf');
});

it('sends a range from a file of its own, and then removes that file', async () => {
  const { outcome, data } = await startRequest({ body: createFileBody(4, 3) });
  const chunkPath = decodeFileUri(data.uri);
  expect(String(entriesByPath.get(chunkPath))).toBe('456');

  sendResponse(200);
  await outcome;

  expect(entriesByPath.has(chunkPath)).toBe(false);
});

it('sends no chunk that could not be written completely', async () => {
  jest.mocked(ReactNativeBlobUtil.fs.slice).mockResolvedValue('');

  const responsePromise = deviceHttpTransport.sendRequest({ method: 'PUT', url: '', body: createFileBody(4, 3) });

  await expect(responsePromise).rejects.toThrow('ENOSPC');
});

it('reports a failed connection', async () => {
  const { outcome } = await startRequest();

  networking.emit('didCompleteNetworkResponse', [REQUEST_ID, 'Connection reset', false]);

  expect(await outcome).toMatchObject({ problem: 'connectionFailed' });
});

it('ends a request that stalls for a minute', async () => {
  const { outcome } = await startRequest();

  jest.advanceTimersByTime(60_000);

  expect(await outcome).toMatchObject({ problem: 'connectionFailed' });
  expect(networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it('keeps a slow request for as long as it reports progress', async () => {
  const onProgress = jest.fn();
  await startRequest({ onProgress });

  for (const sentBytes of [3, 6, 9]) {
    jest.advanceTimersByTime(50_000);
    networking.emit('didSendNetworkData', [REQUEST_ID, sentBytes, 10]);
  }

  expect(onProgress.mock.calls.flat()).toEqual([3, 6, 9]);
  expect(networking.abortRequest).not.toHaveBeenCalled();
});

it('ends the native request when its signal is aborted', async () => {
  const controller = new AbortController();
  const { outcome } = await startRequest({ signal: controller.signal });

  controller.abort();

  expect(await outcome).toBeInstanceOf(AbortError);
  expect(networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
