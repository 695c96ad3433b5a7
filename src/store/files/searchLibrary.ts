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
  NO_LIMIT,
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

type MatchRow = DocumentItem & { pageIndex: number | null; matchCount: number };

/** Searches all folders. Documents whose name matches come before those that only contain `searchText`. */
export async function searchLibrary(
  database: SqlDatabase,
  searchText: string,
  sortOrder: SortOrder,
  documentLimit: number = NO_LIMIT,
): Promise<ItemListing> {
  const words = searchText.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return { folders: [], documents: [], documentCount: 0 };

  const [allFolders, folders, matchRows] = await Promise.all([
    listAllFolders(database),
    database.execute<FolderItem>(
      `SELECT ${FOLDER_ITEM_SELECT_LIST} FROM folders WHERE ${NAME_MATCHES} ORDER BY ${SORT_TERMS[sortOrder]}`,
      [JSON.stringify(words)],
    ),
    selectMatchRows(database, words, sortOrder, documentLimit),
  ]);
  const foldersById = new Map(allFolders.map(folder => [folder.id, folder]));
  return {
    folders: folders.map(folder => ({ ...folder, location: getLocation(foldersById, folder.parentId) })),
    documents: matchRows.map(({ pageIndex, matchCount: _matchCount, ...document }) => ({
      ...document,
      location: getLocation(foldersById, document.folderId),
      textMatch: pageIndex === null ? undefined : { pageIndex, searchText },
    })),
    documentCount: matchRows[0]?.matchCount ?? 0,
  };
}

/** `pageIndex` is null for a document whose name matches. Without MATERIALIZED, each use of it scans the pages again. */
function selectMatchRows(
  database: SqlDatabase,
  words: string[],
  sortOrder: SortOrder,
  documentLimit: number,
): Promise<MatchRow[]> {
  return database.execute<MatchRow>(
    `WITH candidates AS MATERIALIZED (
      SELECT rowid, sort_key, updated_at, is_name_match, iif(is_name_match, NULL,
        (SELECT min(page_index) FROM diagram_pages WHERE document_id = id AND instr(search_text, ?) > 0)) AS page_index
      FROM (SELECT rowid, id, sort_key, updated_at, ${NAME_MATCHES} AS is_name_match FROM documents)
    ), matches AS (
      SELECT * FROM candidates WHERE is_name_match OR page_index IS NOT NULL
    ), listed_matches AS (
      SELECT rowid AS document_rowid, is_name_match, page_index FROM matches
      ORDER BY is_name_match DESC, ${SORT_TERMS[sortOrder]} LIMIT ?
    )
    SELECT ${DOCUMENT_ITEM_SELECT_LIST}, page_index AS pageIndex, (SELECT count(*) FROM matches) AS matchCount
    FROM listed_matches JOIN documents ON documents.rowid = document_rowid
    ORDER BY is_name_match DESC, ${SORT_TERMS[sortOrder]}`,
    [words.join(''), JSON.stringify(words), documentLimit],
  );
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
  documentLimit: number,
): UseQueryOptions<ItemListing | null> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'search', searchText, sortOrder, documentLimit],
    queryFn: () => (searchText === '' ? null : searchLibrary(database, searchText, sortOrder, documentLimit)),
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
