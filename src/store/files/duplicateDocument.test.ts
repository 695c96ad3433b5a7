import { waitFor } from '@testing-library/react-native';
import { createAnnotation } from '../../../test/builders/annotations';
import { buildVsd } from '../../../test/builders/vsd/buildVsd';
import { failTransactions, openTestPdf } from '../../../test/support/annotatorData';
import { createTestStore } from '../../../test/support/createTestStore';
import {
  addImageAnnotationRow,
  addPdfDocument,
  importDocument,
  type TestStore,
} from '../../../test/support/libraryData';
import { NotEnoughStorageError } from '../storage/freeStorage';
import { getDocumentDirectory } from '../storage/paths';
import { deleteItems } from './deleteItems';
import { duplicateDocument } from './duplicateDocument';
import { createFolder } from './nameItems';
import { searchLibrary } from './searchLibrary';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

it('puts a numbered copy in the same folder', async () => {
  const folder = await createFolder(store, null, 'Site A');
  const original = await addPdfDocument(store, { folderId: folder.id });

  expect(await duplicateDocument(store, original.id)).toMatchObject({
    name: 'Plan (2)',
    folderId: folder.id,
    sizeBytes: original.sizeBytes,
  });
});

describe('a PDF with an unsaved annotation', () => {
  async function addPdfWithUnsavedAnnotation() {
    const { document, editor } = await openTestPdf(store);
    const transactionSpy = failTransactions(store.database);
    editor.addAnnotation(createAnnotation('ink'));
    await store.annotations.closeEditor(editor);
    transactionSpy.mockRestore();
    return document;
  }

  it('is copied with that annotation', async () => {
    const original = await addPdfWithUnsavedAnnotation();

    const copy = await duplicateDocument(store, original.id);

    expect(await store.annotations.countAnnotations(copy.id)).toMatchObject({ annotationCount: 1 });
  });

  it('is not copied when the save fails again', async () => {
    const original = await addPdfWithUnsavedAnnotation();
    jest.spyOn(store.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(duplicateDocument(store, original.id)).rejects.toThrow('disk is full');
  });
});

it("copies a PDF's annotations in their order", async () => {
  const original = await addPdfDocument(store);
  const imagePaths = [await addImageAnnotationRow(store, original.id), await addImageAnnotationRow(store, original.id)];

  const copy = await duplicateDocument(store, original.id);

  const rows = await store.database.execute(
    'SELECT image_path AS path FROM annotations WHERE document_id = ? ORDER BY rowid',
    [copy.id],
  );
  expect(rows).toEqual(imagePaths.map(path => ({ path })));
});

it("keeps the copy's photos when the original is deleted", async () => {
  const original = await addPdfDocument(store);
  const imagePath = await addImageAnnotationRow(store, original.id);
  const copy = await duplicateDocument(store, original.id);

  await deleteItems(store, [original.id]);

  expect(await store.services.fileSystem.readText(`${getDocumentDirectory(copy.id)}/${imagePath}`)).toBe('photo');
});

it('makes the text of a copied diagram searchable', async () => {
  const original = await importDocument(store);

  await duplicateDocument(store, original.id);

  await waitFor(async () => expect((await searchLibrary(store.database, 'pump', 'name')).documents).toHaveLength(2));
});

it('keeps a copy of an unsupported diagram unsupported', async () => {
  const original = await importDocument(store, { name: 'Plan.vsd', bytes: buildVsd({ applicationVersion: 15 }) });

  expect(await duplicateDocument(store, original.id)).toMatchObject({
    parseStatus: 'unsupported',
    parseError: 'visio2013',
  });
});

it('stops when less than 50 MB is free', async () => {
  const original = await addPdfDocument(store);
  store.services.fileSystem.freeBytes = 49_999_999;

  await expect(duplicateDocument(store, original.id)).rejects.toThrow(NotEnoughStorageError);
});
