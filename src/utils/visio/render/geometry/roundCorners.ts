import { getDistance, type Point } from '../../../graphics/geometry';
import {
  findEndDirection,
  findStartDirection,
  getAngleBetween,
  MIN_LENGTH_PT,
  reverseSegment,
  truncateAtCircle,
} from './segments';
import type { DrawnSegment, Subpath } from './Subpath';

/** A segment with its own start point. Rounding a corner shortens the two edges that meet there. */
interface Edge {
  start: Point;
  segment: DrawnSegment;
}

/** A path that turns by less than this, or reverses within it, has no corner to round. */
const MIN_TURN_ANGLE = 0.01;

/** Replaces each corner of a section with an arc of `radius`, or a smaller one where the segments are too short. */
export function roundCorners(subpaths: readonly Subpath[], radius: number): Subpath[] {
  // Where a section has several subpaths, Visio leaves the corner that closes each one sharp.
  return subpaths.map(subpath => roundSubpath(subpath, radius, subpath.isClosed && subpaths.length === 1));
}

function roundSubpath(subpath: Subpath, radius: number, roundsClosingCorner: boolean): Subpath {
  const edges = subpath.segments.map((segment, index) => ({
    start: subpath.segments[index - 1] ?? subpath.start,
    segment,
  }));
  const arcs = edges.map((edge, index) => {
    // Visio takes the corners in order. Each can use half of an edge that a later corner also needs, or all of the rest.
    const isLastEdge = index === edges.length - 1;
    if (isLastEdge) return roundsClosingCorner && index > 0 ? roundCorner(edge, edges[0], radius, 1, 1) : undefined;
    return roundCorner(edge, edges[index + 1], radius, index === 0 ? 0.5 : 1, 0.5);
  });
  const segments = edges.flatMap(({ segment }, index) => {
    const arc = arcs[index];
    return arc ? [segment, arc] : [segment];
  });
  return { start: edges[0].start, segments, isClosed: subpath.isClosed };
}

/** Shortens both edges and returns the arc between them. A share is the part of an edge's length that the arc can use. */
function roundCorner(
  incoming: Edge,
  outgoing: Edge,
  radius: number,
  incomingShare: number,
  outgoingShare: number,
): DrawnSegment | undefined {
  const corner = outgoing.start;
  const cornerEntry = findEndDirection(incoming.start, incoming.segment);
  const cornerExit = findStartDirection(corner, outgoing.segment);
  if (!cornerEntry || !cornerExit) return undefined;
  const turnAngle = getAngleBetween(cornerEntry, cornerExit);
  if (turnAngle < MIN_TURN_ANGLE || turnAngle > Math.PI - MIN_TURN_ANGLE) return undefined;

  const availableLength = Math.min(
    getDistance(incoming.start, corner) * incomingShare,
    getDistance(corner, outgoing.segment) * outgoingShare,
  );
  const isBetweenLines = incoming.segment.type === 'line' && outgoing.segment.type === 'line';
  const cutLength = fitCutLength(radius * Math.tan(turnAngle / 2), availableLength, isBetweenLines);
  if (cutLength < MIN_LENGTH_PT) return undefined;

  incoming.segment = truncateAtCircle(incoming.start, incoming.segment, corner, cutLength);
  const reversedOutgoing = truncateAtCircle(
    outgoing.segment,
    reverseSegment(corner, outgoing.segment),
    corner,
    cutLength,
  );
  outgoing.segment = reverseSegment(outgoing.segment, reversedOutgoing);
  outgoing.start = reversedOutgoing;
  const arcEntry = findEndDirection(incoming.start, incoming.segment) ?? cornerEntry;
  const arcExit = findStartDirection(outgoing.start, outgoing.segment) ?? cornerExit;
  return createTangentArc(incoming.segment, arcEntry, outgoing.start, arcExit);
}

/** Next to a curve, Visio tries the whole, half and a quarter of the radius, and otherwise leaves the corner sharp. */
function fitCutLength(cutLength: number, availableLength: number, isBetweenLines: boolean): number {
  if (isBetweenLines) return Math.min(cutLength, availableLength);
  return [cutLength, cutLength / 2, cutLength / 4].find(length => length <= availableLength) ?? 0;
}

function createTangentArc(start: Point, startDirection: Point, end: Point, endDirection: Point): DrawnSegment {
  const handleLength = getDistance(start, end) / (3 * Math.cos(getAngleBetween(startDirection, endDirection) / 4) ** 2);
  return {
    type: 'cubic',
    x1: start.x + startDirection.x * handleLength,
    y1: start.y + startDirection.y * handleLength,
    x2: end.x - endDirection.x * handleLength,
    y2: end.y - endDirection.y * handleLength,
    x: end.x,
    y: end.y,
  };
}
