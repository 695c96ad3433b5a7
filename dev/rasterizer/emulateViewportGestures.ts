// Makes the viewport usable with a mouse: the wheel pans, and Ctrl + wheel or a trackpad pinch zooms.
import { clamp } from '../../src/utils/graphics/geometry';

const SURFACE_SELECTOR = '[data-testid="viewport-surface"]';
const SCROLL_FRACTION_PER_FRAME = 0.35;
const PINCH_START_SPAN_PX = 40;
const PINCH_END_DELAY_MS = 150;
const ZOOM_PER_WHEEL_PX = 0.01;
/** One notch of a mouse wheel reports 100 px or more. */
const MAX_ZOOM_DELTA_PX = 30;

let pendingScroll: { x: number; y: number } | undefined;
let pinch: { target: Element; x: number; y: number; span: number; timer?: number } | undefined;

/** In a browser, gesture-handler ignores a mouse wheel and reads a trackpad's direction reversed. */
function dispatchTrackpadScroll(surface: Element, x: number, y: number): void {
  const event = new WheelEvent('wheel', { deltaX: -x, deltaY: -y });
  // It takes a `wheelDeltaY` that is no multiple of 120 as the sign of a trackpad.
  surface.dispatchEvent(Object.defineProperty(event, 'wheelDeltaY', { value: 1 }));
}

/** Spreads the scroll over several frames, so that it ends without a velocity that would start a fling. */
function continueScroll(surface: Element): void {
  if (!pendingScroll || Math.hypot(pendingScroll.x, pendingScroll.y) < 0.1) {
    pendingScroll = undefined;
    return;
  }
  const x = pendingScroll.x * SCROLL_FRACTION_PER_FRAME;
  const y = pendingScroll.y * SCROLL_FRACTION_PER_FRAME;
  pendingScroll = { x: pendingScroll.x - x, y: pendingScroll.y - y };
  // The first event of a gesture only sets its origin.
  dispatchTrackpadScroll(surface, 0, 0);
  dispatchTrackpadScroll(surface, x, y);
  requestAnimationFrame(() => continueScroll(surface));
}

function emulateScroll(surface: Element, { deltaX, deltaY }: WheelEvent): void {
  if (!pendingScroll) requestAnimationFrame(() => continueScroll(surface));
  pendingScroll = { x: (pendingScroll?.x ?? 0) + deltaX, y: (pendingScroll?.y ?? 0) + deltaY };
}

function dispatchPinchPointers(type: 'pointerdown' | 'pointermove' | 'pointerup'): void {
  if (!pinch) return;
  for (const side of [-1, 1]) {
    const position = { clientX: pinch.x, clientY: pinch.y + (side * pinch.span) / 2 };
    pinch.target.dispatchEvent(
      new PointerEvent(type, { ...position, pointerId: 100 + side, pointerType: 'touch', bubbles: true }),
    );
  }
}

function endPinch(): void {
  dispatchPinchPointers('pointerup');
  pinch?.target.remove();
  pinch = undefined;
}

function emulatePinch(surface: Element, { clientX, clientY, deltaY }: WheelEvent): void {
  if (!pinch) {
    // Capturing a synthetic pointer throws, and gesture-handler captures none on an input element.
    const target = surface.appendChild(Object.assign(document.createElement('input'), { type: 'hidden' }));
    pinch = { target, x: clientX, y: clientY, span: PINCH_START_SPAN_PX };
    dispatchPinchPointers('pointerdown');
  }
  pinch.span *= Math.exp(-clamp(deltaY, -MAX_ZOOM_DELTA_PX, MAX_ZOOM_DELTA_PX) * ZOOM_PER_WHEEL_PX);
  dispatchPinchPointers('pointermove');
  clearTimeout(pinch.timer);
  pinch.timer = window.setTimeout(endPinch, PINCH_END_DELAY_MS);
}

export function emulateViewportGestures(): void {
  const handleWheel = (event: WheelEvent): void => {
    const surface = event.isTrusted && event.target instanceof Element && event.target.closest(SURFACE_SELECTOR);
    if (!surface) return;
    event.preventDefault();
    event.stopPropagation();
    // Browsers report a trackpad pinch as Ctrl + wheel.
    if (event.ctrlKey || event.metaKey) emulatePinch(surface, event);
    else if (!pinch) emulateScroll(surface, event);
  };
  addEventListener('wheel', handleWheel, { capture: true, passive: false });
}
