import { createStore, type StoreApi } from 'zustand';
import { throwIfAborted } from '../../../utils/tasks/abort';
import type { SystemFlag } from '../../device/systemServices';
import type { RequestOptions } from '../PageRasterizer';
import { RequestQueue } from '../RequestQueue';
import type { AppMethods, WebViewMethods } from './protocol';
import type { ParamsOf, ResultOf, RpcClient, RpcHandlers } from './RpcEndpoint';
import { startForegroundTimeout } from './startForegroundTimeout';
import { WebViewSession } from './WebViewSession';

export const REQUEST_TIMEOUT_MS = 60_000;
/** What the legacy build of pdf.js 5.4 needs. The iOS deployment target already covers WebKit. */
const MINIMUM_CHROME_VERSION = 110;

class WebProcessGoneError extends Error {
  override readonly name = 'WebProcessGoneError';
}

function isSupportedUserAgent(userAgent: string): boolean {
  const match = /Chrome\/(\d+)/.exec(userAgent);
  return match === null || Number(match[1]) >= MINIMUM_CHROME_VERSION;
}

/** Sends one request at a time to the WebView, and replaces the WebView when its process dies or hangs. */
export class WebViewConnection {
  /** The session whose WebView has to be mounted. After a failure there is none until the next request. */
  readonly sessionStore: StoreApi<{ session?: WebViewSession }> = createStore(() => ({}));
  private readonly queue = new RequestQueue();
  private nextSessionId = 1;
  private rejectRunningTask?: (error: Error) => void;

  constructor(
    private readonly handlers: RpcHandlers<AppMethods>,
    private readonly foregroundStatus: SystemFlag,
  ) {
    this.ensureSession();
  }

  isWebViewSupported(): Promise<boolean> {
    return this.enqueueTask(async session => isSupportedUserAgent((await session.handshake).userAgent), {});
  }

  callMethod<Name extends keyof WebViewMethods>(
    method: Name,
    params: ParamsOf<WebViewMethods[Name]>,
    options: RequestOptions = {},
  ): Promise<ResultOf<WebViewMethods[Name]>> {
    return this.runCalls(client => client.callMethod(method, params, options.signal), options);
  }

  /** Runs a sequence of calls as one request. If the web process dies, the whole sequence runs again. */
  runCalls<Result>(
    makeCalls: (client: RpcClient<WebViewMethods>) => Promise<Result>,
    options: RequestOptions,
  ): Promise<Result> {
    return this.enqueueTask(async session => {
      const { userAgent } = await session.handshake;
      if (!isSupportedUserAgent(userAgent)) {
        throw new Error(`userAgent "${userAgent}" is older than Chrome ${MINIMUM_CHROME_VERSION}`);
      }
      throwIfAborted(options.signal);
      return makeCalls(session.endpoint);
    }, options);
  }

  reportProcessGone(session: WebViewSession): void {
    this.endSession(session, new WebProcessGoneError(`web process of session ${session.id} terminated`));
  }

  private enqueueTask<Result>(
    task: (session: WebViewSession) => Promise<Result>,
    options: RequestOptions,
  ): Promise<Result> {
    return this.queue.enqueueTask(async () => {
      try {
        return await this.runTask(task);
      } catch (error) {
        // The system also ends web processes to free memory. One retry tells that from a request that crashes it.
        if (error instanceof WebProcessGoneError) return this.runTask(task);
        throw error;
      }
    }, options);
  }

  private runTask<Result>(task: (session: WebViewSession) => Promise<Result>): Promise<Result> {
    const session = this.ensureSession();
    const cancelTimeout = startForegroundTimeout(this.foregroundStatus, REQUEST_TIMEOUT_MS, () =>
      this.endSession(session, new Error(`WebView request exceeded the timeout of ${REQUEST_TIMEOUT_MS} ms`)),
    );
    return new Promise<Result>((resolve, reject) => {
      this.rejectRunningTask = reject;
      task(session).then(resolve, reject);
    }).finally(cancelTimeout);
  }

  private ensureSession(): WebViewSession {
    const session = this.sessionStore.getState().session ?? new WebViewSession(this.nextSessionId++, this.handlers);
    this.sessionStore.setState({ session });
    return session;
  }

  private endSession(session: WebViewSession, error: Error): void {
    if (session !== this.sessionStore.getState().session) return;
    this.sessionStore.setState({ session: undefined });
    this.rejectRunningTask?.(error);
  }
}
