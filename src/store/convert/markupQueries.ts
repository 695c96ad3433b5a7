import { keepPreviousData, type UseQueryOptions } from '@tanstack/react-query';
import { countAnnotations } from '../database/annotationRepository';
import { findLatestConvertedPage } from '../database/convertedPageRepository';
import { LIBRARY_QUERY_KEY } from '../files/libraryQueries';
import type { StoreContext } from '../StoreContext';

/** Counts the annotations of the PDF that `prepareMarkup` opens for `pageIndex`. */
export function getMarkupCountQuery(
  { database }: StoreContext,
  diagramId: string,
  pageIndex: number,
): UseQueryOptions<number> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'markupCount', diagramId, pageIndex],
    queryFn: async () => {
      const page = await findLatestConvertedPage(database, diagramId, pageIndex);
      return page ? (await countAnnotations(database, page.documentId)).annotationCount : 0;
    },
    placeholderData: keepPreviousData,
  };
}
