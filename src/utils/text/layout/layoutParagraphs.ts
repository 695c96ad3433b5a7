import type { RenderWarning } from '../../graphics/RenderWarning';
import type { FontLibrary } from '../FontLibrary';
import { LINE_SEPARATOR, type Paragraph, type TextLayout, type TextLine } from '../richText';
import { distributeLine, getAlignmentFactor, justifyLine } from './alignment';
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
  for (let index = 0; index < paragraphs.length; index++) {
    const shapedParagraph = await shapeParagraph(fontLibrary, paragraphs[index]);
    addNewWarnings(layout.warnings, shapedParagraph.warnings);
    if (index > 0) layout.height += paragraphs[index - 1].style.spaceAfter + paragraphs[index].style.spaceBefore;
    for (const range of breakLines(shapedParagraph, width)) {
      const line = layoutLine(shapedParagraph, range, width, layout.height);
      layout.lines.push(line);
      layout.items.push(...line.items);
      layout.width = Math.max(layout.width, line.width);
      layout.height += line.height;
    }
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
  const end = columnWidth - style.endIndent;
  const ranges: LineRange[] = [];
  let startIndex = 0;
  do {
    const start = style.startIndent + (startIndex === 0 ? style.firstLineIndent + getBulletWidth(paragraph) : 0);
    const endIndex = findLineEnd(glyphs, startIndex, { start, end }, style);
    ranges.push({ start, end, startIndex, endIndex });
    startIndex = endIndex;
  } while (startIndex < glyphs.length);
  if (startIndex > 0 && glyphs[startIndex - 1].glyph.text === LINE_SEPARATOR) {
    ranges.push({ start: style.startIndent, end, startIndex, endIndex: startIndex });
  }
  return ranges;
}

function layoutLine(paragraph: ShapedParagraph, range: LineRange, columnWidth: number, y: number): TextLine {
  const { style, bidi, bulletGlyphs } = paragraph;
  const isRightToLeft = bidi?.isRightToLeft ?? false;
  const endIndex = findVisibleEnd(paragraph.glyphs, range);
  const glyphs = bidi?.getVisualOrder(range.startIndex, endIndex) ?? paragraph.glyphs.slice(range.startIndex, endIndex);
  const availableWidth = range.end - range.start;
  if (style.alignment === 'distribute') distributeLine(glyphs, availableWidth);
  if (style.alignment === 'justify' && range.endIndex < paragraph.glyphs.length) justifyLine(glyphs, availableWidth);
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

function getLineFormats(paragraph: ShapedParagraph, { startIndex, endIndex }: LineRange): SpanFormat[] {
  const { glyphs, bulletGlyphs, endFormat } = paragraph;
  const formats: SpanFormat[] = [];
  if (startIndex === 0 && bulletGlyphs.length > 0) formats.push(bulletGlyphs[0].format);
  for (let index = startIndex; index < endIndex; index++) {
    if (index === startIndex || glyphs[index].format !== glyphs[index - 1].format) formats.push(glyphs[index].format);
  }
  if (endIndex === glyphs.length) formats.push(endFormat);
  return formats;
}
