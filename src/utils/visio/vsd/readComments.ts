import { parseDate } from '../format/formatDate';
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
  const namesByReviewerId = new Map(reviewers.map(cells => [getText(cells, 'ReviewerID'), getText(cells, 'Name')]));
  return Array.from(pageSheetsByPageId).flatMap(([pageId, pageSheet]) =>
    readRows(pageSheet, ChunkType.annotationList, tables).map(cells => ({
      pageId,
      authorName: namesByReviewerId.get(getText(cells, 'ReviewerID')),
      // The date has no time zone.
      createdAt: parseDate(getText(cells, 'Date'))?.toISOString().replace('.000Z', ''),
      text: getText(cells, 'Comment'),
    })),
  );
}

function readRows(sheet: Chunk, listType: number, tables: DocumentTables): Cells[] {
  const cellReader = new CellReader(sheet, tables);
  return findChild(sheet, listType)?.children.map(row => cellReader.readRow(row)) ?? [];
}

function getText(cells: Cells, cellName: string): string {
  return String(cells.get(cellName)?.value ?? '');
}
