import { clamp, getRectCenter } from '../graphics/geometry';
import {
  clampOffsets,
  clampPageIndex,
  getPageFrame,
  getPageTransform,
  getZoomRange,
  isFitted,
  zoomAroundPoint,
  type Camera,
} from './camera';
import type { CameraMove, CameraState } from './cameraGestures';
import type { ViewportLayout } from './viewportLayout';
import { getCameraForTransform, getPosition, resolveTarget, type ViewportTarget } from './viewportPosition';

export interface CameraTransition extends CameraMove {
  /** The camera jumps here first. Without it, the move starts wherever the camera is. */
  startCamera?: Camera;
}

export function planTargetTransition(state: CameraState, target: ViewportTarget): CameraTransition {
  const pageIndex = clampPageIndex(state.layout, target.pageIndex);
  const camera = resolveTarget(state.layout, target, state.camera);
  const pageDistance = Math.abs(pageIndex - state.pageIndex);
  // A longer animation would race across pages that are not drawn.
  const isAnimated = pageDistance === 0 || (pageDistance === 1 && isFitted(state.camera));
  return { camera, pageIndex, startCamera: isAnimated ? undefined : camera };
}

function carryCamera(state: CameraState, layout: ViewportLayout, pageIndex: number): CameraTransition {
  const previousFrame = getPageFrame(state.layout, pageIndex);
  const { x, y, scale } = getPageFrame(layout, pageIndex);
  if (x === previousFrame.x && y === previousFrame.y && scale === previousFrame.scale) {
    return { camera: clampOffsets(layout, pageIndex, state.camera), pageIndex };
  }

  const startCamera = getCameraForTransform(layout, pageIndex, getPageTransform(state.layout, state.camera, pageIndex));
  const { min, max } = getZoomRange(layout, pageIndex);
  const zoom = isFitted(state.camera) ? 1 : clamp(startCamera.zoom, min, max);
  const zoomedCamera = zoomAroundPoint(startCamera, zoom, getRectCenter(layout.contentArea));
  return { camera: clampOffsets(layout, pageIndex, zoomedCamera), pageIndex, startCamera };
}

/**
 * Carries the position over to `layout`. A resized viewport keeps the page point at its center. When only the insets
 * or pages change, a zoomed page stays where it is and a fitted page glides to its new size.
 * `activeTarget` is the last command, if the user has not moved since.
 */
export function planLayoutTransition(
  state: CameraState,
  layout: ViewportLayout,
  activeTarget?: ViewportTarget,
): CameraTransition {
  const pageIndex = clampPageIndex(layout, activeTarget?.pageIndex ?? state.pageIndex);
  const { width, height } = state.layout.size;
  const isResized = layout.size.width !== width || layout.size.height !== height;
  const carried: CameraTransition = isResized
    ? { camera: resolveTarget(layout, getPosition(state.layout, state.camera, pageIndex)), pageIndex }
    : carryCamera(state, layout, pageIndex);

  const camera = activeTarget ? resolveTarget(layout, activeTarget, carried.camera) : carried.camera;
  return { camera, pageIndex, startCamera: isResized ? camera : carried.startCamera };
}
