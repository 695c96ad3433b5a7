import type { Rect, Size } from '../../utils/graphics/geometry';
import type { Matrix } from '../../utils/graphics/matrix';
import type { PageTextRun } from '../../utils/graphics/PageTextRun';
import type { StoragePath } from '../device/FileSystem';

/**
 * An SVG file is a document with one page, whose `viewBox` is in points. Documents and images are cached by `path`, so
 * different content needs a different `path`.
 */
export interface RasterSource {
  type: 'svg' | 'pdf';
  path: StoragePath;
}

/** A page as it is displayed: cropped, rotated, in points, with the origin at the top left and y pointing down. */
export interface RasterPage extends Size {
  /** Maps PDF user space to the displayed page. It is the identity for an SVG. */
  userSpaceToPage: Matrix;
}

export interface RasterDocument {
  id: number;
  pages: RasterPage[];
}

export interface RequestOptions {
  /** `visible` requests, the default, run before `background` requests. */
  priority?: 'visible' | 'background';
  /** Aborting rejects the request with `AbortError`. */
  signal?: AbortSignal;
}

export interface RasterRegion {
  pageIndex: number;
  /** In the displayed page's points. */
  region: Rect;
  sizePx: Size;
  isGrayscale?: boolean;
}

export interface RasterRequest extends RasterRegion, RequestOptions {}

export interface PageLink {
  /** In the displayed page's points. */
  bounds: Rect;
  /** `url` comes from the file. The caller decides which schemes it opens. */
  target: { type: 'url'; url: string } | { type: 'page'; pageIndex: number };
}

/** The text of a note or other markup that came with a PDF. */
export interface PageComment {
  /** In the displayed page's points. A reply has the bounds of the comment that it answers. */
  bounds: Rect;
  /** Can be empty. */
  authorName: string;
  text: string;
}

export class UnreadablePdfError extends Error {
  override readonly name = 'UnreadablePdfError';

  /** `encrypted` also covers a PDF that opens without a password. */
  constructor(
    readonly reason: 'encrypted' | 'damaged',
    message: string,
  ) {
    super(message);
  }
}

export interface PageRasterizer {
  /** Resolves once the system WebView has started, to false when it is too old to draw pages. */
  isWebViewSupported(): Promise<boolean>;
  /**
   * Rejects with `UnreadablePdfError` for an encrypted or damaged PDF. Callers of one `source` share its loaded
   * content, and each call that resolves needs its own `closeDocument`.
   */
  openDocument(source: RasterSource, options?: RequestOptions): Promise<RasterDocument>;
  /** Returns an opaque image of the region as a data URI, with the PDF's own annotations and form fields drawn. */
  rasterizeRegion(document: RasterDocument, request: RasterRequest): Promise<string>;
  /** Returns a PDF page's text in content order. An SVG has none. */
  getPageText(document: RasterDocument, pageIndex: number, options?: RequestOptions): Promise<PageTextRun[]>;
  /** Returns a PDF page's links. An SVG has none. */
  getPageLinks(document: RasterDocument, pageIndex: number, options?: RequestOptions): Promise<PageLink[]>;
  /** Returns a PDF page's comments. An SVG has none. */
  getPageComments(document: RasterDocument, pageIndex: number, options?: RequestOptions): Promise<PageComment[]>;
  closeDocument(document: RasterDocument): void;
}
