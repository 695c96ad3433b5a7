import type { Matrix } from '../../../utils/graphics/matrix';
import type { PageTextRun } from '../../../utils/graphics/PageTextRun';
import type { PageComment, PageLink, RasterPage } from '../PageRasterizer';

export interface DrawRequest {
  context: CanvasRenderingContext2D;
  pageIndex: number;
  pageToCanvas: Matrix;
  signal: AbortSignal;
}

/** An SVG or a PDF in the WebView's memory. */
export interface LoadedDocument {
  pages: RasterPage[];
  sizeBytes: number;
  drawPage(request: DrawRequest): Promise<void>;
  getPageText(pageIndex: number): Promise<PageTextRun[]>;
  getPageLinks(pageIndex: number): Promise<PageLink[]>;
  getPageComments(pageIndex: number): Promise<PageComment[]>;
  releaseMemory(): void;
}
