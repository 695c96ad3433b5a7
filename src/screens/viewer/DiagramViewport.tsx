import { useQueries } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPageSourceQuery, retryFailedPages, retryPage } from '../../store/pages/contentQueries';
import { getDrawingSize } from '../../utils/pdf/pageLayout';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';
import { FailedPage } from '../pages/FailedPage';
import { Viewport } from '../viewport/Viewport';
import type { PageOverlayInfo, ViewportPage, ViewportProps } from '../viewport/ViewportProps';
import { renderObjectOutlines, type MarkedObjects } from './ObjectOutlines';
import type { ViewedDiagram } from './ViewedDiagram';

type ForwardedProps = Omit<ViewportProps, 'mode' | 'pages' | 'accessibilityLabel' | 'renderFailedPage'>;

interface DiagramViewportProps extends ForwardedProps, MarkedObjects {
  diagram: ViewedDiagram;
  currentPageIndex: number;
  loadsNeighbors: boolean;
  onReport(): void;
}

/** The viewport, supplied with the drawings of the current page and its neighbors. */
export function DiagramViewport(props: DiagramViewportProps): ReactElement {
  const {
    diagram,
    currentPageIndex,
    loadsNeighbors,
    matches,
    currentMatch,
    getMatchRects,
    selection,
    onReport,
    ...viewportProps
  } = props;
  const { document, pages } = diagram;
  const { t } = useTranslation('viewer');
  const store = useAppStore();
  const showToast = useShowToast();

  // Pages that are not in the cache are drawn in this order.
  const pageOffsets = loadsNeighbors ? [0, 1, -1] : [0];
  const loadedPageIndexes = pageOffsets
    .map(offset => currentPageIndex + offset)
    .filter(pageIndex => pageIndex in pages);
  const sourceQueries = useQueries({
    queries: loadedPageIndexes.map(pageIndex => getPageSourceQuery(store, document, pageIndex)),
  });
  const queriesByPageIndex = new Map(sourceQueries.map((query, index) => [loadedPageIndexes[index], query]));
  const viewportPages = pages.map((page): ViewportPage => {
    const query = queriesByPageIndex.get(page.pageIndex);
    return {
      ...getDrawingSize(page),
      source: query?.data,
      hasFailed: page.renderStatus === 'failed' || query?.isError,
    };
  });

  const renderPageOverlay = useCallback(
    (info: PageOverlayInfo) => renderObjectOutlines({ matches, currentMatch, getMatchRects, selection }, info),
    [matches, currentMatch, getMatchRects, selection],
  );

  function renderFailedPage(pageIndex: number, retryDrawing?: () => void): ReactElement {
    const { problem, renderStatus } = pages[pageIndex];
    async function handleRetry(): Promise<void> {
      if (renderStatus === 'failed')
        await retryFailedPages(store, document.id).catch(() => showToast(t('failedPage.retryMessage')));
      await retryPage(store, document.id, pageIndex);
      retryDrawing?.();
    }
    const canRetry = problem === null || problem === 'unexpectedError';
    return <FailedPage problem={problem} onReport={onReport} onRetry={canRetry ? handleRetry : undefined} />;
  }

  return (
    <Viewport
      {...viewportProps}
      mode="paged"
      pages={viewportPages}
      accessibilityLabel={t('pages.viewportLabel', {
        name: pages[currentPageIndex].name,
        pageNumber: currentPageIndex + 1,
        pageCount: pages.length,
      })}
      renderPageOverlay={renderPageOverlay}
      renderFailedPage={renderFailedPage}
    />
  );
}
