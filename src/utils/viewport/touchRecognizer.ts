// Turns raw touches into taps, pans, pinches and tool strokes. Each handler returns the next state.
import { getDistance, type Point } from '../graphics/geometry';
import { appendSample, getVelocity, type MotionSample } from './velocity';

const TAP_SLOP_DP = 8;
const MAX_TAP_DURATION_MS = 500;
const DOUBLE_TAP_SLOP_DP = 40;
export const DOUBLE_TAP_INTERVAL_MS = 250;
/** Dragging the second touch of a double tap down by this distance doubles the zoom. */
const DRAG_ZOOM_DOUBLING_DP = 100;
/** Two fingers whose distance changed by less than this factor were scrolling, and may fling. */
const MAX_SCROLL_SCALE_FACTOR = 1.2;
/** The fingers of a pinch lift one after the other, and the last one must not fling. */
const FLING_DELAY_AFTER_PINCH_MS = 200;

export interface TouchPoint extends Point {
  id: number;
}

export interface TouchInput {
  changedTouches: TouchPoint[];
  isStylus: boolean;
  timeMs: number;
}

/** A scaling around `origin`, followed by `translation`, since the last `onTransformStart`. */
export interface TouchTransform {
  origin: Point;
  translation: Point;
  scaleFactor: number;
  isPinch: boolean;
}

export interface TouchRelease {
  /** The center of the last pinch, or the first touch. */
  focalPoint: Point;
  /** In dp per millisecond. */
  velocity: Point;
}

export interface TouchListener {
  /** The first touch went down. Returns true when a tool claims it. */
  onPress(point: Point, isStylus: boolean): boolean;
  onToolMove(point: Point): void;
  onToolUp(point: Point, isTap: boolean): void;
  onToolCancel(): void;
  /** Also called whenever the number of fingers changes. */
  onTransformStart(): void;
  onTransform(transform: TouchTransform): void;
  /** The last touch ended. Every `onPress` is followed by one, before any tap is reported. */
  onRelease(release: TouchRelease): void;
  /** This can still turn out to be the first half of a double tap, which `onSecondPress` reports. */
  onTap(point: Point): void;
  onSecondPress(): void;
  onDoubleTap(point: Point): void;
}

export interface TouchState {
  phase: 'idle' | 'press' | 'secondPress' | 'tool' | 'transform' | 'dragZoom';
  touches: TouchPoint[];
  /** Where `touches` were when their number last changed. */
  startTouches: TouchPoint[];
  startTimeMs: number;
  isStylus: boolean;
  hasMoved: boolean;
  focalPoint: Point;
  samples: MotionSample[];
  lastPinchTimeMs: number;
  lastTap?: { point: Point; timeMs: number };
}

export const IDLE_TOUCH_STATE: TouchState = {
  phase: 'idle',
  touches: [],
  startTouches: [],
  startTimeMs: 0,
  isStylus: false,
  hasMoved: false,
  focalPoint: { x: 0, y: 0 },
  samples: [],
  lastPinchTimeMs: -Infinity,
};

/** Touches after the second are tracked, but move nothing. */
function getCenter(touches: TouchPoint[]): Point {
  'worklet';
  const first = touches[0];
  const second = touches[1] ?? first;
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getTranslation(fromTouches: TouchPoint[], toTouches: TouchPoint[]): Point {
  'worklet';
  const from = getCenter(fromTouches);
  const to = getCenter(toTouches);
  return { x: to.x - from.x, y: to.y - from.y };
}

function getSpan(touches: TouchPoint[]): number {
  'worklet';
  return touches.length > 1 ? Math.max(1, getDistance(touches[0], touches[1])) : 1;
}

function getTransform({ phase, touches, startTouches }: TouchState): TouchTransform {
  'worklet';
  const origin = getCenter(startTouches);
  const translation = getTranslation(startTouches, touches);
  if (phase === 'dragZoom') {
    const scaleFactor = 2 ** (translation.y / DRAG_ZOOM_DOUBLING_DP);
    return { origin, translation: { x: 0, y: 0 }, scaleFactor, isPinch: true };
  }
  return { origin, translation, scaleFactor: getSpan(touches) / getSpan(startTouches), isPinch: touches.length > 1 };
}

function handleFirstTouch(state: TouchState, input: TouchInput, listener: TouchListener): TouchState {
  'worklet';
  const { changedTouches: touches, isStylus, timeMs } = input;
  const point = getCenter(touches);
  const pressState = {
    ...IDLE_TOUCH_STATE,
    touches,
    startTouches: touches,
    startTimeMs: timeMs,
    isStylus,
    focalPoint: point,
  };
  if (listener.onPress(point, isStylus)) return { ...pressState, phase: 'tool' };

  const { lastTap } = state;
  const isSecondPress =
    lastTap !== undefined &&
    timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    getDistance(lastTap.point, point) < DOUBLE_TAP_SLOP_DP;
  if (isSecondPress) listener.onSecondPress();
  return { ...pressState, phase: isSecondPress ? 'secondPress' : 'press' };
}

export function handleTouchesDown(state: TouchState, input: TouchInput, listener: TouchListener): TouchState {
  'worklet';
  // What touches the screen while a stylus draws is the hand that holds it.
  if (state.phase === 'tool' && state.isStylus) return state;
  const touches = state.touches.concat(input.changedTouches);
  if (touches.length === 1) return handleFirstTouch(state, input, listener);

  if (state.phase === 'tool') listener.onToolCancel();
  listener.onTransformStart();
  return { ...state, phase: 'transform', touches, startTouches: touches, focalPoint: getCenter(touches) };
}

function continueTransform(state: TouchState, sample: MotionSample, listener: TouchListener): TouchState {
  'worklet';
  const transform = getTransform(state);
  listener.onTransform(transform);
  const { origin, translation, scaleFactor, isPinch } = transform;
  const hasZoomed = Math.max(scaleFactor, 1 / scaleFactor) > MAX_SCROLL_SCALE_FACTOR;
  return {
    ...state,
    samples: appendSample(state.samples, sample),
    focalPoint: isPinch ? { x: origin.x + translation.x, y: origin.y + translation.y } : state.focalPoint,
    lastPinchTimeMs: hasZoomed || state.phase === 'dragZoom' ? sample.timeMs : state.lastPinchTimeMs,
  };
}

export function handleTouchesMove(state: TouchState, input: TouchInput, listener: TouchListener): TouchState {
  'worklet';
  const touches = state.touches.map(touch => input.changedTouches.find(({ id }) => id === touch.id) ?? touch);
  if (touches.every((touch, index) => getDistance(touch, state.touches[index]) === 0)) return state;
  const hasMoved = state.hasMoved || getDistance(touches[0], state.startTouches[0]) > TAP_SLOP_DP;
  const nextState = { ...state, touches, hasMoved };

  if (state.phase === 'tool') {
    listener.onToolMove(getCenter(touches));
    return nextState;
  }
  if (state.phase === 'press' || state.phase === 'secondPress') {
    if (!hasMoved) return nextState;
    nextState.phase = state.phase === 'press' ? 'transform' : 'dragZoom';
    listener.onTransformStart();
  }
  return continueTransform(nextState, { ...getTranslation(state.touches, touches), timeMs: input.timeMs }, listener);
}

function handleLastTouchUp(state: TouchState, timeMs: number, listener: TouchListener): TouchState {
  'worklet';
  const point = getCenter(state.touches);
  if (state.phase === 'tool') listener.onToolUp(point, !state.hasMoved);

  const canFling = timeMs - state.lastPinchTimeMs > FLING_DELAY_AFTER_PINCH_MS;
  listener.onRelease({ focalPoint: state.focalPoint, velocity: getVelocity(canFling ? state.samples : [], timeMs) });

  if (timeMs - state.startTimeMs > MAX_TAP_DURATION_MS) return IDLE_TOUCH_STATE;
  if (state.phase === 'secondPress') listener.onDoubleTap(point);
  if (state.phase !== 'press') return IDLE_TOUCH_STATE;
  listener.onTap(point);
  return { ...IDLE_TOUCH_STATE, lastTap: { point, timeMs } };
}

export function handleTouchesUp(state: TouchState, input: TouchInput, listener: TouchListener): TouchState {
  'worklet';
  const touches = state.touches.filter(touch => !input.changedTouches.some(({ id }) => id === touch.id));
  if (touches.length === state.touches.length) return state;
  if (touches.length === 0) return handleLastTouchUp(state, input.timeMs, listener);
  listener.onTransformStart();
  return { ...state, touches, startTouches: touches };
}

/** The system took the touches, for a back swipe or an incoming call. */
export function handleTouchesCancel(state: TouchState, listener: TouchListener): TouchState {
  'worklet';
  if (state.phase === 'idle') return state;
  if (state.phase === 'tool') listener.onToolCancel();
  listener.onRelease({ focalPoint: state.focalPoint, velocity: { x: 0, y: 0 } });
  return IDLE_TOUCH_STATE;
}
