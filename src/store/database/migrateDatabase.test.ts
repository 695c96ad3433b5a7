import { openTestDatabase } from '../../../test/support/openTestDatabase';
import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)'];
const ADD_AUTHOR = ['ALTER TABLE notes ADD COLUMN author TEXT'];

it('keeps stored rows when it applies a later migration', async () => {
  const database = await openTestDatabase();
  await migrateDatabase(database, [CREATE_NOTES]);
  await database.execute('INSERT INTO notes VALUES (?)', ['Check valve']);

  await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'Check valve', author: null }]);
});

it('rolls back a migration that fails halfway', async () => {
  const database = await openTestDatabase();

  await expect(migrateDatabase(database, [[...CREATE_NOTES, 'NOT SQL']])).rejects.toThrow('syntax error');

  expect(await database.execute('SELECT name FROM sqlite_master')).toEqual([]);
});

it('refuses a database from a later release', async () => {
  const database = await openTestDatabase();
  await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

  await expect(migrateDatabase(database, [CREATE_NOTES])).rejects.toThrow(NewerDatabaseError);
});
