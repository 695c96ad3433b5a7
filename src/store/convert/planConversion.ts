import type { UseQueryOptions } from '@tanstack/react-query';
import { findAvailableName } from '../../utils/names/itemName';
import type { ConvertSettings } from '../../utils/pdf/convertSettings';
import { computePageLayout, getDrawingSize, hasPrintableArea, type PageLayout } from '../../utils/pdf/pageLayout';
import { resolvePageRange, type PageRangeErrorReason } from '../../utils/pdf/pageRange';
import { getFileName, listDocumentNameKeys, type Document } from '../database/documentRepository';
import type { DiagramPage } from '../database/pageRepository';
import type { LayerOverrides } from '../database/viewStateRepository';
import { LIBRARY_QUERY_KEY } from '../files/libraryQueries';
import type { StoreContext } from '../StoreContext';
import { getVisibleLayerIds } from '../viewState/layerVisibility';

export interface OutputPage {
  page: DiagramPage;
  layout: PageLayout;
}

export type ConversionPlan =
  | { status: 'ready'; outputPages: OutputPage[] }
  | { status: 'invalidRange'; reason: PageRangeErrorReason }
  | { status: 'marginTooLarge'; page: DiagramPage };

/** Returns the pages that `settings` produce, or why they produce none. */
export function planConversion(
  pages: readonly DiagramPage[],
  settings: ConvertSettings,
  currentPageIndex: number,
): ConversionPlan {
  const range = resolvePageRange(settings.pageRange, pages.length, currentPageIndex);
  if (!range.isValid) return { status: 'invalidRange', reason: range.reason };

  const selectedPages = range.pageIndexes.map(pageIndex => pages[pageIndex]);
  const unprintablePage = selectedPages.find(page => !hasPrintableArea(getDrawingSize(page), settings));
  if (unprintablePage) return { status: 'marginTooLarge', page: unprintablePage };

  const outputPages = selectedPages.map(page => ({ page, layout: computePageLayout(getDrawingSize(page), settings) }));
  return { status: 'ready', outputPages };
}

/** Returns the distinct names of the layers that a PDF of `pages` leaves out: hidden ones and non-printing ones. */
export function listOmittedLayerNames(pages: readonly DiagramPage[], overrides: LayerOverrides): string[] {
  const omittedLayers = pages.flatMap(page => {
    const visibleLayerIds = getVisibleLayerIds(page, overrides);
    return page.layers.filter(layer => !layer.isPrintable || !visibleLayerIds.includes(layer.id));
  });
  return [...new Set(omittedLayers.map(layer => layer.name))];
}

/** The file name that the next PDF of `diagram` gets. */
export function getOutputFileNameQuery(
  { database }: StoreContext,
  { folderId, name }: Document,
): UseQueryOptions<string> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'outputFileName', folderId, name],
    queryFn: async () => {
      const takenNameKeys = await listDocumentNameKeys(database, folderId, 'pdf');
      return getFileName({ name: findAvailableName(name, takenNameKeys), extension: 'pdf' });
    },
    gcTime: 0,
  };
}
