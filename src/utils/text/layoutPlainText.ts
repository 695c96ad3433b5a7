// Layout of text in one style, in any script.
import type { FontLibrary } from './FontLibrary';
import { drawLine } from './layout/drawLine';
import { sumAdvances, type LayoutGlyph } from './layout/LayoutGlyph';
import { layoutParagraphs } from './layout/layoutParagraphs';
import { shapeParagraph } from './layout/shapeParagraph';
import {
  DEFAULT_PARAGRAPH_STYLE,
  type ParagraphStyle,
  type TextAlignment,
  type TextLayout,
  type TextStyle,
} from './richText';
import { composeCharacters } from './substitution/clusters';

export interface TextLineOptions {
  /** Replaces the font's advances, with one entry per UTF-16 unit of the text. */
  advances?: readonly number[];
  isRightToLeft?: boolean;
}

export interface TextLineLayout extends TextLayout {
  /** Those of the original font. Both are positive. */
  ascent: number;
  descent: number;
}

export interface TextParagraphOptions {
  width: number;
  /** Defaults to `left`. */
  alignment?: TextAlignment;
  /** A multiple of the font size. Defaults to 1.2. */
  lineSpacing?: number;
}

/** Lays out `text` without wrapping. The origin is the left end of the baseline. */
export async function layoutTextLine(
  fontLibrary: FontLibrary,
  text: string,
  style: TextStyle,
  { advances, isRightToLeft }: TextLineOptions = {},
): Promise<TextLineLayout> {
  const { glyphs, bidi, endFormat, warnings } = await shapeParagraph(fontLibrary, {
    spans: [{ text, style }],
    style: { ...DEFAULT_PARAGRAPH_STYLE, direction: isRightToLeft ? 'rtl' : 'ltr' },
  });
  if (advances) applyAdvances(glyphs, advances);
  const items = drawLine(bidi?.getVisualOrder(0, glyphs.length) ?? glyphs, { x: 0, y: 0 });
  const ascent = endFormat.font.metrics.ascent * style.fontSize;
  const descent = endFormat.font.metrics.descent * style.fontSize;
  const width = sumAdvances(glyphs);
  const height = ascent + descent;
  const line = { items, x: 0, y: -ascent, width, height, baseline: 0 };
  return { items, lines: [line], width, height, ascent, descent, warnings };
}

/** Wraps `text`, in which each line ending starts a paragraph. The origin is the top-left corner. */
export function layoutTextParagraphs(
  fontLibrary: FontLibrary,
  text: string,
  style: TextStyle,
  { width, alignment = 'left', lineSpacing = DEFAULT_PARAGRAPH_STYLE.lineSpacing.value }: TextParagraphOptions,
): Promise<TextLayout> {
  const paragraphStyle: ParagraphStyle = {
    ...DEFAULT_PARAGRAPH_STYLE,
    alignment,
    lineSpacing: { type: 'relative', value: lineSpacing },
  };
  const paragraphs = composeCharacters(text)
    .split(/\r\n?|\n/)
    .map(paragraphText => ({ spans: [{ text: paragraphText, style }], style: paragraphStyle }));
  return layoutParagraphs(fontLibrary, paragraphs, { width });
}

function applyAdvances(glyphs: readonly LayoutGlyph[], advances: readonly number[]): void {
  let offset = 0;
  for (const layoutGlyph of glyphs) {
    const glyphAdvances = advances.slice(offset, offset + layoutGlyph.glyph.sourceLength);
    layoutGlyph.advance = glyphAdvances.reduce((sum, advance) => sum + advance, 0);
    offset += glyphAdvances.length;
  }
}
