// Builds the ShapeSheet model in memory, for tests of everything after the readers.
import { createDocumentResolver } from '../../src/utils/visio/inheritance/DocumentResolver';
import type { ResolvedShape } from '../../src/utils/visio/inheritance/ResolvedShape';
import type { Cell, Cells, Row, Section, Shape, StyleSheet, TextToken } from '../../src/utils/visio/model/shapeSheet';
import type { Master, Page, VisioDocument } from '../../src/utils/visio/model/VisioDocument';
import type { XmlElement } from '../../src/utils/xml/XmlElement';
import { testTimeSlicer } from './testTimeSlicer';

export type CellValues = Record<string, Cell['value'] | Cell>;

export type ShapeOptions = Partial<Omit<Shape, 'cells' | 'text'>> & { cells?: CellValues; text?: string | TextToken[] };

interface DrawingOptions {
  cells?: CellValues;
  sections?: Section[];
  shapes?: Shape[];
}

export type PageOptions = Partial<Page> & DrawingOptions;

export interface DocumentOptions {
  pages?: Page[];
  masters?: Master[];
  styleSheets?: StyleSheet[];
  themes?: XmlElement[];
  colorsByIndex?: Map<number, number>;
}

function buildCells(values: CellValues = {}): Cells {
  return new Map(Object.entries(values).map(([name, value]) => [name, typeof value === 'object' ? value : { value }]));
}

export function buildRow(cells: CellValues, options: Partial<Row> = {}): Row {
  return { isDeleted: false, cells: buildCells(cells), ...options };
}

/** A row without a name or an index gets its position as its index. */
export function buildSection(
  name: string,
  rows: Row[],
  { cells, ...options }: Partial<Omit<Section, 'cells'>> & { cells?: CellValues } = {},
): Section {
  const indexedRows = rows.map((row, index) => (row.name === undefined ? { index, ...row } : row));
  return { name, index: 0, isDeleted: false, cells: buildCells(cells), rows: indexedRows, ...options };
}

/** Takes each row as its type and its cells, such as `['LineTo', { X: 1, Y: 0 }]`. */
export function buildGeometry(rows: [string, CellValues][], cells: CellValues = {}, index: number = 0): Section {
  return buildSection(
    'Geometry',
    rows.map(([type, rowCells]) => buildRow(rowCells, { type })),
    { cells, index },
  );
}

/** Takes the vertices as `[x, y]`. */
export function buildPolylineGeometry(points: [number, number][], cells: CellValues = {}, index: number = 0): Section {
  return buildGeometry(
    points.map(([X, Y], position) => [position === 0 ? 'MoveTo' : 'LineTo', { X, Y }]),
    cells,
    index,
  );
}

/** The shape has no cells or sections but the given ones. */
export function buildShape({ cells, text, ...options }: ShapeOptions = {}): Shape {
  return {
    id: 1,
    isDeleted: false,
    cells: buildCells(cells),
    sections: [],
    children: [],
    text: typeof text === 'string' ? [{ type: 'text', text }] : text,
    ...options,
  };
}

/** A rectangle, 1 inch square by default, whose bottom-left corner is at (`PinX`, `PinY`). */
export function buildRectangle({ cells, sections = [], ...options }: ShapeOptions = {}): Shape {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ];
  const geometry = buildGeometry(corners.map(([X, Y], index) => [index === 0 ? 'RelMoveTo' : 'RelLineTo', { X, Y }]));
  return buildShape({
    cells: { Width: 1, Height: 1, LocPinX: 0, LocPinY: 0, ...cells },
    sections: [geometry, ...sections],
    ...options,
  });
}

export function buildStyleSheet({
  cells,
  ...options
}: Partial<Omit<StyleSheet, 'cells'>> & { cells?: CellValues }): StyleSheet {
  return { id: 0, cells: buildCells(cells), sections: [], ...options };
}

export function buildMaster({
  cells,
  sections = [],
  shapes = [],
  ...options
}: Partial<Master> & DrawingOptions): Master {
  return {
    id: 1,
    patternFlags: 0,
    pageSheet: { cells: buildCells(cells), sections },
    loadContents: async () => ({ shapes, connections: [] }),
    ...options,
  };
}

/** The page is 10 inches square by default, so its origin is at (0, 720) in the display list. */
export function buildPage({ cells, sections = [], shapes = [], ...options }: PageOptions = {}): Page {
  return {
    id: 0,
    name: 'Page-1',
    isBackground: false,
    pageSheet: { cells: buildCells({ PageWidth: 10, PageHeight: 10, ...cells }), sections },
    loadContents: async () => ({ shapes, connections: [] }),
    ...options,
  };
}

export function buildDocument({
  pages = [],
  masters = [],
  styleSheets = [],
  themes = [],
  colorsByIndex = new Map(),
}: DocumentOptions): VisioDocument {
  return {
    visioVersion: null,
    colorsByIndex,
    styleSheetsById: new Map(styleSheets.map(styleSheet => [styleSheet.id, styleSheet])),
    mastersById: new Map(masters.map(master => [master.id, master])),
    pages,
    loadThemes: async () => themes,
    loadComments: async () => [],
  };
}

/** Puts `shape` on a page and applies inheritance. */
export async function resolveShape(
  shape: Shape,
  { pageCells, ...options }: DocumentOptions & { pageCells?: CellValues } = {},
): Promise<ResolvedShape> {
  const page = buildPage({ shapes: [shape], cells: pageCells });
  const resolver = createDocumentResolver(buildDocument({ ...options, pages: [page] }));
  const { shapes } = await resolver.resolvePage(page, testTimeSlicer);
  return shapes[0];
}
