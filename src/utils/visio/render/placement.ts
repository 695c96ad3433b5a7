import type { Matrix } from '../../graphics/matrix';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import { getMemberLayers, type Layer, type VisibilityOptions } from './layers';
import { getShapeToPage } from './shapeTransform';

export interface Placement {
  /** Maps the shape's local inches (y up) to display list points. */
  shapeToPage: Matrix;
  /** The layers of a group apply to its own geometry and text. Each subshape has its own. */
  layers: readonly Layer[];
}

export function placeShape(shape: ResolvedShape, parent: Placement, pageLayers: readonly Layer[]): Placement {
  return {
    shapeToPage: getShapeToPage(shape, parent.shapeToPage),
    layers: getMemberLayers(shape, pageLayers),
  };
}

/** True if neither the shape nor its subshapes are drawn, whichever layers are shown. */
export function isShapeOmitted(shape: ResolvedShape, target: VisibilityOptions['target']): boolean {
  return shape.type === 'Guide' || (target === 'print' && shape.getBoolean('NonPrinting'));
}
