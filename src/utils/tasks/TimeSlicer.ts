import { throwIfAborted } from './abort';

const SLICE_DURATION_MS = 30;

/**
 * Splits long work on the JavaScript thread into slices, and cancels it between them.
 * A loop calls `if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();`, which allocates no promise
 * while the slice lasts.
 */
export class TimeSlicer {
  private sliceDeadlineMs: number = Date.now() + SLICE_DURATION_MS;

  constructor(
    private readonly yieldToEventLoop: () => Promise<void>,
    readonly signal?: AbortSignal,
  ) {}

  isSliceExpired(): boolean {
    return Date.now() >= this.sliceDeadlineMs || this.signal?.aborted === true;
  }

  /** Rejects with `AbortError` once `signal` is aborted. */
  async startNextSlice(): Promise<void> {
    await this.yieldToEventLoop();
    throwIfAborted(this.signal);
    this.sliceDeadlineMs = Date.now() + SLICE_DURATION_MS;
  }
}
