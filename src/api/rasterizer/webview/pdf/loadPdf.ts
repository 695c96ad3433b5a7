import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { getErrorMessage } from '../../../../utils/errors';
import { LruCache } from '../../LruCache';
import type { RasterPage, UnreadablePdfError } from '../../PageRasterizer';
import type { LoadedDocument } from '../LoadedDocument';
import { drawPdfPage } from './drawPdfPage';
import { getRasterPage } from './pageGeometry';
import { readPageComments } from './readPageComments';
import { readPageLinks } from './readPageLinks';
import { readPageText } from './readPageText';
import { startLoadingTask, type PdfInput } from './startLoadingTask';

/** The number of pages that keep their operator lists and decoded images. */
const MAX_PARSED_PAGE_COUNT = 4;

/** This module is compiled apart from its caller, so an error class would not pass `instanceof` there. */
export type LoadPdfResult =
  { status: 'loaded'; document: LoadedDocument } | { status: UnreadablePdfError['reason']; message: string };

async function isEncrypted(pdf: PDFDocumentProxy): Promise<boolean> {
  const { info } = await pdf.getMetadata();
  return 'EncryptFilterName' in info && info.EncryptFilterName !== null;
}

async function readPages(pdf: PDFDocumentProxy): Promise<RasterPage[]> {
  const pages = [getRasterPage(await pdf.getPage(1))];
  for (let pageNumber = 2; pageNumber <= pdf.numPages; pageNumber++) {
    // A damaged page fails when it is drawn, and the other pages stay readable.
    pages.push(await pdf.getPage(pageNumber).then(getRasterPage, () => pages[0]));
  }
  return pages;
}

async function createDocument(
  pdf: PDFDocumentProxy,
  sizeBytes: number,
  readFailure: Promise<never>,
): Promise<LoadedDocument> {
  const parsedPages = new LruCache<number, PDFPageProxy>({
    maxWeight: MAX_PARSED_PAGE_COUNT,
    getWeight: () => 1,
    onRemove: page => page.cleanup(),
  });

  function withPage<Result>(pageIndex: number, readPage: (page: PDFPageProxy) => Promise<Result>): Promise<Result> {
    return Promise.race([readFailure, pdf.getPage(pageIndex + 1).then(readPage)]);
  }

  return {
    pages: await readPages(pdf),
    sizeBytes,
    drawPage: request =>
      withPage(request.pageIndex, page => {
        if (!parsedPages.get(request.pageIndex)) parsedPages.set(request.pageIndex, page);
        return drawPdfPage(page, request);
      }),
    getPageText: pageIndex => withPage(pageIndex, readPageText),
    getPageLinks: pageIndex => withPage(pageIndex, page => readPageLinks(pdf, page)),
    getPageComments: pageIndex => withPage(pageIndex, readPageComments),
    releaseMemory: () => void pdf.destroy(),
  };
}

export async function loadPdf(input: PdfInput): Promise<LoadPdfResult> {
  if (input.sizeBytes === 0) return { status: 'damaged', message: 'sizeBytes is 0' };

  // pdf.js waits forever for a range that could not be read, so every operation races against this promise.
  let rejectRead: (error: unknown) => void;
  const readFailure = new Promise<never>((_resolve, reject) => (rejectRead = reject));
  const loadingTask = startLoadingTask({ ...input, onReadError: error => rejectRead(error) });
  readFailure.catch(error => {
    void loadingTask.destroy();
    input.onReadError(error);
  });

  async function parsePdf(): Promise<LoadPdfResult> {
    try {
      const pdf = await loadingTask.promise;
      if (await isEncrypted(pdf)) return { status: 'encrypted', message: 'trailer has an Encrypt dictionary' };
      return { status: 'loaded', document: await createDocument(pdf, input.sizeBytes, readFailure) };
    } catch (error) {
      const needsPassword = error instanceof Error && error.name === 'PasswordException';
      return { status: needsPassword ? 'encrypted' : 'damaged', message: getErrorMessage(error) };
    }
  }

  const result = await Promise.race([readFailure, parsePdf()]);
  if (result.status !== 'loaded') void loadingTask.destroy();
  return result;
}
