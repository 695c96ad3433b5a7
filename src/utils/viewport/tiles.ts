import { inflateRect, intersectRects, type Point, type Rect, type Size } from '../graphics/geometry';
import { getPageFrame, getPageTransform, type Camera } from './camera';
import { toPagePoint } from './pageTransform';
import type { ViewportLayout } from './viewportLayout';

/** A base image of this size takes 16 MB once it is decoded. */
export const MAX_BASE_TILE_PIXELS = 4_000_000;
/** The smallest texture size limit among supported devices. */
const MAX_BASE_TILE_SIDE_PX = 4096;
/** A detail tile extends this far beyond the screen, so that a short pan uncovers no blurred strip. */
const DETAIL_TILE_MARGIN_DP = 32;
/** Absorbs floating-point error before a value is rounded to whole pixels in one direction. */
const EPSILON = 1e-6;

/** A region of a page, and the image and view that show it. */
export interface TilePlan {
  /** In the page's points. */
  region: Rect;
  sizePx: Size;
  /** The size of the view, in whole dp. */
  sizeDp: Size;
  /** The dp per point at which one image pixel covers one screen pixel. */
  scale: number;
}

function createTilePlan(origin: Point, screenSize: Size, scale: number, pixelRatio: number): TilePlan {
  const width = Math.max(1, Math.floor(screenSize.width * pixelRatio + EPSILON));
  const height = Math.max(1, Math.floor(screenSize.height * pixelRatio + EPSILON));
  return {
    region: { ...origin, width: width / pixelRatio / scale, height: height / pixelRatio / scale },
    sizePx: { width, height },
    sizeDp: { width: Math.ceil(width / pixelRatio), height: Math.ceil(height / pixelRatio) },
    scale,
  };
}

/** Plans the image of the whole page at its fitted size, or smaller where that would take too much memory. */
export function planBaseTile(layout: ViewportLayout, pageIndex: number): TilePlan {
  const { width, height, scale } = getPageFrame(layout, pageIndex);
  const reduction = Math.min(
    1,
    Math.sqrt(MAX_BASE_TILE_PIXELS / (width * height)) / layout.pixelRatio,
    MAX_BASE_TILE_SIDE_PX / Math.max(width, height) / layout.pixelRatio,
  );
  const size = { width: width * reduction, height: height * reduction };
  return createTilePlan({ x: 0, y: 0 }, size, scale * reduction, layout.pixelRatio);
}

/** Plans the image of what `camera` shows of the page. Returns undefined when the base tile serves as well. */
export function planDetailTile(layout: ViewportLayout, camera: Camera, pageIndex: number): TilePlan | undefined {
  const transform = getPageTransform(layout, camera, pageIndex);
  if (transform.scale <= planBaseTile(layout, pageIndex).scale * (1 + EPSILON)) return undefined;

  const frame = getPageFrame(layout, pageIndex);
  const pageRect = {
    x: transform.x,
    y: transform.y,
    width: frame.width * camera.zoom,
    height: frame.height * camera.zoom,
  };
  const visibleRect = intersectRects(pageRect, inflateRect({ x: 0, y: 0, ...layout.size }, DETAIL_TILE_MARGIN_DP));
  if (!visibleRect) return undefined;

  // The tile starts on a screen pixel, so that it is not resampled, and inside the page, because it is opaque.
  const x = Math.ceil(visibleRect.x * layout.pixelRatio - EPSILON) / layout.pixelRatio;
  const y = Math.ceil(visibleRect.y * layout.pixelRatio - EPSILON) / layout.pixelRatio;
  const size = { width: visibleRect.x + visibleRect.width - x, height: visibleRect.y + visibleRect.height - y };
  return createTilePlan(toPagePoint(transform, { x, y }), size, transform.scale, layout.pixelRatio);
}
