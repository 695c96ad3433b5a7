import { createSolidPaint, type PathItem } from '../../graphics/displayList';
import type { Point } from '../../graphics/geometry';
import { createRectPath, type Path } from '../../graphics/path';
import type { TextStyle } from '../richText';
import { getGlyphSize } from './LayoutGlyph';

/** The height of each line's center above the baseline, in em. */
const DECORATION_HEIGHTS = { underline: -0.12, strikethrough: 0.26, overline: 0.85 } as const;
const THICKNESS_EM = 0.06;

/** Returns the underline, strikethrough and overline of a run of text that starts at `origin` on the baseline. */
export function drawDecorations(style: TextStyle, origin: Point, width: number): PathItem | undefined {
  if (!style.underline && !style.strikethrough && !style.overline) return undefined;
  const glyphSize = getGlyphSize(style);
  const path: Path = [];
  for (const decoration of ['underline', 'strikethrough', 'overline'] as const) {
    if (!style[decoration]) continue;
    const isDouble = style[decoration] === 'double';
    const height = THICKNESS_EM * glyphSize * (isDouble ? 2 / 3 : 1);
    const y = origin.y - DECORATION_HEIGHTS[decoration] * glyphSize - height / 2;
    for (const offset of isDouble ? [-height, height] : [0]) {
      path.push(...createRectPath({ x: origin.x, y: y + offset, width, height }));
    }
  }
  return { type: 'path', path, fill: createSolidPaint(style.color, style.opacity) };
}
