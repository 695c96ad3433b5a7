import { Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findCurrentPageIndex, type Camera } from '../../utils/viewport/camera';
import { FLING_EASING_DEGREE, type CameraMove, type CameraState } from '../../utils/viewport/cameraGestures';
import type { CameraTransition } from '../../utils/viewport/cameraTransitions';
import type { ViewportLayout } from '../../utils/viewport/viewportLayout';
import { getPosition, type ViewportPosition } from '../../utils/viewport/viewportPosition';

const TRANSITION_DURATION_MS = 250;

/** Where the camera rests, or will rest once `isMoving` is false. React renders from this, not from each frame. */
export interface CameraReport {
  camera: Camera;
  position: ViewportPosition;
  isMoving: boolean;
}

/** A viewport's state on the UI thread. The functions in this file run there. */
export interface SharedCamera {
  layout: SharedValue<ViewportLayout>;
  camera: SharedValue<Camera>;
  /** The current page, unless the user has scrolled a continuous layout since it was chosen. */
  pinnedPageIndex: SharedValue<number | undefined>;
  /** The move that is running, or that ran last. */
  lastMove: SharedValue<CameraMove>;
  /** These two run on the JavaScript thread. */
  onReport(report: CameraReport): void;
  onUserMove(): void;
}

export function getCameraState(shared: SharedCamera, camera: Camera): CameraState {
  'worklet';
  const layout = shared.layout.get();
  return { layout, camera, pageIndex: shared.pinnedPageIndex.get() ?? findCurrentPageIndex(layout, camera) };
}

export function reportCamera(shared: SharedCamera, camera: Camera, isMoving: boolean): void {
  'worklet';
  const { layout, pageIndex } = getCameraState(shared, camera);
  scheduleOnRN(shared.onReport, { camera, position: getPosition(layout, camera, pageIndex), isMoving });
}

/** Ends a running animation, and returns the camera at which it stopped. */
export function stopCamera(shared: SharedCamera): Camera {
  'worklet';
  const camera = shared.camera.get();
  shared.camera.set(camera);
  return camera;
}

/** Ends the effect of the last command, because the user takes over. */
export function beginUserMove(shared: SharedCamera): void {
  'worklet';
  if (shared.layout.get().mode === 'continuous') shared.pinnedPageIndex.set(undefined);
  scheduleOnRN(shared.onUserMove);
}

/** Reports the destination before it animates there, so that its tiles are drawn during the animation. */
export function animateCamera(shared: SharedCamera, move: CameraMove): void {
  'worklet';
  const { camera: destination, flingDurationMs } = move;
  // withTiming would continue the timeline of a running animation for some of the keys only.
  const start = stopCamera(shared);
  shared.lastMove.set(move);
  const distanceDp = Math.hypot(destination.offsetX - start.offsetX, destination.offsetY - start.offsetY);
  if (destination.zoom === start.zoom && distanceDp < 1) {
    shared.camera.set(destination);
    reportCamera(shared, destination, false);
    return;
  }

  // Like the system's scroll views, a fling keeps its inertia under the reduce-motion setting.
  const config =
    flingDurationMs === undefined
      ? { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System }
      : {
          duration: Math.max(flingDurationMs, TRANSITION_DURATION_MS),
          easing: Easing.out(Easing.poly(FLING_EASING_DEGREE)),
          reduceMotion: ReduceMotion.Never,
        };
  reportCamera(shared, destination, true);
  shared.camera.set(
    withTiming(destination, config, isFinished => {
      if (isFinished) reportCamera(shared, destination, false);
    }),
  );
}

/** A new `layout` is applied in the same frame as the camera that belongs to it. */
export function startTransition(shared: SharedCamera, transition: CameraTransition, layout?: ViewportLayout): void {
  'worklet';
  if (layout) shared.layout.set(layout);
  if (transition.startCamera) shared.camera.set(transition.startCamera);
  shared.pinnedPageIndex.set(transition.pageIndex);
  animateCamera(shared, transition);
}
