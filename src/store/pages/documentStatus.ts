import { UnreadablePdfError } from '../../api/rasterizer/PageRasterizer';
import { loadPdfPages } from '../../api/rasterizer/withRasterDocument';
import { getParseStatus, type PageResult } from '../../utils/visio/parseStatus';
import {
  buildDocumentUpdate,
  selectDocuments,
  updateDocument,
  type Document,
  type DocumentChanges,
} from '../database/documentRepository';
import { buildPendingPageInsert, listPages, type DiagramPage } from '../database/pageRepository';
import { invalidateLibrary } from '../files/libraryQueries';
import type { StoreContext } from '../StoreContext';
import type { DiagramTaskScope } from './DiagramTaskQueue';
import { RENDERER_VERSION } from './pageCachePaths';
import { invalidatePages } from './pageQueries';
import { UndrawableError } from './runEngineStep';

async function saveDocumentChanges(context: StoreContext, documentId: string, changes: DocumentChanges): Promise<void> {
  await updateDocument(context.database, documentId, changes);
  invalidateLibrary(context);
}

/** A PDF that pdf.js cannot open has no page count. It opens read-only in the system's view, which reports damage. */
export async function recordPdfPageCount(
  context: StoreContext,
  document: Document,
  signal?: AbortSignal,
): Promise<void> {
  const { pageRasterizer } = context.services;
  let pageCount: number | null = null;
  try {
    pageCount = (await loadPdfPages(pageRasterizer, document.filePath, signal)).length;
  } catch (error) {
    if (!(error instanceof UnreadablePdfError)) throw error;
  }
  await saveDocumentChanges(context, document.id, { parseStatus: 'ok', pageCount });
}

/** Stores a diagram's pages as `pending` and returns their count, or marks the document `failed` and returns 0. */
export async function recordPageList(
  context: StoreContext,
  { document, loadDiagram }: DiagramTaskScope,
  fileBytes?: Uint8Array,
): Promise<number> {
  try {
    const { pages, visioVersion } = await loadDiagram(fileBytes);
    await context.database.runTransaction([
      buildDocumentUpdate(document.id, {
        parseStatus: 'pending',
        parseError: null,
        pageCount: pages.length,
        visioVersion,
      }),
      ...pages.map((page, pageIndex) => buildPendingPageInsert(document.id, pageIndex, page)),
    ]);
    invalidateLibrary(context);
    invalidatePages(context, document.id);
    return pages.length;
  } catch (error) {
    if (!(error instanceof UndrawableError)) throw error;
    await saveDocumentChanges(context, document.id, { parseStatus: 'failed', parseError: error.problem });
    return 0;
  }
}

function isRendered(page: DiagramPage): page is DiagramPage & PageResult {
  return page.renderStatus !== 'pending';
}

/** Derives a diagram's status from its pages, once all of them have been rendered. */
export async function recordFinalStatus(context: StoreContext, documentId: string): Promise<void> {
  const pages = await listPages(context.database, documentId);
  if (!pages.every(isRendered)) return;
  const parseStatus = getParseStatus(pages);
  await saveDocumentChanges(context, documentId, {
    parseStatus,
    parseError: parseStatus === 'failed' ? pages[0].problem : null,
  });
}

/**
 * Makes a diagram and its failed pages `pending`, for `prepareDocument` to draw again. A failure can be the app's fault:
 * that of an earlier release, or of a system that ended the app twice during the same step.
 */
export async function resetFailures(context: StoreContext, documentId: string): Promise<void> {
  const { database } = context;
  const failedPages = (await listPages(database, documentId)).filter(page => page.renderStatus === 'failed');
  await database.runTransaction([
    buildDocumentUpdate(documentId, { parseStatus: 'pending', parseError: null }),
    ...failedPages.map(page => buildPendingPageInsert(documentId, page.pageIndex, page)),
  ]);
  await Promise.all([invalidateLibrary(context), invalidatePages(context, documentId)]);
}

/** Resets a diagram when an earlier renderer failed on all of its pages, which keeps it from opening. */
export async function resetOutdatedFailures(context: StoreContext): Promise<void> {
  const documents = await selectDocuments(
    context.database,
    "parse_status = 'failed' AND EXISTS (SELECT 1 FROM diagram_pages WHERE document_id = id AND renderer_version != ?)",
    [RENDERER_VERSION],
  );
  for (const { id } of documents) await resetFailures(context, id);
}
