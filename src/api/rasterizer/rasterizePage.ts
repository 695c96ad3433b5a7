import { getFitScale, type Size } from '../../utils/graphics/geometry';
import type { PageRasterizer, RasterSource, RequestOptions } from './PageRasterizer';
import { withRasterDocument } from './withRasterDocument';

export interface PageImageRequest extends RequestOptions {
  source: RasterSource;
  /** The index within `source`: 0 for an SVG. */
  pageIndex: number;
  maxSizePx: Size;
  isGrayscale?: boolean;
}

export interface RasterImage {
  uri: string;
  sizePx: Size;
}

/** Returns an image of a whole page, fitted inside `maxSizePx`. */
export function rasterizePage(
  pageRasterizer: PageRasterizer,
  { source, maxSizePx, ...request }: PageImageRequest,
): Promise<RasterImage> {
  const { priority, signal } = request;
  return withRasterDocument(pageRasterizer, { source, priority, signal }, async document => {
    const { width, height } = document.pages[request.pageIndex];
    const region = { x: 0, y: 0, width, height };
    const scale = getFitScale(region, maxSizePx);
    const sizePx = { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
    return { uri: await pageRasterizer.rasterizeRegion(document, { ...request, region, sizePx }), sizePx };
  });
}
