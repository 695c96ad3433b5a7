import { latin1fromString } from '@exodus/bytes/single-byte.js';
import crc32 from 'crc-32';
import { concatBytes } from '../binary/concatBytes';
import { compressBytes } from '../compressBytes';
import type { EncodedImage } from './ImageProcessor';
import { getRgbSamples, isOpaque, type RgbaPixels } from './pixelOperations';
import { PNG_COLOR_TYPES } from './readPngInfo';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const BIT_DEPTH = 8;

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array[] {
  const body = concatBytes([latin1fromString(type), data]);
  return [encodeUint32(data.length), body, encodeUint32(crc32.buf(body))];
}

/** An opaque image gets no alpha channel, so that a PDF can hold its data unchanged. */
export function encodePng(pixels: RgbaPixels): EncodedImage {
  const { width, height } = pixels;
  const colorType = isOpaque(pixels) ? PNG_COLOR_TYPES.rgb : PNG_COLOR_TYPES.rgba;
  const samples = colorType === PNG_COLOR_TYPES.rgb ? getRgbSamples(pixels) : pixels.data;
  // Each row starts with its filter type, which stays 0 for no filter.
  const rowByteCount = samples.length / height;
  const rows = new Uint8Array((rowByteCount + 1) * height);
  for (let y = 0; y < height; y++) {
    rows.set(samples.subarray(y * rowByteCount, (y + 1) * rowByteCount), y * (rowByteCount + 1) + 1);
  }
  const header = [encodeUint32(width), encodeUint32(height), Uint8Array.of(BIT_DEPTH, colorType, 0, 0, 0)];
  const bytes = concatBytes([
    latin1fromString(SIGNATURE),
    ...encodeChunk('IHDR', concatBytes(header)),
    ...encodeChunk('IDAT', compressBytes(rows)),
    ...encodeChunk('IEND', new Uint8Array()),
  ]);
  return { mimeType: 'image/png', bytes, width, height };
}
