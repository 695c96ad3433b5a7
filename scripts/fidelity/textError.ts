import { intersectRects, type Rect } from '../../src/utils/graphics/geometry';

export interface Word {
  /** In fractions of the page size. */
  box: Rect;
  text: string;
}

export interface TextComparison {
  characterCount: number;
  missingCount: number;
}

/** Two words are at the same position if they share this much of the smaller one's area. */
const MIN_OVERLAP_SHARE = 0.6;

/** Counts the expected letters and digits that no word at the same position has. Each actual one matches once. */
export function compareWords(expectedWords: readonly Word[], actualWords: readonly Word[]): TextComparison {
  const candidates = actualWords.map(({ box, text }) => ({ box, unmatchedCharacters: listScoredCharacters(text) }));
  const comparison = { characterCount: 0, missingCount: 0 };
  for (const expectedWord of expectedWords) {
    const characterPools = candidates
      .filter(({ box }) => isSamePosition(expectedWord.box, box))
      .map(candidate => candidate.unmatchedCharacters);
    for (const character of listScoredCharacters(expectedWord.text)) {
      const pool = characterPools.find(characters => characters.includes(character));
      comparison.characterCount++;
      if (pool) pool.splice(pool.indexOf(character), 1);
      else comparison.missingCount++;
    }
  }
  return comparison;
}

function listScoredCharacters(text: string): string[] {
  return text.normalize('NFKC').match(/[\p{L}\p{N}]/gu) ?? [];
}

function isSamePosition(a: Rect, b: Rect): boolean {
  const overlap = intersectRects(a, b);
  return overlap !== undefined && getArea(overlap) >= MIN_OVERLAP_SHARE * Math.min(getArea(a), getArea(b));
}

function getArea({ width, height }: Rect): number {
  return width * height;
}
