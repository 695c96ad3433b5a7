import { BLACK } from '../../../graphics/color';
import type { Stroke } from '../../../graphics/displayList';
import { multiplyMatrices, type Matrix } from '../../../graphics/matrix';
import type { LineEnd } from '../lines/LineEnd';
import { getOrientation } from '../shapeTransform';
import { adaptPattern, type CustomPattern } from './CustomPattern';

// Bits of `PatternFlags`.
const UPRIGHT_FLAG = 0x100;
const SCALED_FLAG = 0x400;

/** The height of an unscaled line end in line widths, for each value of `BeginArrowSize` and `EndArrowSize`. */
const RELATIVE_HEIGHTS = [0.4, 0.6, 1, 1.4, 1.8, 4.6, 9.6];

/** The master shows the end of a line that runs from left to right. */
export function createCustomLineEnd(
  pattern: CustomPattern,
  size: number,
  stroke: Stroke,
  shapeToPage: Matrix,
): LineEnd {
  const { flags, pin } = pattern;
  const scale = flags & SCALED_FLAG ? pattern.drawingScale : (RELATIVE_HEIGHTS[size] * stroke.width) / pattern.height;
  const patternToEnd = { a: scale, b: 0, c: 0, d: scale, e: -pin.x * scale, f: -pin.y * scale };
  const items = adaptPattern(pattern.items, new Map([[BLACK, stroke.paint]]), scale);
  return {
    length: pin.x * scale,
    setback: pin.x * scale,
    draw(endPoint, { x, y }) {
      const orientation = flags & UPRIGHT_FLAG ? getOrientation(shapeToPage) : { a: x, b: y, c: -y, d: x };
      const transform = multiplyMatrices({ ...orientation, e: endPoint.x, f: endPoint.y }, patternToEnd);
      return [{ type: 'group', items, transform }];
    },
  };
}
