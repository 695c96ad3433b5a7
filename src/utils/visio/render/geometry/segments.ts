import { getDistance, interpolatePoints, type Point } from '../../../graphics/geometry';
import type { DrawnSegment } from './Subpath';

/** Points that are closer than this have no direction between them. */
export const MIN_LENGTH_PT = 1e-4;
const BISECTION_STEP_COUNT = 16;

/** Returns the unit vector from `from` to `to`. */
export function findDirection(from: Point, to: Point): Point | undefined {
  const length = getDistance(from, to);
  return length < MIN_LENGTH_PT ? undefined : { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function findStartDirection(start: Point, segment: DrawnSegment): Point | undefined {
  if (segment.type === 'line') return findDirection(start, segment);
  const { x1, y1, x2, y2 } = segment;
  return (
    findDirection(start, { x: x1, y: y1 }) ?? findDirection(start, { x: x2, y: y2 }) ?? findDirection(start, segment)
  );
}

export function findEndDirection(start: Point, segment: DrawnSegment): Point | undefined {
  const direction = findStartDirection(segment, reverseSegment(start, segment));
  return direction && { x: -direction.x, y: -direction.y };
}

/** Returns the segment that leads from the end of `segment` back to `start`. */
export function reverseSegment({ x, y }: Point, segment: DrawnSegment): DrawnSegment {
  if (segment.type === 'line') return { type: 'line', x, y };
  return { type: 'cubic', x1: segment.x2, y1: segment.y2, x2: segment.x1, y2: segment.y1, x, y };
}

/** Returns the part of `segment` between the curve parameters 0 and `parameter`. */
function truncateSegment(start: Point, segment: DrawnSegment, parameter: number): DrawnSegment {
  if (segment.type === 'line') {
    const { x, y } = interpolatePoints(start, segment, parameter);
    return { type: 'line', x, y };
  }
  const control1 = { x: segment.x1, y: segment.y1 };
  const control2 = { x: segment.x2, y: segment.y2 };
  const first = interpolatePoints(start, control1, parameter);
  const middle = interpolatePoints(control1, control2, parameter);
  const last = interpolatePoints(control2, segment, parameter);
  const second = interpolatePoints(first, middle, parameter);
  const { x, y } = interpolatePoints(second, interpolatePoints(middle, last, parameter), parameter);
  return { type: 'cubic', x1: first.x, y1: first.y, x2: second.x, y2: second.y, x, y };
}

/** Cuts `segment` where it enters the circle of `radius` around `center`. `start` must be outside that circle. */
export function truncateAtCircle(start: Point, segment: DrawnSegment, center: Point, radius: number): DrawnSegment {
  if (segment.type === 'line' && segment.x === center.x && segment.y === center.y) {
    return truncateSegment(start, segment, 1 - radius / getDistance(start, center));
  }
  let outsideParameter = 0;
  let insideParameter = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const parameter = (outsideParameter + insideParameter) / 2;
    if (getDistance(truncateSegment(start, segment, parameter), center) > radius) outsideParameter = parameter;
    else insideParameter = parameter;
  }
  return truncateSegment(start, segment, outsideParameter);
}

export function getAngleBetween(a: Point, b: Point): number {
  return Math.abs(Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y));
}
