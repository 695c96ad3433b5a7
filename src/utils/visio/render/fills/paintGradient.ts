import { UNIT_SQUARE } from '../../../graphics/displayBounds';
import {
  createSolidPaint,
  type DisplayItem,
  type GradientStop,
  type Paint,
  type PathItem,
} from '../../../graphics/displayList';
import type { Point } from '../../../graphics/geometry';
import { createScale, multiplyMatrices, type Matrix } from '../../../graphics/matrix';
import { createPolygonPath, createRectPath, transformPath, type Path } from '../../../graphics/path';
import type { OrientedBox } from '../geometry/orientedBox';
import type { Gradient } from './Gradient';
import { mirrorStops } from './gradientStops';

const SWAP_AXES: Matrix = { a: 0, b: 1, c: 1, d: 0, e: 0, f: 0 };

/** No paint is rectangular, so this returns an elliptical one for it. `fillWithGradient` draws it exactly. */
export function createGradientPaint(gradient: Gradient, { width, height, boxToPage }: OrientedBox): Paint {
  const { stops } = gradient;
  if (isUniform(stops)) return createSolidPaint(stops[0].color, stops[0].opacity);
  if (gradient.type === 'linear') {
    // The axis passes through the center, and is just long enough to reach the farthest corners.
    const cosine = Math.cos(gradient.angle);
    const sine = Math.sin(gradient.angle);
    const length = Math.abs(width * cosine) + Math.abs(height * sine);
    const a = length * cosine;
    const b = length * sine;
    const axisToBox = { a, b, c: -b, d: a, e: (width - a) / 2, f: (height - b) / 2 };
    return { type: 'linearGradient', stops, transform: multiplyMatrices(boxToPage, axisToBox) };
  }
  const { focus } = gradient;
  let radiusX = Math.max(focus.x, 1 - focus.x) * width;
  let radiusY = Math.max(focus.y, 1 - focus.y) * height;
  if (gradient.type === 'circular') radiusX = radiusY = Math.hypot(radiusX, radiusY);
  const circleToBox = { a: radiusX, b: 0, c: 0, d: radiusY, e: focus.x * width, f: focus.y * height };
  return { type: 'radialGradient', stops, transform: multiplyMatrices(boxToPage, circleToBox) };
}

export function fillWithGradient(path: Path, gradient: Gradient, box: OrientedBox): DisplayItem {
  if (gradient.type !== 'rectangular' || isUniform(gradient.stops)) {
    return { type: 'path', path, fill: createGradientPaint(gradient, box), fillRule: 'evenodd' };
  }
  const { focus, stops } = gradient;
  const unitToPage = multiplyMatrices(box.boxToPage, createScale(box.width, box.height));
  const sides = fillSideTriangles(stops, focus, unitToPage);
  const topAndBottom = fillSideTriangles(stops, { x: focus.y, y: focus.x }, multiplyMatrices(unitToPage, SWAP_AXES));
  // Where the colors are opaque, overlapping leaves no antialiased seam along the diagonals.
  if (stops.every(stop => stop.opacity === 1)) sides.path = transformPath(unitToPage, createRectPath(UNIT_SQUARE));
  return { type: 'group', items: [sides, topAndBottom], clip: { path, fillRule: 'evenodd' } };
}

/** Fills the triangles between `focus` and the left and right sides of the unit square. */
function fillSideTriangles(stops: GradientStop[], focus: Point, unitToPage: Matrix): PathItem {
  const vertices = [{ x: 0, y: 0 }, focus, { x: 1, y: 0 }, { x: 1, y: 1 }, focus, { x: 0, y: 1 }];
  return {
    type: 'path',
    path: transformPath(unitToPage, createPolygonPath(vertices)),
    fill: { type: 'linearGradient', stops: mirrorStops(stops, focus.x), transform: unitToPage },
  };
}

function isUniform(stops: readonly GradientStop[]): boolean {
  return stops.every(({ color, opacity }) => color === stops[0].color && opacity === stops[0].opacity);
}
