import { loadPdfPages } from '../../src/api/rasterizer/withRasterDocument';
import { convertDiagramToDocument } from '../../src/store/convert/convertDiagram';
import type { Document } from '../../src/store/database/documentRepository';
import type { AnnotationType } from '../../src/utils/annotations/Annotation';
import { createAnnotation } from '../builders/annotations';
import type { TestStore } from './libraryData';

/** Leaves the editor open, so the annotations are unsaved when this resolves. */
export async function annotatePdf(store: TestStore, pdf: Document, types: AnnotationType[]) {
  const pages = await loadPdfPages(store.services.pageRasterizer, pdf.filePath);
  const editor = await store.annotations.openEditor(pdf.id, pages);
  types.forEach(type => editor.addAnnotation(createAnnotation(type)));
}

/** Converts pages 1 and 3 of `diagram`, and annotates the PDF with `types`. */
export async function addMarkedUpPdf(store: TestStore, diagram: Document, types: AnnotationType[]) {
  const { pdfDocument } = await convertDiagramToDocument(store, diagram, { pageIndexes: [0, 2], failedPageText: '' });
  await annotatePdf(store, pdfDocument, types);
  return pdfDocument;
}
