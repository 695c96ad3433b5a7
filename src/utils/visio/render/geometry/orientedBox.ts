import { getBoundingRect, inflateRect, type Size } from '../../../graphics/geometry';
import {
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../../graphics/matrix';
import { flattenSubpath } from './polyline';
import type { Subpath } from './Subpath';

/** A rectangle that can be rotated and mirrored. Its own coordinates are points from its top-left corner. */
export interface OrientedBox extends Size {
  boxToPage: Matrix;
}

const LINES_PER_CURVE = 4;
/** Keeps the transform of a gradient across a straight line invertible. */
const MIN_MARGIN_PT = 0.005;

/** Returns the bounds of `subpaths`, which must not be empty, along the axes of `orientation`. */
export function getOrientedBox(subpaths: readonly Subpath[], orientation: Matrix, margin: number = 0): OrientedBox {
  const pageToBoxAxes = invertMatrix(orientation);
  const points = subpaths.flatMap(subpath => flattenSubpath(subpath, LINES_PER_CURVE));
  const tightBounds = getBoundingRect(points.map(point => transformPoint(pageToBoxAxes, point)));
  const isDegenerate = Math.min(tightBounds.width, tightBounds.height) < MIN_MARGIN_PT;
  const { x, y, width, height } = inflateRect(tightBounds, Math.max(margin, isDegenerate ? MIN_MARGIN_PT : 0));
  return { width, height, boxToPage: multiplyMatrices(orientation, createTranslation(x, y)) };
}
