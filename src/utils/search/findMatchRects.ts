import { intersectRects, uniteRects, type Rect } from '../graphics/geometry';
import type { PageTextRun } from '../graphics/PageTextRun';
import type { PageIndex, PageObject } from '../visio/inspect/PageIndex';
import type { ShapeText } from './collectShapeTexts';
import { findRunMatches } from './findRunMatches';

/** Gives each text to the innermost object that contains its shape. */
export function groupRunsByObject(
  { objects }: PageIndex,
  shapeTexts: readonly ShapeText[],
): Map<PageObject, PageTextRun[]> {
  const objectsByShapeId = new Map(objects.map(object => [object.shapeIds[0], object]));
  const runsByObject = new Map<PageObject, PageTextRun[]>();
  for (const { shapeIds, runs } of shapeTexts) {
    const [object] = shapeIds.flatMap(shapeId => objectsByShapeId.get(shapeId) ?? []);
    if (object) runsByObject.set(object, (runsByObject.get(object) ?? []).concat(runs));
  }
  return runsByObject;
}

/** Returns where `runs` show `query` as a phrase, or else all of its words. A match in shape data has no rectangle. */
export function findMatchRects(runs: readonly PageTextRun[], query: string): Rect[] {
  for (const terms of [[query], query.split(/[\s-]+/).filter(Boolean)]) {
    const rectsByTerm = terms.map(term => findRunMatches(runs, term).flatMap(match => match.rects));
    if (rectsByTerm.every(rects => rects.length > 0)) return mergeOverlaps(rectsByTerm.flat());
  }
  return [];
}

/** A shadow or a glow draws a text again, at nearly the same position. */
function mergeOverlaps(rects: readonly Rect[]): Rect[] {
  const mergedRects: Rect[] = [];
  for (const rect of rects) {
    const index = mergedRects.findIndex(mergedRect => intersectRects(mergedRect, rect));
    if (index === -1) mergedRects.push(rect);
    else mergedRects[index] = uniteRects([mergedRects[index], rect]);
  }
  return mergedRects;
}
