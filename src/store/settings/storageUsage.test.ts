import { createTestStore } from '../../../test/support/createTestStore';
import { addImageAnnotationRow, addPdfDocument, importDocument } from '../../../test/support/libraryData';
import { writeOutgoingPdf } from '../share/outgoingFiles';
import { clearCache, measureStorageUsage } from './storageUsage';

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

it.each([
  [5, 1],
  [61, undefined],
])('leaves a copy shared %i minutes before Clear cache with size %s', async (minuteCount, expectedSizeBytes) => {
  const store = await createTestStore();
  const { fileSystem } = store.services;
  const { path } = await writeOutgoingPdf(fileSystem, await addPdfDocument(store), Uint8Array.of(1));
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minuteCount * 60_000);

  await clearCache(store).finally(() => dateSpy.mockRestore());

  expect(await fileSystem.getFileSize(path)).toBe(expectedSizeBytes);
});
