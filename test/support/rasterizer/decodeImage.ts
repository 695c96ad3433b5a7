import sharp from 'sharp';
import { getBoundingRect, type Point } from '../../../src/utils/graphics/geometry';

export async function decodeImage(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const getPixel = (x: number, y: number) => [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];

  /** Returns the bounds of the pixels that have exactly `color`. */
  function findColorBounds(color: number[]) {
    const corners: Point[] = [];
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (getPixel(x, y).every((value, channel) => value === color[channel]))
          corners.push({ x, y }, { x: x + 1, y: y + 1 });
      }
    }
    return corners.length > 0 ? getBoundingRect(corners) : undefined;
  }
  return { width, height, getPixel, findColorBounds };
}
