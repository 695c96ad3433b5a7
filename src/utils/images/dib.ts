// Device-independent bitmaps ([MS-WMF] 2.2.2.9), which are the content of BMP files, icons and metafile records.
import { ByteReader } from '../binary/ByteReader';
import type { Size } from '../graphics/geometry';
import { enforceLimit } from '../limits';
import { concatBytes } from './concatBytes';
import { ImageFormatError } from './ImageFormatError';

export const DIB_COMPRESSIONS = { none: 0, rle8: 1, rle4: 2, bitFields: 3, jpeg: 4, png: 5 } as const;

export interface Dib extends Size {
  isTopDown: boolean;
  bitsPerPixel: number;
  compression: number;
  /** The bits of a pixel that hold red, green, blue and alpha. Only 16- and 32-bit pixels use them. */
  channelMasks: number[];
  /** Colors as 0xRRGGBB. */
  palette: number[];
  /** The header, masks and color table. */
  infoBytes: Uint8Array;
  pixelBytes: Uint8Array;
}

const CORE_HEADER_BYTES = 12;
const INFO_HEADER_BYTES = 40;
const MIN_HEADER_BYTES_WITH_ALPHA_MASK = 56;
const COLOR_COUNT_OFFSET = 32;
const FILE_HEADER_BYTES = 14;
const FILE_SIGNATURE = 0x4d42;
const FILE_SIZE_OFFSET = 2;
const FILE_PIXEL_OFFSET_OFFSET = 10;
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
  if (width <= 0 || height === 0) throw new ImageFormatError(`DIB has width ${width} and height ${height}`);
  enforceLimit('imagePixels', width * height);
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
  const colorTable = reader.readBytes(colorCount * entryBytes);
  const palette: number[] = [];
  for (let offset = 0; offset < colorTable.length; offset += entryBytes) {
    palette.push((colorTable[offset + 2] << 16) | (colorTable[offset + 1] << 8) | colorTable[offset]);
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
  return readDib(bytes.subarray(FILE_HEADER_BYTES), pixelOffset === 0 ? undefined : bytes.subarray(pixelOffset));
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
