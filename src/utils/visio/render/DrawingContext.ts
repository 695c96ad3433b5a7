import type { Rect } from '../../graphics/geometry';
import type { LimitCounter } from '../../limits';
import type { ResolvedSheet } from '../inheritance/ResolvedShape';
import type { HatchCache } from './fills/HatchCache';
import type { Layer, VisibilityOptions } from './layers';
import type { PatternLibrary } from './patterns/PatternLibrary';
import type { RenderContext } from './RenderContext';

/** What the shapes of one foreground page, background page or pattern master share. */
export interface DrawingContext extends RenderContext {
  pageSheet: ResolvedSheet;
  layers: readonly Layer[];
  visibility: VisibilityOptions;
  hatchCache: HatchCache;
  /** Covers the foreground page and its backgrounds. One row or one line pattern can draw thousands of segments. */
  segmentCounter: LimitCounter;
  /** Undefined while a pattern master is drawn, because patterns do not nest. */
  patternLibrary?: PatternLibrary;
  /** Set on a background page under the `white` option: a fill that covers this rectangle is omitted. */
  whitePageRect?: Rect;
}
