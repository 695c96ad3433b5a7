import { getArea, type Rect, type Size } from '../../graphics/geometry';
import { createScale, transformRect } from '../../graphics/matrix';
import { MAX_EMBEDDED_LONG_SIDE_PX } from '../../images/ImageProcessor';

/** 173 dpi, at which an A4 page is a single tile. */
const MAX_PIXELS_PER_POINT = 2.4;
const MAX_PAGE_SIDE_PX = 8000;
/** The images of all pages are in memory at once. This is 100 A4 pages at the full resolution. */
const MAX_DOCUMENT_PIXELS = 300_000_000;
/** Readers show a hairline between images that only touch. */
const TILE_OVERLAP_PX = 2;

export interface PageTile {
  /** In the page's points. */
  region: Rect;
  sizePx: Size;
}

function planTiles({ width, height }: Size, pixelsPerPoint: number): PageTile[] {
  const widthPx = Math.ceil(width * pixelsPerPoint);
  const heightPx = Math.ceil(height * pixelsPerPoint);
  const stepPx = MAX_EMBEDDED_LONG_SIDE_PX - TILE_OVERLAP_PX;
  const tiles: PageTile[] = [];
  for (let y = 0; y < heightPx; y += stepPx) {
    for (let x = 0; x < widthPx; x += stepPx) {
      const sizePx = {
        width: Math.min(MAX_EMBEDDED_LONG_SIDE_PX, widthPx - x),
        height: Math.min(MAX_EMBEDDED_LONG_SIDE_PX, heightPx - y),
      };
      tiles.push({
        region: transformRect(createScale(1 / pixelsPerPoint, 1 / pixelsPerPoint), { x, y, ...sizePx }),
        sizePx,
      });
    }
  }
  return tiles;
}

/** Covers each of `pages` with tiles that a PDF embeds without downscaling them. */
export function planPageTiles(pages: readonly Size[]): PageTile[][] {
  const totalArea = pages.reduce((sum, page) => sum + getArea(page), 0);
  const pixelsPerPoint = Math.min(MAX_PIXELS_PER_POINT, Math.sqrt(MAX_DOCUMENT_PIXELS / totalArea));
  return pages.map(page =>
    planTiles(page, Math.min(pixelsPerPoint, MAX_PAGE_SIDE_PX / Math.max(page.width, page.height))),
  );
}
