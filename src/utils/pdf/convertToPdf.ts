import { PDFDocument } from 'pdf-lib';
import { isTransientError } from '../errors';
import type { DisplayList } from '../graphics/displayList';
import type { Size } from '../graphics/geometry';
import { createTranslation } from '../graphics/matrix';
import { throwIfAborted } from '../tasks/abort';
import { TimeSlicer } from '../tasks/TimeSlicer';
import type { FontLibrary } from '../text/FontLibrary';
import { layoutTextParagraphs } from '../text/layoutPlainText';
import type { Diagram, EngineEnvironment, RenderedPage } from '../visio/Diagram';
import type { ConvertSettings } from './convertSettings';
import { addBookmarks, addLinks, type ConvertedPage } from './navigation';
import { computePageLayout, getDrawingSize } from './pageLayout';
import { PdfWriter } from './PdfWriter';
import { serializePdf } from './serializePdf';

export interface ConvertRequest {
  /** At least one page, in output order. */
  pageIndexes: readonly number[];
  settings: Omit<ConvertSettings, 'pageRange'>;
  title: string;
  /** Stands on the output page of a page that cannot be drawn, in the user's language. */
  failedPageText: string;
  /** A page without an entry has the layer visibility that the file stores. */
  visibleLayerIdsByPageIndex?: ReadonlyMap<number, readonly number[]>;
  signal?: AbortSignal;
  onProgress?: (completedPageCount: number) => void;
  /** Called for each page that shows `failedPageText`. */
  onPageError?: (pageIndex: number, error: unknown) => void;
}

export type PageSource = Pick<Diagram, 'pages' | 'buildDisplayList'>;

const PRODUCER_NAME = 'Foldout';
const FAILED_PAGE_TEXT_COLOR = 0x595959;
const FAILED_PAGE_FONT_SIZE_PER_SHORT_SIDE = 1 / 30;

async function buildFailedPage({ width, height }: Size, text: string, fontLibrary: FontLibrary): Promise<DisplayList> {
  const fontSize = Math.min(width, height) * FAILED_PAGE_FONT_SIZE_PER_SHORT_SIDE;
  const style = { family: 'Arial', fontSize, color: FAILED_PAGE_TEXT_COLOR };
  const layout = await layoutTextParagraphs(fontLibrary, text, style, { width, alignment: 'center' });
  const transform = createTranslation(0, (height - layout.height) / 2);
  return { width, height, items: [{ type: 'group', transform, items: layout.items }] };
}

async function convertPage(
  diagram: PageSource,
  pageIndex: number,
  { request, writer, fontLibrary }: { request: ConvertRequest; writer: PdfWriter; fontLibrary: FontLibrary },
): Promise<ConvertedPage> {
  const { name } = diagram.pages[pageIndex];
  const drawingSize = getDrawingSize(diagram.pages[pageIndex]);
  const layout = computePageLayout(drawingSize, request.settings);
  let renderedPage: RenderedPage | undefined;
  try {
    renderedPage = await diagram.buildDisplayList(pageIndex, {
      target: 'print',
      visibleLayerIds: request.visibleLayerIdsByPageIndex?.get(pageIndex),
      background: request.settings.background,
      signal: request.signal,
    });
    return { ...(await writer.addPage(renderedPage.displayList, layout)), pageIndex, name, links: renderedPage.links };
  } catch (error) {
    // The writer rejects a page's numbers with RangeError. Its other errors, such as a timeout, can pass on a retry.
    const isPageFault = renderedPage ? error instanceof RangeError : !isTransientError(error);
    if (!isPageFault) throw error;
    request.onPageError?.(pageIndex, error);
    const displayList = await buildFailedPage(drawingSize, request.failedPageText, fontLibrary);
    return { ...(await writer.addPage(displayList, layout)), pageIndex, name, links: [] };
  }
}

export async function convertToPdf(
  diagram: PageSource,
  request: ConvertRequest,
  { fontLibrary, imageProcessor, streamCompressor, yieldToEventLoop }: EngineEnvironment,
): Promise<Uint8Array> {
  const { pageIndexes, settings, signal } = request;
  if (pageIndexes.length === 0) throw new RangeError('pageIndexes is empty');

  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(request.title);
  document.setProducer(PRODUCER_NAME);
  document.setCreationDate(new Date());

  const timeSlicer = new TimeSlicer(yieldToEventLoop, signal);
  const writer = new PdfWriter(document, {
    imageProcessor,
    streamCompressor,
    timeSlicer,
    isGrayscale: settings.colorMode === 'grayscale',
  });
  const pages: ConvertedPage[] = [];
  for (const pageIndex of pageIndexes) {
    pages.push(await convertPage(diagram, pageIndex, { request, writer, fontLibrary }));
    request.onProgress?.(pages.length);
    throwIfAborted(signal);
  }
  await writer.finish();
  addLinks(document, pages);
  if (settings.bookmarks) addBookmarks(document, pages);
  return serializePdf(document.context, timeSlicer);
}
