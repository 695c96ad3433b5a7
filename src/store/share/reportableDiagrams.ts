import type { UseQueryOptions } from '@tanstack/react-query';
import { selectDocuments, type Document } from '../database/documentRepository';
import { LIBRARY_QUERY_KEY } from '../files/libraryQueries';
import type { StoreContext } from '../StoreContext';

/** Lists the diagrams of all folders, the most recent first. */
export function getReportableDiagramsQuery({ database }: StoreContext): UseQueryOptions<Document[]> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'reportableDiagrams'],
    queryFn: () => selectDocuments(database, "kind != 'pdf'"),
  };
}
