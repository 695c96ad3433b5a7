import { ByteReader } from '../binary/ByteReader';
import { convertIcoToPng } from './convertIcoToPng';
import { decodeDib } from './decodeDib';
import { detectPictureFormat } from './detectPictureFormat';
import { DIB_COMPRESSIONS, enableAlphaChannel, readBmpFile, readDib, writeBmpFile, type Dib } from './dib';
import { encodePng } from './encodePng';
import { ImageFormatError } from './ImageFormatError';
import type { EncodedImage, ImageProcessor } from './ImageProcessor';
import { readJpegInfo, removeJpegExif } from './jpegSegments';
import type { RgbaPixels } from './pixelOperations';
import { readPngInfo } from './readPngInfo';
import { validateImageSize } from './validateImageSize';

/** A square of this size is the largest canvas that iOS allows. */
export const MAX_LONG_SIDE_PX = 4096;
/** Up to this size, compressing pixels on Hermes is faster than a round trip to the image processor. */
const MAX_INLINE_PIXELS = 64 * 64;
const GIF_SIZE_OFFSET = 6;

function transcodeImage(bytes: Uint8Array, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  return imageProcessor.transcodeImage(bytes, { maxLongSidePx: MAX_LONG_SIDE_PX });
}

async function limitImageSize(image: EncodedImage, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  validateImageSize(image);
  return Math.max(image.width, image.height) > MAX_LONG_SIDE_PX ? transcodeImage(image.bytes, imageProcessor) : image;
}

export async function encodePixels(pixels: RgbaPixels, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  if (pixels.width * pixels.height <= MAX_INLINE_PIXELS) return encodePng(pixels);
  return transcodeImage(encodePng(pixels, 0).bytes, imageProcessor);
}

export async function convertDib(dib: Dib, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  if (dib.compression === DIB_COMPRESSIONS.jpeg) return prepareJpeg(dib.pixelBytes, imageProcessor);
  if (dib.compression === DIB_COMPRESSIONS.png) return preparePng(dib.pixelBytes, imageProcessor);
  if (dib.width * dib.height <= MAX_INLINE_PIXELS) return encodePng(decodeDib(dib));
  return transcodeImage(writeBmpFile(dib), imageProcessor);
}

function preparePng(bytes: Uint8Array, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  const { width, height } = readPngInfo(bytes);
  return limitImageSize({ mimeType: 'image/png', bytes, width, height }, imageProcessor);
}

function prepareJpeg(bytes: Uint8Array, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  const { width, height } = readJpegInfo(bytes);
  return limitImageSize({ mimeType: 'image/jpeg', bytes: removeJpegExif(bytes), width, height }, imageProcessor);
}

function convertGif(bytes: Uint8Array, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  const reader = new ByteReader(bytes).seek(GIF_SIZE_OFFSET);
  validateImageSize({ width: reader.readUint16(), height: reader.readUint16() });
  return transcodeImage(bytes, imageProcessor);
}

/** Converts a bitmap file of any format to one that the writers embed. PNG and JPEG data is not decoded. */
export async function decodeBitmap(bytes: Uint8Array, imageProcessor: ImageProcessor): Promise<EncodedImage> {
  switch (detectPictureFormat(bytes)) {
    case 'png':
      return preparePng(bytes, imageProcessor);
    case 'jpeg':
      return prepareJpeg(bytes, imageProcessor);
    case 'gif':
      return convertGif(bytes, imageProcessor);
    case 'webp':
      return transcodeImage(bytes, imageProcessor);
    case 'bmp':
      return convertDib(enableAlphaChannel(readBmpFile(bytes)), imageProcessor);
    case 'dib':
      return convertDib(enableAlphaChannel(readDib(bytes)), imageProcessor);
    case 'ico':
      return preparePng(convertIcoToPng(bytes), imageProcessor);
    case 'tiff': {
      const { decodeTiff } = await import('./decodeTiff');
      return encodePixels(decodeTiff(bytes), imageProcessor);
    }
    default:
      throw new ImageFormatError(`picture of ${bytes.length} bytes has no known signature`);
  }
}
