import type { DisplayItem, Paint } from './displayList';

/** Counts the segments and gradient stops that a writer writes. Shared items, which it stores once, count as one. */
export function countSegments(items: readonly DisplayItem[]): number {
  let segmentCount = 0;
  for (const item of items) {
    if (item.type === 'path') segmentCount += item.path.length + countStops(item.fill) + countStops(item.stroke?.paint);
    else segmentCount += item.type === 'group' && !item.hasSharedItems ? countSegments(item.items) : 1;
  }
  return segmentCount;
}

function countStops(paint: Paint | undefined): number {
  return paint && 'stops' in paint ? paint.stops.length : 0;
}
