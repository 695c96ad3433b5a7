import type { PageIndex, PageObject } from '../visio/inspect/PageIndex';
import { getStoredVisibleLayerIds, isObjectVisible } from './objectVisibility';
import { normalizeSearchText } from './normalizeSearchText';

export interface DiagramMatch {
  pageIndex: number;
  object: PageObject;
}

/** Objects whose top edges fall in one band of this height count as a row. */
const ROW_HEIGHT_PT = 18;

/**
 * Returns the visible objects that contain `query`, by page and then in reading order. Where no object contains it as a
 * phrase, returns those that contain each of its words. A page that has no index yet is undefined in `indexes`.
 */
export function findMatches(
  indexes: readonly (PageIndex | undefined)[],
  query: string,
  visibleLayerIdsByPageIndex?: ReadonlyMap<number, readonly number[]>,
): DiagramMatch[] {
  function findTerms(terms: readonly string[]): DiagramMatch[] {
    return indexes.flatMap((index, pageIndex) => {
      if (!index) return [];
      const visibleLayerIds = visibleLayerIdsByPageIndex?.get(pageIndex) ?? getStoredVisibleLayerIds(index);
      return index.objects
        .filter(object => terms.every(term => object.searchText.includes(term)))
        .filter(object => isObjectVisible(object, visibleLayerIds))
        .sort(compareReadingOrder)
        .map(object => ({ pageIndex, object }));
    });
  }

  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return [];
  const phraseMatches = findTerms([words.join('')]);
  return phraseMatches.length > 0 || words.length === 1 ? phraseMatches : findTerms(words);
}

export function compareReadingOrder(a: PageObject, b: PageObject): number {
  const rowDifference = Math.floor(a.bounds.y / ROW_HEIGHT_PT) - Math.floor(b.bounds.y / ROW_HEIGHT_PT);
  return rowDifference || a.bounds.x - b.bounds.x || a.id - b.id;
}
