import { getForegroundPages, type Page, type VisioDocument } from './model/VisioDocument';
import type { RenderContext } from './render/RenderContext';

/** Returns the values that the text fields of a foreground page and its backgrounds can show. */
export function getPageInfo(page: Page, document: VisioDocument): RenderContext['page'] {
  const foregroundPages = getForegroundPages(document);
  return {
    name: page.name,
    pageNumber: foregroundPages.indexOf(page) + 1,
    pageCount: foregroundPages.length,
    drawingUnit: page.pageSheet.cells.get('DrawingScale')?.unit,
  };
}
