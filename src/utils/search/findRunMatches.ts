import { uniteRects, type Rect } from '../graphics/geometry';
import { getTextRangeBounds, joinRuns, type PageTextRun } from '../graphics/PageTextRun';
import { findTextRanges, type TextRange } from './findTextRanges';

export interface RunMatch {
  /** In the result of `joinRuns`. */
  range: TextRange;
  /** One for each line that the match covers, in the displayed page's points. */
  rects: Rect[];
}

function getLineRects(runs: readonly PageTextRun[], { startIndex, endIndex }: TextRange): Rect[] {
  const rectsByLine: Rect[][] = [[]];
  let runStartIndex = 0;
  for (const run of runs) {
    if (runStartIndex >= endIndex) break;
    const fromIndex = Math.max(startIndex - runStartIndex, 0);
    const toIndex = Math.min(endIndex - runStartIndex, run.text.length);
    if (fromIndex < toIndex) {
      rectsByLine[rectsByLine.length - 1].push(getTextRangeBounds(run, fromIndex, toIndex));
      if (run.endsLine) rectsByLine.push([]);
    }
    runStartIndex += run.text.length + Number(run.endsLine);
  }
  return rectsByLine.filter(rects => rects.length > 0).map(uniteRects);
}

/** Finds `query` in the text of a PDF page. A match can span runs and lines. */
export function findRunMatches(runs: readonly PageTextRun[], query: string): RunMatch[] {
  return findTextRanges(joinRuns(runs), query).map(range => ({ range, rects: getLineRects(runs, range) }));
}
