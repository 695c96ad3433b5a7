import { getErrorMessage } from '../../errors';
import { LimitExceededError } from '../../limits';
import { AbortError } from '../../tasks/abort';

/** Returns the message of a fault that affects one shape, master or theme. Rethrows what must end the whole page. */
export function getRecoverableErrorMessage(error: unknown): string {
  if (error instanceof AbortError || error instanceof LimitExceededError) throw error;
  return getErrorMessage(error);
}
