import sharp, { type Sharp } from 'sharp';
import { getErrorMessage } from '../../src/utils/errors';
import { decodeDib } from '../../src/utils/images/decodeDib';
import { detectPictureFormat } from '../../src/utils/images/detectPictureFormat';
import { readBmpFile } from '../../src/utils/images/dib';
import { ImageFormatError } from '../../src/utils/images/ImageFormatError';
import type { ImageProcessor, TranscodeOptions } from '../../src/utils/images/ImageProcessor';
import {
  applyToneCurve,
  convertToGrayscale,
  getDownscaledSize,
  splitImageSamples,
  type RgbaPixels,
} from '../../src/utils/images/pixelOperations';
import { LIMITS } from '../../src/utils/limits';
import { throwIfAborted } from '../../src/utils/tasks/abort';

const JPEG_QUALITY = 90;

function openImage(bytes: Uint8Array): Sharp {
  if (detectPictureFormat(bytes) !== 'bmp') {
    return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.imagePixels });
  }
  // sharp has no BMP decoder.
  const { data, width, height } = decodeDib(readBmpFile(bytes));
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function decodePixels(bytes: Uint8Array, { maxLongSidePx, signal }: TranscodeOptions): Promise<RgbaPixels> {
  throwIfAborted(signal);
  try {
    const image = openImage(bytes);
    const { width, height } = getDownscaledSize((await image.metadata()).autoOrient, maxLongSidePx);
    const data = await image.resize(width, height, { fit: 'fill' }).toColorspace('srgb').ensureAlpha().raw().toBuffer();
    return { data, width, height };
  } catch (error) {
    throw new ImageFormatError(getErrorMessage(error));
  }
}

/** The `ImageProcessor` of scripts and tests. */
export const nodeImageProcessor: ImageProcessor = {
  async transcodeImage(bytes, options) {
    const pixels = await decodePixels(bytes, options);
    if (options.toneCurve) applyToneCurve(pixels, options.toneCurve);
    if (options.isGrayscale) convertToGrayscale(pixels);
    const { data, width, height } = pixels;
    const image = sharp(data, { raw: { width, height, channels: 4 } });
    const isJpeg = detectPictureFormat(bytes) === 'jpeg';
    const encodedBytes = await (isJpeg ? image.jpeg({ quality: JPEG_QUALITY }) : image.png()).toBuffer();
    return { mimeType: isJpeg ? 'image/jpeg' : 'image/png', bytes: new Uint8Array(encodedBytes), width, height };
  },

  async extractSamples(bytes, options) {
    return splitImageSamples(await decodePixels(bytes, options), options.isGrayscale);
  },
};
