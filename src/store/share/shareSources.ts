import type { UseQueryOptions } from '@tanstack/react-query';
import type { AnnotationContext } from '../annotations/AnnotationStore';
import { loadAnnotationSummary } from '../annotations/annotationSummary';
import { canOpenDocument, getDocument, selectDocuments, type Document } from '../database/documentRepository';
import type { ShareSources } from './exportPlan';

export async function loadShareSources(context: AnnotationContext, documentId: string): Promise<ShareSources> {
  // Saving updates the time by which the most recent PDF is chosen.
  await context.annotations.savePendingEdits();
  const document = await getDocument(context.database, documentId);
  return document.kind === 'pdf' ? loadPdfSources(context, document) : loadDiagramSources(context, document);
}

/** Each `requestId` reads the sources anew, and they then stay as the user saw them. */
export function getShareSourcesQuery(
  context: AnnotationContext,
  documentId: string,
  requestId: string,
): UseQueryOptions<ShareSources> {
  return {
    queryKey: ['shareSources', documentId, requestId],
    queryFn: () => loadShareSources(context, documentId),
    gcTime: 0,
  };
}

async function loadPdfSources(context: AnnotationContext, pdf: Document): Promise<ShareSources> {
  const { annotationCount, hasText, isReadOnly } = await loadAnnotationSummary(context, pdf);
  const sources = { document: pdf, original: pdf, pdfSource: pdf, annotationCount, hasNoteText: hasText };
  if (isReadOnly) return { ...sources, pdfSource: undefined };
  if (pdf.sourceDocumentId === null) return sources;
  return { ...sources, original: await getDocument(context.database, pdf.sourceDocumentId) };
}

async function loadDiagramSources(context: AnnotationContext, diagram: Document): Promise<ShareSources> {
  for (const pdf of await selectDocuments(context.database, 'source_document_id = ?', [diagram.id])) {
    const sources = await loadPdfSources(context, pdf);
    if (sources.annotationCount > 0) return { ...sources, document: diagram };
  }
  const pdfSource = canOpenDocument(diagram) ? diagram : undefined;
  return { document: diagram, original: diagram, pdfSource, annotationCount: 0, hasNoteText: false };
}
