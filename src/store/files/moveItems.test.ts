import { createTestStore } from '../../../test/support/createTestStore';
import { addPdfDocument, listStoredFileNames, type TestStore } from '../../../test/support/libraryData';
import { getDocument } from '../database/documentRepository';
import { getFolder, type Folder } from '../database/folderRepository';
import { listFolder } from './folderListing';
import { FolderCycleError, moveItems } from './moveItems';
import { createFolder } from './nameItems';

let store: TestStore;
let site: Folder;

beforeEach(async () => {
  store = await createTestStore();
  site = await createFolder(store, null, 'Site A');
});

it('moves folders and documents together', async () => {
  const folder = await createFolder(store, null, 'Permits');
  const document = await addPdfDocument(store);

  await moveItems(store, [folder.id, document.id], site.id);

  expect(await listFolder(store.database, site.id, 'name')).toMatchObject({
    folders: [{ id: folder.id }],
    documents: [{ id: document.id }],
  });
});

it('refuses to move a folder into itself', async () => {
  await expect(moveItems(store, [site.id], site.id)).rejects.toThrow(FolderCycleError);
});

it('refuses to move a folder into its own subtree', async () => {
  const child = await createFolder(store, site.id, 'Level 2');
  const grandchild = await createFolder(store, child.id, 'Electrical');

  await expect(moveItems(store, [site.id], grandchild.id)).rejects.toThrow(FolderCycleError);
});

it('numbers each document whose name is taken in the destination', async () => {
  const otherFolder = await createFolder(store, null, 'Site B');
  await addPdfDocument(store, { folderId: site.id });
  const documents = [await addPdfDocument(store), await addPdfDocument(store, { folderId: otherFolder.id })];

  await moveItems(
    store,
    documents.map(({ id }) => id),
    site.id,
  );

  expect(await listStoredFileNames(store)).toEqual(['Plan (2).pdf', 'Plan (3).pdf', 'Plan.pdf']);
});

it('numbers a folder whose name is taken in the destination', async () => {
  const folder = await createFolder(store, site.id, 'site a');

  await moveItems(store, [folder.id], null);

  expect(await getFolder(store.database, folder.id)).toMatchObject({ name: 'site a (2)', parentId: null });
});

it('leaves an item that is already in the destination as it is', async () => {
  const document = await addPdfDocument(store, { folderId: site.id });

  await moveItems(store, [document.id], site.id);

  expect(await getDocument(store.database, document.id)).toEqual(document);
});
