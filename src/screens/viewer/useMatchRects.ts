import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getPageIndexQuery, getShapeTextsQuery } from '../../store/pages/contentQueries';
import type { Rect } from '../../utils/graphics/geometry';
import { findMatchRects, groupRunsByObject } from '../../utils/search/findMatchRects';
import { useAppStore } from '../hooks/useAppStore';
import type { DiagramFind } from './useDiagramFind';
import type { LocatedObject, ViewedDiagram } from './ViewedDiagram';

/** Returns the rectangles of the words that match, and none when the object's visible text does not have them. */
export type GetMatchRects = (match: LocatedObject) => Rect[];

/** Locates the matching words on the page `pageIndex`. A match has none until its page's texts have loaded. */
export function useMatchRects(
  { document }: ViewedDiagram,
  { matches, query }: DiagramFind,
  pageIndex: number,
): GetMatchRects {
  const store = useAppStore();
  const enabled = matches.some(match => match.pageIndex === pageIndex);
  const { data: index } = useQuery({ ...getPageIndexQuery(store, document, pageIndex), enabled });
  const { data: shapeTexts } = useQuery({ ...getShapeTextsQuery(store, document, pageIndex), enabled });
  const runsByObject = useMemo(() => index && shapeTexts && groupRunsByObject(index, shapeTexts), [index, shapeTexts]);
  return useCallback(({ object }) => findMatchRects(runsByObject?.get(object) ?? [], query), [runsByObject, query]);
}
