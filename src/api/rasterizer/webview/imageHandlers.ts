import { fromBase64 } from '@exodus/bytes/base64.js';
import { canDecodePixels, decodePixels } from '../../../utils/images/decodePixels';
import { encodePng } from '../../../utils/images/encodePng';
import { ImageFormatError } from '../../../utils/images/ImageFormatError';
import type { EncodedImage } from '../../../utils/images/ImageProcessor';
import { adjustColors, getOutputSize, splitImageSamples } from '../../../utils/images/pixelOperations';
import { LIMITS } from '../../../utils/limits';
import type { ImageRequest, WebViewMethods } from '../bridge/protocol';
import type { RpcHandlers } from '../bridge/RpcEndpoint';
import { editPixels, encodeCanvas, loadImage, readPixels, withCanvas } from './canvas';
import { storeBytes, takeContent } from './chunkBuffers';

const JPEG_QUALITY = 0.9;

/** The browser detects a bitmap's format and applies its orientation. An SVG image runs no script and loads no file. */
function decodeImage(request: ImageRequest): Promise<HTMLImageElement | ImageBitmap> {
  const base64 = takeContent(request.image);
  const mimeType = request.format === 'svg' ? 'image/svg+xml' : 'application/octet-stream';
  if (!canDecodePixels(request.format)) return loadImage(`data:${mimeType};base64,${base64}`);
  const maskBytes = request.mask && fromBase64(takeContent(request.mask));
  const { data, width, height } = decodePixels(fromBase64(base64), { ...request, maskBytes });
  return createImageBitmap(new ImageData(new Uint8ClampedArray(data.buffer as ArrayBuffer), width, height));
}

/** Draws the image upright and downscaled, with its colors adjusted. */
async function withDrawnImage<Result>(
  request: ImageRequest,
  readCanvas: (context: CanvasRenderingContext2D) => Result,
): Promise<Result> {
  const image = await decodeImage(request);
  const { width, height } = image;
  if (width * height === 0 || width * height > LIMITS.imagePixels) {
    throw new ImageFormatError(`image size ${width} x ${height} is outside 1 to ${LIMITS.imagePixels} pixels`);
  }
  return withCanvas(getOutputSize(image, request.maxLongSidePx, request.format), context => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
    if (image instanceof ImageBitmap) image.close();
    if (request.toneCurve || request.isGrayscale) editPixels(context, pixels => adjustColors(pixels, request));
    return readCanvas(context);
  });
}

function encodeJpeg(context: CanvasRenderingContext2D): EncodedImage {
  const { width, height } = context.canvas;
  const [, base64] = encodeCanvas(context, 'image/jpeg', JPEG_QUALITY).split(',');
  return { mimeType: 'image/jpeg', bytes: fromBase64(base64), width, height };
}

export const imageHandlers: RpcHandlers<Pick<WebViewMethods, 'transcodeImage' | 'extractSamples'>> = {
  async transcodeImage(request) {
    const { bytes, ...fields } = await withDrawnImage(request, context =>
      request.format === 'jpeg' ? encodeJpeg(context) : encodePng(readPixels(context)),
    );
    return { ...fields, image: storeBytes('image', bytes) };
  },

  async extractSamples(request) {
    const { colorBytes, alphaBytes, ...size } = await withDrawnImage(request, context =>
      splitImageSamples(readPixels(context), request.isGrayscale),
    );
    return { ...size, color: storeBytes('color', colorBytes), alpha: alphaBytes && storeBytes('alpha', alphaBytes) };
  },
};
