// An SVG holds all of a page's bitmaps as one text, and the WebView decodes all of them to draw it. So the bitmaps of
// a page with many photos are reduced to what a phone's memory holds.

import type { BitmapContext } from '../images/BitmapContext';
import { transcodeImage } from '../images/decodeBitmap';
import { ImageFormatError } from '../images/ImageFormatError';
import type { EncodedImage } from '../images/ImageProcessor';

const MAX_TOTAL_BYTES = 12_000_000;
const MAX_TOTAL_PIXELS = 50_000_000;
const MIN_LONG_SIDE_PX = 256;

/** Returns the factor for each side that brings `images` within the budget. It is at most 1. */
export function getImageScale(images: Iterable<EncodedImage>): number {
  let byteCount = 0;
  let pixelCount = 0;
  for (const { bytes, width, height } of images) {
    byteCount += bytes.length;
    pixelCount += width * height;
  }
  return Math.sqrt(Math.min(1, MAX_TOTAL_BYTES / byteCount, MAX_TOTAL_PIXELS / pixelCount));
}

export async function reduceImage(image: EncodedImage, scale: number, context: BitmapContext): Promise<EncodedImage> {
  const longSidePx = Math.max(image.width, image.height);
  const maxLongSidePx = Math.max(MIN_LONG_SIDE_PX, Math.floor(longSidePx * scale));
  if (maxLongSidePx >= longSidePx) return image;
  try {
    return await transcodeImage(image.bytes, context, { maxLongSidePx });
  } catch (error) {
    // A damaged photo must not fail its page. Within the budget, it is embedded as it is too.
    if (error instanceof ImageFormatError) return image;
    throw error;
  }
}
