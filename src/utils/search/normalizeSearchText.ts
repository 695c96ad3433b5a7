/** Combining accents, Hebrew points, Arabic vowel marks and the Arabic elongation stroke. */
const MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0640/g;
/** White space, hyphens, dashes, the minus sign and zero-width characters. */
const SEPARATOR_PATTERN = /[\s\-\u00ad\u200b-\u2015\u2212]+/g;
/** Letters that Unicode does not decompose, and the quotation marks that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/**
 * Returns the form in which texts are compared: without case, accents, hyphens and white space, so that `FIT-101`
 * equals a label with `FIT` and `101` on two lines. Full-width and half-width forms become the standard ones.
 */
export function normalizeSearchText(text: string): string {
  // Hermes normalizes through the platform's Unicode library, which is slow.
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldUnicodeText(text) : text.toLowerCase();
  return foldedText.replace(SEPARATOR_PATTERN, '');
}

/** Returns the normalized `fields`, one to a line, so that no match spans two of them. */
export function createSearchText(fields: readonly string[]): string {
  const lines = new Set(fields.map(normalizeSearchText));
  lines.delete('');
  return Array.from(lines).join('\n');
}

function foldUnicodeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARK_PATTERN, '')
    .replace(REPLACED_CHARACTER_PATTERN, character => REPLACEMENTS[character]);
}
