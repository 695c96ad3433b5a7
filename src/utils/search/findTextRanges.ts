import { normalizeSearchText } from './normalizeSearchText';

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Returns the ranges of `text` that equal `query` after `normalizeSearchText`. They do not overlap. */
export function findTextRanges(text: string, query: string): TextRange[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '' || !normalizeSearchText(text).includes(normalizedQuery)) return [];

  const { normalizedText, sourceRanges } = normalizeEachCharacter(text);
  const ranges: TextRange[] = [];
  let matchIndex = normalizedText.indexOf(normalizedQuery);
  while (matchIndex !== -1) {
    const matchEndIndex = matchIndex + normalizedQuery.length;
    const [first, last] = [sourceRanges[matchIndex], sourceRanges[matchEndIndex - 1]];
    ranges.push({ startIndex: first.startIndex, endIndex: last.endIndex });
    matchIndex = normalizedText.indexOf(normalizedQuery, matchEndIndex);
  }
  return ranges;
}

/** `sourceRanges` locates each UTF-16 unit of `normalizedText` in `text`. */
function normalizeEachCharacter(text: string): { normalizedText: string; sourceRanges: TextRange[] } {
  const sourceRanges: TextRange[] = [];
  let normalizedText = '';
  let startIndex = 0;
  for (const character of Array.from(text)) {
    const range = { startIndex, endIndex: startIndex + character.length };
    normalizedText += normalizeSearchText(character);
    while (sourceRanges.length < normalizedText.length) sourceRanges.push(range);
    startIndex = range.endIndex;
  }
  return { normalizedText, sourceRanges };
}
