// Drives the visible viewport in Jest by calling its gesture's touch callbacks, as gesture-handler does on a device.
import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { runOnUIAsync } from 'react-native-worklets';
import type { SharedCamera } from '../../src/screens/viewport/sharedCamera';
import { ViewportGestureDetector } from '../../src/screens/viewport/ViewportGestureDetector';
import type { Point } from '../../src/utils/graphics/geometry';
import { getPageTransform } from '../../src/utils/viewport/camera';
import { toScreenPoint } from '../../src/utils/viewport/pageTransform';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/utils/viewport/touchRecognizer';

const PINCH_START_RADIUS_DP = 40;

interface TouchOptions {
  pageIndex?: number;
  isStylus?: boolean;
}

type TouchCallback = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled';

function getSharedCamera(): SharedCamera {
  return screen.getByTestId('viewport').findByType(ViewportGestureDetector).props.sharedCamera;
}

/** Resolves after the work that is scheduled for the next frame, and then the worklets that are queued, have run. */
async function flushUiQueue() {
  await new Promise(requestAnimationFrame);
  await runOnUIAsync(() => {
    'worklet';
  });
}

/** Waits until the viewport is on screen and has finished moving, and returns where the page then is. */
export async function waitForPageTransform(pageIndex = 0) {
  await screen.findByTestId('viewport');
  await flushUiQueue();
  const { layout, camera, lastMove } = getSharedCamera();
  await waitFor(() => expect(camera.get()).toEqual(lastMove.get().camera));
  return getPageTransform(layout.get(), camera.get(), pageIndex);
}

/** Sends one raw event. `touchesById` holds the changed touches, in screen coordinates. */
export function sendTouches(callback: TouchCallback, touchesById: Record<number, Point>, isStylus = false) {
  const { handlers } = screen.getByTestId('viewport').findAllByType(GestureDetector)[0].props.gesture;
  const changedTouches = Object.entries(touchesById).map(([id, point]) => ({ id: Number(id), ...point }));
  const pointerType = isStylus ? PointerType.STYLUS : PointerType.TOUCH;
  return act(async () => handlers[callback]({ changedTouches, pointerType }));
}

/** Keeps a slow test machine from turning a tap into a long press, and a fast one from turning a drag into a fling. */
async function withFrozenClock(sendGesture: () => Promise<void>) {
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await sendGesture().finally(() => dateSpy.mockRestore());
}

/** Each keyframe lists the screen point of every finger. */
async function moveFingers(keyframes: Point[][], isStylus?: boolean) {
  await sendTouches('onTouchesDown', keyframes[0], isStylus);
  for (const fingers of keyframes.slice(1)) await sendTouches('onTouchesMove', fingers, isStylus);
  await sendTouches('onTouchesUp', keyframes[keyframes.length - 1], isStylus);
}

/** Moves one finger through `pagePoints`, which are in the page's points as it lies when the finger goes down. */
export async function dragOnPage(pagePoints: Point[], { pageIndex, isStylus }: TouchOptions = {}) {
  const transform = await waitForPageTransform(pageIndex);
  const keyframes = pagePoints.map(point => [toScreenPoint(transform, point)]);
  await withFrozenClock(() => moveFingers(keyframes, isStylus));
  await flushUiQueue();
}

/** Taps once, and waits until the tap can no longer become a double tap. */
export async function tapOnPage(pagePoint: Point, options?: TouchOptions) {
  await dragOnPage([pagePoint], options);
  // Timers of equal duration fire in order, so the viewport's own has fired when this one does.
  await sleep(DOUBLE_TAP_INTERVAL_MS);
}

export async function doubleTapOnPage(pagePoint: Point, { pageIndex }: TouchOptions = {}) {
  const screenPoint = toScreenPoint(await waitForPageTransform(pageIndex), pagePoint);
  await withFrozenClock(async () => {
    await moveFingers([[screenPoint]]);
    await moveFingers([[screenPoint]]);
  });
  await waitForPageTransform();
}

export async function pinchOnPage(pagePoint: Point, scaleFactor: number, { pageIndex }: TouchOptions = {}) {
  const { x, y } = toScreenPoint(await waitForPageTransform(pageIndex), pagePoint);
  const getFingers = (radius: number) => [-radius, radius].map(offset => ({ x: x + offset, y }));
  await withFrozenClock(() => moveFingers([1, scaleFactor].map(factor => getFingers(PINCH_START_RADIUS_DP * factor))));
  await waitForPageTransform();
}

/** Swipes a fitted page of a paged viewport. */
export async function swipeToPage(direction: 'next' | 'previous') {
  await waitForPageTransform();
  const { width, height } = getSharedCamera().layout.get().size;
  const widthFractions = direction === 'next' ? [0.8, 0.2] : [0.2, 0.8];
  await withFrozenClock(() => moveFingers(widthFractions.map(fraction => [{ x: width * fraction, y: height / 2 }])));
  await waitForPageTransform();
}
