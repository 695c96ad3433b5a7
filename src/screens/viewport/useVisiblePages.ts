import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findCurrentPageIndex, getVisiblePageRange, type PageRange } from '../../utils/viewport/camera';
import type { SharedCamera } from './sharedCamera';

export interface VisiblePages extends PageRange {
  currentIndex: number;
}

/** Follows the camera on the UI thread, and renders only when it crosses a page boundary. */
export function useVisiblePages(
  { layout, camera, pinnedPageIndex }: SharedCamera,
  initialPages: VisiblePages,
): VisiblePages {
  const [visiblePages, setVisiblePages] = useState(initialPages);
  useAnimatedReaction(
    (): VisiblePages => ({
      ...getVisiblePageRange(layout.get(), camera.get()),
      currentIndex: pinnedPageIndex.get() ?? findCurrentPageIndex(layout.get(), camera.get()),
    }),
    (pages, previousPages) => {
      const isUnchanged =
        pages.firstIndex === previousPages?.firstIndex &&
        pages.lastIndex === previousPages.lastIndex &&
        pages.currentIndex === previousPages.currentIndex;
      if (!isUnchanged) scheduleOnRN(setVisiblePages, pages);
    },
  );
  return visiblePages;
}
