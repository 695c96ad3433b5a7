import type { PageTextRun } from '../graphics/PageTextRun';
import { findRunMatches } from './findRunMatches';

/** Each character is a square of 10 pt. */
function createRun(text: string, x: number, y: number, endsLine = false): PageTextRun {
  return {
    text,
    endsLine,
    boxToPage: { a: 10 * text.length, b: 0, c: 0, d: 10, e: x, f: y },
    characterOffsets: Array.from({ length: text.length + 1 }, (_value, index) => index / text.length),
  };
}

it('gives a match that spans two runs of a line one rectangle', () => {
  const [match] = findRunMatches([createRun('a DB', 0, 0), createRun('-01b', 40, 0)], 'db01');

  expect(match.rects).toEqual([{ x: 20, y: 0, width: 50, height: 10 }]);
});

it('gives a match that spans two lines a rectangle on each', () => {
  const [match] = findRunMatches([createRun('FIT', 0, 0, true), createRun('101', 0, 20)], 'FIT-101');

  expect(match.rects.map(rect => rect.y)).toEqual([0, 20]);
});
