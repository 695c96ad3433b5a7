import type { PageObject } from '../visio/inspect/PageIndex';
import { findTextRanges, type TextRange } from './findTextRanges';

/** One line of text around a match. `before` and `after` have an ellipsis where the text is cut. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const CHARACTERS_BEFORE = 24;
const CHARACTERS_AFTER = 60;

export function createSnippet(text: string, { startIndex, endIndex }: TextRange): Snippet {
  // Counted in code points, so that no surrogate pair is cut.
  const before = Array.from(collapseWhiteSpace(text.slice(0, startIndex)).trimStart());
  const after = Array.from(collapseWhiteSpace(text.slice(endIndex)).trimEnd());
  return {
    before: (before.length > CHARACTERS_BEFORE ? '…' : '') + before.slice(-CHARACTERS_BEFORE).join(''),
    match: collapseWhiteSpace(text.slice(startIndex, endIndex)),
    after: after.slice(0, CHARACTERS_AFTER).join('') + (after.length > CHARACTERS_AFTER ? '…' : ''),
  };
}

/** Returns the part of an object's text, data or master name that shows why `findMatches` returned it for `query`. */
export function createObjectSnippet(object: PageObject, query: string): Snippet {
  const fields = [
    { prefix: '', text: object.text },
    ...object.data.map(({ label, value }) => ({ prefix: `${label}: `, text: value })),
    { prefix: '', text: object.masterName ?? '' },
  ];
  for (const term of [query, ...query.split(/\s+/)]) {
    for (const { prefix, text } of fields) {
      const [range] = findTextRanges(text, term);
      if (!range) continue;
      const snippet = createSnippet(text, range);
      return { ...snippet, before: prefix + snippet.before };
    }
  }
  return createSnippet(object.name, { startIndex: 0, endIndex: 0 });
}

function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
