import { act, render, screen } from '@testing-library/react-native';
import { FakeFlag } from '../../../dev/fakes/FakeFlag';
import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { EnvironmentError } from '../../utils/errors';
import { ImageFormatError } from '../../utils/images/ImageFormatError';
import { AbortError } from '../../utils/tasks/abort';
import { CHUNK_BYTES } from './bridge/protocol';
import { REQUEST_TIMEOUT_MS } from './bridge/WebViewConnection';
import { createDeviceRasterizer } from './createDeviceRasterizer';
import { UnreadablePdfError, type RequestOptions } from './PageRasterizer';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="webview" {...props} />;
    },
  };
});

const ANDROID_USER_AGENT = 'Mozilla/5.0 (Linux; Android 14; wv) Chrome/120.0.0.0 Mobile Safari/537.36';

beforeEach(() => {
  jest.useFakeTimers();
  mockPostMessage.mockClear();
});

function getWebViewProps() {
  return screen.getByTestId('webview', { includeHiddenElements: true }).props;
}

function advanceTime(durationMs = 1) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function sendFromWebView(message: object) {
  getWebViewProps().onMessage({ nativeEvent: { data: JSON.stringify(message) } });
  await advanceTime();
}

function sendHandshake(userAgent = ANDROID_USER_AGENT) {
  return sendFromWebView({ type: 'ready', userAgent });
}

function getLastMessage() {
  return JSON.parse(mockPostMessage.mock.lastCall[0]);
}

function answerLastCall() {
  return sendFromWebView({ type: 'result', id: getLastMessage().id, result: [] });
}

async function callApp(method: string, params: object) {
  await sendFromWebView({ type: 'call', id: 1, method, params });
  return getLastMessage();
}

async function endWebProcess(eventName = 'onRenderProcessGone') {
  await act(async () => getWebViewProps()[eventName]());
  await advanceTime();
}

function renderRasterizer() {
  const fileSystem = new MemoryFileSystem();
  const foregroundStatus = new FakeFlag(true);
  const { pageRasterizer, imageProcessor, RasterizerHost } = createDeviceRasterizer({ fileSystem, foregroundStatus });
  render(<RasterizerHost />);

  /** Returns a mock that receives the document or the error. Documents get the ids 1, 2, … in order. */
  async function startOpening(path: string, options?: RequestOptions) {
    const onSettled = jest.fn();
    pageRasterizer.openDocument({ type: 'svg', path }, options).then(onSettled, onSettled);
    await advanceTime();
    return onSettled;
  }
  return { fileSystem, foregroundStatus, pageRasterizer, imageProcessor, RasterizerHost, startOpening };
}

async function renderReadyRasterizer() {
  const rasterizer = renderRasterizer();
  await sendHandshake();
  return rasterizer;
}

describe('startup', () => {
  it('holds requests back until the handshake', async () => {
    await renderRasterizer().startOpening('a.svg');
    expect(mockPostMessage).not.toHaveBeenCalled();

    await sendHandshake();

    expect(getLastMessage()).toMatchObject({ type: 'call', method: 'getPages' });
  });

  it.each([
    { userAgent: ANDROID_USER_AGENT, isSupported: true },
    { userAgent: ANDROID_USER_AGENT.replace('120', '109'), isSupported: false },
    { userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 16_4 like Mac OS X) AppleWebKit/605.1.15', isSupported: true },
  ])('reports support $isSupported for $userAgent', async ({ userAgent, isSupported }) => {
    const supportPromise = renderRasterizer().pageRasterizer.isWebViewSupported();

    await sendHandshake(userAgent);

    expect(await supportPromise).toBe(isSupported);
  });

  it('lets the WebView load only its inline HTML', () => {
    renderRasterizer();
    const { onShouldStartLoadWithRequest } = getWebViewProps();

    expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  });
});

describe('requests', () => {
  it('sends a visible request before an earlier background request', async () => {
    const { startOpening } = await renderReadyRasterizer();
    await startOpening('running.svg');
    await startOpening('thumbnail.svg', { priority: 'background' });
    await startOpening('page.svg', { priority: 'visible' });

    await answerLastCall();

    expect(getLastMessage().params.documentId).toBe(3);
  });

  it('never sends a request that was aborted while it waited', async () => {
    const { startOpening } = await renderReadyRasterizer();
    const controller = new AbortController();
    await startOpening('running.svg');
    await startOpening('aborted.svg', { signal: controller.signal });
    await startOpening('next.svg');

    controller.abort();
    await answerLastCall();

    expect(getLastMessage().params.documentId).toBe(3);
  });

  it('rejects a running request as soon as it is aborted, and tells the WebView', async () => {
    const { startOpening } = await renderReadyRasterizer();
    const controller = new AbortController();
    const onSettled = await startOpening('a.svg', { signal: controller.signal });

    controller.abort();
    await advanceTime();

    expect(onSettled).toHaveBeenCalledWith(expect.any(AbortError));
    expect(getLastMessage()).toEqual({ type: 'cancel', id: 1 });
  });

  it('keeps the class and the reason of a PDF error', async () => {
    const onSettled = await (await renderReadyRasterizer()).startOpening('a.pdf');

    await sendFromWebView({ type: 'error', id: 1, error: { code: 'encrypted', message: 'No password given' } });

    expect(onSettled).toHaveBeenCalledWith(expect.any(UnreadablePdfError));
    expect(onSettled.mock.lastCall[0].reason).toBe('encrypted');
  });
});

describe('documents', () => {
  it('passes markup, quotes and control characters through as data', async () => {
    const text = `</script>"');\`\${x}\\\u0000\n\u2028図`;
    const { fileSystem, startOpening } = await renderReadyRasterizer();
    await fileSystem.writeFile('a.svg', text);
    await startOpening('a.svg');

    expect(await callApp('readDocumentText', { documentId: 1 })).toEqual({ type: 'result', id: 1, result: text });
  });

  it('refuses to read a document that is not open', async () => {
    await renderReadyRasterizer();

    expect(await callApp('readDocumentText', { documentId: 7 })).toMatchObject({
      error: { message: 'documentId 7 is not open' },
    });
  });

  it('unloads a shared document when its last user closes it', async () => {
    const { pageRasterizer, startOpening } = await renderReadyRasterizer();
    const users = [await startOpening('a.svg'), await startOpening('a.svg')];
    await answerLastCall();
    await answerLastCall();

    const lastMethods = [];
    for (const onSettled of users) {
      pageRasterizer.closeDocument(onSettled.mock.lastCall[0]);
      await advanceTime();
      lastMethods.push(getLastMessage().method);
    }

    expect(lastMethods).toEqual(['getPages', 'unloadDocument']);
  });
});

describe('recovery', () => {
  it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'repeats a request in a new WebView after %s',
    async eventName => {
      const onSettled = await (await renderReadyRasterizer()).startOpening('a.svg');

      await endWebProcess(eventName);
      await sendHandshake();
      await answerLastCall();

      expect(mockPostMessage).toHaveBeenCalledTimes(2);
      expect(onSettled).toHaveBeenCalledWith({ id: 1, pages: [] });
    },
  );

  it('waits for the handshake of the new WebView after the host is mounted again', async () => {
    const { RasterizerHost, startOpening } = await renderReadyRasterizer();
    screen.unmount();
    render(<RasterizerHost />);

    await startOpening('a.svg');
    expect(mockPostMessage).not.toHaveBeenCalled();

    await sendHandshake();
    expect(getLastMessage()).toMatchObject({ method: 'getPages' });
  });

  it('rejects a request that ends the web process twice', async () => {
    const onSettled = await (await renderReadyRasterizer()).startOpening('a.svg');

    await endWebProcess();
    await sendHandshake();
    await endWebProcess();

    expect(onSettled.mock.lastCall).toMatchObject([{ name: 'WebProcessGoneError' }]);
  });

  it('rejects a request after the timeout, and sends the next one to a new WebView', async () => {
    const { startOpening } = await renderReadyRasterizer();
    const onSettled = await startOpening('hanging.svg');
    await startOpening('next.svg');

    await advanceTime(REQUEST_TIMEOUT_MS);
    await sendHandshake();

    expect(onSettled.mock.lastCall[0].message).toContain('timeout');
    expect(getLastMessage()).toMatchObject({ id: 1, params: { documentId: 2 } });
  });

  it('pauses the timeout in the background', async () => {
    const { foregroundStatus, startOpening } = await renderReadyRasterizer();
    const onSettled = await startOpening('a.svg');

    foregroundStatus.setValue(false);
    await advanceTime(10 * REQUEST_TIMEOUT_MS);
    expect(onSettled).not.toHaveBeenCalled();
    foregroundStatus.setValue(true);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(onSettled).toHaveBeenCalledWith(expect.any(Error));
  });
});

describe.each(['transcodeImage', 'extractSamples'])('%s', methodName => {
  async function startProcessing(signal?: AbortSignal) {
    const { imageProcessor } = await renderReadyRasterizer();
    const onError = jest.fn();
    imageProcessor[methodName](Uint8Array.of(1), { maxLongSidePx: 1, signal }).catch(onError);
    await advanceTime();
    return onError;
  }

  it('reports a timeout as a fault of the environment', async () => {
    const onError = await startProcessing();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(onError).toHaveBeenCalledWith(expect.any(EnvironmentError));
  });

  it.each([
    ['other', EnvironmentError],
    ['imageFormat', ImageFormatError],
  ])('reports the error code %s as %p', async (code, expectedClass) => {
    const onError = await startProcessing();

    await sendFromWebView({ type: 'error', id: getLastMessage().id, error: { code, message: '' } });

    expect(onError).toHaveBeenCalledWith(expect.any(expectedClass));
  });

  it('reports a cancellation as AbortError', async () => {
    const controller = new AbortController();
    const onError = await startProcessing(controller.signal);

    controller.abort();
    await advanceTime();

    expect(onError).toHaveBeenCalledWith(expect.any(AbortError));
  });
});

describe('a transfer of several chunks', () => {
  async function startTransfer(signal?: AbortSignal) {
    const { imageProcessor } = await renderReadyRasterizer();
    imageProcessor.transcodeImage(new Uint8Array(3 * CHUNK_BYTES), { maxLongSidePx: 1, signal }).catch(jest.fn());
    await advanceTime();
  }

  it('frees the chunks in the WebView after a cancellation', async () => {
    const controller = new AbortController();
    await startTransfer(controller.signal);

    controller.abort();
    await answerLastCall();

    expect(getLastMessage().method).toBe('discardChunks');
  });

  it('starts again in the new WebView after the web process has died', async () => {
    await startTransfer();
    await answerLastCall();

    await endWebProcess();
    await sendHandshake();

    expect(getLastMessage().params.chunkIndex).toBe(1);
  });
});
