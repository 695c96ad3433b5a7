import { BLACK, WHITE } from '../graphics/color';
import type { DisplayItem, GroupItem } from '../graphics/displayList';
import { applyMask, applyTransparentColor, unpremultiplyAlpha } from '../images/alphaChannel';
import { convertDib, encodePixels } from '../images/decodeBitmap';
import { decodeDib } from '../images/decodeDib';
import { ALPHA_32_BIT_MASKS } from '../images/dib';
import type { RgbaPixels } from '../images/pixelOperations';
import type { Clip } from './clip';
import { containDamage, type BitmapOperation, type ItemOperation, type Playback } from './Playback';
import { resolveMasks } from './resolveMasks';

/** The source color that leaves the destination unchanged. */
const NEUTRAL_COLORS = { copy: undefined, and: WHITE, or: BLACK, xor: BLACK };

/** Returns undefined for a bitmap that is drawn opaque. */
function decodeTransparentPixels(
  operation: BitmapOperation,
  mask: BitmapOperation | undefined,
): RgbaPixels | undefined {
  const { dib, mixMode, hasPremultipliedAlpha, transparentColor = NEUTRAL_COLORS[mixMode] } = operation;
  if (mask) return applyMask(decodeDib(dib), decodeDib(mask.dib), mask.mixMode === 'or' ? 'white' : 'black');
  if (hasPremultipliedAlpha) return unpremultiplyAlpha(decodeDib({ ...dib, channelMasks: ALPHA_32_BIT_MASKS }));
  return transparentColor === undefined ? undefined : applyTransparentColor(decodeDib(dib), transparentColor);
}

function createBlendedItem({ item, mixMode, opacity = 1 }: ItemOperation): DisplayItem {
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
  const { imageProcessor, timeSlicer } = playback.context;
  const tree = new ClipTree();
  for (const operation of resolveMasks(playback.operations)) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    if (operation.type === 'item') {
      tree.addItem(createBlendedItem(operation), operation.clip);
      continue;
    }
    try {
      const { transform, opacity = 1, mask, clip } = operation;
      const pixels = decodeTransparentPixels(operation, mask);
      const image = await (pixels ? encodePixels(pixels, imageProcessor) : convertDib(operation.dib, imageProcessor));
      tree.addItem({ type: 'image', image, transform, opacity }, clip);
    } catch (error) {
      containDamage(playback, error);
    }
  }
  return tree.items;
}
