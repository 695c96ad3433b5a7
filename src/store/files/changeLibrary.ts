import type { StoreContext } from '../StoreContext';
import { invalidateLibrary } from './libraryQueries';

/**
 * Runs `change` after all earlier changes, and then refreshes the screens. A change checks names and ancestors before
 * it writes, so two must not interleave. `change` must not call this function.
 */
export function changeLibrary<Result>(context: StoreContext, change: () => Promise<Result>): Promise<Result> {
  return context.libraryChangeQueue.runTask(change).finally(() => invalidateLibrary(context));
}
