import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { FontLibrary } from '../FontLibrary';
import { LINE_SEPARATOR, type Paragraph, type TextLayout, type TextLine } from '../richText';
import { distributeLine, getAlignmentFactor, justifyLine } from './alignment';
import { drawLine } from './drawLine';
import { findLineEnd, type LineExtent } from './findLineEnd';
import { isBreakingSpace, sumAdvances, type SpanFormat } from './LayoutGlyph';
import { measureLineBox } from './measureLineBox';
import { shapeParagraph, type ShapedParagraph } from './shapeParagraph';

/** The glyphs of one line, with its trailing spaces, and the room that they have. */
interface LineRange extends LineExtent {
  startIndex: number;
  endIndex: number;
}

export interface ColumnOptions {
  width: number;
  /** Widens the column to its widest line instead of wrapping. */
  canGrow?: boolean;
  timeSlicer?: TimeSlicer;
}

export interface ColumnLayout extends TextLayout {
  columnWidth: number;
}

/** Lays out `paragraphs` in a column whose top-left corner is the origin. */
export async function layoutParagraphs(
  fontLibrary: FontLibrary,
  paragraphs: readonly Paragraph[],
  { width, canGrow, timeSlicer }: ColumnOptions,
): Promise<ColumnLayout> {
  const layout: ColumnLayout = { items: [], lines: [], width: 0, height: 0, columnWidth: width, warnings: [] };
  const shapedParagraphs: ShapedParagraph[] = [];
  for (const paragraph of paragraphs) {
    if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
    const shapedParagraph = await shapeParagraph(fontLibrary, paragraph);
    shapedParagraphs.push(shapedParagraph);
    layout.warnings.push(...shapedParagraph.warnings);
    if (canGrow) layout.columnWidth = Math.max(layout.columnWidth, measureUnwrappedWidth(shapedParagraph));
  }
  let spaceAfter: number | undefined;
  for (const paragraph of shapedParagraphs) {
    if (spaceAfter !== undefined) layout.height += spaceAfter + paragraph.style.spaceBefore;
    for (const range of breakLines(paragraph, layout.columnWidth)) {
      if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
      appendLine(layout, layoutLine(paragraph, range, layout.columnWidth, layout.height));
    }
    spaceAfter = paragraph.style.spaceAfter;
  }
  return layout;
}

function appendLine(layout: TextLayout, line: TextLine): void {
  layout.lines.push(line);
  for (const item of line.items) layout.items.push(item);
  layout.width = Math.max(layout.width, line.width);
  layout.height += line.height;
}

function measureUnwrappedWidth(paragraph: ShapedParagraph): number {
  let width = 0;
  for (const { start, startIndex, endIndex } of breakLines(paragraph, Infinity)) {
    width = Math.max(width, start + sumAdvances(paragraph.glyphs.slice(startIndex, endIndex)));
  }
  return width + paragraph.style.endIndent;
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
  const { style, bidi, bulletGlyphs, isRightToLeft } = paragraph;
  const endIndex = findVisibleEnd(paragraph, range);
  const glyphs = bidi?.getVisualOrder(range.startIndex, endIndex) ?? paragraph.glyphs.slice(range.startIndex, endIndex);
  const availableWidth = range.end - range.start;
  if (style.alignment === 'distribute') distributeLine(glyphs, availableWidth);
  if (style.alignment === 'justify' && range.endIndex < paragraph.glyphs.length) justifyLine(glyphs, availableWidth);
  const width = sumAdvances(glyphs);
  const left = isRightToLeft ? columnWidth - range.end : range.start;
  const x = left + Math.max(0, availableWidth - width) * getAlignmentFactor(style.alignment, isRightToLeft);
  const { height, baselineOffset } = measureLineBox(getLineFormats(paragraph, range), style.lineSpacing);
  const baseline = y + baselineOffset;
  const line = { x, y, width, height, baseline, items: drawLine(glyphs, { x, y: baseline }) };
  return range.startIndex === 0 && bulletGlyphs.length > 0 ? addBullet(line, paragraph) : line;
}

function addBullet(line: TextLine, paragraph: ShapedParagraph): TextLine {
  const { isRightToLeft, bulletGlyphs } = paragraph;
  const bulletWidth = getBulletWidth(paragraph);
  const x = isRightToLeft ? line.x : line.x - bulletWidth;
  const width = line.width + bulletWidth;
  const bulletX = isRightToLeft ? x + width - sumAdvances(bulletGlyphs) : x;
  return { ...line, x, width, items: [...drawLine(bulletGlyphs, { x: bulletX, y: line.baseline }), ...line.items] };
}

/** Returns the end index of the line without its trailing spaces. A right-to-left paragraph keeps those that fit. */
function findVisibleEnd({ glyphs, style }: ShapedParagraph, { startIndex, endIndex, start, end }: LineRange): number {
  if (style.direction === 'rtl' && sumAdvances(glyphs.slice(startIndex, endIndex)) <= end - start) return endIndex;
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
