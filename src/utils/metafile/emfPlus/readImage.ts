import type { ByteReader } from '../../binary/ByteReader';
import type { BitmapContext } from '../../images/BitmapContext';
import { convertDib, decodeBitmap } from '../../images/decodeBitmap';
import { ALPHA_32_BIT_MASKS, DEFAULT_32_BIT_MASKS, DIB_COMPRESSIONS, getRowByteCount } from '../../images/dib';
import type { EncodedImage } from '../../images/ImageProcessor';
import { validateImageSize } from '../../images/validateImageSize';
import { readArray } from '../readValues';
import { VERSION_BYTES } from './readGeometry';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

export type Image = { type: 'bitmap'; bitmap: EncodedImage } | { type: 'metafile'; bytes: Uint8Array };

const METAFILE_IMAGE_TYPE = 2;
/** The metafile's type and size. */
const METAFILE_HEADER_BYTES = 8;
const COMPRESSED_BITMAP_TYPE = 1;
const PALETTE_HAS_ALPHA_FLAG = 1;
const PIXEL_FORMAT_FLAGS = { indexed: 0x10000, alpha: 0x40000, premultiplied: 0x80000 };

function readPalette(reader: ByteReader): number[] {
  const hasAlpha = (reader.readUint32() & PALETTE_HAS_ALPHA_FLAG) !== 0;
  const argbValues = readArray(reader, reader.readUint32(), () => reader.readUint32());
  if (hasAlpha && argbValues.some(argb => argb >>> 24 !== 0xff))
    throw new UnsupportedFeatureError('palette with transparency');
  return argbValues.map(argb => argb & 0xffffff);
}

async function readBitmap(reader: ByteReader, context: BitmapContext): Promise<EncodedImage> {
  const [width, height, rowByteCount, pixelFormat, bitmapType] = readArray(reader, 5, () => reader.readInt32());
  if (bitmapType === COMPRESSED_BITMAP_TYPE) return decodeBitmap(reader.readBytes(reader.remainingBytes), context);

  validateImageSize({ width, height });
  const bitsPerPixel = (pixelFormat >> 8) & 0xff;
  if (![1, 4, 8, 24, 32].includes(bitsPerPixel) || rowByteCount !== getRowByteCount(width, bitsPerPixel)) {
    throw new UnsupportedFeatureError(`pixel format 0x${pixelFormat.toString(16)}`);
  }
  const dib = {
    width,
    height,
    bitsPerPixel,
    isTopDown: true,
    compression: DIB_COMPRESSIONS.none,
    channelMasks: pixelFormat & PIXEL_FORMAT_FLAGS.alpha ? ALPHA_32_BIT_MASKS : DEFAULT_32_BIT_MASKS,
    palette: pixelFormat & PIXEL_FORMAT_FLAGS.indexed ? readPalette(reader) : [],
    pixelBytes: reader.readBytes(reader.remainingBytes),
    hasPremultipliedAlpha: (pixelFormat & PIXEL_FORMAT_FLAGS.premultiplied) !== 0,
  };
  return convertDib(dib, context);
}

export async function readImage(reader: ByteReader, context: BitmapContext): Promise<Image> {
  if (reader.skip(VERSION_BYTES).readUint32() !== METAFILE_IMAGE_TYPE) {
    return { type: 'bitmap', bitmap: await readBitmap(reader, context) };
  }
  // The declared size leaves out the placeable header of a WMF file.
  return { type: 'metafile', bytes: reader.skip(METAFILE_HEADER_BYTES).readBytes(reader.remainingBytes) };
}
