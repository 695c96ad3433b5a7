import type { PageTransform } from '../../../utils/viewport/pageTransform';
import type { ViewportTouch } from '../../viewport/ViewportProps';

/** A touch that does not draw scrolls instead. */
export function canStartDrawing(touch: ViewportTouch, isStylusOnly: boolean): boolean {
  'worklet';
  return touch.isOnPage && (touch.isStylus || !isStylusOnly);
}

/** Returns where the touched page is on screen. It stays there for as long as a tool holds the touch. */
export function getTouchedPageTransform({ screenPoint, pagePoint, scale }: ViewportTouch): PageTransform {
  'worklet';
  return { x: screenPoint.x - pagePoint.x * scale, y: screenPoint.y - pagePoint.y * scale, scale };
}
