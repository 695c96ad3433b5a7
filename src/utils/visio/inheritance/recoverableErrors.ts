import { getErrorMessage, isTransientError } from '../../errors';
import { LimitExceededError } from '../../limits';

/** Returns the message of a fault that affects one shape, master or theme. Rethrows what must end the whole page. */
export function getRecoverableErrorMessage(error: unknown): string {
  if (isTransientError(error) || error instanceof LimitExceededError) throw error;
  // These come from a defect in the engine rather than in the file, so a problem report has to name them.
  return error instanceof TypeError || error instanceof RangeError ? String(error) : getErrorMessage(error);
}
