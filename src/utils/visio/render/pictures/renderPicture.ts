import type { DisplayItem } from '../../../graphics/displayList';
import type { Rect } from '../../../graphics/geometry';
import { createScale, getDeterminant, multiplyMatrices, type Matrix } from '../../../graphics/matrix';
import { LimitExceededError } from '../../../limits';
import { getRecoverableErrorMessage } from '../../inheritance/recoverableErrors';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import type { ForeignData } from '../../model/shapeSheet';
import { renderBoundingBox } from '../renderBoundingBox';
import type { RenderContext } from '../RenderContext';
import { getShapeBox } from '../shapeTransform';
import { findPictureClip } from './pictureClip';

/** Returns where the whole, uncropped picture lies in the shape's coordinates. */
function getPictureRect(shape: ResolvedShape): Rect {
  const { width, height } = getShapeBox(shape);
  return {
    x: shape.getNumber('ImgOffsetX', 0),
    y: shape.getNumber('ImgOffsetY', 0),
    width: shape.getNumber('ImgWidth', 0) || width,
    height: shape.getNumber('ImgHeight', 0) || height,
  };
}

async function renderForeignData(
  foreignData: ForeignData,
  shape: ResolvedShape,
  shapeToPage: Matrix,
  context: RenderContext,
): Promise<DisplayItem[]> {
  const rect = getPictureRect(shape);
  const placement = multiplyMatrices(shapeToPage, {
    a: rect.width,
    b: 0,
    c: 0,
    d: -rect.height,
    e: rect.x,
    f: rect.y + rect.height,
  });
  if (getDeterminant(placement) === 0) return [];

  const { decodePicture } = await import('./decodePicture');
  const { displayList, warnings, hasSharedItems } = await decodePicture(
    foreignData,
    { cells: shape, placement },
    context,
  );
  for (const warning of warnings) context.addWarning({ ...warning, shapeId: shape.id });
  const { width, height, items } = displayList;
  if (items.length === 0 && warnings.length > 0) return renderBoundingBox(shape, shapeToPage);

  const group: DisplayItem = {
    type: 'group',
    items,
    hasSharedItems,
    transform: multiplyMatrices(placement, createScale(1 / width, 1 / height)),
  };
  const path = findPictureClip(shape, shapeToPage, rect);
  return [path ? { type: 'group', clip: { path, fillRule: 'evenodd' }, items: [group] } : group];
}

/**
 * Draws the bitmap, metafile, OLE preview or ink of `shape`. A picture that cannot be drawn becomes its bounding box.
 * `shapeToPage` maps the shape's local inches, with y pointing up, to display list points.
 */
export async function renderPicture(
  shape: ResolvedShape,
  shapeToPage: Matrix,
  context: RenderContext,
): Promise<DisplayItem[]> {
  if (!shape.foreignData) return [];
  try {
    return await renderForeignData(shape.foreignData, shape, shapeToPage, context);
  } catch (error) {
    if (error instanceof LimitExceededError) {
      context.addWarning({ type: 'oversizedImage', detail: error.limitName, shapeId: shape.id });
    } else {
      context.addWarning({ type: 'undrawableImage', detail: getRecoverableErrorMessage(error), shapeId: shape.id });
    }
    return renderBoundingBox(shape, shapeToPage);
  }
}
