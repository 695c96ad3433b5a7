import type { PDFPageProxy } from 'pdfjs-dist';
import { multiplyMatrices, type Matrix } from '../../../../utils/graphics/matrix';
import type { PageTextRun } from '../../../../utils/graphics/PageTextRun';
import { withCanvas } from '../canvas';
import { getRasterPage, toMatrix } from './pageGeometry';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }>;

// In em. The metrics that PDF fonts declare are often zero or those of their largest glyph.
const ASCENT = 0.9;
const DESCENT = 0.25;
const OFFSET_FRACTION_DIGITS = 4;

function getBoxToUserSpace(item: TextItem, isVertical: boolean): Matrix {
  const emToUserSpace = toMatrix(item.transform);
  const { a, b, c, d } = emToUserSpace;
  // Vertical text runs down from its origin, centered on it.
  const boxToEm = isVertical
    ? { a: 0, b: -item.height / (Math.hypot(c, d) || 1), c: 1, d: 0, e: -0.5, f: 0 }
    : { a: item.width / (Math.hypot(a, b) || 1), b: 0, c: 0, d: ASCENT + DESCENT, e: 0, f: -DESCENT };
  return multiplyMatrices(emToUserSpace, boxToEm);
}

/** pdf.js reports only the width of a whole run, so it is divided by the proportions of a similar system font. */
function estimateCharacterOffsets(context: CanvasRenderingContext2D, item: TextItem): number[] {
  const offsets = [0];
  let totalWidth = 0;
  for (const character of item.str.split('')) {
    totalWidth += context.measureText(character).width;
    offsets.push(totalWidth);
  }
  return offsets.map(offset => {
    const fraction = offset / (totalWidth || 1);
    return Number((item.dir === 'rtl' ? 1 - fraction : fraction).toFixed(OFFSET_FRACTION_DIGITS));
  });
}

export async function readPageText(page: PDFPageProxy): Promise<PageTextRun[]> {
  const { items, styles } = await page.getTextContent();
  const { userSpaceToPage } = getRasterPage(page);
  return withCanvas({ width: 1, height: 1 }, context => {
    const runs: PageTextRun[] = [];
    for (const item of items) {
      if (!('str' in item)) continue;
      if (item.str === '') {
        if (item.hasEOL && runs.length > 0) runs[runs.length - 1].endsLine = true;
        continue;
      }
      const { fontFamily, vertical } = styles[item.fontName];
      context.font = `100px ${fontFamily}`;
      runs.push({
        text: item.str,
        endsLine: item.hasEOL,
        boxToPage: multiplyMatrices(userSpaceToPage, getBoxToUserSpace(item, vertical)),
        characterOffsets: estimateCharacterOffsets(context, item),
      });
    }
    return runs;
  });
}
