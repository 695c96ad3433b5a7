import type { SqlDatabase } from '../../api/device/SqlDatabase';

/** The SQL statements that take the schema from one version to the next. */
export type Migration = readonly string[];

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

/** Applies each missing migration in its own transaction. `migrations[0]` produces version 1. */
export async function migrateDatabase(database: SqlDatabase, migrations: readonly Migration[]): Promise<void> {
  const [{ user_version: storedVersion }] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(`user_version ${storedVersion} is above the supported version ${migrations.length}`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    const statements = [...migrations[version - 1], `PRAGMA user_version = ${version}`];
    await database.runTransaction(statements.map(sql => ({ sql })));
  }
}
