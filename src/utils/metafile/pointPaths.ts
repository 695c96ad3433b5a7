import type { Path, PathSegment } from '../graphics/path';
import type { Coordinates } from './readValues';

/** The bits with which a format describes each point of a path. A point of any other type ends a line. */
export interface PointTypeBits {
  typeMask: number;
  moveType: number;
  curveType: number;
  closeFlag: number;
}

function createCubicSegment(coordinates: Coordinates, offset: number): PathSegment {
  return {
    type: 'cubic',
    x1: coordinates[offset],
    y1: coordinates[offset + 1],
    x2: coordinates[offset + 2],
    y2: coordinates[offset + 3],
    x: coordinates[offset + 4],
    y: coordinates[offset + 5],
  };
}

function createStartSegment(coordinates: Coordinates): PathSegment {
  return { type: 'move', x: coordinates[0], y: coordinates[1] };
}

export function createLineSegments(coordinates: Coordinates): Path {
  const segments: Path = [];
  for (let offset = 0, { length } = coordinates; offset < length; offset += 2) {
    segments.push({ type: 'line', x: coordinates[offset], y: coordinates[offset + 1] });
  }
  return segments;
}

/** Each curve takes two control points and an end point. */
export function createCubicSegments(coordinates: Coordinates, startOffset: number = 0): Path {
  const segments: Path = [];
  for (let offset = startOffset, { length } = coordinates; offset + 6 <= length; offset += 6) {
    segments.push(createCubicSegment(coordinates, offset));
  }
  return segments;
}

export function createOpenFigure(coordinates: Coordinates): Path {
  const path = createLineSegments(coordinates);
  if (path.length > 0) path[0] = createStartSegment(coordinates);
  return path;
}

export function createClosedFigure(coordinates: Coordinates): Path {
  const path = createOpenFigure(coordinates);
  if (path.length > 0) path.push({ type: 'close' });
  return path;
}

export function createBezierFigure(coordinates: Coordinates): Path {
  return coordinates.length === 0 ? [] : [createStartSegment(coordinates)].concat(createCubicSegments(coordinates, 2));
}

/** The first point starts a figure, whatever its type. */
export function createTypedPointPath(coordinates: Coordinates, types: ArrayLike<number>, bits: PointTypeBits): Path {
  const { typeMask, moveType, curveType, closeFlag } = bits;
  const path: Path = [];
  for (let index = 0, pointCount = types.length; index < pointCount; index++) {
    const type = index === 0 ? moveType : types[index] & typeMask;
    if (type === curveType && index + 2 < pointCount) {
      path.push(createCubicSegment(coordinates, 2 * index));
      index += 2;
    } else {
      path.push({
        type: type === moveType ? 'move' : 'line',
        x: coordinates[2 * index],
        y: coordinates[2 * index + 1],
      });
    }
    if (types[index] & closeFlag) path.push({ type: 'close' });
  }
  return path;
}
