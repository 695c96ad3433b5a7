import type { ParagraphStyle } from '../richText';
import type { SpanFormat } from './LayoutGlyph';

export interface LineBox {
  height: number;
  /** The distance from the top of the line to its baseline. */
  baselineOffset: number;
}

/** Returns the vertical extent of a line that uses `formats`, which must not be empty. */
export function measureLineBox(formats: readonly SpanFormat[], lineSpacing: ParagraphStyle['lineSpacing']): LineBox {
  let fontSize = 0;
  let ascent = 0;
  let descent = 0;
  for (const { style, font } of formats) {
    fontSize = Math.max(fontSize, style.fontSize);
    ascent = Math.max(ascent, font.ascent * style.fontSize);
    descent = Math.max(descent, font.descent * style.fontSize);
  }
  const height = lineSpacing.type === 'absolute' ? lineSpacing.value : lineSpacing.value * fontSize;
  return { height, baselineOffset: (height + ascent - descent) / 2 };
}
