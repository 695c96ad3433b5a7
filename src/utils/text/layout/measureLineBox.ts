import type { ParagraphStyle } from '../richText';
import type { SpanFormat } from './LayoutGlyph';

/** The baseline lies at this share of the line height in every font. */
const BASELINE_SHARE = 0.75;

/** The part of an ideograph's em square that lies above the baseline. */
export const IDEOGRAPH_ASCENT_EM = 0.859;

export interface LineBox {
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
  if (!formats[0].style.isVertical) return { height, baselineOffset: height * BASELINE_SHARE };
  // A vertical line has its ideographs in the middle.
  return { height, baselineOffset: height / 2 + (IDEOGRAPH_ASCENT_EM - 0.5) * (ascent + descent) };
}
