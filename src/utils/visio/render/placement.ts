import type { Matrix } from '../../graphics/matrix';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import { getMemberLayers, type Layer, type VisibilityOptions } from './layers';
import { getShapeToPage } from './shapeTransform';

/** What a shape passes on to its subshapes. */
export interface Placement {
  /** Maps the shape's local inches (y up) to display list points. */
  shapeToPage: Matrix;
  /** The shape's own layers, or else those of its group. */
  layers: readonly Layer[];
}

export function placeShape(shape: ResolvedShape, parent: Placement, pageLayers: readonly Layer[]): Placement {
  const memberLayers = getMemberLayers(shape, pageLayers);
  return {
    shapeToPage: getShapeToPage(shape, parent.shapeToPage),
    layers: memberLayers.length > 0 ? memberLayers : parent.layers,
  };
}

/** True if neither the shape nor its subshapes are drawn, whichever layers are shown. */
export function isShapeOmitted(shape: ResolvedShape, target: VisibilityOptions['target']): boolean {
  return shape.type === 'Guide' || (target === 'print' && shape.getBoolean('NonPrinting'));
}
