import { ByteReader } from '../binary/ByteReader';
import { decodeTransparentDib, type TransparentDib } from './alphaChannel';
import type { BitmapContext } from './BitmapContext';
import { detectPictureFormat } from './detectPictureFormat';
import { DIB_COMPRESSIONS, enableAlphaChannel, readBmpFile, readDib, type Dib } from './dib';
import { encodePng } from './encodePng';
import { ImageFormatError } from './ImageFormatError';
import type { EncodedImage, TranscodeOptions } from './ImageProcessor';
import { readJpegInfo, removeJpegExif } from './jpegSegments';
import { processPicture } from './processPicture';
import { findLargestIconImage, readIconDib } from './readIcon';
import { readPngInfo } from './readPngInfo';
import { TiffDirectory } from './TiffDirectory';
import { validateImageSize } from './validateImageSize';
import { writeBmpFile } from './writeBmpFile';

/** A square of this size is the largest canvas that iOS allows. */
const MAX_LONG_SIDE_PX = 4096;
/** Up to this size, compressing pixels on Hermes is faster than a round trip to the image processor. */
const MAX_INLINE_PIXELS = 64 * 64;
const GIF_SIZE_OFFSET = 6;

export function transcodeImage(
  bytes: Uint8Array,
  context: BitmapContext,
  overrides?: Partial<TranscodeOptions>,
): Promise<EncodedImage> {
  const options = { maxLongSidePx: MAX_LONG_SIDE_PX, signal: context.timeSlicer.signal, ...overrides };
  return processPicture(context, () => context.imageProcessor.transcodeImage(bytes, options));
}

async function limitImageSize(image: EncodedImage, context: BitmapContext): Promise<EncodedImage> {
  validateImageSize(image);
  return Math.max(image.width, image.height) > MAX_LONG_SIDE_PX ? transcodeImage(image.bytes, context) : image;
}

function isSmallBitmap({ width, height }: Dib): boolean {
  return width * height <= MAX_INLINE_PIXELS;
}

export async function convertDib(dib: TransparentDib, context: BitmapContext): Promise<EncodedImage> {
  if (dib.compression === DIB_COMPRESSIONS.jpeg) return prepareJpeg(dib.pixelBytes, context);
  if (dib.compression === DIB_COMPRESSIONS.png) return preparePng(dib.pixelBytes, context);
  const { mask, isMaskInverted, hasPremultipliedAlpha, transparentColor } = dib;
  if (isSmallBitmap(dib) && isSmallBitmap(mask ?? dib)) return encodePng(decodeTransparentDib(dib));
  return transcodeImage(writeBmpFile(dib), context, {
    transparency: { isMaskInverted, hasPremultipliedAlpha, transparentColor },
    maskBytes: mask && writeBmpFile(mask),
  });
}

function preparePng(bytes: Uint8Array, context: BitmapContext): Promise<EncodedImage> {
  const { width, height } = readPngInfo(bytes);
  return limitImageSize({ mimeType: 'image/png', bytes, width, height }, context);
}

function prepareJpeg(bytes: Uint8Array, context: BitmapContext): Promise<EncodedImage> {
  const { width, height } = readJpegInfo(bytes);
  return limitImageSize({ mimeType: 'image/jpeg', bytes: removeJpegExif(bytes), width, height }, context);
}

function convertGif(bytes: Uint8Array, context: BitmapContext): Promise<EncodedImage> {
  const reader = new ByteReader(bytes).seek(GIF_SIZE_OFFSET);
  validateImageSize({ width: reader.readUint16(), height: reader.readUint16() });
  return transcodeImage(bytes, context);
}

function convertIcon(bytes: Uint8Array, context: BitmapContext): Promise<EncodedImage> {
  const imageBytes = findLargestIconImage(bytes);
  if (detectPictureFormat(imageBytes) === 'png') return preparePng(imageBytes, context);
  return convertDib(readIconDib(imageBytes), context);
}

/** Converts a bitmap file of any format to one that the writers embed. PNG and JPEG data is not decoded. */
export async function decodeBitmap(bytes: Uint8Array, context: BitmapContext): Promise<EncodedImage> {
  switch (detectPictureFormat(bytes)) {
    case 'png':
      return preparePng(bytes, context);
    case 'jpeg':
      return prepareJpeg(bytes, context);
    case 'gif':
      return convertGif(bytes, context);
    case 'tiff':
      validateImageSize(new TiffDirectory(bytes).readImageSize());
      return transcodeImage(bytes, context);
    case 'webp':
      return transcodeImage(bytes, context);
    case 'bmp':
      return convertDib(await enableAlphaChannel(readBmpFile(bytes), context.timeSlicer), context);
    case 'dib':
      return convertDib(await enableAlphaChannel(readDib(bytes), context.timeSlicer), context);
    case 'ico':
      return convertIcon(bytes, context);
    default:
      throw new ImageFormatError(`picture of ${bytes.length} bytes has no known signature`);
  }
}
