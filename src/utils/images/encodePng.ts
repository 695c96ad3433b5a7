import { latin1fromString } from '@exodus/bytes/single-byte.js';
import crc32 from 'crc-32';
import { zlibSync } from 'fflate';
import { concatBytes } from '../binary/concatBytes';
import type { EncodedImage } from './ImageProcessor';
import type { RgbaPixels } from './pixelOperations';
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

export function encodePng({ width, height, data }: RgbaPixels, compressionLevel: 0 | 1 = 1): EncodedImage {
  // Each row starts with its filter type, which stays 0 for no filter.
  const rowByteCount = 4 * width;
  const rows = new Uint8Array((rowByteCount + 1) * height);
  for (let y = 0; y < height; y++) {
    rows.set(data.subarray(y * rowByteCount, (y + 1) * rowByteCount), y * (rowByteCount + 1) + 1);
  }
  const header = [encodeUint32(width), encodeUint32(height), Uint8Array.of(BIT_DEPTH, PNG_COLOR_TYPES.rgba, 0, 0, 0)];
  const bytes = concatBytes([
    latin1fromString(SIGNATURE),
    ...encodeChunk('IHDR', concatBytes(header)),
    ...encodeChunk('IDAT', zlibSync(rows, { level: compressionLevel })),
    ...encodeChunk('IEND', new Uint8Array()),
  ]);
  return { mimeType: 'image/png', bytes, width, height };
}
