import { decodeTransparentDib } from './alphaChannel';
import { decodeTiff } from './decodeTiff';
import { detectPictureFormat, type PictureFormat } from './detectPictureFormat';
import { readBmpFile } from './dib';
import type { TranscodeOptions } from './ImageProcessor';
import type { RgbaPixels } from './pixelOperations';

/**
 * An `ImageProcessor` leaves these formats to `decodePixels`. Chromium has no TIFF decoder, and leaves the incomplete
 * rows of a BMP file blank without an error.
 */
export function canDecodePixels(format: PictureFormat | undefined): boolean {
  return format === 'bmp' || format === 'tiff';
}

/** Decodes a TIFF or BMP file for an `ImageProcessor`. It takes too long for one task on Hermes. */
export function decodePixels(bytes: Uint8Array, { transparency, maskBytes }: TranscodeOptions): RgbaPixels {
  if (detectPictureFormat(bytes) === 'tiff') return decodeTiff(bytes);
  return decodeTransparentDib({ ...readBmpFile(bytes), ...transparency, mask: maskBytes && readBmpFile(maskBytes) });
}
