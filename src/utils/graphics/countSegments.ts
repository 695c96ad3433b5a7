import type { DisplayItem } from './displayList';

/** Counts the path segments that a writer writes for `items`. Shared items, which it stores once, count as one. */
export function countSegments(items: readonly DisplayItem[]): number {
  let segmentCount = 0;
  for (const item of items) {
    if (item.type === 'path') segmentCount += item.path.length;
    else segmentCount += item.type === 'group' && !item.hasSharedItems ? countSegments(item.items) : 1;
  }
  return segmentCount;
}
