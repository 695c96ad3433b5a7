import { clamp, getBoundingRect, getFitScale, getRectCorners, type Point, type Size } from '../graphics/geometry';
import { isDrawingType, type AnnotationDraft, type AnnotationGeometry } from './Annotation';
import {
  clampPointToPage,
  createPointsGeometry,
  getRectMapping,
  moveGeometry,
  transformGeometry,
} from './annotationGeometry';
import type { PageZoom } from './initialGeometry';
import { getSelectionShape, type DragTarget } from './selectionHandles';

const MIN_RESIZED_SIDE_DP = 10;
/** The direction in which each corner of `getRectCorners` lies from the opposite one. */
const CORNER_DIRECTIONS = getRectCorners({ x: -1, y: -1, width: 2, height: 2 });

interface SizeLimits {
  minSide: number;
  maxSize: Size;
}

function resizeFreely(size: Size, growth: Point, { minSide, maxSize }: SizeLimits): Size {
  return {
    width: clamp(size.width + growth.x, Math.min(minSide, size.width), maxSize.width),
    height: clamp(size.height + growth.y, Math.min(minSide, size.height), maxSize.height),
  };
}

/** The corner follows the finger's projection onto the diagonal. */
function resizeProportionally(size: Size, growth: Point, { minSide, maxSize }: SizeLimits): Size {
  const { width, height } = size;
  const projection = (growth.x * width + growth.y * height) / (width ** 2 + height ** 2);
  const factor = clamp(1 + projection, Math.min(1, minSide / Math.min(width, height)), getFitScale(size, maxSize));
  return { width: width * factor, height: height * factor };
}

function dragCorner(
  annotation: AnnotationDraft,
  cornerIndex: number,
  offset: Point,
  { pageSize, scale }: PageZoom,
): AnnotationGeometry {
  const { type, rect } = annotation;
  const direction = CORNER_DIRECTIONS[cornerIndex];
  const anchor = getRectCorners(rect)[(cornerIndex + 2) % CORNER_DIRECTIONS.length];
  const maxSize = {
    width: direction.x > 0 ? pageSize.width - anchor.x : anchor.x,
    height: direction.y > 0 ? pageSize.height - anchor.y : anchor.y,
  };
  const growth = { x: offset.x * direction.x, y: offset.y * direction.y };
  const resizeRect = isDrawingType(type) ? resizeFreely : resizeProportionally;
  const { width, height } = resizeRect(rect, growth, { minSide: MIN_RESIZED_SIDE_DP / scale, maxSize });
  const corner = { x: anchor.x + width * direction.x, y: anchor.y + height * direction.y };
  return transformGeometry(getRectMapping(rect, getBoundingRect([anchor, corner])), annotation);
}

/** Returns the geometry of `annotation` after `target` has been dragged by `offset`. It stays on the page. */
export function dragGeometry(
  annotation: AnnotationDraft,
  target: DragTarget,
  offset: Point,
  zoom: PageZoom,
): AnnotationGeometry {
  if (target === 'body') return moveGeometry(annotation, offset, zoom.pageSize);
  const { endPoints } = getSelectionShape(annotation);
  if (!endPoints) return dragCorner(annotation, target, offset, zoom);
  const { x, y } = endPoints[target];
  const movedPoint = clampPointToPage({ x: x + offset.x, y: y + offset.y }, zoom.pageSize);
  return createPointsGeometry(endPoints.map((point, index) => (index === target ? movedPoint : point)));
}
