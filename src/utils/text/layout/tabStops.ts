import { LINE_SEPARATOR, type ParagraphStyle, type TabStop } from '../richText';
import type { LayoutGlyph } from './LayoutGlyph';

/** A tab that starts this close to a stop moves on to the next one. */
const POSITION_TOLERANCE_PT = 0.01;

const ALIGNMENT_CHARACTERS: Partial<Record<TabStop['alignment'], string>> = { decimal: '.', comma: ',' };

/** Returns the advance of the tab at `tabIndex`, which starts `x` from the edge where lines begin. */
export function getTabAdvance(
  glyphs: readonly LayoutGlyph[],
  tabIndex: number,
  x: number,
  { tabStops, defaultTabInterval, startIndent }: ParagraphStyle,
): number {
  const minimumPosition = x + POSITION_TOLERANCE_PT;
  const tabStop = tabStops.find(({ position }) => position > minimumPosition);
  // A hanging indent acts as a tab stop.
  if (startIndent > minimumPosition && startIndent < (tabStop?.position ?? Infinity)) return startIndent - x;
  if (tabStop) return Math.max(0, tabStop.position - x - measureAlignedText(glyphs, tabIndex + 1, tabStop));
  if (defaultTabInterval <= 0) return 0;
  return Math.ceil(minimumPosition / defaultTabInterval) * defaultTabInterval - x;
}

/** Returns the width of the text from `startIndex` that lies before the position of the tab stop. */
function measureAlignedText(glyphs: readonly LayoutGlyph[], startIndex: number, { alignment }: TabStop): number {
  if (alignment === 'left') return 0;
  let width = 0;
  for (let index = startIndex; index < glyphs.length; index++) {
    const { text } = glyphs[index].glyph;
    if (text === '\t' || text === LINE_SEPARATOR || text === ALIGNMENT_CHARACTERS[alignment]) break;
    width += glyphs[index].advance;
  }
  return alignment === 'center' ? width / 2 : width;
}
