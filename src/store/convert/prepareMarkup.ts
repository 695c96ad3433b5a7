import { invertMatrix, transformPoint } from '../../utils/graphics/matrix';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';
import { findLatestConvertedPage, type ConvertedPage } from '../database/convertedPageRepository';
import type { Document } from '../database/documentRepository';
import { getLayerOverrides } from '../database/viewStateRepository';
import type { LibraryContext } from '../files/LibraryContext';
import { getLayerKey } from '../pages/pageCachePaths';
import { convertDiagramToDocument, type ConversionOptions } from './convertDiagram';

export interface MarkupTarget {
  /** The PDF to open. */
  documentId: string;
  /** Shows the same part of the drawing in the PDF, at the same size on screen. */
  position: ViewportPosition;
  /** The diagram pages that a new conversion could not draw. */
  failedPageIndexes: number[];
  /** The PDF's page was converted while other layers were shown. */
  hasOtherLayers: boolean;
}

/** Finds the diagram's most recent PDF that contains the viewed page, or else makes one by the default conversion. */
export async function prepareMarkup(
  context: LibraryContext,
  diagram: Document,
  viewerPosition: ViewportPosition,
  options: Omit<ConversionOptions, 'pageIndexes' | 'settings'>,
): Promise<MarkupTarget> {
  const position = await toPrintedPosition(context, diagram, viewerPosition);
  const { pageIndex } = position;
  const existingPage = await findLatestConvertedPage(context.database, diagram.id, pageIndex);
  if (existingPage) {
    const layerOverrides = await getLayerOverrides(context.database, diagram.id);
    return {
      documentId: existingPage.documentId,
      position: toPdfPosition(position, existingPage),
      failedPageIndexes: [],
      hasOtherLayers: existingPage.layerKey !== getLayerKey(layerOverrides.get(pageIndex)),
    };
  }

  const { pdfDocument, pageOrigins, failedPageIndexes } = await convertDiagramToDocument(context, diagram, options);
  return {
    documentId: pdfDocument.id,
    position: toPdfPosition(position, { ...pageOrigins[pageIndex], pageIndex }),
    failedPageIndexes,
    hasOtherLayers: false,
  };
}

/** Undoes the overview that the viewer shows for a page with many shapes outside its printed area. */
async function toPrintedPosition(
  context: LibraryContext,
  diagram: Document,
  position: ViewportPosition,
): Promise<ViewportPosition> {
  if (position.isFitted) return position;
  // A page that failed has no index, and no overview either.
  const index = await context.pages.loadPageIndex(diagram, position.pageIndex).catch(() => undefined);
  const transform = index?.overviewTransform;
  if (!transform) return position;
  return {
    ...position,
    center: transformPoint(invertMatrix(transform), position.center),
    scale: position.scale * transform.a,
  };
}

function toPdfPosition(
  { center, scale, isFitted }: ViewportPosition,
  page: Omit<ConvertedPage, 'documentId'>,
): ViewportPosition {
  return {
    pageIndex: page.pageIndex,
    center: { x: page.offsetX + center.x * page.scale, y: page.offsetY + center.y * page.scale },
    scale: scale / page.scale,
    isFitted,
  };
}
