import { BLACK, WHITE } from '../../../graphics/color';
import type { DisplayItem, Paint } from '../../../graphics/displayList';
import { multiplyMatrices } from '../../../graphics/matrix';
import type { Path } from '../../../graphics/path';
import type { OrientedBox } from '../geometry/orientedBox';
import { adaptPattern, type CustomPattern } from './CustomPattern';

// Bits of `PatternFlags`. A pattern that is neither centered nor stretched is tiled.
const CENTERED_FLAG = 0x1000;
const STRETCHED_FLAG = 0x2000;
const SCALED_FLAG = 0x4000;

export function fillWithCustomPattern(
  path: Path,
  pattern: CustomPattern,
  box: OrientedBox,
  { foreground, background }: { foreground: Paint; background: Paint },
): DisplayItem {
  const { width, height, flags } = pattern;

  let scale = flags & SCALED_FLAG ? pattern.drawingScale : 1;
  if (flags & STRETCHED_FLAG) scale = Math.max(box.width / width, box.height / height);
  const paintsByColor = new Map([[WHITE, foreground]]).set(BLACK, background);
  const items = adaptPattern(pattern.items, paintsByColor, scale);
  const spareWidth = box.width - width * scale;
  const spareHeight = box.height - height * scale;

  if (flags & (CENTERED_FLAG | STRETCHED_FLAG)) {
    const transform = multiplyMatrices(box.boxToPage, {
      a: scale,
      b: 0,
      c: 0,
      d: scale,
      e: spareWidth / 2,
      f: spareHeight / 2,
    });
    return { type: 'group', items: [{ type: 'group', items, transform }], clip: { path, fillRule: 'evenodd' } };
  }
  // Tiles start at the bottom-left corner.
  const transform = multiplyMatrices(box.boxToPage, { a: scale, b: 0, c: 0, d: scale, e: 0, f: spareHeight });
  return {
    type: 'path',
    path,
    fill: { type: 'pattern', tile: { width, height, items }, transform },
    fillRule: 'evenodd',
  };
}
