import { clamp, type Point } from '../graphics/geometry';
import {
  clampOffsets,
  clampPageIndex,
  getOffsetRange,
  getPageFrame,
  getZoomRange,
  isFitted,
  zoomAroundPoint,
  type Camera,
  type Range,
} from './camera';
import type { TouchRelease, TouchTransform } from './touchRecognizer';
import type { ViewportLayout } from './viewportLayout';

const MAX_OVERSCROLL_DP = 120;
/** Beyond its range, the zoom follows the fingers to this power. */
const OVERZOOM_EXPONENT = 0.3;
/** A zoom this close to 1 returns to it, because a two-finger scroll always pinches a little. */
const FIT_SNAP_TOLERANCE = 0.1;
const DOUBLE_TAP_ZOOM_FACTOR = 3;
/** In dp per point. Below it a further double tap zooms in again, which a large plan needs to become legible. */
const DOUBLE_TAP_MAX_SCALE = 0.9;

const MIN_FLING_SPEED_DP_PER_MS = 0.15;
/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_MS = 350;
/** A fling eases out with a polynomial of this degree, which starts at this multiple of its average speed. */
export const FLING_EASING_DEGREE = 4;
/** A swipe turns the page when it is projected to move the page by this much of the viewport's width. */
const PAGE_TURN_FRACTION = 0.3;

export interface CameraState {
  layout: ViewportLayout;
  camera: Camera;
  pageIndex: number;
}

export interface CameraMove {
  camera: Camera;
  pageIndex: number;
  /** Present when the move continues the finger's motion. */
  flingDurationMs?: number;
}

/** `startOffset` can be outside `range` already, when a touch interrupts the return from an overscroll. */
function resistOverscroll(offset: number, startOffset: number, range: Range, maxOverscroll: number): number {
  'worklet';
  const allowedOffset = clamp(offset, Math.min(range.min, startOffset), Math.max(range.max, startOffset));
  const excess = offset - allowedOffset;
  return excess === 0 ? offset : allowedOffset + (maxOverscroll * excess) / (Math.abs(excess) + 2 * maxOverscroll);
}

function applyPinch({ layout, camera, pageIndex }: CameraState, transform: TouchTransform): Camera {
  'worklet';
  const { min, max } = getZoomRange(layout, pageIndex);
  const requestedZoom = camera.zoom * transform.scaleFactor;
  const allowedZoom = clamp(requestedZoom, Math.min(min, camera.zoom), Math.max(max, camera.zoom));
  const zoom = allowedZoom * (requestedZoom / allowedZoom) ** OVERZOOM_EXPONENT;
  const { offsetX, offsetY } = zoomAroundPoint(camera, zoom, transform.origin);
  return { zoom, offsetX: offsetX + transform.translation.x, offsetY: offsetY + transform.translation.y };
}

function applyPan({ layout, camera, pageIndex }: CameraState, translation: Point): Camera {
  'worklet';
  const { zoom, offsetX, offsetY } = camera;
  const canTurnPage = layout.mode === 'paged' && isFitted(camera);
  const neighborCount = canTurnPage ? 1 : 0;
  const rangeX = {
    min: getOffsetRange(layout, pageIndex + neighborCount, zoom, 'x').min,
    max: getOffsetRange(layout, pageIndex - neighborCount, zoom, 'x').max,
  };
  const rangeY = getOffsetRange(layout, pageIndex, zoom, 'y');
  const canScrollX = canTurnPage || rangeX.max - rangeX.min > 1;
  const canScrollY = layout.mode === 'continuous' || rangeY.max - rangeY.min > 1;
  return {
    zoom,
    offsetX: resistOverscroll(offsetX + translation.x, offsetX, rangeX, canScrollX ? MAX_OVERSCROLL_DP : 0),
    offsetY: resistOverscroll(offsetY + translation.y, offsetY, rangeY, canScrollY ? MAX_OVERSCROLL_DP : 0),
  };
}

/** Returns the camera while fingers are down. `startState` is the state when `transform` was the identity. */
export function applyTouchTransform(startState: CameraState, transform: TouchTransform): Camera {
  'worklet';
  return transform.isPinch ? applyPinch(startState, transform) : applyPan(startState, transform.translation);
}

function getPageTurnMove({ layout, camera, pageIndex }: CameraState, velocityX: number): CameraMove {
  'worklet';
  const { min, max } = getOffsetRange(layout, pageIndex, 1, 'x');
  const swipeDistance = camera.offsetX - clamp(camera.offsetX, min, max);
  const direction = Math.sign(swipeDistance);
  const projectedDistance = direction * (swipeDistance + velocityX * FLING_PROJECTION_MS);
  const pageStep = projectedDistance > layout.size.width * PAGE_TURN_FRACTION ? -direction : 0;
  const nextPageIndex = clampPageIndex(layout, pageIndex + pageStep);
  return { camera: clampOffsets(layout, nextPageIndex, { ...camera, zoom: 1 }), pageIndex: nextPageIndex };
}

function getFlingMove({ layout, camera, pageIndex }: CameraState, velocity: Point): CameraMove {
  'worklet';
  const destination = clampOffsets(layout, pageIndex, {
    zoom: camera.zoom,
    offsetX: camera.offsetX + velocity.x * FLING_PROJECTION_MS,
    offsetY: camera.offsetY + velocity.y * FLING_PROJECTION_MS,
  });
  // An edge shortens the distance. The duration shrinks with it, so that the fling starts at the finger's speed.
  const distanceX = destination.offsetX - camera.offsetX;
  const distanceY = destination.offsetY - camera.offsetY;
  if (distanceX * velocity.x + distanceY * velocity.y <= 0) return { camera: destination, pageIndex };
  const durationAtReleaseSpeedMs = Math.hypot(distanceX, distanceY) / Math.hypot(velocity.x, velocity.y);
  return { camera: destination, pageIndex, flingDurationMs: FLING_EASING_DEGREE * durationAtReleaseSpeedMs };
}

/** Returns where the camera comes to rest after the last finger has lifted. */
export function getReleaseMove(state: CameraState, { focalPoint, velocity }: TouchRelease): CameraMove {
  'worklet';
  const { layout, camera, pageIndex } = state;
  if (layout.mode === 'paged' && isFitted(camera)) return getPageTurnMove(state, velocity.x);

  const { min, max } = getZoomRange(layout, pageIndex);
  const zoom = Math.abs(camera.zoom - 1) < FIT_SNAP_TOLERANCE ? 1 : clamp(camera.zoom, min, max);
  const zoomedCamera = zoomAroundPoint(camera, zoom, focalPoint);
  return Math.hypot(velocity.x, velocity.y) >= MIN_FLING_SPEED_DP_PER_MS
    ? getFlingMove({ layout, camera: zoomedCamera, pageIndex }, velocity)
    : { camera: clampOffsets(layout, pageIndex, zoomedCamera), pageIndex };
}

/** Zooms in around `screenPoint` until the page is legible, and from there back to fitted. */
export function getDoubleTapMove({ layout, camera, pageIndex }: CameraState, screenPoint: Point): CameraMove {
  'worklet';
  const isLegible = getPageFrame(layout, pageIndex).scale * camera.zoom >= DOUBLE_TAP_MAX_SCALE;
  const zoomsIn = isFitted(camera) || (camera.zoom > 1 && !isLegible);
  const zoom = zoomsIn ? Math.min(camera.zoom * DOUBLE_TAP_ZOOM_FACTOR, getZoomRange(layout, pageIndex).max) : 1;
  return { camera: clampOffsets(layout, pageIndex, zoomAroundPoint(camera, zoom, screenPoint)), pageIndex };
}
