import type { DisplayList } from '../graphics/displayList';
import type { RenderWarning } from '../graphics/RenderWarning';
import type { ImageProcessor } from '../images/ImageProcessor';
import type { StreamCompressor } from '../pdf/StreamCompressor';
import type { FontLibrary } from '../text/FontLibrary';
import type { DiagramComment, LinkArea, PageIndex } from './inspect/PageIndex';

export type DiagramFormat = 'vsd' | 'vdx' | 'vsdx';

/** What the engine needs from its host: the app, a script or a test. */
export interface EngineEnvironment {
  fontLibrary: FontLibrary;
  imageProcessor: ImageProcessor;
  streamCompressor: StreamCompressor;
  yieldToEventLoop: () => Promise<void>;
}

export interface PageSummary {
  name: string;
  /** The printed size, after the page's drawing scale. */
  widthIn: number;
  heightIn: number;
}

export interface RenderOptions {
  /** `print` omits non-printing layers and shapes, and never shows shapes outside the page. */
  target: 'screen' | 'print';
  /** Replaces the layer visibility that the file stores for the foreground page. */
  visibleLayerIds?: readonly number[];
  /** `white` omits the page color and background-page fills that cover the page. Defaults to `asDrawn`. */
  background?: 'white' | 'asDrawn';
  signal?: AbortSignal;
}

export interface PageDrawing {
  displayList: DisplayList;
  warnings: RenderWarning[];
}

export interface RenderedPage extends PageDrawing {
  /** The links of the shapes that were drawn, back to front. */
  links: LinkArea[];
}

/** An open Visio file of any format. A `pageIndex` counts foreground pages from 0. */
export interface Diagram {
  readonly visioVersion: string | null;
  readonly pages: readonly PageSummary[];
  buildDisplayList(pageIndex: number, options: RenderOptions): Promise<RenderedPage>;
  /** Directly before or after `buildDisplayList` for the same page, it does not parse the page again. */
  indexPage(pageIndex: number, signal?: AbortSignal): Promise<PageIndex>;
  /** Ordered by page, then by date. */
  loadComments(): Promise<DiagramComment[]>;
}
