import { LINE_SEPARATOR, type ParagraphStyle, type TabStop } from '../richText';
import type { LayoutGlyph } from './LayoutGlyph';

/** A tab that starts this close to a stop moves on to the next one. */
const POSITION_TOLERANCE_PT = 0.01;

const ALIGNMENT_CHARACTERS: Partial<Record<TabStop['alignment'], string>> = { decimal: '.', comma: ',' };

/** Returns the advance of the tab at `tabIndex`. It starts at `x`, and its line has room up to `maximumX`. */
export function getTabAdvance(
  glyphs: readonly LayoutGlyph[],
  tabIndex: number,
  { x, maximumX }: { x: number; maximumX: number },
  { tabStops, defaultTabInterval, startIndent, endIndent }: ParagraphStyle,
): number {
  const minimumPosition = x + POSITION_TOLERANCE_PT;
  const tabStop = tabStops.find(({ position }) => position > minimumPosition && position <= maximumX + endIndent);
  // A hanging indent acts as a tab stop.
  if (startIndent > minimumPosition && startIndent < (tabStop?.position ?? Infinity)) return startIndent - x;
  if (tabStop) return Math.max(0, getTextStart(glyphs, tabIndex + 1, tabStop, maximumX) - x);
  return getNextDefaultTabStop(x, defaultTabInterval) - x;
}

/** Returns the first multiple of `interval` past `x`, or `x` if `interval` is not positive. */
export function getNextDefaultTabStop(x: number, interval: number): number {
  return interval > 0 ? Math.ceil((x + POSITION_TOLERANCE_PT) / interval) * interval : x;
}

/** Returns where the text from `startIndex` begins. Except at a left stop, it moves back to end inside the line. */
function getTextStart(glyphs: readonly LayoutGlyph[], startIndex: number, tabStop: TabStop, maximumX: number): number {
  const { alignment, position } = tabStop;
  if (alignment === 'left') return position;
  const width = measureText(glyphs, startIndex);
  const alignedWidth =
    alignment === 'center' ? width / 2 : measureText(glyphs, startIndex, ALIGNMENT_CHARACTERS[alignment]);
  return Math.min(position - alignedWidth, maximumX - POSITION_TOLERANCE_PT - width);
}

/** Measures up to the next tab, line separator or `endCharacter`. */
function measureText(glyphs: readonly LayoutGlyph[], startIndex: number, endCharacter?: string): number {
  let width = 0;
  for (let index = startIndex; index < glyphs.length; index++) {
    const { text } = glyphs[index].glyph;
    if (text === '\t' || text === LINE_SEPARATOR || text === endCharacter) break;
    width += glyphs[index].advance;
  }
  return width;
}
