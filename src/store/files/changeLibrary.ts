import type { SqlDatabase } from '../../api/device/SqlDatabase';
import type { StoreContext } from '../StoreContext';
import { invalidateLibrary } from './libraryQueries';

const lastChangeByDatabase = new WeakMap<SqlDatabase, Promise<unknown>>();

/**
 * Runs `change` after all earlier changes, and then refreshes the screens. A change checks names and ancestors before
 * it writes, so two must not interleave. `change` must not call this function.
 */
export function changeLibrary<Result>(context: StoreContext, change: () => Promise<Result>): Promise<Result> {
  const lastChange = lastChangeByDatabase.get(context.database) ?? Promise.resolve();
  const resultPromise = lastChange.then(change, change);
  lastChangeByDatabase.set(context.database, resultPromise);
  return resultPromise.finally(() => invalidateLibrary(context));
}
