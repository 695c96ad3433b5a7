import type { UseQueryOptions } from '@tanstack/react-query';
import { findDocument, type Document } from '../database/documentRepository';
import { getFolderPath, type Folder } from '../database/folderRepository';
import type { StoreContext } from '../StoreContext';

/** The first key of every query that `invalidateLibrary` refreshes. */
export const LIBRARY_QUERY_KEY = 'library';

/** Call this after changing folders or documents, or anything that Files counts. It never rejects. */
export function invalidateLibrary({ queryClient }: StoreContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERY_KEY] });
}

/** The data is null for a document that does not exist. */
export function getDocumentQuery({ database }: StoreContext, documentId: string): UseQueryOptions<Document | null> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'document', documentId],
    queryFn: async () => (await findDocument(database, documentId)) ?? null,
  };
}

export function getFolderPathQuery({ database }: StoreContext, folderId: string | null): UseQueryOptions<Folder[]> {
  return { queryKey: [LIBRARY_QUERY_KEY, 'folderPath', folderId], queryFn: () => getFolderPath(database, folderId) };
}
