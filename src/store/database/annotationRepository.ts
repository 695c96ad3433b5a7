// Rows are in PDF user space, and `Annotation` objects are in the coordinates of the displayed page.
import type { SqlDatabase, SqlStatement } from '../../api/device/SqlDatabase';
import { compareZOrder, type Annotation, type PageGeometry } from '../../utils/annotations/Annotation';
import { transformGeometry } from '../../utils/annotations/annotationGeometry';
import { invertMatrix } from '../../utils/graphics/matrix';
import { buildInsert, buildSelectList } from './rowStatements';

const COORDINATE_PRECISION = 1000;

interface AnnotationRow extends Omit<Annotation, 'pageIndex' | 'rect' | 'points' | 'isTextShown'> {
  page: number;
  rect: string;
  points: string | null;
  isTextShown: number;
}

export interface AnnotationCounts {
  annotationCount: number;
  /** How many of them have a text. */
  textCount: number;
}

const SELECT_LIST = buildSelectList('annotations', [
  'id',
  'page',
  'type',
  'rect',
  'points',
  'color',
  'strokeWidth',
  'opacity',
  'text',
  'isTextShown',
  'stampLabel',
  'stampCaption',
  'imagePath',
  'zIndex',
  'createdAt',
  'updatedAt',
] satisfies (keyof AnnotationRow)[]);

function formatCoordinates(coordinates: object): string {
  return JSON.stringify(coordinates, (_key, value: unknown) =>
    typeof value === 'number' ? Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION : value,
  );
}

function toRow({ pageIndex, ...annotation }: Annotation, pages: readonly PageGeometry[]): AnnotationRow {
  const { rect, points } = transformGeometry(invertMatrix(pages[pageIndex].userSpaceToPage), annotation);
  return {
    ...annotation,
    page: pageIndex + 1,
    rect: formatCoordinates({ x: rect.x, y: rect.y, w: rect.width, h: rect.height }),
    points: points && formatCoordinates(points),
    isTextShown: Number(annotation.isTextShown),
  };
}

function toAnnotation({ page, ...row }: AnnotationRow, pages: readonly PageGeometry[]): Annotation {
  const { x, y, w: width, h: height } = JSON.parse(row.rect);
  const geometry = { rect: { x, y, width, height }, points: row.points === null ? null : JSON.parse(row.points) };
  return {
    ...row,
    ...transformGeometry(pages[page - 1].userSpaceToPage, geometry),
    pageIndex: page - 1,
    isTextShown: row.isTextShown === 1,
  };
}

/** Returns the annotations on `pages`, which are the document's first pages or all of them, from back to front. */
export async function listAnnotations(
  database: SqlDatabase,
  documentId: string,
  pages: readonly PageGeometry[],
): Promise<Annotation[]> {
  const rows = await database.execute<AnnotationRow>(
    `SELECT ${SELECT_LIST} FROM annotations WHERE document_id = ? AND page <= ?`,
    [documentId, pages.length],
  );
  return rows.map(row => toAnnotation(row, pages)).sort(compareZOrder);
}

export async function countAnnotations(database: SqlDatabase, documentId: string): Promise<AnnotationCounts> {
  const [counts] = await database.execute<AnnotationCounts>(
    'SELECT count(*) AS annotationCount, count(text) AS textCount FROM annotations WHERE document_id = ?',
    [documentId],
  );
  return counts;
}

/** Returns the statements that turn the rows of `stored` into those of `current`. An unchanged object is in both. */
export function buildAnnotationChanges(
  documentId: string,
  pages: readonly PageGeometry[],
  { stored, current }: Record<'stored' | 'current', readonly Annotation[]>,
): SqlStatement[] {
  const storedSet = new Set(stored);
  const currentSet = new Set(current);
  const deletions = stored
    .filter(annotation => !currentSet.has(annotation))
    .map(({ id }) => ({
      sql: 'DELETE FROM annotations WHERE document_id = ? AND id = ?',
      parameters: [documentId, id],
    }));
  const insertions = current
    .filter(annotation => !storedSet.has(annotation))
    .map(annotation => buildInsert('annotations', { ...toRow(annotation, pages), documentId }));
  return [...deletions, ...insertions];
}
