import { ByteReader } from '../binary/ByteReader';
import { BLACK, WHITE } from '../graphics/color';
import type { TransparentDib } from './alphaChannel';
import { ALPHA_32_BIT_MASKS, DIB_COMPRESSIONS, getRowByteCount, limitRowCount, readDib } from './dib';

const IMAGE_COUNT_OFFSET = 4;
/** A directory entry describes the image in these bytes, and then gives its size and offset. */
const ENTRY_DESCRIPTION_BYTES = 8;

/** Returns the most detailed image of a Windows icon file, which is a PNG file or a DIB. */
export function findLargestIconImage(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes).seek(IMAGE_COUNT_OFFSET);
  let largestImage = bytes.subarray(0, 0);
  for (let remainingCount = reader.readUint16(); remainingCount > 0; remainingCount--) {
    const byteCount = reader.skip(ENTRY_DESCRIPTION_BYTES).readUint32();
    const offset = reader.readUint32();
    if (byteCount > largestImage.length) largestImage = bytes.subarray(offset, offset + byteCount);
  }
  return largestImage;
}

/** An icon's DIB declares twice its height, because a 1-bit transparency mask follows the colors. */
export function readIconDib(bytes: Uint8Array): TransparentDib {
  const storedDib = readDib(bytes);
  const dib = limitRowCount(storedDib, Math.ceil(storedDib.height / 2));
  if (dib.bitsPerPixel === 32) return { ...dib, channelMasks: ALPHA_32_BIT_MASKS };

  const mask = {
    ...dib,
    bitsPerPixel: 1,
    compression: DIB_COMPRESSIONS.none,
    palette: [WHITE, BLACK],
    pixelBytes: dib.pixelBytes.subarray(getRowByteCount(dib.width, dib.bitsPerPixel) * dib.height),
  };
  return { ...dib, mask };
}
