import { getColorChannels, type Color } from '../graphics/color';
import { decodeDib } from './decodeDib';
import type { Dib } from './dib';
import type { RgbaPixels } from './pixelOperations';

/** The ways in which Windows makes a bitmap transparent that a BMP file cannot state. */
export interface TransparencyOptions {
  hasPremultipliedAlpha?: boolean;
  transparentColor?: Color;
  /** Whether the black pixels of the mask are opaque, instead of the white ones. */
  isMaskInverted?: boolean;
}

export interface TransparentDib extends Dib, TransparencyOptions {
  mask?: Dib;
}

/** Takes the opacity from the brightness of `mask`, which is stretched over `pixels`. */
function applyMask(pixels: RgbaPixels, mask: RgbaPixels, isMaskInverted?: boolean): void {
  const { width, height, data } = pixels;
  const { data: maskData } = mask;
  const scaleX = mask.width / width;
  const inversionBits = isMaskInverted ? 0xff : 0;
  for (let y = 0, offset = 3; y < height; y++) {
    const rowStartIndex = Math.floor((y * mask.height) / height) * mask.width;
    for (let x = 0; x < width; x++, offset += 4) {
      data[offset] = maskData[4 * (rowStartIndex + ((x * scaleX) | 0))] ^ inversionBits;
    }
  }
}

function applyTransparentColor(pixels: RgbaPixels, color: Color): void {
  const { data } = pixels;
  const { red, green, blue } = getColorChannels(color);
  for (let offset = 0, endOffset = data.length; offset < endOffset; offset += 4) {
    if (data[offset] === red && data[offset + 1] === green && data[offset + 2] === blue) data[offset + 3] = 0;
  }
}

function unpremultiplyAlpha(pixels: RgbaPixels): void {
  const data = new Uint8ClampedArray(pixels.data.buffer, pixels.data.byteOffset, pixels.data.length);
  for (let offset = 0, endOffset = data.length; offset < endOffset; offset += 4) {
    const opacity = data[offset + 3] / 255;
    if (opacity === 0 || opacity === 1) continue;
    data[offset] /= opacity;
    data[offset + 1] /= opacity;
    data[offset + 2] /= opacity;
  }
}

export function decodeTransparentDib(dib: TransparentDib): RgbaPixels {
  const pixels = decodeDib(dib);
  if (dib.mask) applyMask(pixels, decodeDib(dib.mask), dib.isMaskInverted);
  else if (dib.hasPremultipliedAlpha) unpremultiplyAlpha(pixels);
  else if (dib.transparentColor !== undefined) applyTransparentColor(pixels, dib.transparentColor);
  return pixels;
}
