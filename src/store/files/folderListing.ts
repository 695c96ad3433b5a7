import type { UseQueryOptions } from '@tanstack/react-query';
import type { SqlDatabase } from '../../api/device/SqlDatabase';
import { DOCUMENT_SELECT_LIST, getFileName, type Document } from '../database/documentRepository';
import { FOLDER_SELECT_LIST, getFolderPath, type Folder } from '../database/folderRepository';
import type { StoreContext } from '../StoreContext';
import { LIBRARY_QUERY_KEY } from './libraryQueries';
import type { SortOrder } from './listPreferences';

interface SearchResultFields {
  /** The names of the folders above a search result, from the top level down. */
  location?: string[];
}

/** The first page of a diagram that contains `searchText`. */
export interface TextMatch {
  pageIndex: number;
  searchText: string;
}

export interface FolderItem extends Folder, SearchResultFields {
  type: 'folder';
  itemCount: number;
}

export interface DocumentItem extends Document, SearchResultFields {
  type: 'document';
  annotationCount: number;
  /** Set for a search result whose name does not match. */
  textMatch?: TextMatch;
}

export type LibraryItem = FolderItem | DocumentItem;

/** A `LibraryItem` without the fields that a listing adds. */
export type StoredItem = (Folder & { type: 'folder' }) | (Document & { type: 'document' });

export interface ItemListing {
  folders: FolderItem[];
  /** The first of `documentCount` documents, up to the limit that was asked for. */
  documents: DocumentItem[];
  documentCount: number;
}

export interface FolderListing extends ItemListing {
  /** From the top level down to the listed folder. Empty for the root. */
  path: Folder[];
}

export const FOLDER_ITEM_SELECT_LIST = `'folder' AS type, ${FOLDER_SELECT_LIST},
  (SELECT count(*) FROM folders AS children WHERE children.parent_id = folders.id) +
  (SELECT count(*) FROM documents WHERE folder_id = folders.id) AS itemCount`;

export const DOCUMENT_ITEM_SELECT_LIST = `'document' AS type, ${DOCUMENT_SELECT_LIST},
  (SELECT count(*) FROM annotations WHERE document_id = documents.id) AS annotationCount`;

export const SORT_TERMS: Record<SortOrder, string> = { name: 'sort_key, rowid', date: 'updated_at DESC, rowid DESC' };

/** SQLite reads a negative LIMIT as none. */
export const NO_LIMIT = -1;

export function getItemName(item: StoredItem): string {
  return item.type === 'folder' ? item.name : getFileName(item);
}

export function getParentFolderId(item: StoredItem): string | null {
  return item.type === 'folder' ? item.parentId : item.folderId;
}

export async function listFolder(
  database: SqlDatabase,
  folderId: string | null,
  sortOrder: SortOrder,
  documentLimit: number = NO_LIMIT,
): Promise<FolderListing> {
  const sortTerms = SORT_TERMS[sortOrder];
  const [path, folders, documents, [{ documentCount }]] = await Promise.all([
    getFolderPath(database, folderId),
    database.execute<FolderItem>(
      `SELECT ${FOLDER_ITEM_SELECT_LIST} FROM folders WHERE parent_id IS ? ORDER BY ${sortTerms}`,
      [folderId],
    ),
    database.execute<DocumentItem>(
      `SELECT ${DOCUMENT_ITEM_SELECT_LIST} FROM documents
      WHERE rowid IN (SELECT rowid FROM documents WHERE folder_id IS ? ORDER BY ${sortTerms} LIMIT ?)
      ORDER BY ${sortTerms}`,
      [folderId, documentLimit],
    ),
    database.execute<{ documentCount: number }>(
      'SELECT count(*) AS documentCount FROM documents WHERE folder_id IS ?',
      [folderId],
    ),
  ]);
  return { path, folders, documents, documentCount };
}

export function getFolderQuery(
  { database }: StoreContext,
  folderId: string | null,
  sortOrder: SortOrder,
  documentLimit: number,
): UseQueryOptions<FolderListing> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'folder', folderId, sortOrder, documentLimit],
    queryFn: () => listFolder(database, folderId, sortOrder, documentLimit),
    // A folder that is opened again must not flash the items that have left it since.
    gcTime: 0,
  };
}
