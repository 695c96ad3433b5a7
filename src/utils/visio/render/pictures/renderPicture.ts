import { getErrorMessage } from '../../../errors';
import { createSolidPaint, type DisplayItem, type GroupItem, type Stroke } from '../../../graphics/displayList';
import { clamp, containsPoint, getRectCorners, inflateRect, type Rect } from '../../../graphics/geometry';
import { multiplyMatrices, type Matrix } from '../../../graphics/matrix';
import { createRectPath, transformPath } from '../../../graphics/path';
import { AbortError } from '../../../tasks/abort';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import type { ForeignData } from '../../model/shapeSheet';
import type { RenderContext } from '../RenderContext';
import type { Picture } from './decodePicture';

const PLACEHOLDER_STROKE: Stroke = { paint: createSolidPaint(0x808080), width: 0.75, cap: 'butt', join: 'miter' };
/** A picture that overhangs its shape by less than this share of the shape's size is not cropped. */
const CROP_TOLERANCE = 1e-4;

const picturesByForeignData = new WeakMap<ForeignData, Picture>();

async function loadPicture(foreignData: ForeignData, context: RenderContext): Promise<Picture> {
  const { decodePicture } = await import('./decodePicture');
  const picture = await decodePicture(await foreignData.loadBytes(), context);
  picturesByForeignData.set(foreignData, picture);
  return picture;
}

/** Returns where the whole, uncropped picture lies in the shape's coordinates. */
function getPictureRect(shape: ResolvedShape, shapeRect: Rect): Rect {
  return {
    x: shape.getNumber('ImgOffsetX', 0),
    y: shape.getNumber('ImgOffsetY', 0),
    width: shape.getNumber('ImgWidth', 0) || shapeRect.width,
    height: shape.getNumber('ImgHeight', 0) || shapeRect.height,
  };
}

function isCropped(pictureRect: Rect, shapeRect: Rect): boolean {
  const toleratedRect = inflateRect(shapeRect, CROP_TOLERANCE * Math.max(shapeRect.width, shapeRect.height));
  return !getRectCorners(pictureRect).every(corner => containsPoint(toleratedRect, corner));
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
  const { foreignData } = shape;
  if (!foreignData) return [];
  const shapeRect = { x: 0, y: 0, width: shape.getNumber('Width', 0), height: shape.getNumber('Height', 0) };
  const outline = transformPath(shapeToPage, createRectPath(shapeRect));

  let picture: Picture;
  try {
    picture = picturesByForeignData.get(foreignData) ?? (await loadPicture(foreignData, context));
  } catch (error) {
    if (error instanceof AbortError) throw error;
    context.addWarning({ type: 'undrawableImage', detail: getErrorMessage(error), shapeId: shape.id });
    return [{ type: 'path', path: outline, stroke: PLACEHOLDER_STROKE }];
  }
  for (const warning of picture.warnings) context.addWarning({ ...warning, shapeId: shape.id });

  const { width, height, items } = picture.displayList;
  const rect = getPictureRect(shape, shapeRect);
  const pictureToShape = {
    a: rect.width / width,
    b: 0,
    c: 0,
    d: -rect.height / height,
    e: rect.x,
    f: rect.y + rect.height,
  };
  const group: GroupItem = {
    type: 'group',
    items,
    transform: multiplyMatrices(shapeToPage, pictureToShape),
    opacity: 1 - clamp(shape.getNumber('Transparency', 0), 0, 1),
  };
  if (!isCropped(rect, shapeRect)) return [group];
  return [{ type: 'group', clip: { path: outline, fillRule: 'nonzero' }, items: [group] }];
}
