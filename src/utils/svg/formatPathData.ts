import { formatSegmentPoints } from '../graphics/formatNumber';
import type { Path } from '../graphics/path';

const COMMANDS = { move: 'M', line: 'L', cubic: 'C' };

/** Returns the value of an SVG path's `d` attribute. */
export function formatPathData(path: Path): string {
  return path
    .map(segment => (segment.type === 'close' ? 'Z' : COMMANDS[segment.type] + formatSegmentPoints(segment)))
    .join('');
}
