import { AbortError, throwIfAborted } from './abort';

/** Runs tasks one at a time, in the order in which they were added. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** If `signal` is aborted while `task` waits, it rejects at once with `AbortError` and `task` never runs. */
  runTask<Result>(task: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    return new Promise((resolve, reject) => {
      const rejectAsAborted = (): void => reject(new AbortError());
      signal?.addEventListener('abort', rejectAsAborted);
      const startTask = (): Promise<Result> => {
        signal?.removeEventListener('abort', rejectAsAborted);
        throwIfAborted(signal);
        return task();
      };
      this.lastTask = this.lastTask.then(startTask).then(resolve, reject);
    });
  }

  /** Resolves when every task added so far has ended. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
