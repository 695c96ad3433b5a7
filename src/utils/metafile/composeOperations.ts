import { BLACK, WHITE } from '../graphics/color';
import { createImageDisplayList, type DisplayItem, type GroupItem } from '../graphics/displayList';
import type { TransparentDib } from '../images/alphaChannel';
import { convertDib } from '../images/decodeBitmap';
import { ALPHA_32_BIT_MASKS } from '../images/dib';
import type { EncodedImage } from '../images/ImageProcessor';
import type { Clip } from './clip';
import { containDamage, type BitmapOperation, type ItemOperation, type Playback } from './Playback';
import { resolveMasks } from './resolveMasks';
import { simplifyPathItem } from './simplifyPath';

/** The source color that leaves the destination unchanged. */
const NEUTRAL_COLORS = { copy: undefined, and: WHITE, or: BLACK, xor: BLACK };

function getTransparentDib(operation: BitmapOperation, mask: BitmapOperation | undefined): TransparentDib {
  const { dib, mixMode, hasPremultipliedAlpha, transparentColor = NEUTRAL_COLORS[mixMode] } = operation;
  if (mask) return { ...dib, mask: mask.dib, isMaskInverted: mask.mixMode !== 'or' };
  if (hasPremultipliedAlpha) return { ...dib, channelMasks: ALPHA_32_BIT_MASKS, hasPremultipliedAlpha };
  return { ...dib, transparentColor };
}

/** Returns undefined for a damaged bitmap. */
async function encodeBitmap(playback: Playback, dib: TransparentDib): Promise<EncodedImage | undefined> {
  try {
    return await convertDib(dib, playback.context);
  } catch (error) {
    containDamage(playback, error);
    return undefined;
  }
}

function createBlendedItem({ item: drawnItem, mixMode, opacity = 1 }: ItemOperation): DisplayItem {
  const item = drawnItem.type === 'path' ? simplifyPathItem(drawnItem) : drawnItem;
  if (mixMode === 'and') return { type: 'group', items: [item], blendMode: 'multiply' };
  return opacity === 1 ? item : { type: 'group', items: [item], opacity };
}

/** Nests items in one group per clip area. Consecutive items share the groups of the areas that they have in common. */
class ClipTree {
  readonly items: DisplayItem[] = [];
  private readonly openGroups: GroupItem[] = [];

  addItem(item: DisplayItem, clip: Clip): void {
    const { openGroups } = this;
    let depth = 0;
    while (depth < openGroups.length && openGroups[depth].clip === clip[depth]) depth++;
    openGroups.length = depth;
    for (const area of clip.slice(depth)) {
      const group: GroupItem = { type: 'group', items: [], clip: area };
      this.getInnermostItems().push(group);
      openGroups.push(group);
    }
    this.getInnermostItems().push(item);
  }

  private getInnermostItems(): DisplayItem[] {
    return this.openGroups.length === 0 ? this.items : this.openGroups[this.openGroups.length - 1].items;
  }
}

/** Returns the display items for the operations that playing a metafile has collected. */
export async function composeOperations(playback: Playback): Promise<DisplayItem[]> {
  const { operations, brushTiles, context } = playback;
  const { timeSlicer } = context;
  for (const { dib, tile } of brushTiles) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const image = await encodeBitmap(playback, dib);
    if (image) tile.items = createImageDisplayList(image).items;
  }

  const tree = new ClipTree();
  for (const operation of await resolveMasks(operations, timeSlicer)) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    if (operation.type === 'item') {
      tree.addItem(createBlendedItem(operation), operation.clip);
      continue;
    }
    const { transform, opacity = 1, mask, clip } = operation;
    const image = await encodeBitmap(playback, getTransparentDib(operation, mask));
    if (image) tree.addItem({ type: 'image', image, transform, opacity }, clip);
  }
  return tree.items;
}
