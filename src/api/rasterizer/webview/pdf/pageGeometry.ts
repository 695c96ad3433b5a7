import type { PDFPageProxy } from 'pdfjs-dist';
import type { Rect } from '../../../../utils/graphics/geometry';
import { transformRect, type Matrix } from '../../../../utils/graphics/matrix';
import type { RasterPage } from '../../PageRasterizer';

export function toMatrix([a, b, c, d, e, f]: number[]): Matrix {
  return { a, b, c, d, e, f };
}

/** The viewport of pdf.js accounts for `CropBox`, `Rotate` and `UserUnit`. */
export function getRasterPage(page: PDFPageProxy): RasterPage {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  return { width, height, userSpaceToPage: toMatrix(transform) };
}

/** Converts a PDF rectangle in user space to the displayed page's points. */
export function toPageRect(page: PDFPageProxy, [left, bottom, right, top]: number[]): Rect {
  const { userSpaceToPage } = getRasterPage(page);
  return transformRect(userSpaceToPage, { x: left, y: bottom, width: right - left, height: top - bottom });
}
