import { createTestStore } from '../../../test/support/createTestStore';
import { addImageAnnotationRow, addPdfDocument, importDocument } from '../../../test/support/libraryData';
import { measureStorageUsage } from './storageUsage';

it('accounts for every stored byte', async () => {
  const store = await createTestStore();
  await importDocument(store);
  await addPdfDocument(store);

  const { diagrams, pdfs, cache } = await measureStorageUsage(store);

  const storedFiles = [...store.services.fileSystem.filesByPath.values()];
  expect(diagrams + pdfs + cache).toBe(storedFiles.reduce((totalBytes, file) => totalBytes + file.bytes.length, 0));
});

it("counts a PDF's photos with the PDFs", async () => {
  const store = await createTestStore();
  const pdf = await addPdfDocument(store);
  await addImageAnnotationRow(store, pdf.id);

  expect(await measureStorageUsage(store)).toEqual({ diagrams: 0, pdfs: pdf.sizeBytes + 'photo'.length, cache: 0 });
});
