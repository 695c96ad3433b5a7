import { createTestStore } from '../../../test/support/createTestStore';
import { addPdfDocument, createDiagramFile, importDocument, type TestStore } from '../../../test/support/libraryData';
import { createFolder, renameDocument } from './nameItems';
import { searchLibrary } from './searchLibrary';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

async function findDocumentNames(searchText: string) {
  return (await searchLibrary(store.database, searchText, 'name')).documents.map(({ name }) => name);
}

it.each(['ETAGE', 'db01', 'plan etage'])('finds "Étage 2 DB-01 plan" by "%s"', async searchText => {
  await addPdfDocument(store, { name: 'Étage 2 DB-01 plan' });
  await addPdfDocument(store, { name: 'Site plan' });

  expect(await findDocumentNames(searchText)).toEqual(['Étage 2 DB-01 plan']);
});

it.each(['%', '_', '-', `" OR '1'='1`])('does not treat %s as a pattern', async searchText => {
  await importDocument(store);

  expect(await findDocumentNames(searchText)).toEqual([]);
});

it('finds a document by its new name', async () => {
  const document = await addPdfDocument(store);
  await renameDocument(store, document.id, 'Permit');

  expect(await findDocumentNames('permit')).toEqual(['Permit']);
});

it('gives the location of a result in a nested folder', async () => {
  const site = await createFolder(store, null, 'Site A');
  const plans = await createFolder(store, site.id, 'Plans');
  await addPdfDocument(store, { folderId: plans.id });

  expect(await searchLibrary(store.database, 'plan', 'name')).toMatchObject({
    folders: [{ name: 'Plans', location: ['Site A'] }],
    documents: [{ name: 'Plan', location: ['Site A', 'Plans'] }],
  });
});

it('gives the first page whose text matches', async () => {
  await importDocument(store, createDiagramFile('Plan.vsdx', ['Valve', 'Pump P-101', 'Pump P-101']));

  const { documents } = await searchLibrary(store.database, 'p101', 'name');

  expect(documents).toMatchObject([{ textMatch: { pageIndex: 1 } }]);
});

it('lists name matches before text matches', async () => {
  await importDocument(store, createDiagramFile('Basement.vsdx', ['Pump']));
  await addPdfDocument(store, { name: 'Pump house' });

  expect(await findDocumentNames('pump')).toEqual(['Pump house', 'Basement']);
});

it('lists the first matches up to the limit, and counts all', async () => {
  await importDocument(store, createDiagramFile('Basement.vsdx', ['Pump']));
  for (const name of ['Pump B', 'Pump A', 'Valve']) await addPdfDocument(store, { name });

  expect(await searchLibrary(store.database, 'pump', 'name', 2)).toMatchObject({
    documents: [{ name: 'Pump A' }, { name: 'Pump B' }],
    documentCount: 3,
  });
});
