import { createTestStore } from '../../../test/support/createTestStore';
import { addPdfDocument, listStoredPaths, type TestStore } from '../../../test/support/libraryData';
import { createDatabaseOpener } from '../../../test/support/openTestDatabase';
import { deleteItems } from '../files/deleteItems';
import { createTemporaryPath } from './paths';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

async function listPathsAfterRestart() {
  await createTestStore(store.services);
  return listStoredPaths(store.services);
}

it('removes temporary files at startup', async () => {
  await store.services.fileSystem.writeFile(createTemporaryPath(), 'half a file');

  expect(await listPathsAfterRestart()).toEqual([]);
});

it('removes the file of a document whose process ended before the row was written', async () => {
  await new Promise<void>(resolve => {
    jest.spyOn(store.database, 'runTransaction').mockImplementationOnce(() => new Promise(() => resolve()));
    addPdfDocument(store);
  });

  expect(await listPathsAfterRestart()).toEqual([]);
});

it('finishes an interrupted deletion', async () => {
  const document = await addPdfDocument(store);
  jest.spyOn(store.services.fileSystem, 'removePath').mockRejectedValueOnce(new Error('EIO'));
  await deleteItems(store, [document.id]);

  expect(await listPathsAfterRestart()).toEqual([]);
});

it('removes no document when the database is unexpectedly empty', async () => {
  const document = await addPdfDocument(store);
  store.services.openDatabase = createDatabaseOpener();

  expect(await listPathsAfterRestart()).toEqual([document.filePath]);
});
