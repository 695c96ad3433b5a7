import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { PDFHexString, PDFName, type PDFDocument, type PDFPage, type PDFRef } from 'pdf-lib';
import { transformRect } from '../graphics/matrix';
import type { LinkArea } from '../visio/inspect/PageIndex';
import { toPdfRect, type PdfDictionary } from './pdfObjects';
import type { WrittenPage } from './PdfWriter';

export interface ConvertedPage extends WrittenPage {
  /** The page's index in the diagram. */
  pageIndex: number;
  name: string;
  links: LinkArea[];
}

function createDestination(page: PDFPage): [PDFRef, string] {
  return [page.ref, 'Fit'];
}

/** PDF requires a URI in printable ASCII. */
function createUriString(url: string): PDFHexString {
  const asciiUrl = url.replace(/[^!-~]+/g, text =>
    toHex(utf8fromStringLoose(text)).toUpperCase().replace(/../g, '%$&'),
  );
  return PDFHexString.of(toHex(utf8fromStringLoose(asciiUrl)));
}

export function addBookmarks({ catalog, context }: PDFDocument, pages: ConvertedPage[]): void {
  const outlineRef = context.nextRef();
  const itemRefs = pages.map(() => context.nextRef());
  pages.forEach(({ name, page }, index) => {
    const item = {
      Title: PDFHexString.fromText(name),
      Parent: outlineRef,
      Prev: itemRefs[index - 1],
      Next: itemRefs[index + 1],
      Dest: createDestination(page),
    };
    context.assign(itemRefs[index], context.obj(item));
  });
  const outline = { Type: 'Outlines', First: itemRefs[0], Last: itemRefs[pages.length - 1], Count: pages.length };
  context.assign(outlineRef, context.obj(outline));
  catalog.set(PDFName.of('Outlines'), outlineRef);
}

/** A link to a page that was not converted is left out. */
export function addLinks({ context }: PDFDocument, pages: ConvertedPage[]): void {
  const pagesByIndex = new Map(pages.map(({ pageIndex, page }) => [pageIndex, page]));
  const getTargetEntries = ({ target }: LinkArea): PdfDictionary | undefined => {
    if (target.type === 'url') return { A: { S: 'URI', URI: createUriString(target.url) } };
    const targetPage = pagesByIndex.get(target.pageIndex);
    return targetPage && { Dest: createDestination(targetPage) };
  };

  for (const { page, transform, links } of pages) {
    const annotationRefs = links.flatMap(link => {
      const targetEntries = getTargetEntries(link);
      if (!targetEntries) return [];
      const rect = toPdfRect(transformRect(transform, link.rect));
      return context.register(
        context.obj({ Type: 'Annot', Subtype: 'Link', Rect: rect, Border: [0, 0, 0], ...targetEntries }),
      );
    });
    if (annotationRefs.length > 0) page.node.set(PDFName.Annots, context.obj(annotationRefs));
  }
}
