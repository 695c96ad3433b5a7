import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PageRasterizer, RasterDocument, RasterRequest } from '../../api/rasterizer/PageRasterizer';
import type { EncodedImage } from '../../utils/images/ImageProcessor';

/** Like `rasterizeRegion`, but returns the image's bytes instead of a data URI. */
export async function rasterizeToImage(
  pageRasterizer: PageRasterizer,
  pdf: RasterDocument,
  request: RasterRequest,
): Promise<EncodedImage> {
  const [header, base64] = (await pageRasterizer.rasterizeRegion(pdf, request)).split(',');
  return {
    ...request.sizePx,
    mimeType: header.includes('image/png') ? 'image/png' : 'image/jpeg',
    bytes: fromBase64(base64),
  };
}
