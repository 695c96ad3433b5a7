import { LruCache } from '../../api/rasterizer/LruCache';
import type { PageRasterizer } from '../../api/rasterizer/PageRasterizer';
import { rasterizePage, type PageImageRequest, type RasterImage } from '../../api/rasterizer/rasterizePage';
import { RequestQueue } from '../../api/rasterizer/RequestQueue';

/** A few hundred thumbnails, as data URIs. */
const MAX_CACHED_CHARACTERS = 8_000_000;

function getCacheKey({ source, pageIndex, maxSizePx, isGrayscale = false }: PageImageRequest): string {
  return JSON.stringify([source.path, pageIndex, maxSizePx.width, maxSizePx.height, isGrayscale]);
}

/** Draws and caches small images of whole pages. */
export class ThumbnailLoader {
  private readonly images = new LruCache<string, RasterImage>({
    maxWeight: MAX_CACHED_CHARACTERS,
    getWeight: image => image.uri.length,
  });
  /** Without it, a strip of pages would open all of their documents before it draws the first. */
  private readonly queue = new RequestQueue();

  constructor(private readonly pageRasterizer: PageRasterizer) {}

  getCachedImage(request: PageImageRequest): RasterImage | undefined {
    return this.images.get(getCacheKey(request));
  }

  loadImage(request: PageImageRequest): Promise<RasterImage> {
    return this.queue.enqueueTask(async () => {
      const image = this.getCachedImage(request) ?? (await rasterizePage(this.pageRasterizer, request));
      this.images.set(getCacheKey(request), image);
      return image;
    }, request);
  }
}
