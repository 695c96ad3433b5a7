import { getBoundingRect, getRectCorners, type Point, type Rect } from './geometry';

/** An affine transform in the order that SVG and PDF use: x' = a·x + c·y + e, y' = b·x + d·y + f. */
export interface Matrix {
  readonly a: number;
  readonly b: number;
  readonly c: number;
  readonly d: number;
  readonly e: number;
  readonly f: number;
}

export const IDENTITY_MATRIX: Matrix = { a: 1, b: 0, c: 0, d: 1, e: 0, f: 0 };

export function createTranslation(offsetX: number, offsetY: number): Matrix {
  return { a: 1, b: 0, c: 0, d: 1, e: offsetX, f: offsetY };
}

export function createScale(scaleX: number, scaleY: number): Matrix {
  return { a: scaleX, b: 0, c: 0, d: scaleY, e: 0, f: 0 };
}

/** Rotates the x axis toward the y axis. */
export function createRotation(radians: number): Matrix {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { a: cosine, b: sine, c: -sine, d: cosine, e: 0, f: 0 };
}

/** Returns the transform that applies `inner` first and `outer` second. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  return {
    a: outer.a * inner.a + outer.c * inner.b,
    b: outer.b * inner.a + outer.d * inner.b,
    c: outer.a * inner.c + outer.c * inner.d,
    d: outer.b * inner.c + outer.d * inner.d,
    e: outer.a * inner.e + outer.c * inner.f + outer.e,
    f: outer.b * inner.e + outer.d * inner.f + outer.f,
  };
}

/** The determinant is negative when the transform mirrors. */
export function getDeterminant({ a, b, c, d }: Matrix): number {
  return a * d - b * c;
}

export function getMeanScale(matrix: Matrix): number {
  return Math.sqrt(Math.abs(getDeterminant(matrix)));
}

export function invertMatrix(matrix: Matrix): Matrix {
  const determinant = getDeterminant(matrix);
  if (determinant === 0) {
    throw new RangeError(`matrix ${JSON.stringify(matrix)} has determinant 0 and cannot be inverted`);
  }
  const { a, b, c, d, e, f } = matrix;
  return {
    a: d / determinant,
    b: -b / determinant,
    c: -c / determinant,
    d: a / determinant,
    e: (c * f - d * e) / determinant,
    f: (b * e - a * f) / determinant,
  };
}

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  return { x: matrix.a * x + matrix.c * y + matrix.e, y: matrix.b * x + matrix.d * y + matrix.f };
}

/** Returns the axis-aligned bounds of the transformed rectangle. */
export function transformRect(matrix: Matrix, rect: Rect): Rect {
  return getBoundingRect(getRectCorners(rect).map(corner => transformPoint(matrix, corner)));
}
