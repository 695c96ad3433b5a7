import { toBase64 } from '@exodus/bytes/base64.js';
import { ImageFormatError } from '../../../utils/images/ImageFormatError';
import {
  applyToneCurve,
  convertToGrayscale,
  getDownscaledSize,
  splitImageSamples,
} from '../../../utils/images/pixelOperations';
import { LIMITS } from '../../../utils/limits';
import type { ImageRequest, WebViewMethods } from '../bridge/protocol';
import type { RpcHandlers } from '../bridge/RpcEndpoint';
import { editPixels, encodeCanvas, loadImage, readPixels, withCanvas } from './canvas';

const JPEG_QUALITY = 0.9;

/** Draws the image upright and downscaled. The browser detects its format and applies its EXIF orientation. */
async function withDrawnImage<Result>(
  { base64, maxLongSidePx }: ImageRequest,
  readCanvas: (context: CanvasRenderingContext2D) => Result,
): Promise<Result> {
  const image = await loadImage(`data:application/octet-stream;base64,${base64}`);
  const { naturalWidth: width, naturalHeight: height } = image;
  if (width * height > LIMITS.imagePixels) {
    throw new ImageFormatError(`image size ${width} x ${height} exceeds the limit of ${LIMITS.imagePixels} pixels`);
  }
  return withCanvas(getDownscaledSize({ width, height }, maxLongSidePx), context => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
    return readCanvas(context);
  });
}

export const imageHandlers: RpcHandlers<Pick<WebViewMethods, 'transcodeImage' | 'extractSamples'>> = {
  transcodeImage: request =>
    withDrawnImage(request, context => {
      const { toneCurve, isGrayscale } = request;
      if (toneCurve) editPixels(context, pixels => applyToneCurve(pixels, toneCurve));
      if (isGrayscale) editPixels(context, convertToGrayscale);
      const { canvas } = context;
      const [, base64] = encodeCanvas(context, request.outputMimeType, JPEG_QUALITY).split(',');
      return { base64, width: canvas.width, height: canvas.height };
    }),

  extractSamples: request =>
    withDrawnImage(request, context => {
      const { colorBytes, alphaBytes, width, height } = splitImageSamples(readPixels(context), request.isGrayscale);
      return { colorBase64: toBase64(colorBytes), alphaBase64: alphaBytes && toBase64(alphaBytes), width, height };
    }),
};
