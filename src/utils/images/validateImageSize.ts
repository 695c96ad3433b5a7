import type { Size } from '../graphics/geometry';
import { enforceLimit } from '../limits';
import { ImageFormatError } from './ImageFormatError';

/** A blank page in fax compression, the densest that real files get, has one bit per row of up to 2,500 pixels. */
const MAX_PIXELS_PER_BYTE = 20_000;

/** Checks the size that a file declares, before any memory is allocated for it. */
export function validateImageSize({ width, height }: Size): void {
  if (!(width > 0 && height > 0 && Number.isInteger(width + height)))
    throw new ImageFormatError(`image has width ${width} and height ${height}`);
  enforceLimit('imagePixels', width * height);
}

/** Rejects a size that `byteCount` compressed bytes cannot hold, which would take long to decode to nothing. */
export function validateCompressedSize({ width, height }: Size, byteCount: number): void {
  if (width * height > MAX_PIXELS_PER_BYTE * byteCount) {
    throw new ImageFormatError(`image of ${width} x ${height} pixels has only ${byteCount} bytes`);
  }
}
