import { useRef, useState, type RefObject } from 'react';
import { saveViewPosition } from '../../store/viewState/viewPosition';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';
import { useAppStore } from '../hooks/useAppStore';
import type { ViewportHandle } from '../viewport/ViewportProps';

export interface PdfNavigation {
  viewportRef: RefObject<ViewportHandle | null>;
  currentPageIndex: number;
  /** The viewport's dp per point. */
  scale: number;
  /** Where the last page link was followed from. */
  linkOrigin: ViewportPosition | undefined;
  handlePageChange(pageIndex: number): void;
  handlePositionChange(position: ViewportPosition): void;
  followPageLink(pageIndex: number): void;
  returnFromLink(): void;
}

/** Tracks what the viewport shows, and stores it so that the document reopens there. */
export function usePdfNavigation(documentId: string, initialPageIndex: number): PdfNavigation {
  const store = useAppStore();
  const viewportRef = useRef<ViewportHandle>(null);
  const [currentPageIndex, setCurrentPageIndex] = useState(initialPageIndex);
  const [scale, setScale] = useState(1);
  const [linkOrigin, setLinkOrigin] = useState<ViewportPosition>();
  return {
    viewportRef,
    currentPageIndex,
    scale,
    linkOrigin,
    handlePageChange: setCurrentPageIndex,
    handlePositionChange(position): void {
      setScale(position.scale);
      void saveViewPosition(store, documentId, position);
    },
    followPageLink(pageIndex): void {
      setLinkOrigin(viewportRef.current?.getPosition());
      viewportRef.current?.goToPage(pageIndex);
    },
    returnFromLink(): void {
      if (linkOrigin) viewportRef.current?.setPosition(linkOrigin);
      setLinkOrigin(undefined);
    },
  };
}
