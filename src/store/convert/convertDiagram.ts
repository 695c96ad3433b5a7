import { DEFAULT_CONVERT_SETTINGS } from '../../utils/pdf/convertSettings';
import type { ConvertRequest } from '../../utils/pdf/convertToPdf';
import { computePageLayout, getDrawingSize } from '../../utils/pdf/pageLayout';
import { throwIfAborted } from '../../utils/tasks/abort';
import type { Diagram } from '../../utils/visio/Diagram';
import { buildConvertedPageInsert, type PageOrigin } from '../database/convertedPageRepository';
import type { Document } from '../database/documentRepository';
import { getLayerOverrides } from '../database/viewStateRepository';
import type { LibraryContext } from '../files/LibraryContext';
import type { DiagramTaskScope } from '../pages/DiagramTaskQueue';
import { getLayerKey } from '../pages/pageCachePaths';
import { throwIfPageFailed } from '../pages/renderPage';
import { addDocument, type NewDocumentFields } from '../storage/addDocument';
import { checkFreeStorage } from '../storage/freeStorage';
import { withTemporaryPath } from '../storage/temporaryFiles';
import type { StoreContext } from '../StoreContext';

export interface ConversionOptions extends Pick<ConvertRequest, 'failedPageText' | 'signal'> {
  /** Defaults to all pages. */
  pageIndexes?: readonly number[];
  /** Defaults to `DEFAULT_CONVERT_SETTINGS`. */
  settings?: ConvertRequest['settings'];
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface Conversion {
  bytes: Uint8Array;
  /** One for each page of the PDF. */
  pageOrigins: PageOrigin[];
  /** The diagram pages that show `failedPageText` in place of their drawing. */
  failedPageIndexes: number[];
}

export interface SavedConversion extends Pick<Conversion, 'pageOrigins' | 'failedPageIndexes'> {
  pdfDocument: Document;
}

/** Converts a diagram, with its layers as the viewer shows them. */
export function convertDiagramToBytes(
  context: LibraryContext,
  diagram: Document,
  options: ConversionOptions,
): Promise<Conversion> {
  return context.pages.diagramTasks.runTask(diagram, scope => runConversion(context, scope, options), options.signal);
}

/** Adds the PDF to the diagram's folder. Rejects with `NotEnoughStorageError` before any work when storage is low. */
export async function convertDiagramToDocument(
  context: LibraryContext,
  diagram: Document,
  options: ConversionOptions,
): Promise<SavedConversion> {
  const { fileSystem } = context.services;
  await checkFreeStorage(fileSystem);
  const { bytes, pageOrigins, failedPageIndexes } = await convertDiagramToBytes(context, diagram, options);
  const fields: NewDocumentFields = {
    folderId: diagram.folderId,
    name: diagram.name,
    kind: 'pdf',
    parseStatus: 'ok',
    pageCount: pageOrigins.length,
    sourceDocumentId: diagram.id,
  };
  const pdfDocument = await withTemporaryPath(fileSystem, async temporaryPath => {
    await fileSystem.writeFile(temporaryPath, bytes);
    throwIfAborted(options.signal);
    return addDocument(context, temporaryPath, fields, ({ id: documentId }) =>
      pageOrigins.map((origin, pageIndex) => buildConvertedPageInsert({ ...origin, documentId, pageIndex })),
    );
  });
  return { pdfDocument, pageOrigins, failedPageIndexes };
}

async function runConversion(
  context: StoreContext,
  scope: DiagramTaskScope,
  options: ConversionOptions,
): Promise<Conversion> {
  const { convertToPdf } = await import('../../utils/pdf/convertToPdf');
  const diagram = await loadDiagramWithoutFailedPages(context, scope);
  const layerOverrides = await getLayerOverrides(context.database, scope.document.id);
  const { settings = DEFAULT_CONVERT_SETTINGS, pageIndexes = diagram.pages.map((_page, index) => index) } = options;

  const failedPageIndexes: number[] = [];
  const request: ConvertRequest = {
    pageIndexes,
    settings,
    title: scope.document.name,
    failedPageText: options.failedPageText,
    visibleLayerIdsByPageIndex: layerOverrides,
    signal: scope.signal,
    onProgress: completedPageCount => options.onProgress?.(completedPageCount / pageIndexes.length),
    onPageError: pageIndex => failedPageIndexes.push(pageIndex),
  };
  const bytes = await convertToPdf(diagram, request, await context.loadEngineEnvironment());

  const pageOrigins = pageIndexes.map(sourcePageIndex => {
    const { scale, offsetX, offsetY } = computePageLayout(getDrawingSize(diagram.pages[sourcePageIndex]), settings);
    return { sourcePageIndex, layerKey: getLayerKey(layerOverrides.get(sourcePageIndex)), scale, offsetX, offsetY };
  });
  return { bytes, pageOrigins, failedPageIndexes };
}

/** A failed page is not drawn again, because it can be one that ends the app. */
async function loadDiagramWithoutFailedPages(context: StoreContext, scope: DiagramTaskScope): Promise<Diagram> {
  const diagram = await scope.loadDiagram();
  return {
    ...diagram,
    async buildDisplayList(pageIndex, renderOptions) {
      await throwIfPageFailed(context, scope.document.id, pageIndex);
      return diagram.buildDisplayList(pageIndex, renderOptions);
    },
  };
}
