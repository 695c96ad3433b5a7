import { getRectCorners, type Point, type Rect } from './geometry';
import type { Matrix } from './matrix';

export type PathSegment =
  | { type: 'move'; x: number; y: number }
  | { type: 'line'; x: number; y: number }
  | { type: 'cubic'; x1: number; y1: number; x2: number; y2: number; x: number; y: number }
  | { type: 'close' };

export type CubicSegment = Extract<PathSegment, { type: 'cubic' }>;

export type Path = PathSegment[];

/** Control point distance, as a share of the radius, of the cubic curve that approximates a quarter circle. */
const QUARTER_CIRCLE_KAPPA = 0.5522847498;

/** Returns the cubic curve that equals a quadratic one. */
export function createQuadraticSegment(start: Point, control: Point, { x, y }: Point): CubicSegment {
  'worklet';
  return {
    type: 'cubic',
    x1: (start.x + 2 * control.x) / 3,
    y1: (start.y + 2 * control.y) / 3,
    x2: (x + 2 * control.x) / 3,
    y2: (y + 2 * control.y) / 3,
    x,
    y,
  };
}

export function createLinePath(startX: number, startY: number, endX: number, endY: number): Path {
  return [
    { type: 'move', x: startX, y: startY },
    { type: 'line', x: endX, y: endY },
  ];
}

export function createPolylinePath(points: readonly Point[]): Path {
  return points.map(({ x, y }, index) => ({ type: index === 0 ? 'move' : 'line', x, y }));
}

export function createPolygonPath(points: readonly Point[]): Path {
  return [...createPolylinePath(points), { type: 'close' }];
}

export function createRectPath(rect: Rect): Path {
  return createPolygonPath(getRectCorners(rect));
}

export function createRoundedRectPath(rect: Rect, radiusX: number, radiusY: number = radiusX): Path {
  const { x: left, y: top } = rect;
  const right = left + rect.width;
  const bottom = top + rect.height;
  const insetX = radiusX * (1 - QUARTER_CIRCLE_KAPPA);
  const insetY = radiusY * (1 - QUARTER_CIRCLE_KAPPA);
  return [
    { type: 'move', x: left + radiusX, y: top },
    { type: 'line', x: right - radiusX, y: top },
    { type: 'cubic', x1: right - insetX, y1: top, x2: right, y2: top + insetY, x: right, y: top + radiusY },
    { type: 'line', x: right, y: bottom - radiusY },
    { type: 'cubic', x1: right, y1: bottom - insetY, x2: right - insetX, y2: bottom, x: right - radiusX, y: bottom },
    { type: 'line', x: left + radiusX, y: bottom },
    { type: 'cubic', x1: left + insetX, y1: bottom, x2: left, y2: bottom - insetY, x: left, y: bottom - radiusY },
    { type: 'line', x: left, y: top + radiusY },
    { type: 'cubic', x1: left, y1: top + insetY, x2: left + insetX, y2: top, x: left + radiusX, y: top },
    { type: 'close' },
  ];
}

/** Returns the ellipse inscribed in `rect`. */
export function createEllipsePath(rect: Rect): Path {
  return createRoundedRectPath(rect, rect.width / 2, rect.height / 2).filter(segment => segment.type !== 'line');
}

export function transformPath({ a, b, c, d, e, f }: Matrix, path: Path): Path {
  return path.map(segment => {
    if (segment.type === 'close') return segment;
    const x = a * segment.x + c * segment.y + e;
    const y = b * segment.x + d * segment.y + f;
    if (segment.type !== 'cubic') return { type: segment.type, x, y };
    return {
      type: 'cubic',
      x1: a * segment.x1 + c * segment.y1 + e,
      y1: b * segment.x1 + d * segment.y1 + f,
      x2: a * segment.x2 + c * segment.y2 + e,
      y2: b * segment.x2 + d * segment.y2 + f,
      x,
      y,
    };
  });
}
