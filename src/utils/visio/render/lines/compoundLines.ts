import type { PathItem, Stroke } from '../../../graphics/displayList';
import { createPolygonPath, createPolylinePath } from '../../../graphics/path';
import { flattenSubpath, offsetPolyline } from '../geometry/polyline';
import { joinSubpaths, type Subpath } from '../geometry/Subpath';

/** For each `CompoundType`, where its strands start and end, as shares of the line width from the left edge. */
const STRANDS_BY_COMPOUND_TYPE: Record<number, { start: number; end: number }[] | undefined> = {
  1: [
    { start: 0, end: 1 / 3 },
    { start: 2 / 3, end: 1 },
  ],
  2: [
    { start: 0, end: 0.6 },
    { start: 0.8, end: 1 },
  ],
  3: [
    { start: 0, end: 0.2 },
    { start: 0.4, end: 1 },
  ],
  4: [
    { start: 0, end: 1 / 6 },
    { start: 1 / 3, end: 2 / 3 },
    { start: 5 / 6, end: 1 },
  ],
};

/** Strokes `subpaths` as a single line, or as parallel strands with transparent gaps. */
export function strokeSubpaths(subpaths: readonly Subpath[], stroke: Stroke, compoundType: number): PathItem[] {
  const strands = STRANDS_BY_COMPOUND_TYPE[compoundType];
  if (!strands) return [{ type: 'path', path: joinSubpaths(subpaths), stroke }];
  return strands.map(({ start, end }) => {
    const path = subpaths.flatMap(subpath => {
      const points = offsetPolyline(flattenSubpath(subpath), ((start + end - 1) / 2) * stroke.width, subpath.isClosed);
      return subpath.isClosed ? createPolygonPath(points) : createPolylinePath(points);
    });
    return { type: 'path', path, stroke: { ...stroke, width: (end - start) * stroke.width } };
  });
}
