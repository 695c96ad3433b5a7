import { randomBytes } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import sharp, { type Color, type Sharp } from 'sharp';
import { ALPHA_32_BIT_MASKS, readDib } from '../../src/utils/images/dib';
import type { TranscodeOptions } from '../../src/utils/images/ImageProcessor';
import { writeBmpFile } from '../../src/utils/images/writeBmpFile';
import {
  BLUE,
  BLUE_SVG,
  buildBmp,
  buildColorDib,
  buildDib,
  decodeColors,
  packDib,
  RED,
} from '../builders/pictures/bitmaps';
import { rasterizer } from '../support/rasterizer/browserRasterizer';
import { decodeImage } from '../support/rasterizer/decodeImage';

const TRANSLUCENT_RED = { r: 255, g: 0, b: 0, alpha: 0.2 };

function createImage(width: number, height: number, background: Color = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function processImage(
  methodName: 'transcodeImage' | 'extractSamples',
  image: Sharp | Uint8Array,
  options?: Partial<TranscodeOptions>,
) {
  const bytes = new Uint8Array('toBuffer' in image ? await image.toBuffer() : image);
  return rasterizer.callService('imageProcessor', methodName, bytes, { maxLongSidePx: 2048, ...options });
}

it('downscales a large photo and keeps it a JPEG', async () => {
  const result = await processImage('transcodeImage', createImage(4000, 3000).jpeg());

  expect(result).toMatchObject({ mimeType: 'image/jpeg', width: 2048, height: 1536 });
  expect(await sharp(result.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1536 });
});

it('applies the EXIF orientation', async () => {
  const leftHalf = { input: await createImage(32, 32, 'black').png().toBuffer(), left: 0, top: 0 };
  // Orientation 6 turns the left edge into the top edge.
  const photo = createImage(64, 32, 'white').composite([leftHalf]).withMetadata({ orientation: 6 }).jpeg();

  const image = await decodeImage((await processImage('transcodeImage', photo)).bytes);

  expect(image.findColorBounds([0, 0, 0, 255])).toEqual({ x: 0, y: 0, width: 32, height: 32 });
  expect(image).toMatchObject({ width: 32, height: 64 });
});

it('removes metadata', async () => {
  const photo = createImage(8, 8).withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });

  const result = await processImage('transcodeImage', photo.jpeg());

  expect((await sharp(result.bytes).metadata()).exif).toBeUndefined();
});

it('turns a small WebP into a PNG of the same size', async () => {
  const result = await processImage('transcodeImage', createImage(30, 20).webp());

  expect(await sharp(result.bytes).metadata()).toMatchObject({ format: 'png', width: 30, height: 20 });
});

it('converts to grayscale and keeps transparency', async () => {
  const result = await processImage('transcodeImage', createImage(1, 1, TRANSLUCENT_RED).png(), { isGrayscale: true });

  const gray = expect.closeTo(76, -1);
  expect((await decodeImage(result.bytes)).getPixel(0, 0)).toEqual([gray, gray, gray, 51]);
});

it('applies a tone curve', async () => {
  const toneCurve = Array.from({ length: 256 }, (_, value) => 255 - value);

  const result = await processImage('transcodeImage', createImage(1, 1).png(), { toneCurve });

  expect((await decodeImage(result.bytes)).getPixel(0, 0)).toEqual([0, 255, 255, 255]);
});

it('extracts color and alpha samples', async () => {
  const { colorBytes, alphaBytes } = await processImage('extractSamples', createImage(2, 1, TRANSLUCENT_RED).png());

  expect([...inflateSync(colorBytes)]).toEqual([255, 0, 0, 255, 0, 0]);
  expect([...inflateSync(alphaBytes)]).toEqual([51, 51]);
});

it('moves an image of several chunks across the bridge in both directions', async () => {
  const samples = randomBytes(3 * 600 * 600);

  const result = await processImage(
    'transcodeImage',
    sharp(samples, { raw: { width: 600, height: 600, channels: 3 } }).png(),
  );

  expect((await sharp(result.bytes).raw().toBuffer()).equals(samples)).toBe(true);
});

it.each(['lzw', 'deflate'] as const)('decodes a TIFF with %s compression', async compression => {
  const result = await processImage('transcodeImage', createImage(1, 1).tiff({ compression }));

  expect(await decodeColors(result.bytes)).toEqual(['#ff0000ff']);
});

it.each([
  ['a palette', { bitsPerPixel: 1, colorTable: [BLUE, RED], rows: [[0x80]] }],
  ['runs', { bitsPerPixel: 8, compression: 1, colorTable: [RED], rows: [[1, 0, 0, 1]] }],
  ['16 bits', { bitsPerPixel: 16, rows: [[0x00, 0x7c]] }],
  ['24 bits', { bitsPerPixel: 24, rows: [[0, 0, 255]] }],
  ['32 bits', { bitsPerPixel: 32, rows: [[0, 0, 255, 7]] }],
])("decodes the engine's BMP file with %s", async (_, options) => {
  const result = await processImage(
    'transcodeImage',
    writeBmpFile(readDib(packDib(buildDib({ width: 1, ...options })))),
  );

  expect(await decodeColors(result.bytes)).toEqual(['#ff0000ff']);
});

it.each([
  [false, 255],
  [true, 51],
])('decodes the alpha channel of a BMP file with hasPremultipliedAlpha %s', async (hasPremultipliedAlpha, red) => {
  const dib = readDib(packDib(buildDib({ width: 4, bitsPerPixel: 32, rows: [Array(4).fill([0, 0, red, 51]).flat()] })));
  const bytes = writeBmpFile({ ...dib, channelMasks: ALPHA_32_BIT_MASKS });

  const result = await processImage('transcodeImage', bytes, { transparency: { hasPremultipliedAlpha } });

  expect(await decodeColors(result.bytes)).toEqual(Array(4).fill('#ff000033'));
});

it.each([
  ['a transparent color', { transparency: { transparentColor: BLUE } }],
  ['a mask', { maskBytes: new Uint8Array(buildBmp(buildColorDib([[0xffffff, 0]]))) }],
])('applies %s to a BMP file', async (_, options) => {
  const result = await processImage('transcodeImage', buildBmp(buildColorDib([[RED, BLUE]])), options);

  expect(await decodeColors(result.bytes)).toEqual(['#ff0000ff', '#00000000']);
});

it('decodes a BMP file whose last row has no padding', async () => {
  const result = await processImage('transcodeImage', buildBmp(buildColorDib([[RED], [BLUE]])).slice(0, -1));

  expect(await decodeColors(result.bytes)).toEqual(['#ff0000ff', '#0000ffff']);
});

it.each([
  ['a BMP file that lacks a row', buildBmp(buildColorDib([[RED], [BLUE]])).slice(0, -4)],
  ['an SVG file of size 0', Buffer.from(BLUE_SVG.replace('<svg', '<svg width="0" height="0"'))],
])('rejects %s', async (_, bytes) => {
  await expect(processImage('transcodeImage', bytes)).rejects.toMatchObject({ name: 'ImageFormatError' });
});

it('runs no script of an SVG file', async () => {
  const script = "<script>document.querySelector('path').remove()</script>";

  const result = await processImage('transcodeImage', Buffer.from(BLUE_SVG.replace('</svg>', `${script}</svg>`)));

  expect((await decodeImage(result.bytes)).getPixel(0, 0)).toEqual([0, 0, 255, 255]);
});

it('draws an SVG file at the requested size', async () => {
  const image = await decodeImage((await processImage('transcodeImage', Buffer.from(BLUE_SVG))).bytes);

  expect(image.findColorBounds([0, 0, 255, 255])).toEqual({ x: 0, y: 0, width: 2048, height: 1024 });
});

it('rejects bytes that are not an image', async () => {
  const resultPromise = rasterizer.callService('imageProcessor', 'transcodeImage', new Uint8Array(16), {
    maxLongSidePx: 2048,
  });

  await expect(resultPromise).rejects.toMatchObject({ name: 'ImageFormatError' });
});
