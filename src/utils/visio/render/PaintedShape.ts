import type { SolidPaint } from '../../graphics/displayList';
import type { Matrix } from '../../graphics/matrix';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import type { GroupBoxProvider } from './fills/groupBox';
import type { ShapeOutline } from './geometry/shapeOutline';
import type { CustomPatterns } from './patterns/CustomPattern';
import type { RenderContext } from './RenderContext';

/** What the fill and the line of one shape are drawn from. */
export interface PaintedShape {
  shape: ResolvedShape;
  shapeToPage: Matrix;
  outline: ShapeOutline;
  customPatterns: CustomPatterns;
  /** The color of the shape's layer, which replaces the shape's own colors. */
  layerPaint?: SolidPaint;
  /** Undefined for a top-level shape. */
  getGroupBox?: GroupBoxProvider;
  context: RenderContext;
}

export function warnOfApproximation({ shape, context }: PaintedShape, featureName: string): void {
  context.addWarning({ type: 'approximatedShape', detail: featureName, shapeId: shape.id });
}
