import type { Stroke } from '../../../graphics/displayList';

const FIRST_DASH_PATTERN = 2;
const DOT = 1;

/** `LinePattern` 2 to 23, in line widths: seven sequences in a normal, a short and a long size, and one fine dash. */
const DASH_PATTERNS: number[][] = [
  ...createSequences({ dash: 8, longDash: 20, gap: 4 }),
  ...createSequences({ dash: 4, longDash: 10, gap: 2 }),
  ...createSequences({ dash: 16, longDash: 40, gap: 8 }),
  [2, 1],
];

/** Some PDF readers draw no caps on a dash of length 0. */
const MIN_DASH_LENGTH_PT = 0.01;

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
  // A dash includes its caps, which a stroke adds to the dash length.
  const capLength = cap === 'butt' ? 0 : lineWidth;
  return DASH_PATTERNS[linePattern - FIRST_DASH_PATTERN]?.map((length, index) =>
    index % 2 === 0 ? Math.max(length * lineWidth - capLength, MIN_DASH_LENGTH_PT) : length * lineWidth + capLength,
  );
}
