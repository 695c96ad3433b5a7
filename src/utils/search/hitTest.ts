import { containsPoint, inflateRect, type Point } from '../graphics/geometry';
import { getDistanceToPolyline, isPointInPolygon } from '../graphics/polygon';
import type { PageIndex, PageObject } from '../visio/inspect/PageIndex';
import { getStoredVisibleLayerIds, isObjectVisible } from './objectVisibility';

export interface HitTestOptions {
  /** How far a tap can miss, in page points: a finger's radius divided by the zoom. */
  tolerancePt: number;
  /** Defaults to the visibility that the file stores. */
  visibleLayerIds?: readonly number[];
}

/** An object this many tolerances wide and high is easy to tap elsewhere, so a near miss of a smaller one wins. */
const LARGE_OBJECT_TOLERANCES = 6;

/**
 * Returns the object with data, links or connections that a tap at `point` selects. The smallest object under the point
 * wins, not the frontmost, because unfilled frames are often drawn in front of what they enclose.
 */
export function hitTest(index: PageIndex, point: Point, options: HitTestOptions): PageObject | undefined {
  const { tolerancePt, visibleLayerIds = getStoredVisibleLayerIds(index) } = options;
  const candidates = index.objects
    .filter(object => hasDetails(object) && containsPoint(inflateRect(object.bounds, tolerancePt), point))
    .filter(object => isObjectVisible(object, visibleLayerIds))
    .map(object => ({ object, distance: getDistanceToObject(point, object) }))
    .filter(({ distance }) => distance <= tolerancePt)
    .sort((a, b) => a.distance - b.distance || getArea(a.object) - getArea(b.object) || b.object.id - a.object.id)
    .map(({ object }) => object);
  if (candidates.length === 0) return undefined;

  const [nearest] = candidates;
  const isLarge = Math.min(nearest.bounds.width, nearest.bounds.height) > LARGE_OBJECT_TOLERANCES * tolerancePt;
  return (isLarge && candidates.find(object => getArea(object) < getArea(nearest) / 2)) || nearest;
}

function hasDetails({ data, links, neighbors }: PageObject): boolean {
  return data.length > 0 || links.length > 0 || neighbors.length > 0;
}

function getArea({ bounds, isLine }: PageObject): number {
  return isLine ? 0 : bounds.width * bounds.height;
}

function getDistanceToObject(point: Point, { outline, isLine }: PageObject): number {
  if (isLine) return getDistanceToPolyline(point, outline);
  return isPointInPolygon(point, outline) ? 0 : getDistanceToPolyline(point, [...outline, outline[0]]);
}
