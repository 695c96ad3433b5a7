// How Chinese, Japanese and Korean fonts draw the punctuation and symbols that they share with Latin fonts.
import { AMBIGUOUS_WIDTH_RANGES } from '../scripts';
import type { SubstituteGlyph } from './SubstituteFace';

const FULL_WIDTH_PATTERN = new RegExp(`[§°±·×÷\\u0391-\\u03c9${AMBIGUOUS_WIDTH_RANGES}]`);
const LEFT_ALIGNED_CHARACTERS = '.,:;)]}’”°′″';
const RIGHT_ALIGNED_CHARACTERS = '([{‘“';

/** These are centered on half the height of an ideograph. */
const RISES_EM: Partial<Record<string, number>> = {
  '…': 0.31,
  '—': 0.11,
  '(': 0.11,
  ')': 0.11,
  '[': 0.08,
  ']': 0.08,
  '-': 0.13,
};

export function isFullWidthSymbol(character: string): boolean {
  return FULL_WIDTH_PATTERN.test(character);
}

/** Moves a Latin glyph, which is centered in its advance, to where an East Asian font has it. */
export function alignEastAsianForm(glyph: SubstituteGlyph): SubstituteGlyph {
  if (LEFT_ALIGNED_CHARACTERS.includes(glyph.text)) return { ...glyph, offsetX: 0 };
  if (RIGHT_ALIGNED_CHARACTERS.includes(glyph.text)) return { ...glyph, offsetX: 2 * glyph.offsetX };
  return { ...glyph, offsetY: RISES_EM[glyph.text] ?? 0 };
}
