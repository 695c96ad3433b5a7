import { clamp, type Point } from './geometry';

/** Uses the even-odd rule. */
export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    const spansPoint = start.y > point.y !== end.y > point.y;
    if (spansPoint && point.x < start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y)) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

/** Returns `Infinity` for an empty polyline. */
export function getDistanceToPolyline(point: Point, polyline: readonly Point[]): number {
  let distance = Infinity;
  let start = polyline[0];
  for (const end of polyline) {
    distance = Math.min(distance, getDistanceToSegment(point, start, end));
    start = end;
  }
  return distance;
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const parameter = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return Math.hypot(start.x + parameter * deltaX - point.x, start.y + parameter * deltaY - point.y);
}
