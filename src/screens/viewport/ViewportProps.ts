import type { ReactNode, Ref } from 'react';
import type { RasterSource } from '../../api/rasterizer/PageRasterizer';
import type { Point, Rect, Size } from '../../utils/graphics/geometry';
import type { ViewportInsets, ViewportMode } from '../../utils/viewport/viewportLayout';
import type { RectTarget, ViewportPosition, ViewportTarget } from '../../utils/viewport/viewportPosition';

/** `width` and `height` are in points. Page coordinates are points from the top-left corner, with y pointing down. */
export interface ViewportPage extends Size {
  /**
   * Undefined while the page is being prepared, which shows a blank page with a progress indicator. When it changes,
   * the previous image stays until the new one is drawn.
   */
  source?: RasterSource;
  /** Shows `renderFailedPage` in place of the page. */
  hasFailed?: boolean;
}

export interface ViewportTouch {
  /** The page under the first touch, or the nearest one. It stays the same until the touch ends. */
  pageIndex: number;
  /** Not clamped to the page. */
  pagePoint: Point;
  isOnPage: boolean;
  /** In dp from the viewport's top-left corner. */
  screenPoint: Point;
  /** dp per point. A tolerance of 12 dp is `12 / scale` points. */
  scale: number;
  isStylus: boolean;
}

/**
 * Takes one-finger and stylus touches from the viewport. Every function is a worklet and runs on the UI thread. A
 * claimed touch ends with either `onTouchUp` or `onTouchCancel`, and the pages do not move until then.
 */
export interface ViewportTool {
  /** Returns true to claim the touch. An unclaimed touch pans, taps or double-taps. */
  onTouchDown(touch: ViewportTouch): boolean;
  onTouchMove(touch: ViewportTouch): void;
  /** `isTap` is true when the touch never left the place where it went down. */
  onTouchUp(touch: ViewportTouch, isTap: boolean): void;
  /** A second finger went down to pan and zoom, or the system took the touch. */
  onTouchCancel(): void;
}

export interface PageOverlayInfo {
  pageIndex: number;
  /** The part of the page that this copy of the overlay covers. Elements outside it can be left out. */
  region: Rect;
  /** The dp per point that this copy is drawn for. A stroke of 2 dp is `2 / scale` points wide. */
  scale: number;
}

export interface ViewportHandle {
  /** Shows the page fitted. */
  goToPage(pageIndex: number): void;
  /** Brings a rectangle into the area outside all insets, at a readable zoom. */
  revealRect(target: RectTarget): void;
  /** Returns to a position from `getPosition` or `onPositionChange`. */
  setPosition(position: ViewportPosition): void;
  /** Returns the position at which the viewport rests, or is about to. */
  getPosition(): ViewportPosition;
  /** Returns the part of that position's page that is on screen outside all insets, in the page's points. */
  getVisibleRect(): Rect;
}

export interface ViewportProps {
  ref?: Ref<ViewportHandle>;
  mode: ViewportMode;
  /** At least one. With a PDF as `source`, a page's index here is its index in that PDF. */
  pages: readonly ViewportPage[];
  /** Read once, on mount. The default is the first page, fitted. */
  initialTarget?: ViewportTarget;
  /**
   * The edges that bars cover. Pages are fitted inside them and slide under them. Keep the values while the bars are
   * hidden, and the page stays where it is.
   */
  contentInsets?: ViewportInsets;
  /**
   * The edges that a sheet, panel or keyboard covers for now, also measured from the viewport's edges. Pages keep their
   * size, and can be panned or revealed clear of them.
   */
  obscuredInsets?: ViewportInsets;
  /** Memoize it, because each new object is copied to the UI thread. */
  tool?: ViewportTool;
  /** Also takes the touches at the left edge, which iOS otherwise gets for its back swipe. */
  isBackSwipeDisabled?: boolean;
  /** What a screen reader says for the current page. Swiping up or down there changes the page. */
  accessibilityLabel: string;
  /**
   * Returns react-native-svg elements in page coordinates, or null. It is called for the fitted page and for each
   * detail tile, never per frame. Memoize it: every mounted overlay renders again when the function changes.
   */
  renderPageOverlay?(info: PageOverlayInfo): ReactNode;
  /**
   * Fills a card that replaces a page that has `hasFailed` or could not be drawn. `retry` is present in the second
   * case.
   */
  renderFailedPage(pageIndex: number, retry?: () => void): ReactNode;
  /** A single tap that no tool claimed, on or beside a page. */
  onTap?(touch: ViewportTouch): void;
  /** Called whenever a page has been drawn, or replaced by `renderFailedPage`. */
  onPageReady?(): void;
  /** Called on mount, and whenever another page becomes the current one, also during a scroll. */
  onPageChange?(pageIndex: number): void;
  /** Called on mount, and after each gesture or command with the position at which it ends. */
  onPositionChange?(position: ViewportPosition): void;
  /**
   * Views in screen coordinates above the pages, which can call `usePageTransform`. A touch on one does not reach the
   * viewport or its tool, unless the view has `pointerEvents: 'none'`.
   */
  children?: ReactNode;
}
