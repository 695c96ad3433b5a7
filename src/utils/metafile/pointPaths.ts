import type { Point } from '../graphics/geometry';
import { createPolylinePath, type Path, type PathSegment } from '../graphics/path';

/** The bits with which a format describes each point of a path. A point of any other type ends a line. */
export interface PointTypeBits {
  typeMask: number;
  moveType: number;
  curveType: number;
  closeFlag: number;
}

function createCubicSegment(points: Point[], index: number): PathSegment {
  const { x: x1, y: y1 } = points[index];
  const { x: x2, y: y2 } = points[index + 1];
  const { x, y } = points[index + 2];
  return { type: 'cubic', x1, y1, x2, y2, x, y };
}

export function createLineSegments(points: Point[]): Path {
  return points.map(({ x, y }) => ({ type: 'line', x, y }));
}

/** Each curve takes two control points and an end point. */
export function createCubicSegments(points: Point[]): Path {
  const segments: Path = [];
  for (let index = 0; index + 2 < points.length; index += 3) segments.push(createCubicSegment(points, index));
  return segments;
}

export function createBezierPath(points: Point[]): Path {
  return createPolylinePath(points.slice(0, 1)).concat(createCubicSegments(points.slice(1)));
}

/** The first point starts a figure, whatever its type. */
export function createTypedPointPath(points: Point[], types: ArrayLike<number>, bits: PointTypeBits): Path {
  const path: Path = [];
  for (let index = 0; index < points.length; index++) {
    const type = index === 0 ? bits.moveType : types[index] & bits.typeMask;
    if (type === bits.curveType && index + 2 < points.length) {
      path.push(createCubicSegment(points, index));
      index += 2;
    } else {
      path.push({ type: type === bits.moveType ? 'move' : 'line', x: points[index].x, y: points[index].y });
    }
    if (types[index] & bits.closeFlag) path.push({ type: 'close' });
  }
  return path;
}
