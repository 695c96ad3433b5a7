import { createComments } from '../model/createComments';
import type { Cells, Sheet } from '../model/shapeSheet';
import type { VisioComment } from '../model/VisioDocument';

/** Returns the comments in `pageSheet`. */
export function readAnnotations(pageId: number, pageSheet: Sheet, documentSheet: Sheet | undefined): VisioComment[] {
  return createComments(pageId, getRowCells(pageSheet, 'Annotation'), getRowCells(documentSheet, 'Reviewer'));
}

function getRowCells(sheet: Sheet | undefined, sectionName: string): Cells[] {
  const rows = sheet?.sections.find(section => section.name === sectionName)?.rows ?? [];
  return rows.filter(row => !row.isDeleted).map(row => row.cells);
}
