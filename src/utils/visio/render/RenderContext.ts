import type { RenderWarning } from '../../graphics/RenderWarning';
import type { ImageProcessor } from '../../images/ImageProcessor';
import type { LimitCounter } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { FontLibrary } from '../../text/FontLibrary';
import type { PictureInterner } from './pictures/PictureInterner';

/** What the geometry, text and picture renderers share while one page is drawn. */
export interface RenderContext {
  fontLibrary: FontLibrary;
  imageProcessor: ImageProcessor;
  pictureInterner: PictureInterner;
  timeSlicer: TimeSlicer;
  /** Covers the foreground page and its backgrounds. Fields and bullets can draw far more text than a shape stores. */
  characterCounter: LimitCounter;
  /** The foreground page, also while its background is drawn, because fields on a background refer to it. */
  page: {
    name: string;
    pageNumber: number;
    pageCount: number;
    /** The unit of the page's `DrawingScale` cell, such as `MM`. */
    drawingUnit?: string;
  };
  addWarning(warning: RenderWarning): void;
}
