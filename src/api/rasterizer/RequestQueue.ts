import { AbortError, throwIfAborted } from '../../utils/tasks/abort';
import type { RequestOptions } from './PageRasterizer';

type Request = () => Promise<void>;

/** Runs one task at a time, `visible` before `background`, and in order of arrival within a priority. */
export class RequestQueue {
  private readonly waitingRequests = { visible: new Set<Request>(), background: new Set<Request>() };
  private isRunning = false;

  /** Aborting rejects at once. A task that has already started still delays the next one until it settles. */
  enqueueTask<Result>(task: () => Promise<Result>, { priority = 'visible', signal }: RequestOptions): Promise<Result> {
    return new Promise((resolve, reject) => {
      throwIfAborted(signal);
      const requests = this.waitingRequests[priority];
      const abortRequest = (): void => {
        requests.delete(request);
        reject(new AbortError());
      };
      const request: Request = async () => {
        requests.delete(request);
        await task().then(resolve, reject);
        signal?.removeEventListener('abort', abortRequest);
      };
      signal?.addEventListener('abort', abortRequest);
      requests.add(request);
      // Requests that are made in the same tick compete by priority.
      void Promise.resolve().then(() => this.runNextRequest());
    });
  }

  private async runNextRequest(): Promise<void> {
    const { visible, background } = this.waitingRequests;
    const isVisibleRequest = visible.size > 0;
    const [request] = isVisibleRequest ? visible : background;
    if (this.isRunning || !request) return;
    this.isRunning = true;
    await request();
    this.isRunning = false;
    // Opening a visible document is followed by drawing it, and no background task may start between the two.
    if (isVisibleRequest && visible.size === 0 && background.size > 0) setTimeout(() => this.runNextRequest(), 0);
    else void this.runNextRequest();
  }
}
