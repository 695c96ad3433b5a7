import type { Matrix } from '../../graphics/matrix';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import { getMemberLayers, type Layer, type VisibilityOptions } from './layers';
import { getShapeToPage } from './shapeTransform';

/** `DisplayMode` says where a group draws its own geometry and text. */
export const DISPLAY_MODES = { hidden: 0, behindMembers: 1, inFrontOfMembers: 2 };

export interface Placement {
  /** Maps the shape's local inches (y up) to display list points. */
  shapeToPage: Matrix;
  /** True after an odd number of `FlipY`. Text needs it, because two flips and a half turn have the same matrix. */
  isFlippedY: boolean;
  /** The layers of a group apply to its own geometry and text. Each subshape has its own. */
  layers: readonly Layer[];
}

/** Returns the parent placement of a drawing's top-level shapes. */
export function createRootPlacement(drawingToPage: Matrix): Placement {
  return { shapeToPage: drawingToPage, isFlippedY: false, layers: [] };
}

export function placeShape(shape: ResolvedShape, parent: Placement, pageLayers: readonly Layer[]): Placement {
  return {
    shapeToPage: getShapeToPage(shape, parent.shapeToPage),
    isFlippedY: parent.isFlippedY !== shape.getBoolean('FlipY'),
    layers: getMemberLayers(shape, pageLayers),
  };
}

/** True if neither the shape nor its subshapes are drawn, whichever layers are shown. */
export function isShapeOmitted(shape: ResolvedShape, target: VisibilityOptions['target']): boolean {
  return shape.type === 'Guide' || (target === 'print' && shape.getBoolean('NonPrinting'));
}
