import { createTestStore } from '../../../test/support/createTestStore';
import { addPdfDocument, importDocument, listStoredFileNames, type TestStore } from '../../../test/support/libraryData';
import { getDocument } from '../database/documentRepository';
import { getFolder } from '../database/folderRepository';
import { createFolder, renameDocument, renameFolder } from './nameItems';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

describe('folders', () => {
  it.each([
    ['case', 'Site A', 'site a'],
    ['Unicode normalization', 'Caf\u00e9', 'Cafe\u0301'],
  ])('rejects a name that differs from a sibling only by %s', async (_difference, name, otherName) => {
    await createFolder(store, null, name);

    await expect(createFolder(store, null, otherName)).rejects.toMatchObject({ problem: 'duplicate' });
  });

  it('allows the same name under another parent', async () => {
    const parent = await createFolder(store, null, 'Site A');

    await expect(createFolder(store, parent.id, 'Site A')).resolves.toMatchObject({ parentId: parent.id });
  });

  it("rejects renaming to a sibling's name", async () => {
    await createFolder(store, null, 'Site A');
    const folder = await createFolder(store, null, 'Site B');

    await expect(renameFolder(store, folder.id, 'SITE A')).rejects.toMatchObject({ problem: 'duplicate' });
  });

  it.each(['SITE A', `'); DROP TABLE folders; --`])('renames "Site A" to "%s"', async name => {
    const folder = await createFolder(store, null, 'Site A');

    await renameFolder(store, folder.id, name);

    expect(await getFolder(store.database, folder.id)).toMatchObject({ name });
  });
});

describe('documents', () => {
  it('rejects the name of another document of the same kind', async () => {
    await addPdfDocument(store, { name: 'Plan' });
    const document = await addPdfDocument(store, { name: 'Permit' });

    await expect(renameDocument(store, document.id, 'plan')).rejects.toMatchObject({ problem: 'duplicate' });
  });

  it('lets a PDF take the name of a diagram', async () => {
    await importDocument(store);
    const document = await addPdfDocument(store, { name: 'Permit' });

    await renameDocument(store, document.id, 'Plan');

    expect(await listStoredFileNames(store)).toEqual(['Plan.pdf', 'Plan.vsdx']);
  });

  it('does not repeat an extension that the user typed', async () => {
    const document = await addPdfDocument(store);

    await renameDocument(store, document.id, 'Permit.PDF');

    expect(await listStoredFileNames(store)).toEqual(['Permit.pdf']);
  });

  it('keeps the name out of the file path', async () => {
    const document = await addPdfDocument(store);

    await renameDocument(store, document.id, '../../Plan');

    expect(await getDocument(store.database, document.id)).toMatchObject({
      name: '../../Plan',
      filePath: document.filePath,
    });
  });
});
