import type { Stroke } from '../../../graphics/displayList';
import { getDashLengths } from '../../../graphics/getDashLengths';

const FIRST_DASH_PATTERN = 2;
const DOT = 1;

/** `LinePattern` 2 to 23, in line widths: seven sequences in a normal, a short and a long size, and one fine dash. */
const DASH_PATTERNS: number[][] = [
  ...createSequences({ dash: 8, longDash: 20, gap: 4 }),
  ...createSequences({ dash: 4, longDash: 10, gap: 2 }),
  ...createSequences({ dash: 16, longDash: 40, gap: 8 }),
  [2, 1],
];

function createSequences({ dash, longDash, gap }: { dash: number; longDash: number; gap: number }): number[][] {
  const sequences = [
    [dash],
    [DOT],
    [dash, DOT],
    [dash, DOT, DOT],
    [dash, dash, DOT],
    [longDash, dash],
    [longDash, dash, dash],
  ];
  return sequences.map(sequence => sequence.flatMap(length => [length, gap]));
}

/** Returns undefined for a solid line. */
export function findDashLengths(linePattern: number, lineWidth: number, cap: Stroke['cap']): number[] | undefined {
  const dashPattern = DASH_PATTERNS[linePattern - FIRST_DASH_PATTERN];
  return dashPattern && getDashLengths(dashPattern, lineWidth, cap);
}
