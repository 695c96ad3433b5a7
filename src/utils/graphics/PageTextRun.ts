import type { Rect } from './geometry';
import { transformRect, type Matrix } from './matrix';

/** Between two labels that lie side by side, pdf.js reports a space that is at least this many times as wide as high. */
const MIN_GAP_ASPECT_RATIO = 1.5;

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

function isGapBetweenLabels({ text, boxToPage: { a, b, c, d } }: PageTextRun): boolean {
  return text === ' ' && Math.hypot(a, b) >= MIN_GAP_ASPECT_RATIO * Math.hypot(c, d);
}

/** Returns the page's text with each line and label on a line of its own. Every run keeps its length. */
export function joinRuns(runs: readonly PageTextRun[]): string {
  return runs.map(run => (isGapBetweenLabels(run) ? '\n' : run.text) + (run.endsLine ? '\n' : '')).join('');
}
