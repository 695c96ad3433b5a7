import type { Cells } from './shapeSheet';
import type { VisioComment } from './VisioDocument';

/**
 * Joins the Annotation rows of a page sheet with the Reviewer rows of the document sheet. Before Visio 2013, a comment
 * belongs to a page and never to a shape. `createdAt` is the stored value of the Date cell.
 */
export function createComments(
  pageId: number,
  annotations: readonly Cells[],
  reviewers: readonly Cells[],
): VisioComment[] {
  const namesByReviewerId = new Map<string | undefined, string | undefined>();
  for (const cells of reviewers) {
    const reviewerId = getText(cells, 'ReviewerID');
    if (!namesByReviewerId.has(reviewerId)) namesByReviewerId.set(reviewerId, getText(cells, 'Name'));
  }
  return annotations.map(cells => ({
    pageId,
    authorName: namesByReviewerId.get(getText(cells, 'ReviewerID')),
    createdAt: getText(cells, 'Date'),
    text: getText(cells, 'Comment') ?? '',
  }));
}

function getText(cells: Cells, cellName: string): string | undefined {
  return cells.get(cellName)?.value.toString();
}
