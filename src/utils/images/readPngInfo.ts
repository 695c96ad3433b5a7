import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { Size } from '../graphics/geometry';
import { ImageFormatError } from './ImageFormatError';

export const PNG_COLOR_TYPES = { gray: 0, rgb: 2, indexed: 3, grayAlpha: 4, rgba: 6 } as const;

export interface PngInfo extends Size {
  bitDepth: number;
  colorType: number;
  isInterlaced: boolean;
  /** Whether the file has an alpha channel or a transparent color. */
  hasTransparency: boolean;
  /** Red, green and blue for each index. */
  palette?: Uint8Array;
  /** The consecutive parts of the zlib stream that holds the filtered rows. */
  dataChunks: Uint8Array[];
}

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CHUNK_CHECKSUM_BYTES = 4;
const IMAGE_HEADER_OFFSET = SIGNATURE_BYTES + CHUNK_HEADER_BYTES;
const IMAGE_HEADER_BYTES = 13;

/** Reads a PNG file's structure without decoding its pixels. */
export function readPngInfo(bytes: Uint8Array): PngInfo {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const chunks: { type: string; data: Uint8Array }[] = [];
  for (let offset = SIGNATURE_BYTES; offset + CHUNK_HEADER_BYTES <= bytes.length;) {
    const dataOffset = offset + CHUNK_HEADER_BYTES;
    const endOffset = dataOffset + view.getUint32(offset);
    const type = latin1toString(bytes.subarray(offset + 4, dataOffset));
    if (type === 'IEND') break;
    if (endOffset > bytes.length) throw new ImageFormatError(`PNG chunk at offset ${offset} is truncated`);
    chunks.push({ type, data: bytes.subarray(dataOffset, endOffset) });
    offset = endOffset + CHUNK_CHECKSUM_BYTES;
  }

  const dataChunks = chunks.filter(chunk => chunk.type === 'IDAT').map(chunk => chunk.data);
  if (dataChunks.length === 0 || chunks[0].type !== 'IHDR' || chunks[0].data.length !== IMAGE_HEADER_BYTES) {
    throw new ImageFormatError('PNG lacks its IHDR or IDAT chunk');
  }
  const [bitDepth, colorType, , , interlaceMethod] = chunks[0].data.subarray(8);
  const hasAlphaChannel = colorType === PNG_COLOR_TYPES.grayAlpha || colorType === PNG_COLOR_TYPES.rgba;
  return {
    width: view.getUint32(IMAGE_HEADER_OFFSET),
    height: view.getUint32(IMAGE_HEADER_OFFSET + 4),
    bitDepth,
    colorType,
    isInterlaced: interlaceMethod !== 0,
    hasTransparency: hasAlphaChannel || chunks.some(chunk => chunk.type === 'tRNS'),
    palette: chunks.find(chunk => chunk.type === 'PLTE')?.data,
    dataChunks,
  };
}
