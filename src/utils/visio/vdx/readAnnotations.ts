import type { Row, Sheet } from '../model/shapeSheet';
import type { VisioComment } from '../model/VisioDocument';

/** Returns the comments in `pageSheet`. Before Visio 2013, a comment belongs to a page and never to a shape. */
export function readAnnotations(pageId: number, pageSheet: Sheet, documentSheet: Sheet | undefined): VisioComment[] {
  const reviewers = getRows(documentSheet, 'Reviewer');
  return getRows(pageSheet, 'Annotation').map(annotation => {
    const reviewer = reviewers.find(row => getText(row, 'ReviewerID') === getText(annotation, 'ReviewerID'));
    return {
      pageId,
      authorName: reviewer && getText(reviewer, 'Name'),
      createdAt: getText(annotation, 'Date'),
      text: getText(annotation, 'Comment') ?? '',
    };
  });
}

function getRows(sheet: Sheet | undefined, sectionName: string): Row[] {
  return sheet?.sections.find(section => section.name === sectionName)?.rows.filter(row => !row.isDeleted) ?? [];
}

function getText(row: Row, cellName: string): string | undefined {
  return row.cells.get(cellName)?.value.toString();
}
