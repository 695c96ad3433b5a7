import { loadPdfPages } from '../../api/rasterizer/withRasterDocument';
import type { ExportOptions } from '../../utils/annotations/export/writeAnnotatedPdf';
import type { Conversion, ConversionOptions } from '../convert/convertDiagram';
import type { Document } from '../database/documentRepository';
import { AUTHOR_NAME_PREFERENCE } from '../settings/annotationDefaults';
import { loadImage } from './annotationImages';
import type { AnnotationContext } from './AnnotationStore';
import { createRasterizedCopy } from './createRasterizedCopy';
import { canHaveEarlierMarkup, hasComments } from './pdfContent';

export type PdfExportOptions = ExportOptions & Pick<ConversionOptions, 'failedPageText'>;

export interface PdfExport extends Pick<Conversion, 'bytes' | 'failedPageIndexes'> {
  /** The file could not be rewritten, so the export has images of its pages. */
  isRasterized?: boolean;
}

/**
 * Returns a library PDF with its annotations, including unsaved edits. The stored file is not changed. Rejects with
 * `UnreadablePdfError` when a file that has to be rewritten does not open.
 */
export async function exportPdf(
  context: AnnotationContext,
  pdf: Document,
  options: PdfExportOptions,
): Promise<PdfExport> {
  const pdfBytes = await context.services.fileSystem.readFile(pdf.filePath);
  const unchangedExport = { bytes: pdfBytes, failedPageIndexes: [] };
  const { annotationCount } = await context.annotations.countAnnotations(pdf.id);
  if (annotationCount === 0 && (options.mode === 'annotations' || !canHaveEarlierMarkup(pdf))) return unchangedExport;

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
  const environment = await context.loadEngineEnvironment();
  try {
    return { bytes: await writeAnnotatedPdf(pdfBytes, request, environment), failedPageIndexes: [] };
  } catch (error) {
    if (!(error instanceof PdfStructureError)) throw error;
  }

  // pdf.js repairs files that pdf-lib cannot parse. With nothing to draw in, such a file needs no rewriting.
  if (annotationCount === 0 && !(await hasComments(context, pdf))) return unchangedExport;
  const copy = await createRasterizedCopy(context, pdf, options);
  const bytes = await writeAnnotatedPdf(
    copy.bytes,
    { ...request, pages: copy.pages, onProgress: undefined },
    environment,
  );
  return { bytes, failedPageIndexes: copy.failedPageIndexes, isRasterized: true };
}
