import type { ResolvedSheet } from '../inheritance/ResolvedShape';
import type { Layer, VisibilityOptions } from './layers';
import type { RenderContext } from './RenderContext';

/** What the shapes of one foreground page, background page or pattern master share. */
export interface DrawingContext extends RenderContext {
  pageSheet: ResolvedSheet;
  layers: readonly Layer[];
  visibility: VisibilityOptions;
}
