import { enforceLimit } from '../../limits';
import type { Row, Shape, TextToken } from '../model/shapeSheet';

/** How much a list of shapes holds, with its subshapes and with all that it inherits from masters. */
export interface ContentSize {
  shapeCount: number;
  /** A polyline counts as one row for each point. */
  geometryRowCount: number;
  /** The other sections and rows. A row of shape data counts once more for every `CHARACTERS_PER_ROW`. */
  otherRowCount: number;
  characterCount: number;
  /** 1 for shapes without subshapes. */
  nestingDepth: number;
}

/** How much one shape holds or inherits, apart from its text and its subshapes. */
export interface SheetSize extends Pick<ContentSize, 'geometryRowCount' | 'otherRowCount'> {
  /** The most characters that a field in its text can show. */
  fieldLength: number;
}

// Measured on Hermes: a drawn shape takes 4 KB, and a row, a drawn character or 16 indexed ones up to 500 bytes.
const ELEMENTS_PER_SHAPE = 10;
export const CHARACTERS_PER_ROW = 16;
// User rows are only searched by name.
const USER_ROW_WEIGHT = 0.05;

const PROPERTY_CELL_NAMES = ['Label', 'Value'];
const HYPERLINK_CELL_NAMES = ['Description', 'Address', 'SubAddress', 'ExtraInfo'];
const FIELD_CELL_NAMES = ['Value', 'Format'];

/** Local rows mostly override inherited ones, so each count is the larger of the shape's and its master shape's. */
export function measureSheet({ sections }: Shape, masterSize: SheetSize | undefined): SheetSize {
  let geometryRowCount = 0;
  let otherRowCount = sections.length;
  let fieldLength = 0;
  for (let index = 0; index < sections.length; index++) {
    const { name, rows } = sections[index];
    if (name === 'Geometry') geometryRowCount += countGeometryRows(rows);
    else otherRowCount += name === 'User' ? rows.length * USER_ROW_WEIGHT : rows.length;
    if (name === 'Property') otherRowCount += sumTextLengths(rows, PROPERTY_CELL_NAMES) / CHARACTERS_PER_ROW;
    if (name === 'Hyperlink') otherRowCount += sumTextLengths(rows, HYPERLINK_CELL_NAMES) / CHARACTERS_PER_ROW;
    if (name === 'Field') {
      for (const row of rows) fieldLength = Math.max(fieldLength, sumTextLengths([row], FIELD_CELL_NAMES));
    }
  }
  if (!masterSize) return { geometryRowCount, otherRowCount, fieldLength };
  return {
    geometryRowCount: Math.max(geometryRowCount, masterSize.geometryRowCount),
    otherRowCount: Math.max(otherRowCount, masterSize.otherRowCount),
    fieldLength: Math.max(fieldLength, masterSize.fieldLength),
  };
}

export function measureShape(
  sheetSize: SheetSize,
  text: readonly TextToken[],
  children: readonly { contentSize: ContentSize }[],
): ContentSize {
  const size = sumContentSizes(children);
  size.shapeCount++;
  size.geometryRowCount += sheetSize.geometryRowCount;
  size.otherRowCount += sheetSize.otherRowCount + text.length;
  size.nestingDepth++;
  for (const token of text) {
    if (token.type === 'text') size.characterCount += token.text.length;
    if (token.type === 'field') size.characterCount += Math.max(token.cachedText?.length ?? 1, sheetSize.fieldLength);
  }
  return size;
}

export function sumContentSizes(shapes: readonly { contentSize: ContentSize }[]): ContentSize {
  const total = { shapeCount: 0, geometryRowCount: 0, otherRowCount: 0, characterCount: 0, nestingDepth: 0 };
  for (const { contentSize } of shapes) {
    total.shapeCount += contentSize.shapeCount;
    total.geometryRowCount += contentSize.geometryRowCount;
    total.otherRowCount += contentSize.otherRowCount;
    total.characterCount += contentSize.characterCount;
    total.nestingDepth = Math.max(total.nestingDepth, contentSize.nestingDepth);
  }
  return total;
}

export function enforceContentLimits(size: ContentSize): void {
  const { shapeCount, geometryRowCount, otherRowCount, characterCount } = size;
  enforceLimit('instancedShapesPerPage', shapeCount);
  enforceLimit('segmentsPerPage', geometryRowCount);
  enforceLimit('charactersPerPage', characterCount);
  // A phone has the memory for a page that is just below one of those limits, but not below all.
  enforceLimit(
    'elementCount',
    Math.round(shapeCount * ELEMENTS_PER_SHAPE + geometryRowCount + otherRowCount + characterCount),
  );
}

function countGeometryRows(rows: readonly Row[]): number {
  let rowCount = rows.length;
  for (let index = 0; index < rows.length; index++) {
    if (rows[index].type !== 'PolylineTo') continue;
    // The arguments of `POLYLINE` are two types, then x and y for each point.
    const argumentCount = String(rows[index].cells.get('A')?.value).split(',').length;
    rowCount += Math.floor((argumentCount - 1) / 2);
  }
  return rowCount;
}

function sumTextLengths(rows: readonly Row[], cellNames: readonly string[]): number {
  let textLength = 0;
  for (const { cells } of rows) {
    for (let index = 0; index < cellNames.length; index++) {
      const value = cells.get(cellNames[index])?.value;
      if (typeof value === 'string') textLength += value.length;
    }
  }
  return textLength;
}
