import { execFileSync } from 'node:child_process';

import type { ResolvedShape } from '../../src/utils/visio/inheritance/ResolvedShape';
import { getCorpusPath, readManifest, type ManifestEntry } from './corpus';
import { resolvePages } from './vsdPages';

// vsd2text ignores most number and date formats, so such a field matches any number, measurement or date.
const NUMERIC_FIELD_PATTERN = '([-0-9./]+(?![0-9])[a-z%.]{0,3}|[a-z]+day)?';

const drawings = (['diagrams', 'reference'] as const).flatMap(collection =>
  readManifest<ManifestEntry & { fileVersion?: number }>(collection)
    .filter(({ file, fileVersion = 11 }) => file.endsWith('.vsd') && fileVersion >= 6)
    .map(({ file }) => ({ file, filePath: getCorpusPath(collection, file) })),
);

/** vsd2text drops tabs and the line breaks of lists, and ignores the letter case that a field's format asks for. */
function normalizeText(text: string) {
  return text.replace(/\s/g, '').toLowerCase();
}

function createParagraphPatterns(shape: ResolvedShape) {
  const escapeText = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const parts = shape.text.map(token => {
    if (token.type === 'text') return escapeText(token.text);
    if (token.type !== 'field') return '';
    const value = shape.getRows('Field')[token.rowIndex].getCell('Value').value;
    return typeof value === 'string' ? escapeText(value) : NUMERIC_FIELD_PATTERN;
  });
  return parts.join('').split('\n').map(normalizeText);
}

it.each(drawings)('$file has all the text that vsd2text finds', async ({ filePath }) => {
  const expectedLines = execFileSync('vsd2text', [filePath], { encoding: 'utf8' }).split('\n');

  const pages = await resolvePages(filePath);

  const patterns = new Set(pages.flatMap(page => page.shapes).flatMap(createParagraphPatterns));
  const linePattern = new RegExp(`^(${[...patterns].join('|')})*$`);
  expect(expectedLines.filter(line => !linePattern.test(normalizeText(line)))).toEqual([]);
});
