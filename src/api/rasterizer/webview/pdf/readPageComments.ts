import type { PDFPageProxy } from 'pdfjs-dist';
import type { PageComment } from '../../PageRasterizer';
import { toPageRect } from './pageGeometry';
import { readAnnotations } from './readAnnotations';

/** The contents of these are an accessibility label, a copy of the parent's text, or text that the page shows. */
const NON_COMMENT_SUBTYPES = ['Link', 'Widget', 'Popup', 'FreeText'];

export async function readPageComments(page: PDFPageProxy): Promise<PageComment[]> {
  const annotations = await readAnnotations(page);
  const rectsById = new Map(annotations.map(({ id, rect }) => [id, rect]));
  return annotations.flatMap(({ subtype, rect, inReplyTo, titleObj, contentsObj }) => {
    const text = contentsObj?.str.replace(/\r\n?/g, '\n').trim();
    if (!text || NON_COMMENT_SUBTYPES.includes(subtype)) return [];
    return { bounds: toPageRect(page, rectsById.get(inReplyTo ?? '') ?? rect), authorName: titleObj?.str ?? '', text };
  });
}
