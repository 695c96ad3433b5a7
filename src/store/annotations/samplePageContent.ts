import type { RasterDocument } from '../../api/rasterizer/PageRasterizer';
import type { GrayImage } from '../../utils/annotations/chooseImageRect';
import type { Rect } from '../../utils/graphics/geometry';
import type { StoreContext } from '../StoreContext';
import { rasterizeToImage } from './rasterizeToImage';

const SAMPLE_SIDE_PX = 96;

/** Returns a small image of `region`, which is stretched to a square. */
export async function samplePageContent(
  { services: { pageRasterizer, imageProcessor } }: StoreContext,
  pdf: RasterDocument,
  request: { pageIndex: number; region: Rect; signal: AbortSignal },
): Promise<GrayImage> {
  const { unzlibSync } = await import('fflate');
  const sizePx = { width: SAMPLE_SIDE_PX, height: SAMPLE_SIDE_PX };
  const { bytes } = await rasterizeToImage(pageRasterizer, pdf, { ...request, sizePx });
  const options = { maxLongSidePx: SAMPLE_SIDE_PX, isGrayscale: true, signal: request.signal };
  const { width, height, colorBytes } = await imageProcessor.extractSamples(bytes, options);
  return { width, height, levels: unzlibSync(colorBytes) };
}
