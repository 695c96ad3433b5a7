import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import type { PageLink } from '../../PageRasterizer';
import { toPageRect } from './pageGeometry';
import { readAnnotations, type AnnotationData } from './readAnnotations';

type PageObjectReference = Parameters<PDFDocumentProxy['getPageIndex']>[0];

/** Returns undefined for a link that leads nowhere, such as one to a deleted page. */
async function resolveTarget(
  pdf: PDFDocumentProxy,
  { url, dest }: AnnotationData,
): Promise<PageLink['target'] | undefined> {
  if (url) return { type: 'url', url };
  const destination = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  const page = destination?.[0] as PageObjectReference | number | undefined;
  if (page === undefined) return undefined;
  const pageIndex = typeof page === 'number' ? page : await pdf.getPageIndex(page).catch(() => -1);
  return pageIndex >= 0 && pageIndex < pdf.numPages ? { type: 'page', pageIndex } : undefined;
}

export async function readPageLinks(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<PageLink[]> {
  const links: PageLink[] = [];
  for (const annotation of await readAnnotations(page, 'Link')) {
    const target = await resolveTarget(pdf, annotation);
    if (target) links.push({ bounds: toPageRect(page, annotation.rect), target });
  }
  return links;
}
