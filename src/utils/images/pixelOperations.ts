// The logic that every ImageProcessor implementation shares.
import { zlibSync } from 'fflate';
import type { Size } from '../graphics/geometry';
import { getLuma } from '../graphics/luma';
import type { ImageSamples } from './ImageProcessor';

/** The layout of a canvas's `ImageData`: red, green, blue and straight alpha, row by row from the top. */
export interface RgbaPixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

const OPAQUE_ALPHA = 255;

export function getDownscaledSize({ width, height }: Size, maxLongSidePx: number): Size {
  const scale = Math.min(1, maxLongSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Replaces each pixel's color by its luma, in place. */
export function convertToGrayscale({ data }: RgbaPixels): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    data[offset] = data[offset + 1] = data[offset + 2] = getLuma(data[offset], data[offset + 1], data[offset + 2]);
  }
}

/** Maps red, green and blue through `toneCurve`, in place. */
export function applyToneCurve({ data }: RgbaPixels, toneCurve: readonly number[]): void {
  for (let offset = 0; offset < data.length; offset++) {
    if (offset % 4 !== 3) data[offset] = toneCurve[data[offset]];
  }
}

export function splitImageSamples({ data, width, height }: RgbaPixels, isGrayscale: boolean = false): ImageSamples {
  const pixelCount = width * height;
  const colorSamples = new Uint8Array(isGrayscale ? pixelCount : 3 * pixelCount);
  const alphaSamples = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    if (isGrayscale) {
      colorSamples[index] = getLuma(data[offset], data[offset + 1], data[offset + 2]);
    } else {
      colorSamples[3 * index] = data[offset];
      colorSamples[3 * index + 1] = data[offset + 1];
      colorSamples[3 * index + 2] = data[offset + 2];
    }
    alphaSamples[index] = data[offset + 3];
  }
  const isOpaque = alphaSamples.every(alpha => alpha === OPAQUE_ALPHA);
  return {
    width,
    height,
    colorBytes: zlibSync(colorSamples),
    alphaBytes: isOpaque ? undefined : zlibSync(alphaSamples),
  };
}
