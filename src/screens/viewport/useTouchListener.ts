import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { containsPoint, type Point } from '../../utils/graphics/geometry';
import { findPageIndex, getPageFrame, getPageTransform, type Camera } from '../../utils/viewport/camera';
import {
  applyTouchTransform,
  getDoubleTapMove,
  getReleaseMove,
  type CameraMove,
} from '../../utils/viewport/cameraGestures';
import { toPagePoint } from '../../utils/viewport/pageTransform';
import { DOUBLE_TAP_INTERVAL_MS, type TouchListener } from '../../utils/viewport/touchRecognizer';
import {
  animateCamera,
  beginUserMove,
  getCameraState,
  reportCamera,
  stopCamera,
  type SharedCamera,
} from './sharedCamera';
import type { ViewportTool, ViewportTouch } from './ViewportProps';

/** Fingers that rest for this long get sharp tiles before they lift. */
const REST_REPORT_DELAY_MS = 150;
/** A touch that stops a fling with more than this distance to go is not a tap. */
const MIN_INTERRUPTED_FLING_DP = 24;

type TimerHandle = ReturnType<typeof setTimeout> | undefined;

interface Press {
  pageIndex: number;
  isStylus: boolean;
  hasStoppedFling: boolean;
}

function clearTimer(timer: SharedValue<TimerHandle>): void {
  'worklet';
  const handle = timer.get();
  if (handle !== undefined) clearTimeout(handle);
  timer.set(undefined);
}

function isFlinging(camera: Camera, move: CameraMove): boolean {
  'worklet';
  const remainingDp = Math.hypot(move.camera.offsetX - camera.offsetX, move.camera.offsetY - camera.offsetY);
  return move.flingDurationMs !== undefined && remainingDp > MIN_INTERRUPTED_FLING_DP;
}

function describeTouch(shared: SharedCamera, { pageIndex, isStylus }: Press, screenPoint: Point): ViewportTouch {
  'worklet';
  const layout = shared.layout.get();
  const transform = getPageTransform(layout, shared.camera.get(), pageIndex);
  const pagePoint = toPagePoint(transform, screenPoint);
  const { width, height, scale } = getPageFrame(layout, pageIndex);
  const isOnPage = containsPoint({ x: 0, y: 0, width: width / scale, height: height / scale }, pagePoint);
  return { pageIndex, pagePoint, isOnPage, screenPoint, scale: transform.scale, isStylus };
}

/** Returns the worklets that apply recognized gestures to the camera, the tool and `onTap`. */
export function useTouchListener(
  shared: SharedCamera,
  tool: ViewportTool | undefined,
  onTap: (touch: ViewportTouch) => void,
): TouchListener {
  const press = useSharedValue<Press>({ pageIndex: 0, isStylus: false, hasStoppedFling: false });
  const transformStartCamera = useSharedValue<Camera | undefined>(undefined);
  const tapTimer = useSharedValue<TimerHandle>(undefined);
  const restTimer = useSharedValue<TimerHandle>(undefined);

  return useMemo<TouchListener>(
    () => ({
      onPress: (point, isStylus) => {
        'worklet';
        const camera = stopCamera(shared);
        const pageIndex = findPageIndex(shared.layout.get(), camera, point);
        press.set({ pageIndex, isStylus, hasStoppedFling: isFlinging(camera, shared.lastMove.get()) });
        return tool?.onTouchDown(describeTouch(shared, press.get(), point)) ?? false;
      },
      onToolMove: point => {
        'worklet';
        tool?.onTouchMove(describeTouch(shared, press.get(), point));
      },
      onToolUp: (point, isTap) => {
        'worklet';
        tool?.onTouchUp(describeTouch(shared, press.get(), point), isTap);
      },
      onToolCancel: () => {
        'worklet';
        tool?.onTouchCancel();
      },
      onTransformStart: () => {
        'worklet';
        transformStartCamera.set(stopCamera(shared));
        beginUserMove(shared);
      },
      onTransform: transform => {
        'worklet';
        const startState = getCameraState(shared, transformStartCamera.get() ?? shared.camera.get());
        const camera = applyTouchTransform(startState, transform);
        shared.camera.set(camera);
        clearTimer(restTimer);
        restTimer.set(setTimeout(() => reportCamera(shared, camera, false), REST_REPORT_DELAY_MS));
      },
      onRelease: release => {
        'worklet';
        clearTimer(restTimer);
        // A touch that moved nothing ends a fling, but only pauses a page turn or a zoom animation.
        const lastMove = shared.lastMove.get();
        const isResumed = transformStartCamera.get() === undefined && lastMove.flingDurationMs === undefined;
        const move = isResumed ? lastMove : getReleaseMove(getCameraState(shared, shared.camera.get()), release);
        transformStartCamera.set(undefined);
        if (shared.layout.get().mode === 'paged') shared.pinnedPageIndex.set(move.pageIndex);
        animateCamera(shared, move);
      },
      onTap: point => {
        'worklet';
        if (press.get().hasStoppedFling) return;
        const touch = describeTouch(shared, press.get(), point);
        tapTimer.set(setTimeout(() => scheduleOnRN(onTap, touch), DOUBLE_TAP_INTERVAL_MS));
      },
      onSecondPress: () => {
        'worklet';
        clearTimer(tapTimer);
      },
      onDoubleTap: point => {
        'worklet';
        beginUserMove(shared);
        animateCamera(shared, getDoubleTapMove(getCameraState(shared, shared.camera.get()), point));
      },
    }),
    [shared, tool, onTap, press, transformStartCamera, tapTimer, restTimer],
  );
}
