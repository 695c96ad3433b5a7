// What a PDF itself contains: text, links and other people's comments.
import type { UseQueryOptions } from '@tanstack/react-query';
import type { PageComment, PageLink, RasterDocument } from '../../api/rasterizer/PageRasterizer';
import { withRasterDocument } from '../../api/rasterizer/withRasterDocument';
import { containsPoint, inflateRect, type Rect } from '../../utils/graphics/geometry';
import { joinRuns, type PageTextRun } from '../../utils/graphics/PageTextRun';
import { isAllowedUrl } from '../../utils/isAllowedUrl';
import { findRunMatches, type RunMatch } from '../../utils/search/findRunMatches';
import { TimeSlicer } from '../../utils/tasks/TimeSlicer';
import type { Document } from '../database/documentRepository';
import type { StoreContext } from '../StoreContext';
import type { PageTouch } from './PageTouch';

/** A link on one line of text is lower than a fingertip. */
const TAP_TOLERANCE_DP = 8;

export interface PdfMatch extends RunMatch {
  key: string;
  pageIndex: number;
  pageText: string;
}

export type TapTarget = PageLink['target'] | { type: 'comments'; comments: PageComment[] };

export function getPageTextQuery(
  { services }: StoreContext,
  pdf: RasterDocument,
  pageIndex: number,
): UseQueryOptions<PageTextRun[]> {
  return {
    queryKey: ['pdfPageText', pdf.id, pageIndex],
    queryFn: () => services.pageRasterizer.getPageText(pdf, pageIndex, { priority: 'background' }),
  };
}

/** Reports the matches found so far after each time slice, and returns all. A page that cannot be read has none. */
export async function findPdfMatches(
  context: StoreContext,
  pdf: RasterDocument,
  query: string,
  { signal, onMatches }: { signal: AbortSignal; onMatches(matches: PdfMatch[]): void },
): Promise<PdfMatch[]> {
  const timeSlicer = new TimeSlicer(context.services.yieldToEventLoop, signal);
  const matches: PdfMatch[] = [];
  for (let pageIndex = 0; pageIndex < pdf.pages.length; pageIndex++) {
    const runs = await context.queryClient.fetchQuery(getPageTextQuery(context, pdf, pageIndex)).catch(() => []);
    const pageText = joinRuns(runs);
    for (const match of findRunMatches(runs, query)) {
      matches.push({ ...match, key: `${pageIndex}/${match.range.startIndex}`, pageIndex, pageText });
    }
    if (timeSlicer.isSliceExpired()) {
      await timeSlicer.startNextSlice();
      onMatches([...matches]);
    }
  }
  return matches;
}

/** Returns the link or the comments at `touch`. A link to an address that the app does not open is ignored. */
export async function findTapTarget(
  { services: { pageRasterizer } }: StoreContext,
  pdf: RasterDocument,
  { pageIndex, pagePoint, scale }: PageTouch,
): Promise<TapTarget | undefined> {
  const isNearTouch = ({ bounds }: { bounds: Rect }): boolean =>
    containsPoint(inflateRect(bounds, TAP_TOLERANCE_DP / scale), pagePoint);
  const links = (await pageRasterizer.getPageLinks(pdf, pageIndex))
    .filter(isNearTouch)
    .filter(({ target }) => target.type === 'page' || isAllowedUrl(target.url));
  if (links.length > 0) return (links.find(({ bounds }) => containsPoint(bounds, pagePoint)) ?? links[0]).target;
  const comments = (await pageRasterizer.getPageComments(pdf, pageIndex)).filter(isNearTouch);
  return comments.length > 0 ? { type: 'comments', comments } : undefined;
}

/** A PDF that the app converted from a diagram has none. */
export function canHaveEarlierMarkup({ sourceDocumentId }: Document): boolean {
  return sourceDocumentId === null;
}

export function hasComments({ services: { pageRasterizer } }: StoreContext, { filePath }: Document): Promise<boolean> {
  return withRasterDocument(pageRasterizer, { source: { type: 'pdf', path: filePath } }, async pdf => {
    for (let pageIndex = 0; pageIndex < pdf.pages.length; pageIndex++) {
      if ((await pageRasterizer.getPageComments(pdf, pageIndex)).length > 0) return true;
    }
    return false;
  });
}
