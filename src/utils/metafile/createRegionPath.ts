import type { Point, Rect } from '../graphics/geometry';
import type { Matrix } from '../graphics/matrix';
import { createPolygonPath, type Path } from '../graphics/path';
import { getMeanScale } from './coordinates';

const MIN_STEP_PT = 0.3;

/** Rectangles that each overlap the one above, and so form one polygon. */
interface Column {
  lastRect: Rect;
  leftSide: Point[];
  rightSide: Point[];
}

function continuesColumn(rect: Rect, { lastRect }: Column): boolean {
  return (
    rect.y === lastRect.y + lastRect.height && rect.x < lastRect.x + lastRect.width && lastRect.x < rect.x + rect.width
  );
}

/** Appends the point, or moves the last point to it if it lies within `tolerance` of the one before. */
function extendSide(side: Point[], x: number, y: number, tolerance: number): void {
  const last = side[side.length - 1];
  const previous = side[side.length - 2];
  if (previous && Math.abs(x - previous.x) + Math.abs(y - previous.y) < tolerance) {
    last.x = x;
    last.y = y;
  } else {
    side.push({ x, y });
  }
}

/**
 * Returns the outline of a region, which GDI stores as bands of rectangles from top to bottom. Formula editors draw
 * each glyph as a region of hundreds of rectangles, so steps that `transform` makes too small to see are smoothed.
 */
export function createRegionPath(rects: Rect[], transform: Matrix): Path {
  const tolerance = MIN_STEP_PT / getMeanScale(transform);
  const columns: Column[] = [];
  let columnsAbove: Column[] = [];
  let bandColumns: Column[] = [];
  for (const rect of rects) {
    const { x, y, width, height } = rect;
    if (y !== bandColumns[0]?.lastRect.y) {
      columnsAbove = bandColumns;
      bandColumns = [];
    }
    let column = columnsAbove.find(candidate => continuesColumn(rect, candidate));
    if (!column) {
      column = { lastRect: rect, leftSide: [], rightSide: [] };
      columns.push(column);
    }
    column.lastRect = rect;
    bandColumns.push(column);
    extendSide(column.leftSide, x, y, tolerance);
    extendSide(column.leftSide, x, y + height, tolerance);
    extendSide(column.rightSide, x + width, y, tolerance);
    extendSide(column.rightSide, x + width, y + height, tolerance);
  }
  return columns.flatMap(({ leftSide, rightSide }) => createPolygonPath(rightSide.concat(leftSide.reverse())));
}
