import { createScale, createTranslation, multiplyMatrices } from '../../../utils/graphics/matrix';
import { convertToGrayscale } from '../../../utils/images/pixelOperations';
import { throwIfAborted } from '../../../utils/tasks/abort';
import type { RasterRegion } from '../PageRasterizer';
import { editPixels, encodeCanvas, withCanvas } from './canvas';
import type { LoadedDocument } from './LoadedDocument';

/** Line drawings stay below this as PNG. Photos and scans exceed it, and JPEG does not harm them. */
const MAX_PNG_URI_LENGTH = 2_000_000;
const JPEG_QUALITY = 0.92;

export function rasterizeRegion(
  document: LoadedDocument,
  { pageIndex, region, sizePx, isGrayscale }: RasterRegion,
  signal: AbortSignal,
): Promise<string> {
  const pageToCanvas = multiplyMatrices(
    createScale(sizePx.width / region.width, sizePx.height / region.height),
    createTranslation(-region.x, -region.y),
  );
  return withCanvas(sizePx, async context => {
    throwIfAborted(signal);
    context.fillStyle = 'white';
    context.fillRect(0, 0, sizePx.width, sizePx.height);
    await document.drawPage({ context, pageIndex, pageToCanvas, signal });
    if (isGrayscale) editPixels(context, convertToGrayscale);
    const pngUri = encodeCanvas(context, 'image/png');
    return pngUri.length <= MAX_PNG_URI_LENGTH ? pngUri : encodeCanvas(context, 'image/jpeg', JPEG_QUALITY);
  });
}
