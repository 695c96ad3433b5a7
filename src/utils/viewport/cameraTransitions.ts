import { clampOffsets, clampPageIndex, getPageTransform, getZoomRange, isFitted, type Camera } from './camera';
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
  const pageIndex = clampPageIndex(layout, state.pageIndex);
  const position = getPosition(state.layout, state.camera, pageIndex);
  const unmovedCamera = getCameraForTransform(
    layout,
    pageIndex,
    getPageTransform(state.layout, state.camera, pageIndex),
  );

  const { width, height } = state.layout.size;
  const isResized = layout.size.width !== width || layout.size.height !== height;
  const { min, max } = getZoomRange(layout, pageIndex);
  const keepsZoom = position.isFitted
    ? unmovedCamera.zoom === 1
    : unmovedCamera.zoom >= min && unmovedCamera.zoom <= max;
  const carriedCamera =
    keepsZoom && !isResized ? clampOffsets(layout, pageIndex, unmovedCamera) : resolveTarget(layout, position);

  const camera = activeTarget ? resolveTarget(layout, activeTarget, carriedCamera) : carriedCamera;
  return { camera, pageIndex, startCamera: isResized ? camera : unmovedCamera };
}
