import type { UseQueryOptions } from '@tanstack/react-query';
import type { Document } from '../database/documentRepository';
import type { AnnotationContext } from './AnnotationStore';

export interface AnnotationSummary {
  annotationCount: number;
  /** One of the app's annotations has a text. Markup that came with the file is not examined. */
  hasText: boolean;
  /** The PDF is encrypted or damaged, so it can be neither annotated nor exported. */
  isReadOnly: boolean;
}

/** Includes unsaved edits. */
export async function loadAnnotationSummary(context: AnnotationContext, pdf: Document): Promise<AnnotationSummary> {
  const { annotationCount, textCount } = await context.annotations.countAnnotations(pdf.id);
  // Import counts the pages of every PDF that the rasterizer can open.
  const isReadOnly = pdf.parseStatus !== 'pending' && pdf.pageCount === null;
  return { annotationCount, hasText: textCount > 0, isReadOnly };
}

/** Edits do not invalidate it, so it is read again whenever it mounts or becomes enabled. */
export function getAnnotationSummaryQuery(
  context: AnnotationContext,
  pdf: Document,
): UseQueryOptions<AnnotationSummary> {
  return {
    queryKey: ['annotationSummary', pdf.id],
    queryFn: () => loadAnnotationSummary(context, pdf),
    staleTime: 0,
    gcTime: 0,
  };
}
