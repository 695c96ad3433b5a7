import { parseDate } from '../format/formatDate';
import { createComments } from '../model/createComments';
import type { Cells } from '../model/shapeSheet';
import type { VisioComment } from '../model/VisioDocument';
import { CellReader } from './CellReader';
import { findChild, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import type { DocumentTables } from './DocumentTables';

/** A comment is a row of its page's sheet, and its author is a row of the document sheet. */
export function readComments(
  pageSheetsByPageId: ReadonlyMap<number, Chunk>,
  documentSheet: Chunk | undefined,
  tables: DocumentTables,
): VisioComment[] {
  const reviewers = documentSheet ? readRows(documentSheet, ChunkType.reviewerList, tables) : [];
  const comments = Array.from(pageSheetsByPageId).flatMap(([pageId, pageSheet]) =>
    createComments(pageId, readRows(pageSheet, ChunkType.annotationList, tables), reviewers),
  );
  // The date is a number of days, and has no time zone.
  return comments.map(comment => ({
    ...comment,
    createdAt: parseDate(comment.createdAt ?? '')
      ?.toISOString()
      .replace('.000Z', ''),
  }));
}

function readRows(sheet: Chunk, listType: number, tables: DocumentTables): Cells[] {
  const cellReader = new CellReader(sheet, tables);
  return findChild(sheet, listType)?.children.map(row => cellReader.readRow(row)) ?? [];
}
