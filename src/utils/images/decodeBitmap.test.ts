import sharp from 'sharp';
import {
  BLUE,
  buildBmp,
  buildColorDib,
  buildDib,
  buildIco,
  createSolidImage,
  decodeColors,
  packDib,
  RED,
} from '../../../test/builders/pictures/bitmaps';
import { createTestContext } from '../../../test/builders/pictures/rasterize';
import { LimitExceededError } from '../limits';
import { decodeBitmap } from './decodeBitmap';
import { ImageFormatError } from './ImageFormatError';

const RED_AND_BLUE = ['#ff0000ff', '#0000ffff'];
const colorTable = [RED, BLUE];

function decodeImage(bytes) {
  return decodeBitmap(bytes, createTestContext());
}

async function getColors(bytes) {
  return decodeColors((await decodeImage(bytes)).bytes);
}

it('does not decode a PNG', async () => {
  const bytes = await createSolidImage('red').png().toBuffer();

  expect(await decodeImage(bytes)).toEqual({ mimeType: 'image/png', bytes, width: 4, height: 2 });
});

it('removes the orientation from a JPEG, so that the screen and the PDF agree', async () => {
  const { bytes } = await decodeImage(await createSolidImage('red').withMetadata({ orientation: 6 }).jpeg().toBuffer());

  expect((await sharp(bytes).metadata()).autoOrient).toEqual({ width: 4, height: 2 });
});

it.each([
  ['GIF', image => image.gif()],
  ['TIFF with LZW', image => image.tiff({ compression: 'lzw' })],
  ['TIFF with Deflate', image => image.tiff({ compression: 'deflate' })],
])('decodes a %s', async (_, encode) => {
  expect(await getColors(await encode(createSolidImage('blue', 1, 1)).toBuffer())).toEqual(['#0000ffff']);
});

it('compresses the pixels of a large TIFF', async () => {
  const { bytes } = await decodeImage(await createSolidImage('blue', 200, 200).tiff({ compression: 'lzw' }).toBuffer());

  expect(bytes.length).toBeLessThan(2000);
  expect(new Set(await decodeColors(bytes))).toEqual(new Set(['#0000ffff']));
});

it.each([1, 200])('gives an opaque bitmap %d pixels wide no alpha channel', async width => {
  const { bytes } = await decodeImage(buildBmp(buildColorDib(Array(width).fill(Array(width).fill(RED)))));

  expect((await sharp(bytes).metadata()).hasAlpha).toBe(false);
});

it('downscales an image that is larger than a phone can draw', async () => {
  expect(await decodeImage(await createSolidImage('red', 8192, 4).png().toBuffer())).toMatchObject({
    width: 4096,
    height: 2,
  });
});

describe('DIB', () => {
  it.each([
    ['1 bit', { bitsPerPixel: 1, colorTable, rows: [[0x40]] }],
    ['4 bits', { bitsPerPixel: 4, colorTable, rows: [[0x01]] }],
    ['8 bits', { bitsPerPixel: 8, colorTable, rows: [[0, 1]] }],
    ['16 bits', { bitsPerPixel: 16, rows: [[0x00, 0x7c, 0x1f, 0x00]] }],
    [
      '16 bits with masks',
      { bitsPerPixel: 16, compression: 3, colorTable: [0xf800, 0x7e0, 0x1f], rows: [[0, 0xf8, 0x1f, 0]] },
    ],
    ['24 bits', { bitsPerPixel: 24, rows: [[0, 0, 255, 255, 0, 0]] }],
    ['32 bits without alpha', { bitsPerPixel: 32, rows: [[0, 0, 255, 0, 255, 0, 0, 0]] }],
    ['8-bit runs', { bitsPerPixel: 8, compression: 1, colorTable, rows: [[1, 0, 1, 1, 0, 1]] }],
    ['4-bit runs', { bitsPerPixel: 4, compression: 2, colorTable, rows: [[2, 0x01, 0, 1]] }],
  ])('decodes pixels of %s', async (_, options) => {
    expect(await getColors(packDib(buildDib({ width: 2, ...options })))).toEqual(RED_AND_BLUE);
  });

  it.each([
    [2, [[1], [0]]],
    [-2, [[0], [1]]],
  ])('orders the rows by the sign of height %d', async (height, rows) => {
    expect(await getColors(buildBmp(buildDib({ width: 1, height, bitsPerPixel: 8, colorTable, rows })))).toEqual(
      RED_AND_BLUE,
    );
  });

  it.each([1, 200])('uses the fourth byte as alpha in a bitmap %d pixels wide', async width => {
    const rows = Array(width).fill(Array(width).fill([0, 0, 255, 0x80]).flat());

    expect((await getColors(buildBmp(buildDib({ width, bitsPerPixel: 32, rows }))))[0]).toBe('#ff000080');
  });

  it('finds the pixels when their offset leaves out the masks, as Visio writes it', async () => {
    const dib = buildDib({
      width: 1,
      bitsPerPixel: 32,
      compression: 3,
      colorTable: [0xff0000, 0xff00, 0xff],
      rows: [[255, 0, 0, 0]],
    });

    expect(await getColors(buildBmp(dib, 54))).toEqual(['#0000ffff']);
  });
});

describe('icon', () => {
  it('yields the PNG that it contains', async () => {
    expect(await getColors(buildIco(await createSolidImage('blue', 1, 1).png().toBuffer()))).toEqual(['#0000ffff']);
  });

  it('applies its transparency mask', async () => {
    const dib = buildDib({ width: 2, bitsPerPixel: 8, colorTable, rows: [[0, 1], [0x40]] });

    expect(await getColors(buildIco(packDib(dib)))).toEqual(['#ff0000ff', '#0000ff00']);
  });
});

describe('bad input', () => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['a text file', Buffer.from('text')],
    ['a DIB without pixels', buildColorDib([[RED]]).info],
  ])('rejects %s', async (_, bytes) => {
    await expect(decodeImage(bytes)).rejects.toThrow(ImageFormatError);
  });

  it.each(['png', 'jpeg', 'tiff'])('rejects a truncated %s', async format => {
    const bytes = await createSolidImage('red').toFormat(format).toBuffer();

    await expect(decodeImage(bytes.subarray(0, 60))).rejects.toThrow(ImageFormatError);
  });

  it('rejects a TIFF whose strip starts beyond its end', async () => {
    const bytes = await createSolidImage('red').tiff({ compression: 'lzw' }).toBuffer();
    const stripOffsetsEntryOffset = bytes.indexOf(Uint8Array.of(0x11, 0x01, 0x04, 0x00));
    bytes.writeUInt32LE(0x10000000, stripOffsetsEntryOffset + 8);

    await expect(decodeImage(bytes)).rejects.toThrow('a strip or tile exceeds');
  });

  it('refuses a DIB that declares more pixels than the limit', async () => {
    const dib = buildDib({ width: 20_000, height: 20_000, bitsPerPixel: 8, compression: 1, rows: [[0, 1]] });

    await expect(decodeImage(packDib(dib))).rejects.toThrow(LimitExceededError);
  });

  it('refuses a TIFF that declares more pixels than the limit', async () => {
    const bytes = await createSolidImage('red').tiff({ compression: 'lzw' }).toBuffer();
    const widthEntryOffset = bytes.indexOf(Uint8Array.of(0x00, 0x01, 0x03, 0x00));
    bytes.writeUInt16LE(20_000, widthEntryOffset + 8);
    bytes.writeUInt16LE(20_000, widthEntryOffset + 20);

    await expect(decodeImage(bytes)).rejects.toThrow(LimitExceededError);
  });

  it('refuses a PNG that declares more pixels than the limit', async () => {
    const bytes = await createSolidImage('red').png().toBuffer();
    bytes.writeUInt32BE(1e9, 16);

    await expect(decodeImage(bytes)).rejects.toThrow(LimitExceededError);
  });
});
