import { EAST_ASIAN_PATTERN, THAI_RANGES } from '../scripts';
import { isBreakingSpace } from './LayoutGlyph';

/** Hyphens, dashes, the slash and the zero-width space. */
const BREAK_AFTER = '-/\u00ad\u2010\u2013\u2014\u200b';

const NEVER_STARTS_LINE = '!%),.:;?]}¢°·’”…‰′″℃、。々〉》」』】〕〗ゝゞ・ーヽヾ！％），．：；？］｝～｡｣､';
const NEVER_ENDS_LINE = '$([{£¥‘“〈《「『【〔〖＄（［｛｢￡￥';

// Thai has no spaces between words. These vowels always begin or end a syllable, so a break there needs no dictionary.
const THAI_PATTERN = new RegExp(`[${THAI_RANGES}]`);
const THAI_LEADING_VOWELS = 'เแโใไ';
const THAI_FINAL_VOWELS = 'ะๆ';

/** Returns whether a line can end between two glyphs, given the characters that they stand for. */
export function canBreakBetween(before: string, after: string): boolean {
  if (before === '' || after === '' || isBreakingSpace(after)) return false;
  if (isBreakingSpace(before) || after === '\t' || BREAK_AFTER.includes(before)) return true;
  if (EAST_ASIAN_PATTERN.test(before + after)) {
    return !NEVER_ENDS_LINE.includes(before) && !NEVER_STARTS_LINE.includes(after);
  }
  return THAI_PATTERN.test(before) && (THAI_LEADING_VOWELS.includes(after) || THAI_FINAL_VOWELS.includes(before));
}
