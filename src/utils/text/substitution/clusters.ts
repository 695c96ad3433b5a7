// A cluster is the unit that is mapped to glyphs and cached: a word in a complex script, or any other character.
import { COMPLEX_SCRIPT_RANGES, JOINERS } from '../scripts';

/** The time to shape a word grows faster than its length, so a longer one is shaped in parts. */
const MAX_WORD_LENGTH = 500;

/** Accents and kana voicing marks, which macOS stores apart from their letter. */
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]|\u3099|\u309a/;

const SHAPED_WORD = COMPLEX_SCRIPT_RANGES.map(
  ranges => `[${ranges}][${ranges}${JOINERS}]{0,${MAX_WORD_LENGTH - 1}}`,
).join('|');
const SHAPED_WORD_PATTERN = new RegExp(`^(?:${SHAPED_WORD})`);
const CLUSTER_PATTERN = new RegExp(`${SHAPED_WORD}|[\\ud800-\\udbff][\\udc00-\\udfff]|[^]`, 'g');
const LONG_CLUSTER_PATTERN = new RegExp(`[${COMPLEX_SCRIPT_RANGES.join('')}\\ud800-\\udbff]`);

const NO_BREAK_SPACE = '\u00a0';

/** Control characters, the soft hyphen, joiners, direction marks and variation selectors. */
const INVISIBLE_PATTERN =
  /^(?:[^ -~\u00a0-\uffff]|[\u00ad\u200b-\u200f\u2028-\u202e\u2060-\u206f\ufeff\ufffc]|[\ufe00-\ufe0f])/;

/** Replaces each letter that combining marks follow with its precomposed form, which needs no mark positioning. */
export function composeCharacters(text: string): string {
  return COMBINING_MARK_PATTERN.test(text) ? text.normalize('NFC') : text;
}

export function splitClusters(text: string): readonly string[] {
  return LONG_CLUSTER_PATTERN.test(text) ? (text.match(CLUSTER_PATTERN) ?? []) : text.split('');
}

export function isShapedWord(cluster: string): boolean {
  return SHAPED_WORD_PATTERN.test(cluster);
}

/** Such a cluster is drawn as a space. fontkit reads past the end of Carlito for its no-break space, its last glyph. */
export function isBlank(cluster: string): boolean {
  return cluster === NO_BREAK_SPACE || isInvisible(cluster);
}

export function isInvisible(cluster: string): boolean {
  return INVISIBLE_PATTERN.test(cluster);
}
