import { UnreadablePdfError } from '../../api/rasterizer/PageRasterizer';
import { loadPdfPages } from '../../api/rasterizer/withRasterDocument';
import type { ExportOptions } from '../../utils/annotations/export/writeAnnotatedPdf';
import type { Document } from '../database/documentRepository';
import { AUTHOR_NAME_PREFERENCE } from '../settings/annotationDefaults';
import { loadImage } from './annotationImages';
import type { AnnotationContext } from './AnnotationStore';
import { canHaveEarlierMarkup, hasComments } from './pdfContent';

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

  // The annotator's own source of page geometry, so that an export cannot disagree with the screen.
  const pages = await loadPdfPages(context.services.pageRasterizer, pdf.filePath, options.signal);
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
    if (!(error instanceof PdfStructureError)) throw error;
    // pdf.js repairs files that pdf-lib cannot parse. With nothing to draw in, such a file needs no rewriting.
    if (annotationCount === 0 && !(await hasComments(context, pdf))) return pdfBytes;
    throw new UnreadablePdfError('damaged', error.message);
  }
}
