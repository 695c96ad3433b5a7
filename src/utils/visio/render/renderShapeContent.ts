import { getRecoverableErrorMessage } from '../inheritance/recoverableErrors';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import type { DrawingContext } from './DrawingContext';
import type { ShapeItems } from './effects/ShapeItems';
import { coversPage } from './fills/coversPage';
import type { GroupBoxProvider } from './fills/groupBox';
import { renderFill } from './fills/renderFill';
import { getShapeOutline } from './geometry/shapeOutline';
import { findCommonLayerPaint } from './layers';
import { renderLine } from './lines/renderLine';
import { hasCustomPattern } from './patterns/PatternLibrary';
import { renderPicture } from './pictures/renderPicture';
import type { Placement } from './placement';
import { renderBoundingBox } from './renderBoundingBox';
import { renderShapeText } from './text/renderShapeText';

/** Draws a shape without its subshapes and effects. Graphics that cannot be drawn become the shape's bounding box. */
export async function renderShapeContent(
  shape: ResolvedShape,
  { shapeToPage, isFlippedY, layers }: Placement,
  getGroupBox: GroupBoxProvider | undefined,
  context: DrawingContext,
): Promise<ShapeItems> {
  const layerPaint = findCommonLayerPaint(layers);
  const items: ShapeItems = { graphics: [], text: [], members: [] };
  try {
    const { patternLibrary, whitePageRect } = context;
    const outline = getShapeOutline(shape, shapeToPage);
    const needsPatterns = patternLibrary && outline.sections.length > 0 && hasCustomPattern(shape);
    const customPatterns = needsPatterns ? await patternLibrary.loadPatterns(shape, shapeToPage) : {};
    const paintedShape = { shape, shapeToPage, outline, customPatterns, layerPaint, getGroupBox, context };
    const picture = shape.foreignData ? await renderPicture(shape, shapeToPage, context) : [];
    const fill = renderFill(paintedShape, context.hatchCache);
    const isFillOmitted = whitePageRect !== undefined && coversPage(fill, whitePageRect);
    items.graphics = (isFillOmitted ? [] : fill).concat(picture, renderLine(paintedShape));
  } catch (error) {
    context.addWarning({ type: 'undrawableShape', detail: getRecoverableErrorMessage(error), shapeId: shape.id });
    items.graphics = renderBoundingBox(shape, shapeToPage);
  }
  try {
    if (shape.text.length > 0)
      items.text = await renderShapeText(shape, shapeToPage, context, layerPaint?.color, isFlippedY);
  } catch (error) {
    context.addWarning({ type: 'undrawableShape', detail: getRecoverableErrorMessage(error), shapeId: shape.id });
  }
  return items;
}
