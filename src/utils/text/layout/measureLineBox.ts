import type { ParagraphStyle } from '../richText';
import type { SpanFormat } from './LayoutGlyph';

/** The baseline lies at this share of the line height in every font. */
const BASELINE_SHARE = 0.75;

interface LineBox {
  height: number;
  /** The distance from the top of the line to its baseline. */
  baselineOffset: number;
}

/** Returns the vertical extent of a line that uses `formats`, which must not be empty. */
export function measureLineBox(formats: readonly SpanFormat[], lineSpacing: ParagraphStyle['lineSpacing']): LineBox {
  let ascent = 0;
  let descent = 0;
  for (const { style, font } of formats) {
    ascent = Math.max(ascent, style.fontSize * font.metrics.ascentShare);
    descent = Math.max(descent, style.fontSize * (1 - font.metrics.ascentShare));
  }
  const height = lineSpacing.type === 'absolute' ? lineSpacing.value : lineSpacing.value * (ascent + descent);
  return { height, baselineOffset: height * (formats[0].style.isVertical ? 0.5 : BASELINE_SHARE) };
}
