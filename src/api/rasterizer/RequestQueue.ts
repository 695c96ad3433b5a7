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
      void this.runNextRequest();
    });
  }

  private async runNextRequest(): Promise<void> {
    const { visible, background } = this.waitingRequests;
    const [request] = visible.size > 0 ? visible : background;
    if (this.isRunning || !request) return;
    this.isRunning = true;
    await request();
    this.isRunning = false;
    void this.runNextRequest();
  }
}
