import { getForegroundPages, type VisioDocument } from '../model/VisioDocument';
import { compareText } from './compareText';
import type { DiagramComment } from './PageIndex';

const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

/** Returns the comments on foreground pages, ordered by page and then by date. */
export async function listComments(document: VisioDocument): Promise<DiagramComment[]> {
  const pageIds = getForegroundPages(document).map(page => page.id);
  return (await document.loadComments())
    .map(({ pageId, shapeId, authorName, createdAt = '', text }) => ({
      pageIndex: pageIds.indexOf(pageId),
      shapeId,
      authorName: authorName || undefined,
      createdAt: ISO_DATE_PATTERN.test(createdAt) ? createdAt : undefined,
      text: text.trim(),
    }))
    .filter(comment => comment.pageIndex !== -1)
    .sort((a, b) => a.pageIndex - b.pageIndex || compareText(a.createdAt ?? '', b.createdAt ?? ''));
}
