import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import type { RenderContext } from '../RenderContext';

/** The effects that are not drawn, each with the cell that turns it on. */
const OMITTED_EFFECTS = [
  { effectName: 'bevel', cellName: 'BevelTopType' },
  { effectName: 'reflection', cellName: 'ReflectionSize' },
  { effectName: 'soft edges', cellName: 'SoftEdgesSize' },
  { effectName: 'sketch', cellName: 'SketchEnabled' },
];

export function warnOmittedEffect(effectName: string, shape: ResolvedShape, context: RenderContext): void {
  context.addWarning({ type: 'omittedEffect', detail: effectName, shapeId: shape.id });
}

export function warnOmittedEffects(shape: ResolvedShape, context: RenderContext): void {
  for (const { effectName, cellName } of OMITTED_EFFECTS) {
    if (shape.getBoolean(cellName)) warnOmittedEffect(effectName, shape, context);
  }
}
