// Unicode ranges by script, as the contents of regular expression character classes. Hermes has no `\p{…}`.

export const ARABIC_RANGES = '\\u0600-\\u06ff\\u0750-\\u077f\\u08a0-\\u08ff\\ufb50-\\ufdff\\ufe70-\\ufefc';
const HEBREW_RANGES = '\\u0590-\\u05ff\\ufb1d-\\ufb4f';
export const THAI_RANGES = '\\u0e00-\\u0e7f';
export const DEVANAGARI_RANGES = '\\u0900-\\u097f';
export const BENGALI_RANGES = '\\u0980-\\u09ff';
export const TAMIL_RANGES = '\\u0b80-\\u0bff';

/** Han, kana and Hangul, with their punctuation and the full-width forms. */
export const EAST_ASIAN_RANGES =
  '\\u1100-\\u11ff\\u2e80-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\ufe30-\\ufe4f\\uff00-\\uffef';

/** Dashes, quotation marks, arrows and other symbols that both Latin and East Asian fonts have. */
export const AMBIGUOUS_WIDTH_RANGES = '\\u2010-\\u2027\\u2030-\\u203b\\u2100-\\u2642';

/** The zero-width non-joiner and joiner, which belong to the word that they are in. */
export const JOINERS = '\\u200c\\u200d';

/** One entry per script whose glyphs depend on their neighbors. */
export const COMPLEX_SCRIPT_RANGES: readonly string[] = [
  ARABIC_RANGES,
  HEBREW_RANGES,
  THAI_RANGES,
  DEVANAGARI_RANGES,
  BENGALI_RANGES,
  TAMIL_RANGES,
];

export const EAST_ASIAN_PATTERN: RegExp = new RegExp(`[${EAST_ASIAN_RANGES}]`);
export const RIGHT_TO_LEFT_PATTERN: RegExp = new RegExp(`[${ARABIC_RANGES}${HEBREW_RANGES}]`);
