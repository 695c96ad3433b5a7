import { WHITE } from '../../../graphics/color';
import { createSolidPaint, type DisplayItem } from '../../../graphics/displayList';
import { POINTS_PER_INCH } from '../../../graphics/units';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { readCellPaint } from '../cellPaint';
import type { RenderContext } from '../RenderContext';
import { warnOmittedEffect } from './omittedEffects';
import type { ShapeItems } from './ShapeItems';
import { createSilhouette } from './silhouette';

// A glow is the silhouette, widened and blurred by these shares of `GlowSize`.
const SPREAD_PER_SIZE = 0.45;
const DEVIATION_PER_SIZE = 1 / 6;

export function renderGlow(
  shape: ResolvedShape,
  { graphics, members }: ShapeItems,
  context: RenderContext,
): DisplayItem[] {
  const size = shape.getNumber('GlowSize', 0) * POINTS_PER_INCH;
  if (size <= 0) return [];
  const { color, opacity } = readCellPaint(shape, 'GlowColor', WHITE);
  const items = createSilhouette([...graphics, ...members], {
    paint: createSolidPaint(color),
    blurDeviation: size * DEVIATION_PER_SIZE,
    spread: size * SPREAD_PER_SIZE,
    onOmittedImage: () => warnOmittedEffect('glow of a transparent picture', shape, context),
  });
  return [{ type: 'group', items, opacity }];
}
