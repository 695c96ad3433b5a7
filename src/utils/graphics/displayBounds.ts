import type { DisplayItem, GlyphRunItem, Stroke } from './displayList';
import { getBoundingRect, inflateRect, uniteRects, type Point, type Rect } from './geometry';
import { getGlyphTransform } from './glyphTransform';
import { transformRect } from './matrix';
import type { Path } from './path';

export const DEFAULT_MITER_LIMIT = 10;
export const UNIT_SQUARE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** Returns the bounds of the path's end and control points, or undefined if it has none. */
export function getControlPointBounds(path: Path): Rect | undefined {
  const points: Point[] = [];
  for (const segment of path) {
    if (segment.type !== 'close') points.push(segment);
    if (segment.type === 'cubic') points.push({ x: segment.x1, y: segment.y1 }, { x: segment.x2, y: segment.y2 });
  }
  return points.length > 0 ? getBoundingRect(points) : undefined;
}

/** Returns how far a stroke can reach from its path. */
function getStrokeExtent({ width, join, miterLimit = DEFAULT_MITER_LIMIT }: Stroke): number {
  return width * (join === 'miter' ? Math.max(1, miterLimit / 2) : 1);
}

function getGlyphRunBounds(run: GlyphRunItem): Rect | undefined {
  if (run.glyphs.length === 0) return undefined;
  const originBounds = getBoundingRect(run.glyphs);
  const { x, y, width, height } = transformRect(getGlyphTransform(run, originBounds), run.font.metrics.bounds);
  const bounds = { x, y, width: width + originBounds.width, height: height + originBounds.height };
  return inflateRect(bounds, run.outlineWidth ?? 0);
}

function getItemBounds(item: DisplayItem): Rect | undefined {
  if (item.type === 'image') return transformRect(item.transform, UNIT_SQUARE);
  if (item.type === 'glyphRun') return getGlyphRunBounds(item);
  if (item.type === 'path') {
    const bounds = getControlPointBounds(item.path);
    return bounds && item.stroke ? inflateRect(bounds, getStrokeExtent(item.stroke)) : bounds;
  }
  const bounds = item.clip ? getControlPointBounds(item.clip.path) : getPaintedBounds(item.items);
  return bounds && item.transform ? transformRect(item.transform, bounds) : bounds;
}

/** Returns a rectangle, not always the smallest, that contains all that `items` paint, or undefined if they are empty. */
export function getPaintedBounds(items: readonly DisplayItem[]): Rect | undefined {
  const rects = items.flatMap(item => getItemBounds(item) ?? []);
  return rects.length > 0 ? uniteRects(rects) : undefined;
}
