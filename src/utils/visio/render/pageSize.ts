import type { Rect } from '../../graphics/geometry';
import type { Matrix } from '../../graphics/matrix';
import { POINTS_PER_INCH } from '../../graphics/units';
import type { Sheet } from '../model/shapeSheet';

/** A page, or a master with its own page sheet. */
interface PageSheetOwner {
  pageSheet: Sheet;
}

export interface PageSize {
  widthIn: number;
  heightIn: number;
}

/** US Letter, for a page that does not state its size. */
const DEFAULT_PAGE_SIZE: PageSize = { widthIn: 8.5, heightIn: 11 };
const MIN_CELL_VALUE = 1e-9;
const MAX_CELL_VALUE = 1e12;

/** Returns the printed size, after the page's drawing scale. */
export function getPageSize(page: PageSheetOwner): PageSize {
  const scale = getDrawingScale(page);
  const width = findLength(page.pageSheet, 'PageWidth');
  const height = findLength(page.pageSheet, 'PageHeight');
  return {
    widthIn: width === undefined ? DEFAULT_PAGE_SIZE.widthIn : width * scale,
    heightIn: height === undefined ? DEFAULT_PAGE_SIZE.heightIn : height * scale,
  };
}

/** Returns the page in display list points. */
export function getPageRect(page: PageSheetOwner): Rect {
  const { widthIn, heightIn } = getPageSize(page);
  return { x: 0, y: 0, width: widthIn * POINTS_PER_INCH, height: heightIn * POINTS_PER_INCH };
}

/** Maps the page's drawing units (inches, y up) to display list points. */
export function getPageTransform(page: PageSheetOwner): Matrix {
  const scale = getDrawingScale(page) * POINTS_PER_INCH;
  return { a: scale, b: 0, c: 0, d: -scale, e: 0, f: getPageSize(page).heightIn * POINTS_PER_INCH };
}

/** Returns the printed length of one drawing unit ([MS-VSDX] 2.2.2.3). */
function getDrawingScale({ pageSheet }: PageSheetOwner): number {
  const pageScale = findLength(pageSheet, 'PageScale');
  const drawingScale = findLength(pageSheet, 'DrawingScale');
  return pageScale === undefined || drawingScale === undefined ? 1 : pageScale / drawingScale;
}

function findLength(pageSheet: Sheet, cellName: string): number | undefined {
  const value = Number(pageSheet.cells.get(cellName)?.value);
  return value >= MIN_CELL_VALUE && value <= MAX_CELL_VALUE ? value : undefined;
}
