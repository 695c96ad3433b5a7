import type { RasterDocument, RasterSource } from '../../api/rasterizer/PageRasterizer';
import type { Document } from '../database/documentRepository';
import type { AnnotationEditor } from './AnnotationEditor';
import type { AnnotationContext } from './AnnotationStore';

export interface OpenedPdf {
  source: RasterSource;
  pdf: RasterDocument;
  editor: AnnotationEditor;
}

/** Rejects with `UnreadablePdfError` for an encrypted or damaged file. Each call that resolves needs a `closePdf`. */
export async function openPdf(
  { services: { pageRasterizer }, annotations }: AnnotationContext,
  { id, filePath }: Pick<Document, 'id' | 'filePath'>,
  signal?: AbortSignal,
): Promise<OpenedPdf> {
  const source: RasterSource = { type: 'pdf', path: filePath };
  const pdf = await pageRasterizer.openDocument(source, { signal });
  try {
    return { source, pdf, editor: await annotations.openEditor(id, pdf.pages) };
  } catch (error) {
    pageRasterizer.closeDocument(pdf);
    throw error;
  }
}

/** Saves at once. Returns false when that has failed, and the edits stay in memory for further attempts. */
export async function closePdf(
  { services, annotations }: AnnotationContext,
  { pdf, editor }: OpenedPdf,
): Promise<boolean> {
  services.pageRasterizer.closeDocument(pdf);
  await annotations.closeEditor(editor);
  return editor.autosaver.state.getState().status !== 'failed';
}
