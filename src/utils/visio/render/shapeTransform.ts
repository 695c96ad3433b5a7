import type { Rect } from '../../graphics/geometry';
import { multiplyMatrices, transformRect, type Matrix } from '../../graphics/matrix';
import type { ResolvedCells } from '../inheritance/ResolvedShape';

/** Returns the shape's alignment box in its local coordinates. */
export function getShapeBox(shape: ResolvedCells): Rect {
  return { x: 0, y: 0, width: shape.getNumber('Width', 0), height: shape.getNumber('Height', 0) };
}

/** Maps the shape's local coordinates to the page, given the same for its parent ([MS-VSDX] 2.2.3.2.1). */
export function getShapeToPage(shape: ResolvedCells, parentToPage: Matrix): Matrix {
  const angle = shape.getNumber('Angle', 0);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const signX = shape.getBoolean('FlipX') ? -1 : 1;
  const signY = shape.getBoolean('FlipY') ? -1 : 1;
  const a = cosine * signX;
  const b = sine * signX;
  const c = -sine * signY;
  const d = cosine * signY;
  const localPinX = shape.getNumber('LocPinX', shape.getNumber('Width', 0) / 2);
  const localPinY = shape.getNumber('LocPinY', shape.getNumber('Height', 0) / 2);
  const e = shape.getNumber('PinX', 0) - a * localPinX - c * localPinY;
  const f = shape.getNumber('PinY', 0) - b * localPinX - d * localPinY;
  return multiplyMatrices(parentToPage, { a, b, c, d, e, f });
}

/** Returns the axis-aligned bounds of the shape's alignment box on the page. */
export function getShapeBounds(shape: ResolvedCells, parentToPage: Matrix): Rect {
  return transformRect(getShapeToPage(shape, parentToPage), getShapeBox(shape));
}

/** Returns the printed length of one local unit. It is the same in every direction, and 72 on an unscaled page. */
export function getPointsPerUnit(shapeToPage: Matrix): number {
  return Math.hypot(shapeToPage.a, shapeToPage.b);
}

/** Returns how the shape is rotated and mirrored on the page. It is the identity for an upright shape. */
export function getOrientation(shapeToPage: Matrix): Matrix {
  const scale = getPointsPerUnit(shapeToPage);
  const { a, b, c, d } = shapeToPage;
  return { a: a / scale, b: b / scale, c: -c / scale, d: -d / scale, e: 0, f: 0 };
}
