import type { Rect, Size } from '../../utils/graphics/geometry';
import type { Matrix } from '../../utils/graphics/matrix';
import type { StoragePath } from '../device/FileSystem';

/** An SVG file is a document with one page. */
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

export interface RasterRequest {
  pageIndex: number;
  /** In the displayed page's points. */
  region: Rect;
  sizePx: Size;
  /** `visible` requests run before `background` requests. */
  priority: 'visible' | 'background';
  isGrayscale?: boolean;
  signal?: AbortSignal;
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
  /** Rejects with `UnreadablePdfError` for an encrypted or damaged PDF. Each call needs its own `closeDocument`. */
  openDocument(source: RasterSource): Promise<RasterDocument>;
  /** Returns an opaque image of the region as a data URI. */
  rasterizeRegion(document: RasterDocument, request: RasterRequest): Promise<string>;
  closeDocument(document: RasterDocument): void;
}
