// A vertical line is laid out like a horizontal one, with its middle as the common baseline, and then turned clockwise.
import type { DisplayItem, GlyphRunItem } from '../../graphics/displayList';
import type { Matrix } from '../../graphics/matrix';
import { EAST_ASIAN_PATTERN, EAST_ASIAN_RANGES } from '../scripts';
import type { LayoutGlyph } from './LayoutGlyph';

const QUARTER_TURN_COUNTERCLOCKWISE: Matrix = { a: 0, b: -1, c: 1, d: 0, e: 0, f: 0 };

/** The part of an ideograph's em square that lies above the baseline. */
const IDEOGRAPH_ASCENT_EM = 0.859;

/** The comma and the full stop move from the bottom left of their em square to the top right. */
const CORNER_PUNCTUATION = '、。，．';
const CORNER_SHIFT_EM = 0.55;

/** East Asian characters, the reference mark, circled numbers, geometric shapes and stars. */
const UPRIGHT_PATTERN = new RegExp(`[${EAST_ASIAN_RANGES}\\u203b\\u2460-\\u24ff\\u25a0-\\u2606]`);

/** Brackets, dashes and half-width forms, which follow the direction of a vertical line. */
const SIDEWAYS_PATTERN = /[\u3008-\u3011\u3014-\u301c\u30fc（）－：；＜＝＞［］＿\uff5b-\uffdf]/;

export function isUpright({ glyph, format }: LayoutGlyph): boolean {
  return format.style.isVertical === true && UPRIGHT_PATTERN.test(glyph.text) && !SIDEWAYS_PATTERN.test(glyph.text);
}

/** Returns the distance from the middle of a vertical line to the glyph's own baseline, or 0 in horizontal text. */
export function getVerticalBaselineOffset(layoutGlyph: LayoutGlyph): number {
  const { style, font } = layoutGlyph.format;
  if (!style.isVertical) return 0;
  const isCentered = isUpright(layoutGlyph) || EAST_ASIAN_PATTERN.test(layoutGlyph.glyph.text);
  return style.fontSize * ((isCentered ? IDEOGRAPH_ASCENT_EM : font.metrics.ascentShare) - 0.5);
}

/** Turns each glyph counterclockwise about the center of its em square. */
export function turnGlyphs(glyphRun: GlyphRunItem): DisplayItem {
  const ascent = IDEOGRAPH_ASCENT_EM * glyphRun.fontSize;
  const descent = glyphRun.fontSize - ascent;
  const glyphs = glyphRun.glyphs.map(glyph => {
    const shift = CORNER_PUNCTUATION.includes(glyph.text) ? CORNER_SHIFT_EM * glyphRun.fontSize : 0;
    return { ...glyph, x: shift - glyph.y - descent, y: glyph.x + ascent - shift };
  });
  return { type: 'group', transform: QUARTER_TURN_COUNTERCLOCKWISE, items: [{ ...glyphRun, glyphs }] };
}
