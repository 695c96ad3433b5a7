import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type RefObject } from 'react';
import { getPageIndexQuery } from '../../store/pages/contentQueries';
import { getVisibleLayerIds } from '../../store/viewState/layerVisibility';
import { saveViewPosition } from '../../store/viewState/viewPosition';
import { getBoundingRect, inflateRect, type Rect } from '../../utils/graphics/geometry';
import { findTappedObject } from '../../utils/search/findTappedObject';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';
import type { DiagramComment, PageIndex } from '../../utils/visio/inspect/PageIndex';
import { useAppStore } from '../hooks/useAppStore';
import type { ViewportHandle, ViewportTouch } from '../viewport/ViewportProps';
import { getObjectTarget } from './getObjectTarget';
import type { LocatedObject, ViewedDiagram } from './ViewedDiagram';

const TAP_TOLERANCE_DP = 10;
/** This much around a tap is kept clear of the inspector that the tap opens. */
const TAP_CLEARANCE_DP = 32;

interface FollowedLink {
  origin: ViewportPosition;
  selection: LocatedObject | undefined;
  targetPageIndex: number;
}

export interface DiagramNavigation {
  viewportRef: RefObject<ViewportHandle | null>;
  currentPageIndex: number;
  /** The objects of the current page. Undefined while they load, and for a failed page. */
  objectIndex: PageIndex | undefined;
  selection: LocatedObject | undefined;
  /** The page whose link led to the current one. */
  linkOriginPageIndex: number | undefined;
  getPosition(): ViewportPosition;
  goToPage(pageIndex: number): void;
  /** Brings an object, or its word at `wordRect`, into view at a readable zoom, and clears the selection. */
  revealObject(located: LocatedObject, wordRect?: Rect): void;
  /** Brings an object into view at a readable zoom, and selects it. */
  selectObject(located: LocatedObject): void;
  /** Returns false, and changes nothing, when no object with details is under the tap. */
  selectTappedObject(touch: ViewportTouch, currentMatch: LocatedObject | undefined): boolean;
  clearSelection(): void;
  showComment(comment: DiagramComment): Promise<void>;
  followPageLink(pageIndex: number): void;
  returnFromLink(): void;
  onPageChange(pageIndex: number): void;
  onPositionChange(position: ViewportPosition): void;
}

/** Holds the current page, the selected object and the followed links, and moves the viewport between them. */
export function useDiagramNavigation(diagram: ViewedDiagram, initialPageIndex: number): DiagramNavigation {
  const { document, pages, layerOverrides } = diagram;
  const store = useAppStore();
  const viewportRef = useRef<ViewportHandle>(null);
  const [currentPageIndex, setCurrentPageIndex] = useState(initialPageIndex);
  const [selection, setSelection] = useState<LocatedObject>();
  const [followedLinks, setFollowedLinks] = useState<FollowedLink[]>([]);
  const { data: objectIndex } = useQuery({
    ...getPageIndexQuery(store, document, currentPageIndex),
    enabled: pages[currentPageIndex].renderStatus === 'ok',
  });
  const [lastLink, ...earlierLinks] = followedLinks;

  function getViewport(): ViewportHandle {
    if (!viewportRef.current) throw new Error('viewportRef is not attached');
    return viewportRef.current;
  }

  function goToPage(pageIndex: number): void {
    setSelection(undefined);
    getViewport().goToPage(pageIndex);
  }

  function selectObject(located: LocatedObject): void {
    setSelection(located);
    getViewport().revealRect(getObjectTarget(located));
  }

  return {
    viewportRef,
    currentPageIndex,
    objectIndex,
    selection: selection?.pageIndex === currentPageIndex ? selection : undefined,
    linkOriginPageIndex: lastLink?.targetPageIndex === currentPageIndex ? lastLink.origin.pageIndex : undefined,
    getPosition: () => getViewport().getPosition(),
    goToPage,
    selectObject,
    clearSelection: () => setSelection(undefined),
    revealObject(located, wordRect): void {
      setSelection(undefined);
      getViewport().revealRect(getObjectTarget(located, wordRect));
    },
    selectTappedObject({ pageIndex, pagePoint, scale }, currentMatch): boolean {
      if (!objectIndex || pageIndex !== currentPageIndex) return false;
      const object = findTappedObject(objectIndex, pagePoint, {
        tolerancePt: TAP_TOLERANCE_DP / scale,
        visibleLayerIds: getVisibleLayerIds(pages[pageIndex], layerOverrides),
        selectedObject: selection?.object,
        matchedObject: currentMatch?.pageIndex === pageIndex ? currentMatch.object : undefined,
      });
      if (!object) return false;
      setSelection({ pageIndex, object });
      const rect = inflateRect(getBoundingRect([pagePoint]), TAP_CLEARANCE_DP / scale);
      getViewport().revealRect({ pageIndex, rect, keepsZoom: true });
      return true;
    },
    async showComment({ pageIndex, shapeId }): Promise<void> {
      goToPage(pageIndex);
      if (shapeId === undefined) return;
      // A page without an index shows its own error.
      const index = await store.pages.loadPageIndex(document, pageIndex).catch(() => undefined);
      const object = index?.objects.find(({ shapeIds }) => shapeIds.includes(shapeId));
      if (object && viewportRef.current?.getPosition().pageIndex === pageIndex) selectObject({ pageIndex, object });
    },
    followPageLink(targetPageIndex): void {
      setFollowedLinks([{ origin: getViewport().getPosition(), selection, targetPageIndex }, ...followedLinks]);
      goToPage(targetPageIndex);
    },
    returnFromLink(): void {
      setFollowedLinks(earlierLinks);
      setSelection(lastLink.selection);
      getViewport().setPosition(lastLink.origin);
    },
    onPageChange: setCurrentPageIndex,
    onPositionChange(position): void {
      saveViewPosition(store, document.id, position);
      // The viewport's own position is ahead of `position` while a later command is under way.
      const { pageIndex } = getViewport().getPosition();
      if (selection && selection.pageIndex !== pageIndex) setSelection(undefined);
      if (lastLink && lastLink.targetPageIndex !== pageIndex) setFollowedLinks([]);
    },
  };
}
