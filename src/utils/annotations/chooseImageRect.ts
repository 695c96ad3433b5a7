import { getArea, getFitScale, inflateRect, intersectRects, type Rect, type Size } from '../graphics/geometry';
import { transformRect } from '../graphics/matrix';
import { fitRectInPage, getRectMapping } from './annotationGeometry';
import type { PageZoom } from './initialGeometry';

const MAX_SIDE_DP = 140;
/** Of the view's longer side. An image of this size at an edge leaves the center of the view free. */
const MAX_SIDE_FRACTION = 0.3;
/** Keeps the resize handles inside the view. */
const MARGIN_DP = 10;
/** The positions that are tried along each edge. Corners come first, and so win a tie. */
const EDGE_FRACTIONS = [0, 1, 0.125, 0.875, 0.25, 0.75, 0.375, 0.625, 0.5];

/** One gray level for each pixel, row by row from the top. */
export interface GrayImage extends Size {
  levels: Uint8Array;
}

/** What the user sees of a page. Rectangles are in the page's points. */
export interface PageView extends PageZoom {
  visibleRect: Rect;
  /** A small image of `visibleRect`. Undefined for a page that cannot be drawn. */
  content: GrayImage | undefined;
  annotationRects: readonly Rect[];
}

/** Returns where a new image of `sizePx` goes: at an edge of the view, where it covers the least. */
export function chooseImageRect(sizePx: Size, view: PageView): Rect {
  const candidates = listEdgeRects(sizePx, view);
  const costs = candidates.map(rect => getCoveredDetail(rect, view) + getAnnotatedFraction(rect, view));
  return candidates[costs.indexOf(Math.min(...costs))];
}

function listEdgeRects(sizePx: Size, { visibleRect, pageSize, scale }: PageView): Rect[] {
  const maxSide = Math.min(MAX_SIDE_DP / scale, MAX_SIDE_FRACTION * Math.max(visibleRect.width, visibleRect.height));
  const pointsPerPixel = getFitScale(sizePx, { width: maxSide, height: maxSide });
  const width = sizePx.width * pointsPerPixel;
  const height = sizePx.height * pointsPerPixel;
  const area = inflateRect(visibleRect, -MARGIN_DP / scale);

  function getRect(fractionX: number, fractionY: number): Rect {
    const x = area.x + fractionX * (area.width - width);
    const y = area.y + fractionY * (area.height - height);
    return fitRectInPage({ x, y, width, height }, pageSize);
  }
  return EDGE_FRACTIONS.flatMap(fraction => [
    getRect(1, fraction),
    getRect(0, fraction),
    getRect(fraction, 0),
    getRect(fraction, 1),
  ]);
}

/** Returns the mean contrast of neighboring pixels below `rect`, from 0 to 1. Paper of any color has none. */
function getCoveredDetail(rect: Rect, { visibleRect, content }: PageView): number {
  if (!content) return 0;
  const { width, height, levels } = content;
  const pixelRect = transformRect(getRectMapping(visibleRect, { x: 0, y: 0, width, height }), rect);
  const endX = Math.min(width - 1, pixelRect.x + pixelRect.width);
  const endY = Math.min(height - 1, pixelRect.y + pixelRect.height);
  let contrastSum = 0;
  for (let y = Math.max(0, Math.floor(pixelRect.y)); y < endY; y++) {
    for (let x = Math.max(0, Math.floor(pixelRect.x)); x < endX; x++) {
      const index = y * width + x;
      contrastSum += Math.abs(levels[index] - levels[index + width + 1]);
    }
  }
  return contrastSum / 0xff / getArea(pixelRect);
}

function getAnnotatedFraction(rect: Rect, { annotationRects }: PageView): number {
  const overlaps = annotationRects.flatMap(annotationRect => intersectRects(rect, annotationRect) ?? []);
  return overlaps.reduce((sum, overlap) => sum + getArea(overlap), 0) / getArea(rect);
}
