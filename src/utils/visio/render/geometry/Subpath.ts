import { getDistance, type Point } from '../../../graphics/geometry';
import type { Path, PathSegment } from '../../../graphics/path';

export type DrawnSegment = Extract<PathSegment, { type: 'line' | 'cubic' }>;

/** A connected run of at least one segment. The last segment of a closed subpath ends at `start`. */
export interface Subpath {
  start: Point;
  segments: DrawnSegment[];
  isClosed: boolean;
}

/** Visio has no row that closes a path: one is closed when it ends where it starts, within this many points. */
const CLOSING_TOLERANCE_PT = 0.01;

/** Splits a path that is in points. */
export function splitSubpaths(path: Path): Subpath[] {
  const subpaths: Subpath[] = [];
  let start: Point = { x: 0, y: 0 };
  let subpath: Subpath | undefined;
  for (const segment of path) {
    if (segment.type === 'move') {
      start = segment;
      subpath = undefined;
    } else if (segment.type !== 'close') {
      if (!subpath) subpaths.push((subpath = { start, segments: [], isClosed: false }));
      subpath.segments.push(segment);
    }
  }
  for (const candidate of subpaths) {
    const end = candidate.segments[candidate.segments.length - 1];
    candidate.isClosed = getDistance(candidate.start, end) <= CLOSING_TOLERANCE_PT;
  }
  return subpaths;
}

export function joinSubpaths(subpaths: readonly Subpath[]): Path {
  const path: Path = [];
  for (const { start, segments, isClosed } of subpaths) {
    path.push({ type: 'move', x: start.x, y: start.y });
    for (const segment of segments) path.push(segment);
    if (isClosed) path.push({ type: 'close' });
  }
  return path;
}
