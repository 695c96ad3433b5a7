import { createTestStore } from '../../../test/support/createTestStore';
import { addPdfDocument, listStoredFileNames, listStoredPaths } from '../../../test/support/libraryData';

it('numbers documents of one name that are added at the same time', async () => {
  const store = await createTestStore();

  await Promise.all([addPdfDocument(store), addPdfDocument(store), addPdfDocument(store)]);

  expect(await listStoredFileNames(store)).toEqual(['Plan (2).pdf', 'Plan (3).pdf', 'Plan.pdf']);
});

it('removes the file when its row cannot be written', async () => {
  const store = await createTestStore();
  jest.spyOn(store.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(addPdfDocument(store)).rejects.toThrow('disk is full');

  expect(listStoredPaths(store.services)).toEqual([]);
});

it('lists no document whose file could not be moved', async () => {
  const store = await createTestStore();
  jest.spyOn(store.services.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('EIO'));

  await expect(addPdfDocument(store)).rejects.toThrow('EIO');

  expect(await listStoredFileNames(store)).toEqual([]);
});
