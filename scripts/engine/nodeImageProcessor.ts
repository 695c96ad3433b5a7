import sharp, { type Sharp } from 'sharp';
import { getErrorMessage } from '../../src/utils/errors';
import { canDecodePixels, decodePixels } from '../../src/utils/images/decodePixels';
import { detectPictureFormat } from '../../src/utils/images/detectPictureFormat';
import { encodePng } from '../../src/utils/images/encodePng';
import { ImageFormatError } from '../../src/utils/images/ImageFormatError';
import type { ImageProcessor, TranscodeOptions } from '../../src/utils/images/ImageProcessor';
import {
  adjustColors,
  getOutputSize,
  splitImageSamples,
  type RgbaPixels,
} from '../../src/utils/images/pixelOperations';
import { LIMITS } from '../../src/utils/limits';
import { throwIfAborted } from '../../src/utils/tasks/abort';

const JPEG_QUALITY = 90;

function openImage(bytes: Uint8Array, options: TranscodeOptions): Sharp {
  if (!canDecodePixels(detectPictureFormat(bytes))) {
    return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.imagePixels });
  }
  const { data, width, height } = decodePixels(bytes, options);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function readPixels(bytes: Uint8Array, options: TranscodeOptions): Promise<RgbaPixels> {
  throwIfAborted(options.signal);
  try {
    const image = openImage(bytes, options);
    const uprightSize = (await image.metadata()).autoOrient;
    const { width, height } = getOutputSize(uprightSize, options.maxLongSidePx, detectPictureFormat(bytes));
    const data = await image.resize(width, height, { fit: 'fill' }).toColorspace('srgb').ensureAlpha().raw().toBuffer();
    adjustColors({ data, width, height }, options);
    return { data, width, height };
  } catch (error) {
    throw new ImageFormatError(getErrorMessage(error));
  }
}

/** The `ImageProcessor` of scripts and tests. */
export const nodeImageProcessor: ImageProcessor = {
  async transcodeImage(bytes, options) {
    const pixels = await readPixels(bytes, options);
    if (detectPictureFormat(bytes) !== 'jpeg') return encodePng(pixels);
    const { data, width, height } = pixels;
    const image = sharp(data, { raw: { width, height, channels: 4 } }).jpeg({ quality: JPEG_QUALITY });
    return { mimeType: 'image/jpeg', bytes: new Uint8Array(await image.toBuffer()), width, height };
  },

  async extractSamples(bytes, options) {
    return splitImageSamples(await readPixels(bytes, options), options.isGrayscale);
  },
};
