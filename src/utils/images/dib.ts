// Device-independent bitmaps ([MS-WMF] 2.2.2.9), which are the content of BMP files, icons and metafile records.
import { ByteReader } from '../binary/ByteReader';
import { createColor, type Color } from '../graphics/color';
import type { Size } from '../graphics/geometry';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { validateImageSize } from './validateImageSize';

export const DIB_COMPRESSIONS = { none: 0, rle8: 1, rle4: 2, bitFields: 3, jpeg: 4, png: 5 } as const;

export interface Dib extends Size {
  isTopDown: boolean;
  bitsPerPixel: number;
  compression: number;
  /** The bits of a pixel that hold red, green, blue and alpha. Only 16- and 32-bit pixels use them. */
  channelMasks: number[];
  palette: Color[];
  pixelBytes: Uint8Array;
}

const CORE_HEADER_BYTES = 12;
export const INFO_HEADER_BYTES = 40;
const MIN_HEADER_BYTES_WITH_ALPHA_MASK = 56;
const COLOR_COUNT_OFFSET = 32;
const MAX_PALETTE_LENGTH = 256;
export const FILE_HEADER_BYTES = 14;
const FILE_PIXEL_OFFSET_OFFSET = 10;
const ALPHA_SCAN_CHUNK_BYTES = 256 * 1024;
const DEFAULT_16_BIT_MASKS = [0x7c00, 0x03e0, 0x001f, 0];
export const DEFAULT_32_BIT_MASKS = [0xff0000, 0x00ff00, 0x0000ff, 0];
export const ALPHA_32_BIT_MASKS = [0xff0000, 0x00ff00, 0x0000ff, 0xff000000];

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

  const entryBytes = isCoreHeader ? 3 : 4;
  const declaredColorCount = storedColorCount || (bitsPerPixel > 0 && bitsPerPixel <= 8 ? 1 << bitsPerPixel : 0);
  const colorCount = Math.min(declaredColorCount, Math.floor(reader.remainingBytes / entryBytes));
  const colorTable = reader.readBytes(colorCount * entryBytes).subarray(0, MAX_PALETTE_LENGTH * entryBytes);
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
    pixelBytes: pixelBytes ?? bytes.subarray(reader.offset),
  };
}

export function readBmpFile(bytes: Uint8Array): Dib {
  const pixelOffset = new ByteReader(bytes).seek(FILE_PIXEL_OFFSET_OFFSET).readUint32();
  const dib = readDib(bytes.subarray(FILE_HEADER_BYTES));
  // Visio does not count the channel masks in the offset that it writes.
  return { ...dib, pixelBytes: bytes.subarray(Math.max(pixelOffset, bytes.length - dib.pixelBytes.length)) };
}

/**
 * Declares the fourth byte of plain 32-bit pixels as alpha, which is how Visio uses it.
 * Other programs leave it 0 in every pixel, and then the bitmap stays opaque.
 */
export async function enableAlphaChannel(dib: Dib, timeSlicer: TimeSlicer): Promise<Dib> {
  if (dib.bitsPerPixel !== 32 || dib.compression !== DIB_COMPRESSIONS.none) return dib;
  for (let offset = 0; offset < dib.pixelBytes.length; offset += ALPHA_SCAN_CHUNK_BYTES) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const chunk = dib.pixelBytes.subarray(offset, offset + ALPHA_SCAN_CHUNK_BYTES);
    if (hasNonzeroAlpha(chunk)) return { ...dib, channelMasks: ALPHA_32_BIT_MASKS };
  }
  return dib;
}

function hasNonzeroAlpha(pixelBytes: Uint8Array): boolean {
  for (let offset = 3, endOffset = pixelBytes.length; offset < endOffset; offset += 4) {
    if (pixelBytes[offset] !== 0) return true;
  }
  return false;
}

/** Rows are padded to a multiple of four bytes. */
export function getRowByteCount(width: number, bitsPerPixel: number): number {
  return Math.ceil((width * bitsPerPixel) / 32) * 4;
}

/** Returns a bitmap of the first `rowCount` stored rows. */
export function limitRowCount(dib: Dib, rowCount: number): Dib {
  const croppedDib = { ...dib, height: Math.min(dib.height, rowCount) };
  validateImageSize(croppedDib);
  return croppedDib;
}
