import type { TextAlignment } from '../richText';
import { RIGHT_TO_LEFT_PATTERN } from '../scripts';
import { sumAdvances, type LayoutGlyph } from './LayoutGlyph';

/** Returns the share of the free width that lies to the left of a line. */
export function getAlignmentFactor(alignment: TextAlignment, isRightToLeft: boolean): number {
  if (alignment === 'center' || alignment === 'distribute') return 0.5;
  return alignment === 'right' || (alignment === 'justify' && isRightToLeft) ? 1 : 0;
}

/** Widens the spaces until `glyphs` fill `width`. */
export function justifyLine(glyphs: readonly LayoutGlyph[], width: number): void {
  stretchGlyphs(glyphs, width, ({ glyph }) => glyph.text === ' ' || glyph.text === '\u00a0');
}

/** Moves the characters apart until `glyphs` fill `width`. Marks and right-to-left letters stay attached. */
export function distributeLine(glyphs: readonly LayoutGlyph[], width: number): void {
  stretchGlyphs(
    glyphs,
    width,
    ({ glyph }, index) => glyphs[index + 1]?.advance > 0 && !RIGHT_TO_LEFT_PATTERN.test(glyph.text),
  );
}

/** The text before the last tab keeps its position. */
function stretchGlyphs(
  glyphs: readonly LayoutGlyph[],
  width: number,
  isStretchable: (layoutGlyph: LayoutGlyph, index: number) => boolean,
): void {
  const freeWidth = Math.max(0, width - sumAdvances(glyphs));
  const lastTabIndex = glyphs.map(({ glyph }) => glyph.text).lastIndexOf('\t');
  const stretchedGlyphs = glyphs.filter((glyph, index) => index > lastTabIndex && isStretchable(glyph, index));
  for (const glyph of stretchedGlyphs) glyph.advance += freeWidth / stretchedGlyphs.length;
}
