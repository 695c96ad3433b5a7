import { appendAll } from '../../appendAll';
import type { RenderWarning } from '../../graphics/RenderWarning';
import type { FontLibrary } from '../FontLibrary';
import type { Paragraph, ParagraphStyle, TextSpan } from '../richText';
import { RIGHT_TO_LEFT_PATTERN } from '../scripts';
import type { BidiParagraph } from './BidiParagraph';
import { createLayoutGlyphs, type LayoutGlyph, type SpanFormat } from './LayoutGlyph';

/** A paragraph whose fonts are loaded, so that the rest of layout is synchronous. */
export interface ShapedParagraph {
  style: ParagraphStyle;
  /** In logical order. */
  glyphs: LayoutGlyph[];
  bulletGlyphs: LayoutGlyph[];
  /** The format of the last span, which counts for the height of the last line. */
  endFormat: SpanFormat;
  isRightToLeft: boolean;
  /** Absent without right-to-left letters. Such text keeps its order even in a right-to-left paragraph. */
  bidi?: BidiParagraph;
  warnings: RenderWarning[];
}

export async function shapeParagraph(fontLibrary: FontLibrary, { spans, style }: Paragraph): Promise<ShapedParagraph> {
  const glyphs: LayoutGlyph[] = [];
  const bulletGlyphs: LayoutGlyph[] = [];
  const formats: SpanFormat[] = [];
  const warnings: RenderWarning[] = [];
  const allSpans: TextSpan[] = style.bullet ? [style.bullet, ...spans] : spans;
  for (const span of allSpans) {
    const font = await fontLibrary.loadFont(span.style);
    const spanGlyphs = font.findGlyphs(span.text) ?? (await font.loadGlyphs(span.text));
    const format = { style: span.style, font };
    formats.push(format);
    appendAll(span === style.bullet ? bulletGlyphs : glyphs, createLayoutGlyphs(spanGlyphs, format));
    appendAll(warnings, font.getWarnings(spanGlyphs));
  }
  const paragraph: ShapedParagraph = {
    style,
    glyphs,
    bulletGlyphs,
    endFormat: formats[formats.length - 1],
    isRightToLeft: style.direction === 'rtl',
    warnings,
  };
  if (spans.some(span => RIGHT_TO_LEFT_PATTERN.test(span.text))) {
    const { BidiParagraph } = await import('./BidiParagraph');
    paragraph.bidi = new BidiParagraph(glyphs, style.direction);
    paragraph.isRightToLeft = paragraph.bidi.isRightToLeft;
  }
  return paragraph;
}
