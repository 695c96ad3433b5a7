import { UnreadablePdfError, type RasterPage } from '../../api/rasterizer/PageRasterizer';
import type { ExportOptions } from '../../utils/annotations/export/writeAnnotatedPdf';
import type { Document } from '../database/documentRepository';
import { AUTHOR_NAME_PREFERENCE } from '../settings/annotationDefaults';
import { loadImage } from './annotationImages';
import type { AnnotationContext } from './AnnotationStore';
import { canHaveEarlierMarkup } from './pdfContent';

/** The annotator's own source of page geometry, so that an export cannot disagree with the screen. */
async function loadPages({ services }: AnnotationContext, pdf: Document, signal?: AbortSignal): Promise<RasterPage[]> {
  const rasterDocument = await services.pageRasterizer.openDocument({ type: 'pdf', path: pdf.filePath }, { signal });
  services.pageRasterizer.closeDocument(rasterDocument);
  return rasterDocument.pages;
}

/**
 * Returns a library PDF with its annotations, including unsaved edits. The stored file is not changed. Rejects with
 * `UnreadablePdfError` for an encrypted or damaged file that would have to be rewritten.
 */
export async function exportPdf(
  context: AnnotationContext,
  pdf: Document,
  options: ExportOptions,
): Promise<Uint8Array> {
  const pdfBytes = await context.services.fileSystem.readFile(pdf.filePath);
  const { annotationCount } = await context.annotations.countAnnotations(pdf.id);
  if (annotationCount === 0 && (options.mode === 'annotations' || !canHaveEarlierMarkup(pdf))) return pdfBytes;

  const pages = await loadPages(context, pdf, options.signal);
  const request = {
    ...options,
    pages,
    annotations: await context.annotations.listAnnotations(pdf.id, pages),
    authorName: context.preferences.getValue(AUTHOR_NAME_PREFERENCE),
    loadImage: (imagePath: string) => loadImage(context, pdf.id, imagePath),
  };
  const { writeAnnotatedPdf, PdfStructureError } = await import('../../utils/annotations/export/writeAnnotatedPdf');
  try {
    return await writeAnnotatedPdf(pdfBytes, request, await context.loadEngineEnvironment());
  } catch (error) {
    throw error instanceof PdfStructureError ? new UnreadablePdfError('damaged', error.message) : error;
  }
}
