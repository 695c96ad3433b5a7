import {
  createSolidPaint,
  type GlyphRunItem,
  type ImageItem,
  type Paint,
  type PathItem,
  type Stroke,
} from '../../../src/utils/graphics/displayList';
import { createScale } from '../../../src/utils/graphics/matrix';
import { createRectPath } from '../../../src/utils/graphics/path';
import { decodeBitmap } from '../../../src/utils/images/decodeBitmap';
import { layoutTextLine } from '../../../src/utils/text/layoutPlainText';
import { testFontLibrary } from '../fontLibrary';
import { BLUE, RED } from './bitmaps';
import { createTestContext, listLeafItems } from './rasterize';

function toPaint(paint: Paint | number) {
  return typeof paint === 'number' ? createSolidPaint(paint) : paint;
}

export function buildRectItem(fill: Paint | number, [x, y, width, height] = [0, 0, 100, 100]): PathItem {
  return { type: 'path', path: createRectPath({ x, y, width, height }), fill: toPaint(fill) };
}

/** The outline of the square from (20, 20) to (80, 80), 20 points wide. */
export function buildOutlineItem(paint: Paint | number, stroke: Partial<Stroke> = {}): PathItem {
  const { path } = buildRectItem(paint, [20, 20, 60, 60]);
  return { type: 'path', path, stroke: { paint: toPaint(paint), width: 20, cap: 'butt', join: 'miter', ...stroke } };
}

/** Runs from red at the origin to blue at a distance of 100 points. */
export function buildGradient(type: 'linearGradient' | 'radialGradient', endOpacity: number = 1) {
  const stops = [
    { offset: 0.1, color: RED, opacity: 1 },
    { offset: 0.9, color: BLUE, opacity: endOpacity },
  ];
  return { type, stops, transform: createScale(100, 100) };
}

/** Red squares of 10 points, 20 points apart. */
export function buildPattern(): Paint {
  return {
    type: 'pattern',
    tile: { width: 10, height: 10, items: [buildRectItem(RED, [0, 0, 5, 5])] },
    transform: createScale(2, 2),
  };
}

export async function buildImageItem(fileBytes: Uint8Array): Promise<ImageItem> {
  const image = await decodeBitmap(fileBytes, createTestContext());
  return { type: 'image', image, transform: createScale(100, 100), opacity: 1 };
}

/** Sets `text` in Arial at 100 points, on the baseline y = 90. */
export async function buildGlyphRuns(text: string): Promise<GlyphRunItem[]> {
  const { items } = await layoutTextLine(testFontLibrary, text, { family: 'Arial', fontSize: 100, color: RED });
  return listLeafItems(items).map((run: GlyphRunItem) => ({
    ...run,
    glyphs: run.glyphs.map(glyph => ({ ...glyph, y: 90 + glyph.y - run.glyphs[0].y })),
  }));
}
