import { createTestStore } from '../../../test/support/createTestStore';
import {
  addImageAnnotationRow,
  addPdfDocument,
  createDiagramFile,
  createImportRequest,
  importDocument,
  listStoredFileNames,
  listStoredPaths,
  type TestStore,
} from '../../../test/support/libraryData';
import { addEndedUpload } from '../../../test/support/uploadData';
import { getDocument } from '../database/documentRepository';
import { listAllFolders } from '../database/folderRepository';
import { copyOutgoingFile } from '../share/outgoingFiles';
import { deleteItems, summarizeDeletion } from './deleteItems';
import { createFolder } from './nameItems';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

async function createNestedFolder() {
  const folder = await createFolder(store, null, 'Site A');
  const subfolder = await createFolder(store, folder.id, 'Permits');
  const diagram = await importDocument(store, createDiagramFile(), folder.id);
  const pdf = await addPdfDocument(store, { folderId: subfolder.id, sourceDocumentId: diagram.id });
  await addImageAnnotationRow(store, pdf.id);
  return folder;
}

it('deletes the folders and documents inside a folder', async () => {
  const folder = await createNestedFolder();
  await addPdfDocument(store, { name: 'Outside' });

  await deleteItems(store, [folder.id]);

  expect(await listAllFolders(store.database)).toEqual([]);
  expect(await listStoredFileNames(store)).toEqual(['Outside.pdf']);
});

it('removes the originals, photos and cached pages from storage', async () => {
  const folder = await createNestedFolder();

  await deleteItems(store, [folder.id]);

  expect(listStoredPaths(store.services)).toEqual([]);
});

it('leaves no file of a diagram whose pages were still being drawn', async () => {
  await store.imports.importFiles([createImportRequest(store, createDiagramFile('Plan.vsdx', Array(20).fill('Pump')))]);

  await deleteItems(store, Object.keys(store.pages.progress.getState()));
  await store.pages.waitUntilIdle();

  expect(listStoredPaths(store.services)).toEqual([]);
});

it("keeps a deleted diagram's PDF, without its source", async () => {
  const diagram = await importDocument(store);
  const pdf = await addPdfDocument(store, { sourceDocumentId: diagram.id });

  await deleteItems(store, [diagram.id]);

  expect(await getDocument(store.database, pdf.id)).toEqual({ ...pdf, sourceDocumentId: null });
});

it('keeps the file when the row cannot be deleted', async () => {
  const pdf = await addPdfDocument(store);
  jest.spyOn(store.database, 'runTransaction').mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(deleteItems(store, [pdf.id])).rejects.toThrow('disk I/O error');

  expect(listStoredPaths(store.services)).toEqual([pdf.filePath]);
});

it('goes on drawing a diagram whose row cannot be deleted', async () => {
  await store.imports.importFiles([createImportRequest(store, createDiagramFile('Plan.vsdx', Array(20).fill('Pump')))]);
  const [documentId] = Object.keys(store.pages.progress.getState());
  jest.spyOn(store.database, 'runTransaction').mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(deleteItems(store, [documentId])).rejects.toThrow('disk I/O error');
  await store.pages.waitUntilIdle();

  expect(await getDocument(store.database, documentId)).toMatchObject({ parseStatus: 'ok' });
});

it('removes the shared copies of the deleted document only', async () => {
  const deletedPdf = await addPdfDocument(store);
  const keptPdf = await addPdfDocument(store);
  await copyOutgoingFile(store.services.fileSystem, deletedPdf);
  const keptCopy = await copyOutgoingFile(store.services.fileSystem, keptPdf);

  await deleteItems(store, [deletedPdf.id]);

  expect(listStoredPaths(store.services)).toEqual([keptPdf.filePath, keptCopy.path]);
});

describe('summarizeDeletion', () => {
  it('counts the contents of a folder at every depth', async () => {
    const folder = await createNestedFolder();

    expect(await summarizeDeletion(store, [folder.id])).toEqual({
      folderCount: 1,
      documentCount: 2,
      annotationCount: 1,
      unsentUploadCount: 0,
      keptPdfCount: 0,
    });
  });

  it.each([
    ['failed', 1],
    ['done', 0],
  ] as const)('counts an upload in state %s as %i unsent', async (state, unsentUploadCount) => {
    const pdf = await addPdfDocument(store);
    await addEndedUpload(store, pdf.id, state);

    expect(await summarizeDeletion(store, [pdf.id])).toMatchObject({ unsentUploadCount });
  });
});
