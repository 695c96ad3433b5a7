import { useQuery } from '@tanstack/react-query';
import type { Document } from '../../store/database/documentRepository';
import { getDocumentQuery } from '../../store/files/libraryQueries';
import { useAppStore } from './useAppStore';

/** Returns undefined while the row loads, and null when it does not exist or cannot be read. */
export function useDocument(documentId: string): Document | null | undefined {
  const { data, isLoadingError } = useQuery(getDocumentQuery(useAppStore(), documentId));
  return isLoadingError ? null : data;
}
