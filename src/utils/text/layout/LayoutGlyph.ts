import type { TextStyle } from '../richText';
import type { SubstituteGlyph } from '../substitution/SubstituteFace';
import type { SubstituteFont } from '../substitution/SubstituteFont';

/** The size of superscripts and subscripts. */
const SCRIPT_SCALE = 0.65;
const SUBSCRIPT_DROP_EM = 0.14;

/** A span's style with its loaded font. */
export interface SpanFormat {
  style: TextStyle;
  font: SubstituteFont;
}

/** A glyph of a paragraph that is being laid out. */
export interface LayoutGlyph {
  glyph: SubstituteGlyph;
  format: SpanFormat;
  /** In points. Tab stops and justification change it. */
  advance: number;
}

export function createLayoutGlyphs(glyphs: readonly SubstituteGlyph[], format: SpanFormat): LayoutGlyph[] {
  const { horizontalScale = 1, letterSpacing = 0 } = format.style;
  const emWidth = getGlyphSize(format.style) * horizontalScale;
  return glyphs.map(glyph => ({
    glyph,
    format,
    advance: glyph.advance === 0 ? 0 : glyph.advance * emWidth + letterSpacing,
  }));
}

export function getGlyphSize(style: TextStyle): number {
  return style.fontSize * (style.glyphScale ?? 1) * (style.position ? SCRIPT_SCALE : 1);
}

/** Positive above the baseline. */
export function getBaselineShift({ style, font }: SpanFormat): number {
  if (!style.position) return 0;
  return style.fontSize * (style.position === 'superscript' ? font.metrics.superscriptRise : -SUBSCRIPT_DROP_EM);
}

export function sumAdvances(glyphs: readonly LayoutGlyph[]): number {
  let width = 0;
  for (let index = 0; index < glyphs.length; index++) width += glyphs[index].advance;
  return width;
}

/** A breaking space can end a line, and takes no room there. */
export function isBreakingSpace(text: string): boolean {
  return text === ' ' || text === '\u3000';
}
