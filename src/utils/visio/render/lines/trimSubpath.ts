import { getDistance, type Point } from '../../../graphics/geometry';
import { findDirection, findEndDirection, reverseSegment, truncateAtCircle } from '../geometry/segments';
import type { Subpath } from '../geometry/Subpath';

export function getEndPoint({ segments }: Subpath): Point {
  return segments[segments.length - 1];
}

export function reverseSubpath(subpath: Subpath): Subpath {
  const { start, segments, isClosed } = subpath;
  const reversedSegments = segments.map((segment, index) => reverseSegment(segments[index - 1] ?? start, segment));
  return { start: getEndPoint(subpath), segments: reversedSegments.reverse(), isClosed };
}

/** Ends `subpath` at a straight-line `distance` from its end point. Returns undefined if it is never that far away. */
export function trimSubpathEnd(subpath: Subpath, distance: number): Subpath | undefined {
  if (distance <= 0) return subpath;
  const { start, segments } = subpath;
  const endPoint = getEndPoint(subpath);
  for (let index = segments.length - 1; index >= 0; index--) {
    const segmentStart = segments[index - 1] ?? start;
    if (getDistance(segmentStart, endPoint) < distance) continue;
    const lastSegment = truncateAtCircle(segmentStart, segments[index], endPoint, distance);
    return { start, segments: [...segments.slice(0, index), lastSegment], isClosed: false };
  }
  return undefined;
}

/** Returns the direction of the last chord of length `distance`, or else the tangent at the end point. */
export function findArrivalDirection(subpath: Subpath, distance: number): Point | undefined {
  const { start, segments } = subpath;
  let direction = findDirection(getEndPoint(trimSubpathEnd(subpath, distance) ?? subpath), getEndPoint(subpath));
  for (let index = segments.length - 1; index >= 0 && !direction; index--) {
    direction = findEndDirection(segments[index - 1] ?? start, segments[index]);
  }
  return direction;
}
