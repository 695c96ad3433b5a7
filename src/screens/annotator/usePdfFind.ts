import { useEffect, useState } from 'react';
import type { RasterDocument } from '../../api/rasterizer/PageRasterizer';
import { findPdfMatches, type PdfMatch } from '../../store/annotations/pdfContent';
import { useAppStore } from '../hooks/useAppStore';

const NO_MATCHES: PdfMatch[] = [];

interface FindResult {
  query: string;
  matches: PdfMatch[];
  isComplete: boolean;
}

export interface PdfFind {
  isOpen: boolean;
  query: string;
  matches: PdfMatch[];
  isSearching: boolean;
  currentMatchKey: string | undefined;
  setCurrentMatchKey(key: string): void;
  setQuery(query: string): void;
  openFind(): void;
  closeFind(): void;
}

export function usePdfFind(pdf: RasterDocument): PdfFind {
  const store = useAppStore();
  const [state, setState] = useState<{ query: string; currentMatchKey?: string }>();
  const [lastResult, setLastResult] = useState<FindResult>();
  const query = state?.query ?? '';
  const hasQuery = query.trim() !== '';

  useEffect(() => {
    if (!hasQuery) return undefined;
    const controller = new AbortController();
    const onMatches = (matches: PdfMatch[]): void => setLastResult({ query, matches, isComplete: false });
    findPdfMatches(store, pdf, query, { signal: controller.signal, onMatches }).then(
      matches => setLastResult({ query, matches, isComplete: true }),
      // Only aborting rejects.
      () => undefined,
    );
    return () => controller.abort();
  }, [store, pdf, query, hasQuery]);

  const result = lastResult?.query === query ? lastResult : undefined;
  return {
    isOpen: state !== undefined,
    query,
    matches: result?.matches ?? NO_MATCHES,
    isSearching: hasQuery && !result?.isComplete,
    currentMatchKey: state?.currentMatchKey,
    setCurrentMatchKey: currentMatchKey => setState({ query, currentMatchKey }),
    setQuery: nextQuery => setState({ query: nextQuery }),
    openFind: () => setState({ query: '' }),
    closeFind: () => setState(undefined),
  };
}
