import { createTestStore } from '../../../test/support/createTestStore';
import { fillLargeLibrary } from '../../../test/support/libraryAtScale';
import { addPdfDocument } from '../../../test/support/libraryData';
import { updateDocument } from '../database/documentRepository';
import { listFolder } from './folderListing';
import { createFolder } from './nameItems';

it('sorts by date with the most recently changed document first', async () => {
  const store = await createTestStore();
  const olderDocument = await addPdfDocument(store, { name: 'Older' });
  await addPdfDocument(store, { name: 'Newer' });
  await updateDocument(store.database, olderDocument.id, { updatedAt: '2999-01-01T00:00:00.000Z' });

  const { documents } = await listFolder(store.database, null, 'date');

  expect(documents.map(({ name }) => name)).toEqual(['Older', 'Newer']);
});

it('counts the folders and documents directly inside each subfolder', async () => {
  const store = await createTestStore();
  const site = await createFolder(store, null, 'Site A');
  const permits = await createFolder(store, site.id, 'Permits');
  await addPdfDocument(store, { folderId: site.id });
  await addPdfDocument(store, { folderId: permits.id });

  expect((await listFolder(store.database, null, 'name')).folders).toMatchObject([{ itemCount: 2 }]);
});

it('lists the first documents up to the limit, and counts all', async () => {
  const store = await createTestStore();
  for (const name of ['B', 'C', 'A']) await addPdfDocument(store, { name });

  expect(await listFolder(store.database, null, 'name', 2)).toMatchObject({
    documents: [{ name: 'A' }, { name: 'B' }],
    documentCount: 3,
  });
});

it.each([null, 'Site 7'])(
  'lists folder %s of a library with 5,000 documents without scanning a table',
  async folderId => {
    const store = await createTestStore();
    await fillLargeLibrary(store);
    const executeSpy = jest.spyOn(store.database, 'execute');

    await listFolder(store.database, folderId, 'name');

    const plans = await Promise.all(
      [...executeSpy.mock.calls].map(([sql, parameters]) =>
        store.database.execute<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      ),
    );
    const planText = plans
      .flat()
      .map(step => step.detail)
      .join('\n');
    expect(planText).toContain('SEARCH documents USING INDEX documents_by_folder');
    expect(planText).not.toMatch(/SCAN (documents|folders|children|annotations)/);
  },
);
