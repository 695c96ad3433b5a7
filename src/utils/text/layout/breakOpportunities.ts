import type { ParagraphStyle } from '../richText';
import { EAST_ASIAN_PATTERN } from '../scripts';
import { isBreakingSpace } from './LayoutGlyph';

/** Hyphens, dashes, the slash and the zero-width space. */
const BREAK_AFTER = '-/\u00ad\u2010\u2013\u2014\u200b';

const NEVER_STARTS_LINE = '!%),.:;?]}¢°·’”…‰′″℃、。々〉》」』】〕〗ゝゞ・ヽヾ！％），．：；？］｝～｡｣､';
const NEVER_ENDS_LINE = '$([{£¥‘“〈《「『【〔〖＄（［｛｢￡￥';

// Thai has no spaces between words, and finding them needs a dictionary. A line can end between any two syllable parts
// that do not depend on each other: not after a leading vowel or a vowel that needs a final consonant, and only before
// a consonant or a leading vowel.
const THAI_BOUNDARY_PATTERN = /^[\u0e01-\u0e30\u0e32-\u0e3a\u0e45-\u0e4c][\u0e01-\u0e2e\u0e40-\u0e44]$/;

const DIGIT_BOUNDARY_PATTERN = /^(\d[a-z]|[a-z]\d)$/i;

/** Returns whether a line can end between two characters. */
export function canBreakBetween(before: string, after: string, direction: ParagraphStyle['direction']): boolean {
  if (isBreakingSpace(after)) return false;
  if (isBreakingSpace(before) || after === '\t' || BREAK_AFTER.includes(before)) return true;
  const pair = before + after;
  if (EAST_ASIAN_PATTERN.test(pair)) return !NEVER_ENDS_LINE.includes(before) && !NEVER_STARTS_LINE.includes(after);
  // Windows lays out a right-to-left paragraph in script runs, and a number is a run of its own.
  return THAI_BOUNDARY_PATTERN.test(pair) || (direction === 'rtl' && DIGIT_BOUNDARY_PATTERN.test(pair));
}
