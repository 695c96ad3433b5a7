import { formatValue } from '../../format/formatValue';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import type { Cell, TextToken } from '../../model/shapeSheet';
import type { RenderContext } from '../RenderContext';

type PageInfo = RenderContext['page'];
type FieldToken = Extract<TextToken, { type: 'field' }>;

/** Text with the indexes of the Character, Paragraph and Tabs rows that format it. */
export interface TextRun {
  text: string;
  rowIndexes: { character: number; paragraph: number; tabs: number };
}

/** Returns the shape's text in reading order, with each field replaced by what it shows. */
export function getTextRuns(shape: ResolvedShape, page: PageInfo): TextRun[] {
  const runs: TextRun[] = [];
  let rowIndexes = { character: 0, paragraph: 0, tabs: 0 };
  for (const token of shape.text) {
    if (token.type === 'text') {
      runs.push({ text: token.text, rowIndexes });
    } else if (token.type === 'field') {
      runs.push({ text: getFieldText(shape, token, rowIndexes.character, page), rowIndexes });
    } else if (token.rowIndex !== rowIndexes[token.type]) {
      rowIndexes = { ...rowIndexes, [token.type]: token.rowIndex };
    }
  }
  return runs;
}

/** Returns the characters that the shape shows. Paragraphs and lines end with `\n`, except for the last. */
export function getShapeText(shape: ResolvedShape, page: PageInfo): string {
  return getTextRuns(shape, page)
    .map(run => run.text)
    .join('')
    .replace(/\n$/, '')
    .replace(/\u2028/g, '\n');
}

function getFieldText(shape: ResolvedShape, token: FieldToken, characterRowIndex: number, page: PageInfo): string {
  const row = shape.getRows('Field').find(({ index }) => index === token.rowIndex);
  const storedValue = row?.getCell('Value');
  if (!row || !storedValue) return token.cachedText ?? '';
  const pageValue = findPageValue(storedValue.formula, page);
  // The cached text is preferred, because only it has the regional settings of the author's computer.
  if (!pageValue && token.cachedText !== undefined && !shape.hasStaleFieldText) return token.cachedText;
  return formatValue(pageValue ?? storedValue, row.getString('Format'), {
    type: row.getNumber('Type', 0),
    languageId: shape.getTextRow('Character', characterRowIndex).getString('LangID'),
    drawingUnit: page.drawingUnit,
  });
}

/** A page field on a background page has another value for each foreground page, so its stored value is not used. */
function findPageValue(formula: string | undefined, page: PageInfo): Cell | undefined {
  switch (formula?.toUpperCase()) {
    case 'PAGENUMBER()':
      return { value: page.pageNumber };
    case 'PAGECOUNT()':
      return { value: page.pageCount };
    case 'PAGENAME()':
      return { value: page.name, unit: 'STR' };
    default:
      return undefined;
  }
}
