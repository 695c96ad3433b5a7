import { DEFAULT_32_BIT_MASKS, DIB_COMPRESSIONS, getRowByteCount, type Dib } from './dib';
import { ImageFormatError } from './ImageFormatError';
import type { RgbaPixels } from './pixelOperations';
import { validateCompressedSize } from './validateImageSize';

/** Fills `target` with a row's pixels as 0xAABBGGRR, which a little-endian processor stores as RGBA. */
type RowDecoder = (source: Uint8Array, target: Int32Array) => void;

const OPAQUE_BLACK = 0xff << 24;
const RLE_END_OF_LINE = 0;
const RLE_END_OF_BITMAP = 1;
const RLE_DELTA = 2;

function createIndexedRowDecoder({ width, bitsPerPixel, palette }: Dib): RowDecoder {
  const pixelsByIndex = new Int32Array(256).fill(OPAQUE_BLACK);
  palette.forEach(
    (color, index) => (pixelsByIndex[index] |= ((color & 0xff) << 16) | (color & 0xff00) | (color >> 16)),
  );
  const indexMask = (1 << bitsPerPixel) - 1;
  return (source, target) => {
    for (let x = 0, bitOffset = 0; x < width; x++, bitOffset += bitsPerPixel) {
      target[x] = pixelsByIndex[(source[bitOffset >> 3] >> (8 - bitsPerPixel - (bitOffset & 7))) & indexMask];
    }
  };
}

function createByteRowDecoder({ width, bitsPerPixel, channelMasks }: Dib): RowDecoder {
  const bytesPerPixel = bitsPerPixel / 8;
  const hasAlpha = bitsPerPixel === 32 && channelMasks[3] !== 0;
  return (source, target) => {
    for (let x = 0, offset = 0; x < width; x++, offset += bytesPerPixel) {
      const alphaBits = hasAlpha ? source[offset + 3] << 24 : OPAQUE_BLACK;
      target[x] = alphaBits | (source[offset] << 16) | (source[offset + 1] << 8) | source[offset + 2];
    }
  };
}

function createBitFieldRowDecoder({ width, bitsPerPixel, channelMasks }: Dib): RowDecoder {
  const [redMask, greenMask, blueMask, alphaMask] = channelMasks;
  const getChannel = (value: number, mask: number): number => Math.round((((value & mask) >>> 0) / (mask || 1)) * 255);
  return (source, target) => {
    const view = new DataView(source.buffer, source.byteOffset, source.byteLength);
    for (let x = 0; x < width; x++) {
      const value = bitsPerPixel === 16 ? view.getUint16(2 * x, true) : view.getUint32(4 * x, true);
      const alphaBits = alphaMask === 0 ? OPAQUE_BLACK : getChannel(value, alphaMask) << 24;
      target[x] =
        alphaBits |
        (getChannel(value, blueMask) << 16) |
        (getChannel(value, greenMask) << 8) |
        getChannel(value, redMask);
    }
  };
}

function createRowDecoder(dib: Dib): RowDecoder {
  const { bitsPerPixel, channelMasks } = dib;
  if ([1, 2, 4, 8].includes(bitsPerPixel)) return createIndexedRowDecoder(dib);
  const hasByteChannels = channelMasks.slice(0, 3).every((mask, index) => mask === DEFAULT_32_BIT_MASKS[index]);
  if (bitsPerPixel === 24 || (bitsPerPixel === 32 && hasByteChannels)) return createByteRowDecoder(dib);
  if (bitsPerPixel === 16 || bitsPerPixel === 32) return createBitFieldRowDecoder(dib);
  throw new ImageFormatError(`DIB has unsupported bitsPerPixel ${bitsPerPixel}`);
}

/** Returns an uncompressed DIB with one byte per pixel ([MS-WMF] 3.1.6). */
function expandRunLengths(dib: Dib): Dib {
  const { width, height, pixelBytes: source } = dib;
  validateCompressedSize(dib, source.length);
  const hasNibbles = dib.compression === DIB_COMPRESSIONS.rle4;
  const rowByteCount = getRowByteCount(width, 8);
  const indexes = new Uint8Array(rowByteCount * height);
  let x = 0;
  let y = 0;
  const writePixels = (pixelCount: number, offset: number, bytesPerPixel: number): void => {
    for (let index = 0; index < pixelCount && x < width; index++) {
      const byte = source[offset + Math.floor(index * bytesPerPixel)];
      indexes[y * rowByteCount + x++] = hasNibbles ? (byte >> (index % 2 === 0 ? 4 : 0)) & 0xf : byte;
    }
  };

  for (let offset = 0; offset + 1 < source.length && y < height; offset += 2) {
    const code = source[offset + 1];
    if (source[offset] > 0) {
      writePixels(source[offset], offset + 1, 0);
    } else if (code === RLE_END_OF_BITMAP) {
      break;
    } else if (code === RLE_END_OF_LINE) {
      x = 0;
      y++;
    } else if (code === RLE_DELTA) {
      offset += 2;
      x += source[offset];
      y += source[offset + 1];
    } else {
      const bytesPerPixel = hasNibbles ? 0.5 : 1;
      writePixels(code, offset + 2, bytesPerPixel);
      offset += Math.ceil((code * bytesPerPixel) / 2) * 2;
    }
  }
  return { ...dib, bitsPerPixel: 8, compression: DIB_COMPRESSIONS.none, pixelBytes: indexes };
}

export function decodeDib(dib: Dib): RgbaPixels {
  const { width, height, compression, pixelBytes } = dib;
  if (compression === DIB_COMPRESSIONS.rle4 || compression === DIB_COMPRESSIONS.rle8) {
    return decodeDib(expandRunLengths(dib));
  }
  if (compression !== DIB_COMPRESSIONS.none && compression !== DIB_COMPRESSIONS.bitFields) {
    throw new ImageFormatError(`DIB has unsupported compression ${compression}`);
  }
  const decodeRow = createRowDecoder(dib);
  const rowByteCount = getRowByteCount(width, dib.bitsPerPixel);
  // Some writers omit the padding of the last row.
  if (pixelBytes.length < rowByteCount * (height - 1) + (width * dib.bitsPerPixel) / 8) {
    throw new ImageFormatError(`DIB of ${width} x ${height} pixels has only ${pixelBytes.length} bytes`);
  }

  const pixels = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    const offset = (dib.isTopDown ? y : height - 1 - y) * rowByteCount;
    decodeRow(pixelBytes.subarray(offset, offset + rowByteCount), pixels.subarray(y * width, (y + 1) * width));
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}
