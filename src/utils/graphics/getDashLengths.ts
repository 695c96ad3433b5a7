import type { Stroke } from './displayList';

/** Some PDF readers draw no caps on a dash of length 0. */
const MIN_DASH_LENGTH = 0.01;

/** `dashPattern` is in line widths, and its dashes include their caps, which a `Stroke` adds to each dash. */
export function getDashLengths(dashPattern: readonly number[], lineWidth: number, cap: Stroke['cap']): number[] {
  const capLength = cap === 'butt' ? 0 : lineWidth;
  return dashPattern.map((length, index) =>
    index % 2 === 0 ? Math.max(length * lineWidth - capLength, MIN_DASH_LENGTH) : length * lineWidth + capLength,
  );
}
