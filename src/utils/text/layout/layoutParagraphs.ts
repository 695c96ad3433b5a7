import type { RenderWarning } from '../../graphics/RenderWarning';
import type { FontLibrary } from '../FontLibrary';
import { LINE_SEPARATOR, type Paragraph, type TextAlignment, type TextLayout, type TextLine } from '../richText';
import { drawLine } from './drawLine';
import { findLineEnd, type LineExtent } from './findLineEnd';
import { isBreakingSpace, sumAdvances, type LayoutGlyph, type SpanFormat } from './LayoutGlyph';
import { measureLineBox } from './measureLineBox';
import { shapeParagraph, type ShapedParagraph } from './shapeParagraph';

/** The glyphs of one line, with its trailing spaces, and the room that they have. */
interface LineRange extends LineExtent {
  startIndex: number;
  endIndex: number;
}

/** Wraps `paragraphs` in a column of `width`, whose top-left corner is the origin. */
export async function layoutParagraphs(
  fontLibrary: FontLibrary,
  paragraphs: readonly Paragraph[],
  width: number,
): Promise<TextLayout> {
  const layout: TextLayout = { items: [], lines: [], width: 0, height: 0, warnings: [] };
  for (const paragraph of paragraphs) {
    const shapedParagraph = await shapeParagraph(fontLibrary, paragraph);
    addNewWarnings(layout.warnings, shapedParagraph.warnings);
    layout.height += paragraph.style.spaceBefore;
    for (const range of breakLines(shapedParagraph, width)) {
      const line = layoutLine(shapedParagraph, range, width, layout.height);
      layout.lines.push(line);
      layout.items.push(...line.items);
      layout.width = Math.max(layout.width, line.width);
      layout.height += line.height;
    }
    layout.height += paragraph.style.spaceAfter;
  }
  return layout;
}

function addNewWarnings(warnings: RenderWarning[], candidates: readonly RenderWarning[]): void {
  for (const candidate of candidates) {
    if (!warnings.some(({ detail }) => detail === candidate.detail)) warnings.push(candidate);
  }
}

function getBulletWidth({ bulletGlyphs, style }: ShapedParagraph): number {
  return Math.max(sumAdvances(bulletGlyphs), style.bullet?.minimumWidth ?? 0);
}

function breakLines(paragraph: ShapedParagraph, columnWidth: number): LineRange[] {
  const { glyphs, style } = paragraph;
  const textIndent = style.startIndent + getBulletWidth(paragraph);
  const end = columnWidth - style.endIndent;
  const ranges: LineRange[] = [];
  let startIndex = 0;
  do {
    const start = startIndex === 0 ? textIndent + style.firstLineIndent : textIndent;
    const endIndex = findLineEnd(glyphs, startIndex, { start, end }, style);
    ranges.push({ start, end, startIndex, endIndex });
    startIndex = endIndex;
  } while (startIndex < glyphs.length);
  if (startIndex > 0 && glyphs[startIndex - 1].glyph.text === LINE_SEPARATOR) {
    ranges.push({ start: textIndent, end, startIndex, endIndex: startIndex });
  }
  return ranges;
}

function layoutLine(paragraph: ShapedParagraph, range: LineRange, columnWidth: number, y: number): TextLine {
  const { style, bidi, bulletGlyphs } = paragraph;
  const isRightToLeft = bidi?.isRightToLeft ?? false;
  const endIndex = findVisibleEnd(paragraph.glyphs, range);
  const glyphs = bidi?.getVisualOrder(range.startIndex, endIndex) ?? paragraph.glyphs.slice(range.startIndex, endIndex);
  const availableWidth = range.end - range.start;
  const isLastLine = range.endIndex === paragraph.glyphs.length;
  if (style.alignment === 'distribute' || (style.alignment === 'justify' && !isLastLine)) {
    stretchLine(glyphs, availableWidth);
  }
  const width = sumAdvances(glyphs);
  const left = isRightToLeft ? columnWidth - range.end : range.start;
  const x = left + (availableWidth - width) * getAlignmentFactor(style.alignment, isRightToLeft);
  const { height, baselineOffset } = measureLineBox(getLineFormats(paragraph, range), style.lineSpacing);
  const baseline = y + baselineOffset;
  const line = { x, y, width, height, baseline, items: drawLine(glyphs, { x, y: baseline }) };
  return range.startIndex === 0 && bulletGlyphs.length > 0 ? addBullet(line, paragraph) : line;
}

function addBullet(line: TextLine, paragraph: ShapedParagraph): TextLine {
  const { bidi, bulletGlyphs } = paragraph;
  const bulletWidth = getBulletWidth(paragraph);
  const x = bidi?.isRightToLeft ? line.x : line.x - bulletWidth;
  const width = line.width + bulletWidth;
  const bulletX = bidi?.isRightToLeft ? x + width - sumAdvances(bulletGlyphs) : x;
  return { ...line, x, width, items: [...drawLine(bulletGlyphs, { x: bulletX, y: line.baseline }), ...line.items] };
}

/** Returns the end index of the line without its trailing spaces and line separator. */
function findVisibleEnd(glyphs: readonly LayoutGlyph[], { startIndex, endIndex }: LineRange): number {
  for (let index = endIndex; index > startIndex; index--) {
    const { text } = glyphs[index - 1].glyph;
    if (text !== LINE_SEPARATOR && !isBreakingSpace(text)) return index;
  }
  return startIndex;
}

/** Widens the spaces, or the letters of a line without spaces, until `glyphs` fill `width`. */
function stretchLine(glyphs: readonly LayoutGlyph[], width: number): void {
  const freeWidth = Math.max(0, width - sumAdvances(glyphs));
  const spaces = glyphs.filter(({ glyph }) => isBreakingSpace(glyph.text));
  const stretchedGlyphs = spaces.length > 0 ? spaces : glyphs.filter((_, index) => glyphs[index + 1]?.advance > 0);
  for (const glyph of stretchedGlyphs) glyph.advance += freeWidth / stretchedGlyphs.length;
}

/** Returns the share of the free width that lies to the left of a line. */
function getAlignmentFactor(alignment: TextAlignment, isRightToLeft: boolean): number {
  if (alignment === 'left') return 0;
  if (alignment === 'center') return 0.5;
  return alignment === 'right' || isRightToLeft ? 1 : 0;
}

function getLineFormats({ glyphs, endFormat }: ShapedParagraph, { startIndex, endIndex }: LineRange): SpanFormat[] {
  const formats: SpanFormat[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (index === startIndex || glyphs[index].format !== glyphs[index - 1].format) formats.push(glyphs[index].format);
  }
  return formats.length > 0 ? formats : [endFormat];
}
