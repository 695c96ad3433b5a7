import { formatNumber } from '../graphics/formatNumber';
import type { Path } from '../graphics/path';

/** Returns the value of an SVG path's `d` attribute. */
export function formatPathData(path: Path): string {
  const commands: string[] = [];
  for (const segment of path) {
    if (segment.type === 'close') {
      commands.push('Z');
      continue;
    }
    const endPoint = formatNumber(segment.x) + ' ' + formatNumber(segment.y);
    if (segment.type === 'cubic') {
      const firstControlPoint = formatNumber(segment.x1) + ' ' + formatNumber(segment.y1);
      const secondControlPoint = formatNumber(segment.x2) + ' ' + formatNumber(segment.y2);
      commands.push(`C${firstControlPoint} ${secondControlPoint} ${endPoint}`);
    } else {
      commands.push((segment.type === 'move' ? 'M' : 'L') + endPoint);
    }
  }
  return commands.join('');
}
