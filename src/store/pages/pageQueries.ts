import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { listPages, type DiagramPage } from '../database/pageRepository';
import type { StoreContext } from '../StoreContext';

export function getPagesQuery({ database }: StoreContext, documentId: string): UseQueryOptions<DiagramPage[]> {
  return queryOptions<DiagramPage[]>({
    queryKey: ['pages', documentId],
    queryFn: () => listPages(database, documentId),
  });
}

export function invalidatePages(context: StoreContext, documentId: string): Promise<void> {
  return context.queryClient.invalidateQueries({ queryKey: getPagesQuery(context, documentId).queryKey });
}
