import type { DisplayItem } from '../../../graphics/displayList';
import type { Matrix } from '../../../graphics/matrix';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import type { DrawingContext } from '../DrawingContext';
import { renderGlow } from './glow';
import { warnOmittedEffects } from './omittedEffects';
import { findProjection } from './rotation3d';
import { hasInnerShadow, renderShadow } from './shadow';
import type { ShapeItems } from './ShapeItems';

interface CompositionOptions {
  shapeToPage: Matrix;
  isTopLevel: boolean;
  isBehindMembers: boolean;
}

/** Puts the parts of a shape in painting order, and applies its effects. */
export function composeShape(
  shape: ResolvedShape,
  shapeItems: ShapeItems,
  { shapeToPage, isTopLevel, isBehindMembers }: CompositionOptions,
  context: DrawingContext,
): DisplayItem[] {
  const { graphics, text, members } = shapeItems;
  warnOmittedEffects(shape, context);
  const shadow = renderShadow(shape, shapeItems, isTopLevel, context);
  const isShadowInner = shadow.length > 0 && hasInnerShadow(shape);
  const projection = findProjection(shape, shapeToPage, text, context);
  const isTextFlat = projection !== undefined && shape.getBoolean('KeepTextFlat');

  const backItems = (isShadowInner ? [] : shadow).concat(renderGlow(shape, shapeItems, context));
  const ownItems = graphics.concat(isShadowInner ? shadow : [], isTextFlat ? [] : text);
  const items = isBehindMembers ? backItems.concat(ownItems, members) : backItems.concat(members, ownItems);
  if (!projection) return items;
  return [{ type: 'group', items, transform: projection }, ...(isTextFlat ? text : [])];
}
