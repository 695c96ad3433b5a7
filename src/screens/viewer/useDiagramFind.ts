import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getPageIndexQuery } from '../../store/pages/contentQueries';
import { findMatches } from '../../utils/search/findMatches';
import type { PageIndex } from '../../utils/visio/inspect/PageIndex';
import type { FindMatch } from '../find/FindMatch';
import { useAppStore } from '../hooks/useAppStore';
import type { LocatedObject, ViewedDiagram } from './ViewedDiagram';

export type ObjectMatch = FindMatch & LocatedObject;

export interface DiagramFind {
  isOpen: boolean;
  query: string;
  isSearching: boolean;
  matches: ObjectMatch[];
  currentMatch: ObjectMatch | undefined;
  /** The matches on hidden layers, when nothing visible matches. */
  hiddenMatches: LocatedObject[];
  /** Also opens Find. */
  setQuery(query: string): void;
  setCurrentMatch(match: ObjectMatch): void;
  closeFind(): void;
}

interface LoadedIndexes {
  indexes: (PageIndex | undefined)[];
  isLoading: boolean;
}

function combineIndexQueries(queries: UseQueryResult<PageIndex>[]): LoadedIndexes {
  return { indexes: queries.map(query => query.data), isLoading: queries.some(query => query.isPending) };
}

/** Searches the stored page indexes, which stay in memory while Find is open. */
export function useDiagramFind({ document, pages, layerOverrides }: ViewedDiagram, initialQuery?: string): DiagramFind {
  const store = useAppStore();
  const [state, setState] = useState<{ query?: string; currentMatchKey?: string }>({ query: initialQuery });
  const isOpen = state.query !== undefined;
  const query = state.query ?? '';

  // A `pending` page joins the search when the background rendering reaches it, or at once if that has stopped.
  const isRendering = useStore(store.pages.progress, progress => progress[document.id] !== undefined);
  const { indexes, isLoading } = useQueries({
    queries: (isOpen ? pages : []).map(({ pageIndex, renderStatus }) => ({
      ...getPageIndexQuery(store, document, pageIndex),
      enabled: renderStatus !== 'pending' || !isRendering,
    })),
    combine: combineIndexQueries,
  });

  const matches = useMemo(
    () =>
      findMatches(indexes, query, layerOverrides).map(match => ({
        ...match,
        key: `${match.pageIndex}/${match.object.id}`,
      })),
    [indexes, query, layerOverrides],
  );
  const hiddenMatches = useMemo(() => {
    if (isLoading || matches.length > 0) return [];
    return findMatches(
      indexes,
      query,
      new Map(pages.map(page => [page.pageIndex, page.layers.map(layer => layer.id)])),
    );
  }, [indexes, isLoading, matches, pages, query]);

  return {
    isOpen,
    query,
    isSearching: isLoading,
    matches,
    currentMatch: matches.find(match => match.key === state.currentMatchKey),
    hiddenMatches,
    setQuery: nextQuery => setState({ query: nextQuery }),
    setCurrentMatch: match => setState({ query, currentMatchKey: match.key }),
    closeFind: () => setState({}),
  };
}
