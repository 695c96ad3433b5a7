import type { Point } from '../../utils/graphics/geometry';

/** A point on a page, at the zoom at which the user sees it. */
export interface PageTouch {
  pageIndex: number;
  /** In the displayed page's points. It can lie outside the page. */
  pagePoint: Point;
  /** dp per point. */
  scale: number;
}
