import type { DisplayItem, PathItem } from '../graphics/displayList';
import type { Point } from '../graphics/geometry';
import { createScale } from '../graphics/matrix';
import type { CubicSegment, Path, PathSegment } from '../graphics/path';
import { HAIRLINE_WIDTH_PT } from './Playback';

/** One unit is less than a pixel of a phone that shows a Letter page at the largest zoom. */
const UNITS_PER_POINT = 100;
const UNITS_TO_POINTS = createScale(1 / UNITS_PER_POINT, 1 / UNITS_PER_POINT);
/** A curve stays within 3/4 of its control points' distance from its chord, so such a curve is within one unit. */
const MAX_SQUARED_CONTROL_DISTANCE = (4 / 3) ** 2;
/** A shorter path saves less than its transform takes. */
const MIN_SEGMENT_COUNT = 32;

function roundToUnits(lengthPt: number): number {
  return Math.round(lengthPt * UNITS_PER_POINT);
}

function roundSegment(segment: PathSegment): PathSegment {
  if (segment.type === 'close') return segment;
  const x = roundToUnits(segment.x);
  const y = roundToUnits(segment.y);
  if (segment.type !== 'cubic') return { type: segment.type, x, y };
  const { x1, y1, x2, y2 } = segment;
  return {
    type: 'cubic',
    x1: roundToUnits(x1),
    y1: roundToUnits(y1),
    x2: roundToUnits(x2),
    y2: roundToUnits(y2),
    x,
    y,
  };
}

function isNearChord(x: number, y: number, start: Point, end: Point): boolean {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const projection = ((x - start.x) * chordX + (y - start.y) * chordY) / (chordX * chordX + chordY * chordY || 1);
  const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
  const offsetX = x - start.x - fraction * chordX;
  const offsetY = y - start.y - fraction * chordY;
  return offsetX * offsetX + offsetY * offsetY < MAX_SQUARED_CONTROL_DISTANCE;
}

function isFlatCurve(start: Point, curve: CubicSegment): boolean {
  return isNearChord(curve.x1, curve.y1, start, curve) && isNearChord(curve.x2, curve.y2, start, curve);
}

/** Returns `path` in whole units, with lines for its flat curves and without lines of length 0. */
function simplifyPath(path: Path): Path {
  let last = roundSegment(path[0]);
  const result = [last];
  for (let index = 1; index < path.length; index++) {
    let segment = roundSegment(path[index]);
    if (segment.type === 'cubic' && last.type !== 'close' && isFlatCurve(last, segment)) {
      segment = { type: 'line', x: segment.x, y: segment.y };
    }
    // A figure keeps its first line, so that a dot is still drawn.
    if (
      segment.type === 'line' &&
      (last.type === 'line' || last.type === 'cubic') &&
      segment.x === last.x &&
      segment.y === last.y
    )
      continue;
    result.push(segment);
    last = segment;
  }
  return result;
}

/** The joins and caps of a wide stroke would magnify the change, and other paints have coordinates of their own. */
function canSimplify({ path, fill, stroke }: PathItem): boolean {
  if (path.length < MIN_SEGMENT_COUNT || (fill && fill.type !== 'solid')) return false;
  return !stroke || (stroke.paint.type === 'solid' && stroke.width <= HAIRLINE_WIDTH_PT && !stroke.dashLengths);
}

/** Omits the digits and segments that no zoom shows, which are half of a map or formula that was scaled down. */
export function simplifyPathItem(item: PathItem): DisplayItem {
  if (!canSimplify(item)) return item;
  const stroke = item.stroke && { ...item.stroke, width: item.stroke.width * UNITS_PER_POINT };
  return { type: 'group', transform: UNITS_TO_POINTS, items: [{ ...item, path: simplifyPath(item.path), stroke }] };
}
