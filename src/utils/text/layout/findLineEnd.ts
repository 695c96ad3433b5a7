import { LINE_SEPARATOR, type ParagraphStyle } from '../richText';
import { canBreakBetween } from './breakOpportunities';
import { isBreakingSpace, type LayoutGlyph } from './LayoutGlyph';
import { getTabAdvance } from './tabStops';

/** Absorbs rounding, so that text fits a box that was sized to it. */
const OVERFLOW_TOLERANCE_PT = 0.001;

/** The room for one line, measured from the edge where lines begin. */
export interface LineExtent {
  start: number;
  end: number;
}

/** Returns the index after the last glyph of the line that begins at `startIndex`. Sets the advances of its tabs. */
export function findLineEnd(
  glyphs: readonly LayoutGlyph[],
  startIndex: number,
  extent: LineExtent,
  style: ParagraphStyle,
): number {
  const maximumX = extent.end + OVERFLOW_TOLERANCE_PT;
  let x = extent.start;
  for (let index = startIndex; index < glyphs.length; index++) {
    const layoutGlyph = glyphs[index];
    const { text } = layoutGlyph.glyph;
    if (text === LINE_SEPARATOR) return index + 1;
    if (text === '\t') layoutGlyph.advance = getTabAdvance(glyphs, index, { x, maximumX }, style);
    x += layoutGlyph.advance;
    if (x > maximumX && index > startIndex && layoutGlyph.advance > 0 && !isBreakingSpace(text)) {
      return findLastBreak(glyphs, startIndex, index, style);
    }
  }
  return glyphs.length;
}

/** A word that is wider than the line breaks at `overflowIndex`. */
function findLastBreak(
  glyphs: readonly LayoutGlyph[],
  startIndex: number,
  overflowIndex: number,
  { direction }: ParagraphStyle,
): number {
  // Glyphs without text belong to the glyph before them.
  let breakIndex = overflowIndex;
  for (let index = overflowIndex - 1; index >= startIndex; index--) {
    const before = glyphs[index].glyph.text.slice(-1);
    if (before === '') continue;
    const after = glyphs[breakIndex].glyph.text.charAt(0);
    if (after !== '' && canBreakBetween(before, after, direction)) return breakIndex;
    breakIndex = index;
  }
  return overflowIndex;
}
