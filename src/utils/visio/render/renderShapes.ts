import { countSegments } from '../../graphics/countSegments';
import type { DisplayItem } from '../../graphics/displayList';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import type { DrawingContext } from './DrawingContext';
import { composeShape } from './effects/composeShape';
import type { ShapeItems } from './effects/ShapeItems';
import { createGroupBoxProvider, type GroupBoxProvider } from './fills/groupBox';
import { areLayersShown } from './layers';
import { needsImageOutlines, traceImageOutlines } from './pictures/imageOutlines';
import { DISPLAY_MODES, isShapeOmitted, placeShape, type Placement } from './placement';
import { renderShapeContent } from './renderShapeContent';

/** Returns one group, with the shape's id, for each shape that draws something. Subshapes have `getGroupBox`. */
export async function renderShapes(
  shapes: readonly ResolvedShape[],
  parent: Placement,
  context: DrawingContext,
  getGroupBox?: GroupBoxProvider,
): Promise<DisplayItem[]> {
  const groups: DisplayItem[] = [];
  for (const shape of shapes) {
    if (context.timeSlicer.isSliceExpired()) await context.timeSlicer.startNextSlice();
    if (isShapeOmitted(shape, context.visibility.target)) continue;
    const placement = placeShape(shape, parent, context.layers);
    const { shapeToPage, layers } = placement;
    const displayMode = getDisplayMode(shape, context);
    const hasContent = displayMode !== DISPLAY_MODES.hidden && areLayersShown(layers, context.visibility);
    const shapeItems: ShapeItems = hasContent
      ? await renderShapeContent(shape, placement, getGroupBox, context)
      : { graphics: [], text: [], members: [] };
    context.segmentCounter.add(countSegments(shapeItems.graphics));
    if (shape.children.length > 0) {
      const outerGroupBox = shape.getBoolean('UseGroupGradient') ? getGroupBox : undefined;
      const getMemberGroupBox = outerGroupBox ?? createGroupBoxProvider(shape, shapeToPage);
      shapeItems.members = await renderShapes(shape.children, placement, context, getMemberGroupBox);
    }
    if (shapeItems.graphics.length + shapeItems.text.length + shapeItems.members.length === 0) continue;
    if (needsImageOutlines(shape)) await traceImageOutlines(shapeItems.graphics.concat(shapeItems.members), context);
    const isBehindMembers = displayMode === DISPLAY_MODES.behindMembers;
    const items = composeShape(shape, shapeItems, { shapeToPage, isTopLevel: !getGroupBox, isBehindMembers }, context);
    groups.push({
      type: 'group',
      items,
      shapeId: shape.id,
      layerIds: layers.length > 0 ? layers.map(layer => layer.id) : undefined,
    });
  }
  return groups;
}

function getDisplayMode(shape: ResolvedShape, context: DrawingContext): number {
  if (shape.type !== 'Group') return DISPLAY_MODES.behindMembers;
  // In a custom pattern, a group only defines the region that repeats.
  return context.patternLibrary ? shape.getNumber('DisplayMode', DISPLAY_MODES.inFrontOfMembers) : DISPLAY_MODES.hidden;
}
