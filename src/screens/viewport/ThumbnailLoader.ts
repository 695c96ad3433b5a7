import type { AppServices } from '../../api/AppServices';
import { LruCache } from '../../api/rasterizer/LruCache';
import { rasterizePage, type PageImageRequest } from '../../api/rasterizer/rasterizePage';
import { RequestQueue } from '../../api/rasterizer/RequestQueue';
import { loadPageImage } from '../../store/pages/pageImageCache';

/** A few hundred thumbnails, as data URIs. */
const MAX_CACHED_CHARACTERS = 8_000_000;

function getImageName({ pageIndex, maxSizePx, isGrayscale }: PageImageRequest): string {
  return `${isGrayscale ? 'gray' : 'color'}-${pageIndex}-${maxSizePx.width}x${maxSizePx.height}`;
}

function getCacheKey(request: PageImageRequest): string {
  return `${request.source.path}/${getImageName(request)}`;
}

/** Draws and caches small images of whole pages, as data URIs. */
export class ThumbnailLoader {
  private readonly uris = new LruCache<string, string>({
    maxWeight: MAX_CACHED_CHARACTERS,
    getWeight: uri => uri.length,
  });
  /** Without it, a strip of pages would open all of their documents before it draws the first. */
  private readonly queue = new RequestQueue();

  constructor(private readonly services: AppServices) {}

  getCachedImage(request: PageImageRequest): string | undefined {
    return this.uris.get(getCacheKey(request));
  }

  loadImage(request: PageImageRequest): Promise<string> {
    const { fileSystem, pageRasterizer } = this.services;
    const drawImage = async (): Promise<string> => (await rasterizePage(pageRasterizer, request)).uri;
    return this.queue.enqueueTask(async () => {
      const uri =
        this.getCachedImage(request) ??
        (await loadPageImage(fileSystem, request.source, getImageName(request), drawImage));
      this.uris.set(getCacheKey(request), uri);
      return uri;
    }, request);
  }
}
