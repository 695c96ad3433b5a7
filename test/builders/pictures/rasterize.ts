// Draws display lists with sharp's SVG renderer, so that a test can state the color that a point ends up with.
import sharp from 'sharp';
import { nodeImageProcessor } from '../../../scripts/engine/nodeImageProcessor';
import { nodeStreamCompressor } from '../../../scripts/engine/nodeStreamCompressor';
import type { DisplayItem } from '../../../src/utils/graphics/displayList';
import type { RenderWarning } from '../../../src/utils/graphics/RenderWarning';
import { playMetafile } from '../../../src/utils/metafile/playMetafile';
import { writeSvg } from '../../../src/utils/svg/writeSvg';
import { PictureInterner } from '../../../src/utils/visio/render/pictures/PictureInterner';
import { testFontLibrary } from '../fontLibrary';
import { testTimeSlicer } from '../testTimeSlicer';

export const TEST_SIZE = { width: 100, height: 100 };

export function createTestContext() {
  const warnings: RenderWarning[] = [];
  return {
    fontLibrary: testFontLibrary,
    imageProcessor: nodeImageProcessor,
    streamCompressor: nodeStreamCompressor,
    pictureInterner: new PictureInterner(),
    timeSlicer: testTimeSlicer,
    warnings,
    addWarning: (warning: RenderWarning) => warnings.push(warning),
  };
}

export function writeTestSvg(items: DisplayItem[]) {
  return writeSvg({ ...TEST_SIZE, items }, createTestContext());
}

/** Returns a function that gives a pixel as `#rrggbb` if it is opaque, `none` if it is clear, and else `#rrggbbaa`. */
export async function rasterizeItems(items: DisplayItem[]) {
  const pixels = await sharp(Buffer.from(await writeTestSvg(items)))
    .raw()
    .toBuffer();
  return (x: number, y: number) => {
    const offset = 4 * (y * TEST_SIZE.width + x);
    const alpha = pixels[offset + 3];
    return alpha === 0 ? 'none' : `#${pixels.toString('hex', offset, offset + (alpha === 255 ? 3 : 4))}`;
  };
}

export function listLeafItems(items: DisplayItem[]): DisplayItem[] {
  return items.flatMap(item => (item.type === 'group' ? listLeafItems(item.items) : item));
}

export async function drawMetafile(bytes: Uint8Array) {
  const context = createTestContext();
  const { items } = await playMetafile(bytes, TEST_SIZE, context);
  return { items, leafItems: listLeafItems(items), warnings: context.warnings, getColor: await rasterizeItems(items) };
}
