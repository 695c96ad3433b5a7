import { createSolidPaint, type PathItem } from '../../graphics/displayList';
import type { Point } from '../../graphics/geometry';
import { createRectPath, type Path } from '../../graphics/path';
import type { DecorationStyle } from '../richText';
import { getGlyphSize, type SpanFormat } from './LayoutGlyph';

// Calibri, Arial, Times New Roman and Segoe UI all have their lines within 0.025 em of these values.
const UNDERLINE_HEIGHT_EM = -0.105;
const STRIKETHROUGH_HEIGHT_EM = 0.23;
const THICKNESS_EM = 0.06;

/** Returns the underline, strikethrough and overline of a run of text that starts at `origin` on the baseline. */
export function drawDecorations({ style, font }: SpanFormat, origin: Point, width: number): PathItem | undefined {
  if (!style.underline && !style.strikethrough && !style.overline) return undefined;
  // Small capitals continue the lines of full-size letters.
  const size = style.position ? getGlyphSize(style) : style.fontSize;
  const createLines = (decorationStyle: DecorationStyle | undefined, centerHeightEm: number): Path => {
    if (!decorationStyle) return [];
    const isDouble = decorationStyle === 'double';
    const height = THICKNESS_EM * size * (isDouble ? 2 / 3 : 1);
    const y = origin.y - centerHeightEm * size - height / 2;
    const tops = isDouble ? [y - height, y + height] : [y];
    return tops.flatMap(top => createRectPath({ x: origin.x, y: top, width, height }));
  };
  const path = [
    ...createLines(style.underline, UNDERLINE_HEIGHT_EM),
    ...createLines(style.strikethrough, STRIKETHROUGH_HEIGHT_EM),
    ...createLines(style.overline, font.metrics.ascent - THICKNESS_EM),
  ];
  return { type: 'path', path, fill: createSolidPaint(style.color, style.opacity) };
}
