import type { Rect } from './geometry';
import { transformRect, type Matrix } from './matrix';

/** Text of a PDF page that shares one font and baseline. A word or a line can span several runs. */
export interface PageTextRun {
  text: string;
  /** A line break follows this run. */
  endsLine: boolean;
  /** Maps the unit square to the run's box on the displayed page: x along the baseline, y from descent to ascent. */
  boxToPage: Matrix;
  /** The x in that unit square at which each UTF-16 unit of `text` starts, and at which the last one ends. */
  characterOffsets: number[];
}

/** Returns the bounds of `run.text.slice(startIndex, endIndex)` in the displayed page's points. */
export function getTextRangeBounds(run: PageTextRun, startIndex: number, endIndex: number): Rect {
  const x = run.characterOffsets[startIndex];
  return transformRect(run.boxToPage, { x, y: 0, width: run.characterOffsets[endIndex] - x, height: 1 });
}
