import sharp from 'sharp';
import { encodeInt16s, encodeInt32s, joinAligned } from './littleEndian';

export const RED = 0xff0000;
export const GREEN = 0x00ff00;
export const BLUE = 0x0000ff;
export const BLUE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 1"><path d="M0 0H2V1H0" fill="blue"/></svg>';

interface DibOptions {
  width: number;
  /** Negative for rows that are stored from the top. It defaults to the number of `rows`. */
  height?: number;
  bitsPerPixel: number;
  compression?: number;
  /** The palette or the channel masks. */
  colorTable?: number[];
  /** The bytes of each stored row. */
  rows: number[][];
}

export interface DibParts {
  info: Buffer;
  pixels: Buffer;
}

export function buildDib({
  width,
  rows,
  height = rows.length,
  bitsPerPixel,
  compression = 0,
  colorTable = [],
}: DibOptions): DibParts {
  const colorCount = bitsPerPixel <= 8 ? colorTable.length : 0;
  return {
    info: Buffer.concat([
      encodeInt32s(40, width, height),
      encodeInt16s(1, bitsPerPixel),
      encodeInt32s(compression, 0, 0, 0, colorCount, 0, ...colorTable),
    ]),
    pixels: Buffer.concat(rows.map(row => joinAligned([Buffer.from(row)], 4))),
  };
}

/** `colorRows` holds each pixel as 0xRRGGBB, from the top row down. */
export function buildColorDib(colorRows: number[][]) {
  const colorTable = [...new Set(colorRows.flat())];
  const rows = colorRows.map(row => row.map(color => colorTable.indexOf(color))).reverse();
  return buildDib({ width: rows[0].length, bitsPerPixel: 8, colorTable, rows });
}

/** Like `buildColorDib`, with a square of 10 by 10 pixels for each color, whose middle survives interpolation. */
export function buildBlockDib(colorRows: number[][]) {
  const repeatValues = <Value>(values: Value[]): Value[] => values.flatMap(value => Array(10).fill(value));
  return buildColorDib(repeatValues(colorRows.map(repeatValues)));
}

export function packDib({ info, pixels }: DibParts) {
  return Buffer.concat([info, pixels]);
}

export function buildBmp(dib: DibParts, pixelOffset: number = 14 + dib.info.length) {
  return Buffer.concat([Buffer.from('BM'), encodeInt32s(0, 0, pixelOffset), packDib(dib)]);
}

export function buildIco(imageBytes: Uint8Array) {
  return Buffer.concat([encodeInt16s(0, 1, 1), encodeInt32s(0, 0, imageBytes.length, 22), imageBytes]);
}

/** Returns an image of one CSS color, for the caller to encode. */
export function createSolidImage(background: string, width: number = 4, height: number = 2) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns each pixel as `#rrggbbaa`, row by row. */
export async function decodeColors(bytes: Uint8Array) {
  const data = await sharp(bytes).toColorspace('srgb').ensureAlpha().raw().toBuffer();
  return Array.from(data.toString('hex').matchAll(/.{8}/g), ([color]) => `#${color}`);
}
