import { appendAll } from '../appendAll';
import { getMeanScale, type Matrix } from '../graphics/matrix';
import type { Path } from '../graphics/path';

const MIN_STEP_PT = 0.3;

type Side = { type: 'move' | 'line'; x: number; y: number }[];

/** Rectangles that each overlap the one above, and so form one polygon. The edges are those of the last one. */
interface Column {
  left: number;
  right: number;
  bottom: number;
  leftSide: Side;
  rightSide: Side;
}

/** Appends the point, or moves the last point to it if it lies within `tolerance` of the one before. */
function extendSide(side: Side, x: number, y: number, tolerance: number): void {
  const previous = side.length > 1 ? side[side.length - 2] : undefined;
  if (previous && Math.abs(x - previous.x) + Math.abs(y - previous.y) < tolerance) {
    const last = side[side.length - 1];
    last.x = x;
    last.y = y;
  } else {
    side.push({ type: 'line', x, y });
  }
}

/**
 * Builds the outline of a region, which GDI stores as bands of rectangles. Formula editors draw each glyph as a region
 * of hundreds of rectangles, so steps that `transform` makes too small to see are smoothed.
 */
export class RegionOutline {
  private readonly tolerance: number;
  private readonly columns: Column[] = [];
  private bandTop?: number;
  private bandColumns: Column[] = [];
  private columnsAbove: Column[] = [];
  /** The earlier ones of `columnsAbove` lie to the left of the band's remaining rectangles. */
  private indexAbove = 0;

  constructor(transform: Matrix) {
    this.tolerance = MIN_STEP_PT / getMeanScale(transform);
  }

  /** The bands come from top to bottom, and the rectangles of a band from left to right. */
  addRect(left: number, top: number, right: number, bottom: number): void {
    if (top !== this.bandTop) this.startBand(top);
    const column = this.findColumnAbove(left, top, right) ?? this.addColumn();
    column.left = left;
    column.right = right;
    column.bottom = bottom;
    this.bandColumns.push(column);
    extendSide(column.leftSide, left, top, this.tolerance);
    extendSide(column.leftSide, left, bottom, this.tolerance);
    extendSide(column.rightSide, right, top, this.tolerance);
    extendSide(column.rightSide, right, bottom, this.tolerance);
  }

  /** Ends the outline. */
  finishPath(): Path {
    const path: Path = [];
    for (const { leftSide, rightSide } of this.columns) {
      rightSide[0].type = 'move';
      appendAll(path, rightSide);
      appendAll(path, leftSide.reverse());
      path.push({ type: 'close' });
    }
    return path;
  }

  private startBand(top: number): void {
    this.bandTop = top;
    this.columnsAbove = this.bandColumns;
    this.bandColumns = [];
    this.indexAbove = 0;
  }

  private findColumnAbove(left: number, top: number, right: number): Column | undefined {
    for (; this.indexAbove < this.columnsAbove.length; this.indexAbove++) {
      const column = this.columnsAbove[this.indexAbove];
      if (column.bottom === top && column.right > left) return column.left < right ? column : undefined;
    }
    return undefined;
  }

  private addColumn(): Column {
    const column: Column = { left: 0, right: 0, bottom: 0, leftSide: [], rightSide: [] };
    this.columns.push(column);
    return column;
  }
}
