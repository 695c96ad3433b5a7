import { getDistance, type Point } from '../../../graphics/geometry';
import { findDirection, getAngleBetween, MIN_LENGTH_PT } from './segments';
import type { Subpath } from './Subpath';

const DEFAULT_LINES_PER_CURVE = 16;
const MIN_CORNER_ANGLE = Math.PI / 6;
/** Limits how far an offset corner reaches, to about 4.5 times the offset. */
const MIN_MITER_DIVISOR = 0.1;

/** Returns points along `subpath`, without repeated ones. */
export function flattenSubpath({ start, segments }: Subpath, linesPerCurve: number = DEFAULT_LINES_PER_CURVE): Point[] {
  const points = [start];
  const addPoint = (point: Point): void => {
    if (getDistance(points[points.length - 1], point) >= MIN_LENGTH_PT) points.push(point);
  };
  let previous = start;
  for (const segment of segments) {
    for (let step = 1; segment.type === 'cubic' && step < linesPerCurve; step++) {
      const t = step / linesPerCurve;
      const s = 1 - t;
      addPoint({
        x: s * s * (s * previous.x + 3 * t * segment.x1) + t * t * (3 * s * segment.x2 + t * segment.x),
        y: s * s * (s * previous.y + 3 * t * segment.y1) + t * t * (3 * s * segment.y2 + t * segment.y),
      });
    }
    addPoint(segment);
    previous = segment;
  }
  return points;
}

/** Splits a polyline where it turns more sharply than a flattened curve does. */
export function splitAtCorners(points: readonly Point[]): Point[][] {
  const polylines: Point[][] = [];
  let startIndex = 0;
  for (let index = 1; index < points.length - 1; index++) {
    const incoming = findDirection(points[index - 1], points[index]);
    const outgoing = findDirection(points[index], points[index + 1]);
    if (!incoming || !outgoing || getAngleBetween(incoming, outgoing) < MIN_CORNER_ANGLE) continue;
    polylines.push(points.slice(startIndex, index + 1));
    startIndex = index;
  }
  return [...polylines, points.slice(startIndex)];
}

/** Moves each point by `distance` to the right of the direction of travel, with mitered corners. */
export function offsetPolyline(points: readonly Point[], distance: number, isClosed: boolean = false): Point[] {
  const directions = points.slice(1).map((point, index) => findDirection(points[index], point));
  const lastIndex = directions.length - 1;
  return points.map((point, index) => {
    const incoming = directions[index - 1] ?? directions[isClosed ? lastIndex : 0];
    const outgoing = directions[index] ?? directions[isClosed ? 0 : lastIndex];
    if (!incoming || !outgoing) return point;
    const scale = distance / Math.max(1 + incoming.x * outgoing.x + incoming.y * outgoing.y, MIN_MITER_DIVISOR);
    return { x: point.x - (incoming.y + outgoing.y) * scale, y: point.y + (incoming.x + outgoing.x) * scale };
  });
}
