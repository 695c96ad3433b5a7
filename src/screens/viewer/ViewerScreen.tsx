import { useQuery } from '@tanstack/react-query';
import { startTransition, useState, type ReactElement } from 'react';
import { getViewPositionQuery } from '../../store/viewState/viewPosition';
import { useAppStore } from '../hooks/useAppStore';
import { useBackgroundRenderingPause } from '../hooks/useBackgroundRenderingPause';
import type { RootScreenProps } from '../navigation/routes';
import { DiagramLoader } from './DiagramLoader';
import { DiagramViewer } from './DiagramViewer';

const FIRST_PAGE_TARGET = { pageIndex: 0 };

export function ViewerScreen({ route }: RootScreenProps<'Viewer'>): ReactElement {
  const { documentId, searchText } = route.params;
  const { data: storedPosition, isPending } = useQuery(getViewPositionQuery(useAppStore(), documentId));
  // Find starts at the current page, and a search result in Files shows the document's first match.
  const initialTarget = storedPosition && searchText === undefined ? storedPosition : FIRST_PAGE_TARGET;
  const [isFirstPageReady, setIsFirstPageReady] = useState(false);
  useBackgroundRenderingPause(!isFirstPageReady);
  // As a transition, this render does not hold back the one that reveals the page's image.
  const handlePageReady = (): void => startTransition(() => setIsFirstPageReady(true));
  return (
    <DiagramLoader documentId={documentId}>
      {diagram =>
        !isPending && (
          <DiagramViewer
            diagram={diagram}
            initialTarget={initialTarget}
            searchText={searchText}
            isFirstPageReady={isFirstPageReady}
            onPageReady={handlePageReady}
          />
        )
      }
    </DiagramLoader>
  );
}
