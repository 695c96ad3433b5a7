import type { Document } from '../database/documentRepository';
import type { AnnotationContext } from './AnnotationStore';
import { canHaveEarlierMarkup, hasComments } from './pdfContent';

interface AnnotationSummary {
  annotationCount: number;
  /** Flattening would give a notes page, because an annotation or markup that came with the file has a text. */
  hasText: boolean;
  /** The PDF is encrypted or damaged, so it can be neither annotated nor exported. */
  isReadOnly: boolean;
}

/** Includes unsaved edits. */
export async function loadAnnotationSummary(context: AnnotationContext, pdf: Document): Promise<AnnotationSummary> {
  const { annotationCount, textCount } = await context.annotations.countAnnotations(pdf.id);
  // Import counts the pages of every PDF that the rasterizer can open.
  const isReadOnly = pdf.parseStatus !== 'pending' && pdf.pageCount === null;
  if (textCount > 0 || isReadOnly || !canHaveEarlierMarkup(pdf)) {
    return { annotationCount, hasText: textCount > 0, isReadOnly };
  }
  // A file that cannot be read now can still be shared as it is, and an export reports its own failure.
  return { annotationCount, hasText: await hasComments(context, pdf).catch(() => false), isReadOnly };
}
