import type { Matrix } from '../../graphics/matrix';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import { getShapeOutline, type ShapeOutline } from '../render/geometry/shapeOutline';

/** Returns undefined for malformed geometry, which the renderer reports and draws as the shape's box. */
export function findShapeOutline(shape: ResolvedShape, shapeToPage: Matrix): ShapeOutline | undefined {
  try {
    return getShapeOutline(shape, shapeToPage);
  } catch {
    return undefined;
  }
}
