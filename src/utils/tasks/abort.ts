/** The caller canceled the operation. Code that contains faults must rethrow it. */
export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('signal was aborted');
  }
}

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}
