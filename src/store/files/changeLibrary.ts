import type { SqlDatabase } from '../../api/device/SqlDatabase';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import type { StoreContext } from '../StoreContext';
import { invalidateLibrary } from './libraryQueries';

const queuesByDatabase = new WeakMap<SqlDatabase, SerialQueue>();

/**
 * Runs `change` after all earlier changes, and then refreshes the screens. A change checks names and ancestors before
 * it writes, so two must not interleave. `change` must not call this function.
 */
export function changeLibrary<Result>(context: StoreContext, change: () => Promise<Result>): Promise<Result> {
  const queue = queuesByDatabase.get(context.database) ?? new SerialQueue();
  queuesByDatabase.set(context.database, queue);
  return queue.runTask(change).finally(() => invalidateLibrary(context));
}
