import type { Size } from '../graphics/geometry';
import { enforceLimit } from '../limits';
import { ImageFormatError } from './ImageFormatError';

/** Checks the size that a file declares, before any memory is allocated for it. */
export function validateImageSize({ width, height }: Size): void {
  if (!(width > 0 && height > 0)) throw new ImageFormatError(`image has width ${width} and height ${height}`);
  enforceLimit('imagePixels', width * height);
}
