import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { DisplayItem, GlyphRunItem, GroupItem, ImageItem, PathItem } from './displayList';

export interface DisplayItemVisitor {
  enterGroup(group: GroupItem): void;
  leaveGroup(group: GroupItem): void;
  /** Takes the place of the calls for the items of a group with `hasSharedItems`. */
  visitSharedItems(items: DisplayItem[]): void;
  visitPath(item: PathItem): void;
  visitImage(item: ImageItem): void;
  visitGlyphRun(item: GlyphRunItem): void;
}

/** Visits `items` in painting order. It keeps its own stack, because recursion would allocate a promise per group. */
export async function visitDisplayItems(
  items: DisplayItem[],
  visitor: DisplayItemVisitor,
  timeSlicer: TimeSlicer,
): Promise<void> {
  const stack: { group?: GroupItem; items: DisplayItem[]; nextIndex: number }[] = [{ items, nextIndex: 0 }];
  while (stack.length > 0) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const frame = stack[stack.length - 1];
    if (frame.nextIndex === frame.items.length) {
      stack.pop();
      if (frame.group) visitor.leaveGroup(frame.group);
      continue;
    }
    const item = frame.items[frame.nextIndex++];
    if (item.type === 'path') visitor.visitPath(item);
    else if (item.type === 'glyphRun') visitor.visitGlyphRun(item);
    else if (item.type === 'image') visitor.visitImage(item);
    else if (item.items.length > 0) {
      visitor.enterGroup(item);
      if (item.hasSharedItems) visitor.visitSharedItems(item.items);
      stack.push({ group: item, items: item.hasSharedItems ? [] : item.items, nextIndex: 0 });
    }
  }
}
