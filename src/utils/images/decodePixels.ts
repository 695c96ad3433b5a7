import { decodeTransparentDib } from './alphaChannel';
import { decodeTiff } from './decodeTiff';
import { detectPictureFormat } from './detectPictureFormat';
import { readBmpFile } from './dib';
import type { TranscodeOptions } from './ImageProcessor';
import type { RgbaPixels } from './pixelOperations';

/** Decodes a TIFF or BMP file for an `ImageProcessor`. It takes too long for one task on Hermes. */
export function decodePixels(bytes: Uint8Array, { transparency, maskBytes }: TranscodeOptions): RgbaPixels {
  if (detectPictureFormat(bytes) === 'tiff') return decodeTiff(bytes);
  return decodeTransparentDib({ ...readBmpFile(bytes), ...transparency, mask: maskBytes && readBmpFile(maskBytes) });
}
