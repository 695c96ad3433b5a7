// These queries keep nothing after their screen closes: indexes are large, and the files can leave the cache.
import type { UseQueryOptions } from '@tanstack/react-query';
import type { SqlDatabase } from '../../api/device/SqlDatabase';
import type { RasterSource } from '../../api/rasterizer/PageRasterizer';
import type { ShapeText } from '../../utils/search/collectShapeTexts';
import type { DiagramComment, PageIndex } from '../../utils/visio/inspect/PageIndex';
import type { Document } from '../database/documentRepository';
import { getLayerOverrides } from '../database/viewStateRepository';
import type { LibraryContext } from '../files/LibraryContext';
import type { StoreContext } from '../StoreContext';
import { resetFailures } from './documentStatus';
import { DEFAULT_VARIANT, type PageVariant } from './pageCachePaths';

const PAGE_SOURCE_KEY = 'pageSource';

/** Succeeds once a `pending` document has its first page or has failed, and at once for any other. */
export function getPreparationQuery({ pages }: LibraryContext, documentId: string): UseQueryOptions<null> {
  return {
    queryKey: ['preparation', documentId],
    queryFn: () => pages.prepareDocument(documentId).then(() => null),
    gcTime: 0,
  };
}

async function applyLayerOverride(
  database: SqlDatabase,
  documentId: string,
  pageIndex: number,
  variant: PageVariant,
): Promise<PageVariant> {
  return { ...variant, visibleLayerIds: (await getLayerOverrides(database, documentId)).get(pageIndex) };
}

/** The drawing of a page, with its layers as the user has switched them. */
export function getPageSourceQuery(
  { database, pages }: LibraryContext,
  document: Document,
  pageIndex: number,
  variant: Omit<PageVariant, 'visibleLayerIds'> = DEFAULT_VARIANT,
): UseQueryOptions<RasterSource> {
  return {
    queryKey: [PAGE_SOURCE_KEY, document.id, pageIndex, variant],
    queryFn: async ({ signal }) => {
      const shownVariant = await applyLayerOverride(database, document.id, pageIndex, variant);
      return pages.getRasterSource(document, pageIndex, { variant: shownVariant, signal });
    },
    gcTime: 0,
  };
}

/** The texts of the drawing that `getPageSourceQuery` gives the screen. */
export function getShapeTextsQuery(
  { database, pages }: LibraryContext,
  document: Document,
  pageIndex: number,
): UseQueryOptions<ShapeText[]> {
  return {
    queryKey: [PAGE_SOURCE_KEY, document.id, pageIndex, 'shapeTexts'],
    queryFn: async ({ signal }) => {
      const variant = await applyLayerOverride(database, document.id, pageIndex, DEFAULT_VARIANT);
      return pages.loadShapeTexts(document, pageIndex, { variant, signal });
    },
    structuralSharing: false,
    gcTime: 0,
  };
}

/** Draws a page again wherever it is shown. It never rejects. */
export async function invalidatePageSources(
  { queryClient }: StoreContext,
  documentId: string,
  pageIndex: number,
): Promise<void> {
  const filters = { queryKey: [PAGE_SOURCE_KEY, documentId, pageIndex] };
  // Invalidation alone lets a query's first fetch finish, with the previous layers.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function getPageIndexQuery(
  { pages }: LibraryContext,
  document: Document,
  pageIndex: number,
): UseQueryOptions<PageIndex> {
  return {
    queryKey: ['pageIndex', document.id, pageIndex],
    queryFn: ({ signal }) => pages.loadPageIndex(document, pageIndex, { signal }),
    structuralSharing: false,
    gcTime: 0,
  };
}

/** The data is null when the file's comments are damaged. */
export function getCommentsQuery(
  { pages }: LibraryContext,
  document: Document,
): UseQueryOptions<DiagramComment[] | null> {
  return {
    queryKey: ['comments', document.id],
    queryFn: ({ signal }) => pages.loadComments(document, { signal }),
    gcTime: 0,
  };
}

/** Repeats whatever a storage fault has stopped, and rebuilds the page in case the system has emptied the cache. */
export async function retryPage(context: StoreContext, documentId: string, pageIndex: number): Promise<void> {
  await invalidatePageSources(context, documentId, pageIndex);
  context.queryClient.refetchQueries({ type: 'active', predicate: query => query.state.status === 'error' });
}

/** Draws the failed pages of an open diagram again. */
export async function retryFailedPages(context: LibraryContext, documentId: string): Promise<void> {
  await resetFailures(context, documentId);
  await context.pages.prepareDocument(documentId);
}
