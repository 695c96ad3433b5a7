import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import type { Folder } from '../../store/database/folderRepository';
import { getFolderQuery, NO_LIMIT, type ItemListing, type LibraryItem } from '../../store/files/folderListing';
import { SORT_ORDER_PREFERENCE } from '../../store/files/listPreferences';
import { getSearchQuery } from '../../store/files/searchLibrary';
import { useAppStore } from '../hooks/useAppStore';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { usePreference } from '../hooks/usePreference';

/** A search reads the text of every page, so it waits for a pause in typing. */
const SEARCH_DELAY_MS = 150;
/** Several screens of rows or cards. The limit doubles whenever the list nears its end. */
const INITIAL_DOCUMENT_LIMIT = 100;

export interface FileBrowser {
  folderId: string | null;
  path: Folder[];
  searchText: string;
  /** Whether `listing` holds search results instead of the contents of the folder. */
  isSearching: boolean;
  /** Undefined until the first listing has loaded. Later, the previous one stays until the next has loaded. */
  listing: ItemListing | undefined;
  /** The first of `itemCount` items. */
  items: LibraryItem[];
  itemCount: number;
  isLibraryEmpty: boolean;
  hasFailed: boolean;
  canGoBack: boolean;
  setSearchText(searchText: string): void;
  openFolder(folderId: string | null): void;
  /** Ends the search, or else goes up one folder. */
  goBack(): void;
  reloadListing(): void;
  loadMoreItems(): void;
  loadAllItems(): void;
}

/** Holds what Files shows: a folder, or the results of a search. */
export function useFileBrowser(): FileBrowser {
  const store = useAppStore();
  const [sortOrder] = usePreference(SORT_ORDER_PREFERENCE);
  const [folderId, setFolderId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');
  const [folderLimit, setFolderLimit] = useState(INITIAL_DOCUMENT_LIMIT);
  const [searchLimit, setSearchLimit] = useState(INITIAL_DOCUMENT_LIMIT);
  const queryText = useDebouncedValue(searchText.trim(), searchText === '' ? 0 : SEARCH_DELAY_MS);
  // While another screen covers Files, its changes must not reload the list and its thumbnails.
  const queryOptions = { enabled: useIsFocused(), placeholderData: keepPreviousData };
  const folderQuery = useQuery({ ...getFolderQuery(store, folderId, sortOrder, folderLimit), ...queryOptions });
  const searchQuery = useQuery({ ...getSearchQuery(store, queryText, sortOrder, searchLimit), ...queryOptions });

  const isSearching = searchText.trim() !== '' && searchQuery.data !== null;
  const activeQuery = isSearching ? searchQuery : folderQuery;
  const setActiveLimit = isSearching ? setSearchLimit : setFolderLimit;
  const listing = activeQuery.data ?? undefined;
  const items = useMemo(() => (listing ? [...listing.folders, ...listing.documents] : []), [listing]);
  const itemCount = listing ? listing.folders.length + listing.documentCount : 0;
  const path = folderQuery.data?.path ?? [];

  const openFolder = useCallback((nextFolderId: string | null) => {
    setSearchText('');
    setFolderId(nextFolderId);
    setFolderLimit(INITIAL_DOCUMENT_LIMIT);
  }, []);

  return {
    folderId,
    path,
    searchText,
    isSearching,
    listing,
    items,
    itemCount,
    isLibraryEmpty: !isSearching && listing !== undefined && path.length === 0 && items.length === 0,
    hasFailed: activeQuery.isError,
    canGoBack: searchText !== '' || folderId !== null,
    setSearchText(nextSearchText): void {
      setSearchText(nextSearchText);
      setSearchLimit(INITIAL_DOCUMENT_LIMIT);
    },
    openFolder,
    goBack: () => openFolder(searchText === '' ? (path.at(-1)?.parentId ?? null) : folderId),
    reloadListing: () => activeQuery.refetch(),
    loadMoreItems(): void {
      if (items.length < itemCount) setActiveLimit(2 * items.length);
    },
    loadAllItems: () => setActiveLimit(NO_LIMIT),
  };
}
