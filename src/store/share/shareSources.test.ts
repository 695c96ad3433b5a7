import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument, type TestStore } from '../../../test/support/libraryData';
import { addMarkedUpPdf, annotatePdf } from '../../../test/support/shareData';
import { createSiteFile } from '../../../test/support/viewerData';
import type { Document } from '../database/documentRepository';
import { deleteItems } from '../files/deleteItems';
import { loadShareSources } from './shareSources';

let store: TestStore;
let diagram: Document;

beforeEach(async () => {
  store = await createTestStore();
  diagram = await importDocument(store, createSiteFile());
});

it('converts a diagram whose PDFs have no annotations', async () => {
  await addMarkedUpPdf(store, diagram, []);

  expect(await loadShareSources(store, diagram.id)).toMatchObject({ pdfSource: { id: diagram.id } });
});

it("uses a diagram's most recently annotated PDF, counting unsaved edits", async () => {
  const olderPdf = await addMarkedUpPdf(store, diagram, []);
  await addMarkedUpPdf(store, diagram, ['oval']);
  await store.annotations.savePendingEdits();
  await addMarkedUpPdf(store, diagram, []);

  await annotatePdf(store, olderPdf, ['note', 'arrow']);

  expect(await loadShareSources(store, diagram.id)).toMatchObject({
    original: { id: diagram.id },
    pdfSource: { id: olderPdf.id },
    annotationCount: 2,
    hasNoteText: true,
  });
});

it('includes edits that cannot be saved', async () => {
  const pdf = await addMarkedUpPdf(store, diagram, ['oval']);
  jest.spyOn(store.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

  expect(await loadShareSources(store, diagram.id)).toMatchObject({ pdfSource: { id: pdf.id }, annotationCount: 1 });
});

it('makes a PDF its own original once its diagram is deleted', async () => {
  const pdf = await addMarkedUpPdf(store, diagram, ['oval']);

  await deleteItems(store, [diagram.id]);

  expect(await loadShareSources(store, pdf.id)).toMatchObject({ original: { id: pdf.id } });
});
