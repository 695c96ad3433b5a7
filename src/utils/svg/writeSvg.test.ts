import sharp from 'sharp';
import { BLUE, buildBlockDib, packDib, RED } from '../../../test/builders/pictures/bitmaps';
import {
  buildGlyphRuns,
  buildGradient,
  buildImageItem,
  buildOutlineItem,
  buildPattern,
  buildRectItem,
} from '../../../test/builders/pictures/displayItems';
import { createTestContext, rasterizeItems, writeTestSvg } from '../../../test/builders/pictures/rasterize';
import { createTranslation } from '../graphics/matrix';
import { AbortError } from '../tasks/abort';
import { TimeSlicer } from '../tasks/TimeSlicer';
import { writeSvg } from './writeSvg';

it('declares the size of the display list as its view box', async () => {
  const svg = await writeSvg({ width: 792, height: 612, items: [] }, createTestContext());

  expect(svg).toContain('viewBox="0 0 792 612"');
});

it('embeds the photos of a page with many at a lower resolution, and at their original size', async () => {
  const photo = sharp({ create: { width: 4000, height: 4000, channels: 3, background: 'gray' } });
  const bytes = new Uint8Array(await photo.jpeg().toBuffer());
  const items = await Promise.all(Array.from({ length: 4 }, () => buildImageItem(bytes)));

  const [, width, base64] = /<image [^>]*width="(\d+)"[^>]*base64,([^"]*)/.exec(await writeTestSvg(items));

  const { width: embeddedWidth } = await sharp(Buffer.from(base64, 'base64')).metadata();
  expect({ width, embeddedWidth }).toEqual({ width: '4000', embeddedWidth: 3535 });
});

it('leaves the inside of an outline clear', async () => {
  const getColor = await rasterizeItems([buildOutlineItem(RED)]);

  expect([getColor(12, 12), getColor(50, 50)]).toEqual(['#ff0000', 'none']);
});

it('applies the transform of a group to its clip', async () => {
  const clip = { path: buildRectItem(RED, [0, 0, 10, 100]).path, fillRule: 'nonzero' };

  const getColor = await rasterizeItems([
    { type: 'group', transform: createTranslation(50, 0), clip, items: [buildRectItem(RED)] },
  ]);

  expect([getColor(55, 50), getColor(65, 50)]).toEqual(['#ff0000', 'none']);
});

it('does not let the items of a translucent group show through each other', async () => {
  const getColor = await rasterizeItems([
    { type: 'group', opacity: 0.6, items: [buildRectItem(RED), buildRectItem(BLUE)] },
  ]);

  expect(getColor(50, 50)).toBe('#0000ff99');
});

it.each([
  { type: 'linearGradient', expected: ['#ff0000', '#0000ff', '#ff0000'] },
  { type: 'radialGradient', expected: ['#ff0000', '#0000ff', '#0000ff'] },
])('places a $type by its transform', async ({ type, expected }) => {
  const getColor = await rasterizeItems([buildRectItem(buildGradient(type))]);

  expect([getColor(2, 2), getColor(97, 2), getColor(2, 97)]).toEqual(expected);
});

it('repeats the tile of a pattern', async () => {
  const getColor = await rasterizeItems([buildRectItem(buildPattern())]);

  expect([getColor(45, 65), getColor(55, 65)]).toEqual(['#ff0000', 'none']);
});

it('draws the top row of an image at the top', async () => {
  const getColor = await rasterizeItems([await buildImageItem(packDib(buildBlockDib([[RED], [BLUE]])))]);

  expect([getColor(50, 25), getColor(50, 75)]).toEqual(['#ff0000', '#0000ff']);
});

it('embeds an image once for all the items that use it', async () => {
  const item = await buildImageItem(packDib(buildBlockDib([[RED]])));

  expect((await writeTestSvg([item, { ...item }])).match(/data:image/g)).toHaveLength(1);
});

it('stores shared items once', async () => {
  const group = { type: 'group', items: [buildRectItem(RED)], hasSharedItems: true };

  expect((await writeTestSvg([group, { ...group }])).match(/<(path|use)/g)).toEqual(['<path', '<use', '<use']);
});

it('draws each glyph upright at its position', async () => {
  const getColor = await rasterizeItems(await buildGlyphRuns('LL'));

  expect([getColor(40, 86), getColor(95, 86), getColor(40, 25)]).toEqual(['#ff0000', '#ff0000', 'none']);
});

it('stores the outline of a repeated glyph once', async () => {
  expect((await writeTestSvg(await buildGlyphRuns('L L L'))).match(/<path/g)).toHaveLength(1);
});

it('contains none of the characters of the text', async () => {
  expect(await writeTestSvg(await buildGlyphRuns('<script>'))).not.toContain('script');
});

it('rejects a coordinate that is not a number', async () => {
  await expect(writeTestSvg([buildRectItem(RED, [0, 0, NaN, 1])])).rejects.toThrow(RangeError);
});

it('stops when the signal is aborted', async () => {
  const timeSlicer = new TimeSlicer(async () => {}, AbortSignal.abort());

  await expect(writeSvg({ width: 1, height: 1, items: [buildRectItem(RED)] }, { timeSlicer })).rejects.toThrow(
    AbortError,
  );
});
