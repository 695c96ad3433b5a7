// Each function changes `pixels` in place and returns it.
import { getColorChannels, type Color } from '../graphics/color';
import type { RgbaPixels } from './pixelOperations';

/** Takes the opacity from the brightness of `mask`, which is stretched over `pixels`. */
export function applyMask(pixels: RgbaPixels, mask: RgbaPixels, opaqueColor: 'white' | 'black'): RgbaPixels {
  const { width, height, data } = pixels;
  const { data: maskData } = mask;
  const scaleX = mask.width / width;
  const inversionBits = opaqueColor === 'white' ? 0 : 0xff;
  for (let y = 0, offset = 3; y < height; y++) {
    const rowStartIndex = Math.floor((y * mask.height) / height) * mask.width;
    for (let x = 0; x < width; x++, offset += 4) {
      data[offset] = maskData[4 * (rowStartIndex + ((x * scaleX) | 0))] ^ inversionBits;
    }
  }
  return pixels;
}

export function applyTransparentColor(pixels: RgbaPixels, color: Color): RgbaPixels {
  const { data } = pixels;
  const { red, green, blue } = getColorChannels(color);
  for (let offset = 0, endOffset = data.length; offset < endOffset; offset += 4) {
    if (data[offset] === red && data[offset + 1] === green && data[offset + 2] === blue) data[offset + 3] = 0;
  }
  return pixels;
}

export function unpremultiplyAlpha(pixels: RgbaPixels): RgbaPixels {
  const data = new Uint8ClampedArray(pixels.data.buffer, pixels.data.byteOffset, pixels.data.length);
  for (let offset = 0, endOffset = data.length; offset < endOffset; offset += 4) {
    const opacity = data[offset + 3] / 255;
    if (opacity === 0 || opacity === 1) continue;
    data[offset] /= opacity;
    data[offset + 1] /= opacity;
    data[offset + 2] /= opacity;
  }
  return pixels;
}
