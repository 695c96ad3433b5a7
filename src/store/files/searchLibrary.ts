import type { UseQueryOptions } from '@tanstack/react-query';
import type { SqlDatabase } from '../../api/device/SqlDatabase';
import { findTextRanges } from '../../utils/search/findTextRanges';
import { normalizeSearchText } from '../../utils/search/normalizeSearchText';
import { createSnippet, type Snippet } from '../../utils/search/snippet';
import { listAllFolders, type Folder } from '../database/folderRepository';
import type { StoreContext } from '../StoreContext';
import {
  DOCUMENT_ITEM_SELECT_LIST,
  FOLDER_ITEM_SELECT_LIST,
  SORT_TERMS,
  type DocumentItem,
  type FolderItem,
  type ItemListing,
  type TextMatch,
} from './folderListing';
import { LIBRARY_QUERY_KEY } from './libraryQueries';
import type { SortOrder } from './listPreferences';

/** Its parameter is a JSON array of normalized words, which a name can contain in any order. */
const NAME_MATCHES = 'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_name, value) = 0)';

/** Searches all folders. Documents whose name matches come before those that only contain `searchText`. */
export async function searchLibrary(
  database: SqlDatabase,
  searchText: string,
  sortOrder: SortOrder,
): Promise<ItemListing> {
  const words = searchText.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return { folders: [], documents: [] };

  const [allFolders, folders, documents] = await Promise.all([
    listAllFolders(database),
    database.execute<FolderItem>(
      `SELECT ${FOLDER_ITEM_SELECT_LIST} FROM folders WHERE ${NAME_MATCHES} ORDER BY ${SORT_TERMS[sortOrder]}`,
      [JSON.stringify(words)],
    ),
    database.execute<DocumentItem & { isNameMatch: number; pageIndex: number }>(
      `SELECT ${DOCUMENT_ITEM_SELECT_LIST}, ${NAME_MATCHES} AS isNameMatch,
        (SELECT min(page_index) FROM diagram_pages WHERE document_id = documents.id AND instr(search_text, ?) > 0)
          AS pageIndex
      FROM documents WHERE isNameMatch OR pageIndex IS NOT NULL ORDER BY isNameMatch DESC, ${SORT_TERMS[sortOrder]}`,
      [JSON.stringify(words), words.join('')],
    ),
  ]);
  const foldersById = new Map(allFolders.map(folder => [folder.id, folder]));
  return {
    folders: folders.map(folder => ({ ...folder, location: getLocation(foldersById, folder.parentId) })),
    documents: documents.map(({ isNameMatch, pageIndex, ...document }) => ({
      ...document,
      location: getLocation(foldersById, document.folderId),
      textMatch: isNameMatch ? undefined : { pageIndex, searchText },
    })),
  };
}

function getLocation(foldersById: ReadonlyMap<string | null, Folder>, folderId: string | null): string[] {
  const folder = foldersById.get(folderId);
  return folder ? [...getLocation(foldersById, folder.parentId), folder.name] : [];
}

/** The data is null for an empty `searchText`. */
export function getSearchQuery(
  { database }: StoreContext,
  searchText: string,
  sortOrder: SortOrder,
): UseQueryOptions<ItemListing | null> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'search', searchText, sortOrder],
    queryFn: () => (searchText === '' ? null : searchLibrary(database, searchText, sortOrder)),
    gcTime: 0,
  };
}

async function loadSnippet(
  database: SqlDatabase,
  documentId: string,
  { pageIndex, searchText }: TextMatch,
): Promise<Snippet | null> {
  const [{ text: pageText }] = await database.execute<{ text: string }>(
    'SELECT text FROM diagram_pages WHERE document_id = ? AND page_index = ?',
    [documentId, pageIndex],
  );
  // Neighboring lines belong to other shapes, so they are shown only for a match that spans lines.
  const normalizedSearchText = normalizeSearchText(searchText);
  const text = pageText.split('\n').find(line => normalizeSearchText(line).includes(normalizedSearchText)) ?? pageText;
  const [range] = findTextRanges(text, searchText);
  return range ? createSnippet(text, range) : null;
}

/** A page's text can be large, so only the results on screen load theirs. */
export function getSnippetQuery(
  { database }: StoreContext,
  documentId: string,
  textMatch: TextMatch,
): UseQueryOptions<Snippet | null> {
  return {
    queryKey: ['snippet', documentId, textMatch],
    queryFn: () => loadSnippet(database, documentId, textMatch),
    gcTime: 0,
  };
}
