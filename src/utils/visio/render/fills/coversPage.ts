import { getPaintedBounds } from '../../../graphics/displayBounds';
import type { DisplayItem } from '../../../graphics/displayList';
import { getArea, intersectRects, type Rect } from '../../../graphics/geometry';

/** A fill that stops at the print margins still counts as covering the page. */
const MIN_COVERED_SHARE = 0.8;

export function coversPage(fillItems: readonly DisplayItem[], pageRect: Rect): boolean {
  const bounds = getPaintedBounds(fillItems);
  const overlap = bounds && intersectRects(bounds, pageRect);
  return overlap !== undefined && getArea(overlap) >= MIN_COVERED_SHARE * getArea(pageRect);
}
