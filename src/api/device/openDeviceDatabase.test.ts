import { open } from '@op-engineering/op-sqlite';
import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../../dev/fakes/SqlJsDatabase';
import { openDeviceDatabase } from './openDeviceDatabase';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const INSERT_FOLDER = 'INSERT INTO folders VALUES (?, ?)';

async function openTestDatabase() {
  const sqlite = new SqlJsDatabase(new (await initSqlJs()).Database());
  await sqlite.execute('PRAGMA foreign_keys = OFF');
  jest.mocked(open).mockReturnValue({
    execute: async (sql, parameters) => ({ rows: await sqlite.execute(sql, parameters) }),
    async executeBatch(commands) {
      await new Promise(resolve => setImmediate(resolve));
      if (commands.length === 0) throw new Error('No SQL commands provided');
      await sqlite.runTransaction(commands.map(([sql, parameters]) => ({ sql, parameters })));
    },
    closeAsync: () => sqlite.close(),
  });
  const database = await openDeviceDatabase();
  await database.execute('CREATE TABLE folders (id TEXT PRIMARY KEY, parentId TEXT REFERENCES folders)');
  return database;
}

it('enforces foreign keys', async () => {
  const database = await openTestDatabase();

  await expect(database.execute(INSERT_FOLDER, ['a', 'missing'])).rejects.toThrow('FOREIGN KEY');
});

it('runs a query after an earlier transaction that was not awaited', async () => {
  const database = await openTestDatabase();

  void database.runTransaction([{ sql: INSERT_FOLDER, parameters: ['a', null] }]);

  expect(await database.execute('SELECT id FROM folders')).toEqual([{ id: 'a' }]);
});

it('closes after an earlier transaction', async () => {
  const database = await openTestDatabase();

  const transactionPromise = database.runTransaction([{ sql: 'DELETE FROM folders' }]);
  await database.close();

  await expect(transactionPromise).resolves.toBeUndefined();
});

it('accepts an empty transaction', async () => {
  const database = await openTestDatabase();

  await expect(database.runTransaction([])).resolves.toBeUndefined();
});

it('continues after a failed call', async () => {
  const database = await openTestDatabase();

  await expect(database.execute('SELECT * FROM missing')).rejects.toThrow('no such table');

  expect(await database.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
