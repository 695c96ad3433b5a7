// The logic that every ImageProcessor implementation shares.
import { compressBytes } from '../compressBytes';
import type { Size } from '../graphics/geometry';
import { getLuma } from '../graphics/luma';
import type { PictureFormat } from './detectPictureFormat';
import type { ImageSamples, TranscodeOptions } from './ImageProcessor';

/** The layout of a canvas's `ImageData`: red, green, blue and straight alpha, row by row from the top. */
export interface RgbaPixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

const OPAQUE_ALPHA = 255;

export function getOutputSize({ width, height }: Size, maxLongSidePx: number, format: PictureFormat | undefined): Size {
  const scale = Math.min(format === 'svg' ? Infinity : 1, maxLongSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Replaces each pixel's color by its luma, in place. */
export function convertToGrayscale({ data }: RgbaPixels): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    data[offset] = data[offset + 1] = data[offset + 2] = getLuma(data[offset], data[offset + 1], data[offset + 2]);
  }
}

/** Maps red, green and blue through `toneCurve`, in place. */
function applyToneCurve({ data }: RgbaPixels, toneCurve: readonly number[]): void {
  for (let offset = 0; offset < data.length; offset++) {
    if (offset % 4 !== 3) data[offset] = toneCurve[data[offset]];
  }
}

/** Changes `pixels` in place. */
export function adjustColors(pixels: RgbaPixels, { toneCurve, isGrayscale }: TranscodeOptions): void {
  if (toneCurve) applyToneCurve(pixels, toneCurve);
  if (isGrayscale) convertToGrayscale(pixels);
}

export function isOpaque({ data }: RgbaPixels): boolean {
  for (let offset = 3, endOffset = data.length; offset < endOffset; offset += 4) {
    if (data[offset] !== OPAQUE_ALPHA) return false;
  }
  return true;
}

export function getRgbSamples({ data, width, height }: RgbaPixels): Uint8Array {
  const samples = new Uint8Array(3 * width * height);
  for (let index = 0, offset = 0, endOffset = data.length; offset < endOffset; index += 3, offset += 4) {
    samples[index] = data[offset];
    samples[index + 1] = data[offset + 1];
    samples[index + 2] = data[offset + 2];
  }
  return samples;
}

function getChannelSamples({ data, width, height }: RgbaPixels, channelIndex: number): Uint8Array {
  const samples = new Uint8Array(width * height);
  for (let index = 0; index < samples.length; index++) samples[index] = data[4 * index + channelIndex];
  return samples;
}

/** With `isGrayscale`, `pixels` must already be gray. */
export function splitImageSamples(pixels: RgbaPixels, isGrayscale?: boolean): ImageSamples {
  return {
    width: pixels.width,
    height: pixels.height,
    colorBytes: compressBytes(isGrayscale ? getChannelSamples(pixels, 0) : getRgbSamples(pixels)),
    alphaBytes: isOpaque(pixels) ? undefined : compressBytes(getChannelSamples(pixels, 3)),
  };
}
