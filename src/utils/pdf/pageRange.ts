export type PageRangeErrorReason = 'empty' | 'malformed' | 'outOfRange' | 'notAscending';

export type PageRangeResult =
  { isValid: true; pageIndexes: number[] } | { isValid: false; reason: PageRangeErrorReason };

/** The ASCII, full-width, ideographic and Arabic commas. */
const COMMAS = /[,\uff0c\u3001\u060c]/;
/** The hyphens and dashes from U+2010 to U+2015, the minus sign, the full-width hyphen and the Japanese length mark. */
const DASHES = /[\u2010-\u2015\u2212\uff0d\u30fc]/g;
/** Arabic-Indic, Persian and full-width digits. The low four bits of each code are the digit's value. */
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const SEGMENT = /^(\d+)(?:\s*-\s*(\d+))?$/;

/** Parses a custom range such as `1-3,5`, in which pages count from 1 and ascend. The indexes count from 0. */
export function parsePageRange(text: string, pageCount: number): PageRangeResult {
  const segments = text
    .replace(DASHES, '-')
    .replace(NATIVE_DIGITS, digit => String(digit.charCodeAt(0) & 0xf))
    .split(COMMAS)
    .map(segment => segment.trim())
    .filter(segment => segment !== '');
  if (segments.length === 0) return { isValid: false, reason: 'empty' };

  const pageIndexes: number[] = [];
  let previousPageNumber = 0;
  for (const segment of segments) {
    const match = SEGMENT.exec(segment);
    if (!match) return { isValid: false, reason: 'malformed' };
    const firstPageNumber = Number(match[1]);
    const lastPageNumber = Number(match[2] ?? match[1]);
    if ([firstPageNumber, lastPageNumber].some(pageNumber => pageNumber < 1 || pageNumber > pageCount)) {
      return { isValid: false, reason: 'outOfRange' };
    }
    if (firstPageNumber <= previousPageNumber || lastPageNumber < firstPageNumber) {
      return { isValid: false, reason: 'notAscending' };
    }
    for (let pageNumber = firstPageNumber; pageNumber <= lastPageNumber; pageNumber++) pageIndexes.push(pageNumber - 1);
    previousPageNumber = lastPageNumber;
  }
  return { isValid: true, pageIndexes };
}

/** Resolves the `pageRange` of `ConvertSettings`: `all`, `current` or a custom range. */
export function resolvePageRange(pageRange: string, pageCount: number, currentPageIndex: number): PageRangeResult {
  if (pageRange === 'all') return parsePageRange(`1-${pageCount}`, pageCount);
  if (pageRange === 'current') return parsePageRange(`${currentPageIndex + 1}`, pageCount);
  return parsePageRange(pageRange, pageCount);
}
