import type { DisplayList } from '../../../graphics/displayList';
import { createScale } from '../../../graphics/matrix';
import type { RenderWarning } from '../../../graphics/RenderWarning';
import { decodeBitmap } from '../../../images/decodeBitmap';
import type { RenderContext } from '../RenderContext';

export interface Picture {
  displayList: DisplayList;
  warnings: RenderWarning[];
}

export async function decodePicture(bytes: Uint8Array, context: RenderContext): Promise<Picture> {
  const image = await decodeBitmap(bytes, context.imageProcessor);
  const { width, height } = image;
  const item = { type: 'image' as const, image, transform: createScale(width, height), opacity: 1 };
  return { displayList: { width, height, items: [item] }, warnings: [] };
}
