import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqlDatabase } from '../../src/api/device/SqlDatabase';
import { SqlJsDatabase } from '../fakes/SqlJsDatabase';

const DATABASE_KEY = 'sqlite';
const databaseStore = createStore('foldout-database', 'database');

/** Opens the preview's SQLite database, which is saved to IndexedDB after each write. */
export async function openIndexedDbDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new Database(await get<Uint8Array>(DATABASE_KEY, databaseStore));
  return new SqlJsDatabase(database, () => {
    const bytes = database.export();
    // export() reopens the database, which resets its pragmas.
    database.run('PRAGMA foreign_keys = ON');
    return set(DATABASE_KEY, bytes, databaseStore);
  });
}
