import { getPaintedBounds } from '../../graphics/displayBounds';
import type { DisplayItem } from '../../graphics/displayList';
import { containsPoint, intersectRects, type Rect } from '../../graphics/geometry';

/** A few shapes beside the page are leftovers, which Visio does not print either. */
const MIN_OFF_PAGE_SHARE = 0.2;

/** True if so many shapes lie outside `pageRect` that the page shows only a part of the drawing. */
export function hasOffPageContent(shapeGroups: readonly DisplayItem[], pageRect: Rect): boolean {
  const leafGroups = shapeGroups.flatMap(listLeafShapeGroups);
  const offPageCount = leafGroups.filter(
    group => !startsInRect(group, pageRect) && isOutsideRect(group, pageRect),
  ).length;
  return offPageCount > 0 && offPageCount >= MIN_OFF_PAGE_SHARE * leafGroups.length;
}

function listLeafShapeGroups(item: DisplayItem): DisplayItem[] {
  if (item.type !== 'group' || item.shapeId === undefined) return [];
  const memberGroups = item.items.flatMap(listLeafShapeGroups);
  return memberGroups.length > 0 ? memberGroups : [item];
}

/** Decides for most shapes without computing their bounds. */
function startsInRect(item: DisplayItem | undefined, rect: Rect): boolean {
  if (item?.type === 'group') return !item.transform && startsInRect(item.items[0], rect);
  const firstSegment = item?.type === 'path' ? item.path[0] : undefined;
  return firstSegment?.type === 'move' && containsPoint(rect, firstSegment);
}

function isOutsideRect(item: DisplayItem, rect: Rect): boolean {
  const bounds = getPaintedBounds([item]);
  return bounds !== undefined && !intersectRects(bounds, rect);
}
