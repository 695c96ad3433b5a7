import { createSolidPaint, type DisplayItem, type Stroke } from '../../graphics/displayList';
import type { Matrix } from '../../graphics/matrix';
import { createRectPath, transformPath } from '../../graphics/path';
import { getRecoverableErrorMessage } from '../inheritance/recoverableErrors';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import type { DrawingContext } from './DrawingContext';
import { isDrawablePath } from './geometry/shapeOutline';
import { areLayersShown } from './layers';
import { renderPicture } from './pictures/renderPicture';
import { isShapeOmitted, placeShape, type Placement } from './placement';
import { renderGeometry } from './renderGeometry';
import { getShapeBox } from './shapeTransform';
import { renderShapeText } from './text/renderShapeText';

/** `DisplayMode` says where a group draws its own geometry and text. */
const DISPLAY_MODE = { hidden: 0, behindMembers: 1, inFrontOfMembers: 2 };

const FALLBACK_STROKE: Stroke = { paint: createSolidPaint(0x808080), width: 0.75, cap: 'butt', join: 'miter' };

/** Returns one group, with the shape's id, for each shape that draws something. */
export async function renderShapes(
  shapes: readonly ResolvedShape[],
  parent: Placement,
  context: DrawingContext,
): Promise<DisplayItem[]> {
  const groups: DisplayItem[] = [];
  for (const shape of shapes) {
    if (context.timeSlicer.isSliceExpired()) await context.timeSlicer.startNextSlice();
    if (isShapeOmitted(shape, context.visibility.target)) continue;
    const placement = placeShape(shape, parent, context.layers);
    const displayMode =
      shape.type === 'Group'
        ? shape.getNumber('DisplayMode', DISPLAY_MODE.inFrontOfMembers)
        : DISPLAY_MODE.behindMembers;
    const isShown = displayMode !== DISPLAY_MODE.hidden && areLayersShown(placement.layers, context.visibility);
    let items = isShown ? await renderOwnContent(shape, placement, context) : [];
    if (shape.children.length > 0) {
      const memberItems = await renderShapes(shape.children, placement, context);
      items = displayMode === DISPLAY_MODE.behindMembers ? items.concat(memberItems) : memberItems.concat(items);
    }
    if (items.length === 0) continue;
    const layerIds = placement.layers.length > 0 ? placement.layers.map(layer => layer.id) : undefined;
    groups.push({ type: 'group', items, shapeId: shape.id, layerIds });
  }
  return groups;
}

async function renderOwnContent(
  shape: ResolvedShape,
  placement: Placement,
  context: DrawingContext,
): Promise<DisplayItem[]> {
  const { shapeToPage, layers } = placement;
  // A shape on several layers keeps its own colors.
  const layerPaint = layers.length === 1 ? layers[0].paint : undefined;
  let items: DisplayItem[];
  try {
    items = renderGeometry(shape, shapeToPage);
    if (shape.foreignData) items = items.concat(await renderPicture(shape, shapeToPage, context));
  } catch (error) {
    context.addWarning({ type: 'undrawableShape', detail: getRecoverableErrorMessage(error), shapeId: shape.id });
    items = renderBoundingBox(shape, shapeToPage);
  }
  try {
    if (shape.text.length > 0)
      items = items.concat(await renderShapeText(shape, shapeToPage, context, layerPaint?.color));
  } catch (error) {
    context.addWarning({ type: 'undrawableShape', detail: getRecoverableErrorMessage(error), shapeId: shape.id });
  }
  return items;
}

function renderBoundingBox(shape: ResolvedShape, shapeToPage: Matrix): DisplayItem[] {
  const path = transformPath(shapeToPage, createRectPath(getShapeBox(shape)));
  return isDrawablePath(path) ? [{ type: 'path', path, stroke: FALLBACK_STROKE }] : [];
}
