// The input of buildVsdx and buildVdx. Lengths are inches, and y points up from the bottom of the page, as in Visio.

import { getBoundingRect, type Point, type Rect } from '../../../src/utils/graphics/geometry';
import type { Cell, ForeignData, ShapeType, TextToken } from '../../../src/utils/visio/model/shapeSheet';
import type { VisioComment } from '../../../src/utils/visio/model/VisioDocument';

export type CellSpec = string | number | Partial<Cell>;
export type CellSpecs = Record<string, CellSpec | undefined>;

export interface RowSpec {
  /** Defaults to the row's position, unless the row has a name. */
  index?: number;
  name?: string;
  type?: string;
  isDeleted?: boolean;
  cells?: CellSpecs;
}

export interface SectionSpec {
  name: string;
  index?: number;
  isDeleted?: boolean;
  cells?: CellSpecs;
  rows?: RowSpec[];
}

export interface SheetSpec {
  cells?: CellSpecs;
  sections?: SectionSpec[];
  /** The line, fill and text style. */
  styleId?: number;
}

export interface ShapeSpec extends SheetSpec {
  /** Defaults to an unused id from 1000 up. */
  id?: number;
  name?: string;
  type?: ShapeType;
  masterId?: number;
  masterShapeId?: number;
  isDeleted?: boolean;
  text?: string | TextToken[];
  /** Shape data by label: a text value, or the cells of the row. */
  data?: Record<string, string | CellSpecs>;
  /** `pageName` makes a link to a page, and `address` a link out of the document. */
  links?: { address?: string; pageName?: string; description?: string }[];
  layerIds?: number[];
  /** The ids of the shapes that a connector's ends are glued to. */
  beginShapeId?: number;
  endShapeId?: number;
  picture?: { type: ForeignData['type']; bytes: Uint8Array };
  children?: ShapeSpec[];
}

export interface PageSpec extends SheetSpec {
  /** Defaults to the page's position. */
  id?: number;
  name?: string;
  /** The default size is 11 by 8.5 inches. */
  widthIn?: number;
  heightIn?: number;
  isBackground?: boolean;
  backgroundPageId?: number;
  /** A layer's id is its position. */
  layers?: { name: string; isVisible?: boolean; isPrintable?: boolean }[];
  shapes?: ShapeSpec[];
}

export interface MasterSpec extends Pick<PageSpec, 'widthIn' | 'heightIn'> {
  id: number;
  name?: string;
  /** The default is `name`. */
  universalName?: string;
  patternFlags?: number;
  shapes: ShapeSpec[];
}

export interface StyleSheetSpec extends SheetSpec {
  id: number;
  name?: string;
}

export interface DiagramSpec {
  /** Defaults to one empty page. */
  pages?: PageSpec[];
  masters?: MasterSpec[];
  /** Style 0, with a black line, a white fill and 12 pt Calibri, is added unless this list has it. */
  styleSheets?: StyleSheetSpec[];
  /** `#RRGGBB` by color index. */
  colors?: Record<number, string>;
  comments?: VisioComment[];
  majorVersion?: number;
}

export function createBoxCells({ x, y, width, height }: Rect): CellSpecs {
  return {
    PinX: x + width / 2,
    PinY: y + height / 2,
    Width: width,
    Height: height,
    LocPinX: width / 2,
    LocPinY: height / 2,
  };
}

export function createPolylineSection(points: readonly Point[], cells?: CellSpecs): SectionSpec {
  const rows = points.map(({ x, y }, index) => ({ type: index === 0 ? 'MoveTo' : 'LineTo', cells: { X: x, Y: y } }));
  return { name: 'Geometry', cells, rows };
}

/** `x` and `y` are the bottom-left corner. The default is 2 by 1 inches at (1, 1). */
export function createRectangle(spec: ShapeSpec & Partial<Rect> = {}): ShapeSpec {
  const { x = 1, y = 1, width = 2, height = 1, ...shape } = spec;
  const outline = createPolylineSection([
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
    { x: 0, y: 0 },
  ]);
  return {
    ...shape,
    cells: { ...createBoxCells({ x, y, width, height }), ...shape.cells },
    sections: [outline, ...(shape.sections ?? [])],
  };
}

/** Returns a line along `points`, which are in the parent's coordinates. */
export function createConnector({ points, ...shape }: ShapeSpec & { points: Point[] }): ShapeSpec {
  const box = getBoundingRect(points);
  const [begin, end] = [points[0], points[points.length - 1]];
  const localPoints = points.map(({ x, y }) => ({ x: x - box.x, y: y - box.y }));
  return {
    ...shape,
    cells: { ...createBoxCells(box), BeginX: begin.x, BeginY: begin.y, EndX: end.x, EndY: end.y, ...shape.cells },
    sections: [createPolylineSection(localPoints, { NoFill: 1 }), ...(shape.sections ?? [])],
  };
}
