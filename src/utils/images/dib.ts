// Device-independent bitmaps ([MS-WMF] 2.2.2.9), which are the content of BMP files, icons and metafile records.
import { ByteReader } from '../binary/ByteReader';
import { concatBytes } from '../binary/concatBytes';
import { createColor, getColorChannels, type Color } from '../graphics/color';
import type { Size } from '../graphics/geometry';
import { validateImageSize } from './validateImageSize';

export const DIB_COMPRESSIONS = { none: 0, rle8: 1, rle4: 2, bitFields: 3, jpeg: 4, png: 5 } as const;

export interface DibPixels extends Size {
  isTopDown: boolean;
  bitsPerPixel: number;
  compression: number;
  /** The bits of a pixel that hold red, green, blue and alpha. Only 16- and 32-bit pixels use them. */
  channelMasks: number[];
  palette: Color[];
  pixelBytes: Uint8Array;
}

export interface Dib extends DibPixels {
  /** The header, masks and color table. */
  infoBytes: Uint8Array;
}

const CORE_HEADER_BYTES = 12;
const INFO_HEADER_BYTES = 40;
const MIN_HEADER_BYTES_WITH_ALPHA_MASK = 56;
const V4_HEADER_BYTES = 108;
const HEIGHT_OFFSET = 8;
const COMPRESSION_OFFSET = 16;
const COLOR_COUNT_OFFSET = 32;
const SRGB_COLOR_SPACE = 0x73524742;
const FILE_HEADER_BYTES = 14;
const FILE_SIGNATURE = 0x4d42;
const FILE_SIZE_OFFSET = 2;
const FILE_PIXEL_OFFSET_OFFSET = 10;
const DEFAULT_16_BIT_MASKS = [0x7c00, 0x03e0, 0x001f, 0];
export const DEFAULT_32_BIT_MASKS = [0xff0000, 0x00ff00, 0x0000ff, 0];
export const ALPHA_32_BIT_MASKS = [0xff0000, 0x00ff00, 0x0000ff, 0xff000000];

function getColorEntryBytes(headerBytes: number): number {
  return headerBytes === CORE_HEADER_BYTES ? 3 : 4;
}

/** Without `pixelBytes`, the pixels follow the color table in `bytes`. */
export function readDib(bytes: Uint8Array, pixelBytes?: Uint8Array): Dib {
  const reader = new ByteReader(bytes);
  const headerBytes = reader.readUint32();
  const isCoreHeader = headerBytes === CORE_HEADER_BYTES;
  const width = isCoreHeader ? reader.readUint16() : reader.readInt32();
  const signedHeight = isCoreHeader ? reader.readUint16() : reader.readInt32();
  const height = Math.abs(signedHeight);
  validateImageSize({ width, height });
  const bitsPerPixel = reader.skip(2).readUint16();
  const compression = isCoreHeader ? DIB_COMPRESSIONS.none : reader.readUint32();
  const storedColorCount = isCoreHeader ? 0 : reader.seek(COLOR_COUNT_OFFSET).readUint32();

  let channelMasks = bitsPerPixel === 16 ? DEFAULT_16_BIT_MASKS : DEFAULT_32_BIT_MASKS;
  if (compression === DIB_COMPRESSIONS.bitFields) {
    reader.seek(INFO_HEADER_BYTES);
    channelMasks = [reader.readUint32(), reader.readUint32(), reader.readUint32()];
    channelMasks.push(headerBytes >= MIN_HEADER_BYTES_WITH_ALPHA_MASK ? reader.readUint32() : 0);
  }
  reader.seek(Math.max(reader.offset, headerBytes));

  const entryBytes = getColorEntryBytes(headerBytes);
  const declaredColorCount = storedColorCount || (bitsPerPixel > 0 && bitsPerPixel <= 8 ? 1 << bitsPerPixel : 0);
  const colorCount = Math.min(declaredColorCount, Math.floor(reader.remainingBytes / entryBytes));
  const colorTable = reader.readBytes(colorCount * entryBytes);
  const palette: number[] = [];
  for (let offset = 0; offset < colorTable.length; offset += entryBytes) {
    palette.push(createColor(colorTable[offset + 2], colorTable[offset + 1], colorTable[offset]));
  }

  return {
    width,
    height,
    isTopDown: signedHeight < 0,
    bitsPerPixel,
    compression,
    channelMasks,
    palette,
    infoBytes: bytes.subarray(0, reader.offset),
    pixelBytes: pixelBytes ?? bytes.subarray(reader.offset),
  };
}

export function readBmpFile(bytes: Uint8Array): Dib {
  const pixelOffset = new ByteReader(bytes).seek(FILE_PIXEL_OFFSET_OFFSET).readUint32();
  const dib = readDib(bytes.subarray(FILE_HEADER_BYTES));
  // Visio does not count the channel masks in the offset that it writes.
  return { ...dib, pixelBytes: bytes.subarray(Math.max(pixelOffset, FILE_HEADER_BYTES + dib.infoBytes.length)) };
}

/**
 * Declares the fourth byte of plain 32-bit pixels as alpha, which is how Visio uses it.
 * Other programs leave it 0 in every pixel, and then the bitmap stays opaque.
 */
export function enableAlphaChannel(dib: Dib): Dib {
  if (dib.bitsPerPixel !== 32 || dib.compression !== DIB_COMPRESSIONS.none || !hasNonzeroAlpha(dib)) return dib;
  const infoBytes = new Uint8Array(V4_HEADER_BYTES);
  infoBytes.set(dib.infoBytes.subarray(0, COLOR_COUNT_OFFSET));
  const header = new DataView(infoBytes.buffer);
  header.setUint32(0, V4_HEADER_BYTES, true);
  header.setUint32(COMPRESSION_OFFSET, DIB_COMPRESSIONS.bitFields, true);
  [...ALPHA_32_BIT_MASKS, SRGB_COLOR_SPACE].forEach((value, index) =>
    header.setUint32(INFO_HEADER_BYTES + 4 * index, value, true),
  );
  return readDib(infoBytes, dib.pixelBytes);
}

function hasNonzeroAlpha({ pixelBytes }: Dib): boolean {
  for (let offset = 3, endOffset = pixelBytes.length; offset < endOffset; offset += 4) {
    if (pixelBytes[offset] !== 0) return true;
  }
  return false;
}

export function writeBmpFile({ infoBytes, pixelBytes }: Dib): Uint8Array {
  const header = new DataView(new ArrayBuffer(FILE_HEADER_BYTES));
  header.setUint16(0, FILE_SIGNATURE, true);
  header.setUint32(FILE_SIZE_OFFSET, FILE_HEADER_BYTES + infoBytes.length + pixelBytes.length, true);
  header.setUint32(FILE_PIXEL_OFFSET_OFFSET, FILE_HEADER_BYTES + infoBytes.length, true);
  return concatBytes([new Uint8Array(header.buffer), infoBytes, pixelBytes]);
}

/** Rows are padded to a multiple of four bytes. */
export function getRowByteCount(width: number, bitsPerPixel: number): number {
  return Math.ceil((width * bitsPerPixel) / 32) * 4;
}

/** Returns a bitmap of the first `rowCount` stored rows. */
export function limitRowCount(dib: Dib, rowCount: number): Dib {
  if (rowCount >= dib.height) return dib;
  const infoBytes = new Uint8Array(dib.infoBytes);
  new DataView(infoBytes.buffer).setInt32(HEIGHT_OFFSET, dib.isTopDown ? -rowCount : rowCount, true);
  return readDib(infoBytes, dib.pixelBytes);
}

/** Also rewrites the color table in `infoBytes`, which is what `writeBmpFile` stores. */
export function mapPalette(dib: Dib, mapColor: (color: Color) => Color): Dib {
  const palette = dib.palette.map(mapColor);
  const infoBytes = new Uint8Array(dib.infoBytes);
  const entryBytes = getColorEntryBytes(new ByteReader(infoBytes).readUint32());
  const tableOffset = infoBytes.length - palette.length * entryBytes;
  palette.forEach((color, index) => {
    const { red, green, blue } = getColorChannels(color);
    infoBytes.set([blue, green, red], tableOffset + index * entryBytes);
  });
  return { ...dib, palette, infoBytes };
}
