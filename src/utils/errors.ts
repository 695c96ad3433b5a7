import { AbortError } from './tasks/abort';

/**
 * A service that the engine depends on has failed: the image processor, or the storage of the fonts. That says nothing
 * about the file, and a retry can succeed, so code that contains faults must rethrow it.
 */
export class EnvironmentError extends Error {
  override readonly name = 'EnvironmentError';
}

/** Whether `error` ends only this attempt, and so must never be recorded as a fault of the file. */
export function isTransientError(error: unknown): boolean {
  return error instanceof AbortError || error instanceof EnvironmentError;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
