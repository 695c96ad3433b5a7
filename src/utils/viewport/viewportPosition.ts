import {
  clamp,
  containsPoint,
  getBoundingRect,
  getFitScale,
  getRectCenter,
  getRectCorners,
  intersectRects,
  type Point,
  type Rect,
} from '../graphics/geometry';
import {
  clampOffsets,
  getPageFrame,
  getPageTransform,
  getZoomRange,
  isFitted,
  ZOOM_TOLERANCE,
  type Camera,
} from './camera';
import { toPagePoint, toScreenRect, type PageTransform } from './pageTransform';
import type { ViewportLayout } from './viewportLayout';

/** In dp per point. It shows Visio's default 8 pt text at 12 dp. */
const READABLE_SCALE = 1.5;
/** The shorter side that a revealed rectangle gets at least, which suits one line of text. */
const READABLE_SIDE_DP = 20;
/** A revealed rectangle fills at most this much of the clear area, so that its surroundings show. */
const MAX_REVEALED_FRACTION = 0.8;

/** What a viewport shows, independent of its size and mode. It is plain data that can be stored. */
export interface ViewportPosition {
  pageIndex: number;
  /** The page point at the center of the content area. */
  center: Point;
  /** The zoom, in dp per point. */
  scale: number;
  /** A fitted position is restored as fitted, whatever its `scale`. */
  isFitted: boolean;
}

export interface RectTarget {
  pageIndex: number;
  /** In the page's points. */
  rect: Rect;
  /** Only pans. Otherwise the zoom changes to one at which `rect` is readable. */
  keepsZoom?: boolean;
  /** The dp per point at which the rectangle's text is readable, where its font size is known. */
  readableScale?: number;
}

/** A position, a rectangle to reveal, or a page to show fitted. */
export type ViewportTarget = ViewportPosition | RectTarget | { pageIndex: number };

export function getPosition(layout: ViewportLayout, camera: Camera, pageIndex: number): ViewportPosition {
  'worklet';
  const { x, y, width, height } = layout.contentArea;
  const transform = getPageTransform(layout, camera, pageIndex);
  const center = toPagePoint(transform, { x: x + width / 2, y: y + height / 2 });
  return { pageIndex, center, scale: transform.scale, isFitted: isFitted(camera) };
}

/** Returns the part of a page that is in the clear area, in its points, or the whole page when none of it is. */
export function getVisibleRect(layout: ViewportLayout, camera: Camera, pageIndex: number): Rect {
  const { width, height, scale } = getPageFrame(layout, pageIndex);
  const pageRect = { x: 0, y: 0, width: width / scale, height: height / scale };
  const transform = getPageTransform(layout, camera, pageIndex);
  const clearRect = getBoundingRect(getRectCorners(layout.clearArea).map(corner => toPagePoint(transform, corner)));
  return intersectRects(pageRect, clearRect) ?? pageRect;
}

/** The inverse of `getPageTransform`. The result can be outside the zoom and offset ranges. */
export function getCameraForTransform(layout: ViewportLayout, pageIndex: number, transform: PageTransform): Camera {
  const frame = getPageFrame(layout, pageIndex);
  const zoom = transform.scale / frame.scale;
  return { zoom, offsetX: transform.x - frame.x * zoom, offsetY: transform.y - frame.y * zoom };
}

function clampScale(layout: ViewportLayout, pageIndex: number, scale: number): number {
  const fittedScale = getPageFrame(layout, pageIndex).scale;
  const { min, max } = getZoomRange(layout, pageIndex);
  return clamp(scale, min * fittedScale, max * fittedScale);
}

function centerInArea(
  layout: ViewportLayout,
  area: Rect,
  { pageIndex, center, scale }: Omit<ViewportPosition, 'isFitted'>,
): Camera {
  const { x, y } = getRectCenter(area);
  const transform = { x: x - center.x * scale, y: y - center.y * scale, scale };
  return clampOffsets(layout, pageIndex, getCameraForTransform(layout, pageIndex, transform));
}

function resolvePosition(layout: ViewportLayout, position: ViewportPosition): Camera {
  const { pageIndex, center } = position;
  const scale = position.isFitted ? getPageFrame(layout, pageIndex).scale : position.scale;
  return centerInArea(layout, layout.contentArea, { pageIndex, center, scale: clampScale(layout, pageIndex, scale) });
}

/** Centers the fitted page, or shows its top when it is taller than the content area. */
function resolvePage(layout: ViewportLayout, pageIndex: number): Camera {
  const { width, height, scale } = getPageFrame(layout, pageIndex);
  const center = { x: width / 2 / scale, y: Math.min(height, layout.contentArea.height) / 2 / scale };
  return centerInArea(layout, layout.contentArea, { pageIndex, center, scale });
}

function getReadableScale(layout: ViewportLayout, target: RectTarget, currentScale: number): number {
  const { pageIndex, rect, readableScale } = target;
  const minScale = readableScale ?? Math.max(READABLE_SCALE, READABLE_SIDE_DP / Math.min(rect.width, rect.height));
  const maxScale = getFitScale(rect, layout.clearArea) * MAX_REVEALED_FRACTION;
  const fittedScale = getPageFrame(layout, pageIndex).scale;
  return clampScale(layout, pageIndex, Math.max(fittedScale, clamp(currentScale, minScale, maxScale)));
}

function resolveRect(layout: ViewportLayout, target: RectTarget, camera: Camera): Camera {
  const { pageIndex, rect } = target;
  const transform = getPageTransform(layout, camera, pageIndex);
  const scale = target.keepsZoom
    ? clampScale(layout, pageIndex, transform.scale)
    : getReadableScale(layout, target, transform.scale);
  const corners = getRectCorners(toScreenRect(transform, rect));
  const keepsScale = Math.abs(scale / transform.scale - 1) < ZOOM_TOLERANCE;
  const isRevealed = keepsScale && corners.every(corner => containsPoint(layout.clearArea, corner));
  return isRevealed
    ? clampOffsets(layout, pageIndex, camera)
    : centerInArea(layout, layout.clearArea, { pageIndex, center: getRectCenter(rect), scale });
}

/** Returns the camera that shows `target`. A rectangle that `currentCamera` already reveals moves nothing. */
export function resolveTarget(layout: ViewportLayout, target: ViewportTarget, currentCamera?: Camera): Camera {
  if ('center' in target) return resolvePosition(layout, target);
  const fittedCamera = resolvePage(layout, target.pageIndex);
  return 'rect' in target ? resolveRect(layout, target, currentCamera ?? fittedCamera) : fittedCamera;
}
