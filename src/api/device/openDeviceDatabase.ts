import { open } from '@op-engineering/op-sqlite';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import type { SqlDatabase, SqlValue } from './SqlDatabase';

export async function openDeviceDatabase(): Promise<SqlDatabase> {
  const connection = open({ name: 'foldout.sqlite' });
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute('PRAGMA foreign_keys = ON');

  // op-sqlite defers executeBatch, so a later execute or close would overtake it.
  const calls = new SerialQueue();

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      calls.runTask(async () => (await connection.execute(sql, parameters)).rows as Row[]),

    runTransaction: statements =>
      calls.runTask(async () => {
        // executeBatch runs in a transaction of its own, and rejects an empty batch.
        if (statements.length === 0) return;
        await connection.executeBatch(statements.map(({ sql, parameters = [] }) => [sql, parameters]));
      }),

    close: () => calls.runTask(() => connection.closeAsync()),
  };
}
