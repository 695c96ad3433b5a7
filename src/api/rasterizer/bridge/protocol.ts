import type { Size } from '../../../utils/graphics/geometry';
import type { PageTextRun } from '../../../utils/graphics/PageTextRun';
import type { EncodedImage, TranscodeOptions } from '../../../utils/images/ImageProcessor';
import type { PageComment, PageLink, RasterPage, RasterRegion, RasterSource } from '../PageRasterizer';

/** The WebView's first message. */
export interface ReadyMessage {
  type: 'ready';
  userAgent: string;
}

/** The WebView reads a document from the app whenever it does not hold it, so a new web process needs no setup. */
export interface DocumentReference {
  documentId: number;
  documentType: RasterSource['type'];
}

export interface PageReference extends DocumentReference {
  pageIndex: number;
}

export interface ImageRequest extends Omit<TranscodeOptions, 'signal'> {
  base64: string;
}

/** The methods that the app calls in the WebView. */
export interface WebViewMethods {
  getPages(params: DocumentReference): RasterPage[];
  rasterizeRegion(params: DocumentReference & RasterRegion): string;
  getPageText(params: PageReference): PageTextRun[];
  getPageLinks(params: PageReference): PageLink[];
  getPageComments(params: PageReference): PageComment[];
  unloadDocument(params: { documentId: number }): void;
  transcodeImage(params: ImageRequest & { outputMimeType: EncodedImage['mimeType'] }): Size & { base64: string };
  extractSamples(params: ImageRequest): Size & { colorBase64: string; alphaBase64?: string };
}

/** The methods that the WebView calls in the app. Bytes are returned as base64. */
export interface AppMethods {
  readDocumentText(params: { documentId: number }): string;
  getDocumentSize(params: { documentId: number }): number;
  readDocumentRange(params: { documentId: number; offset: number; length: number }): string;
  readPdfScript(params: null): string;
  /** `assetPath` is relative to the pdfjs-dist package, such as `cmaps/UniJIS-UCS2-H.bcmap`. */
  readPdfAsset(params: { assetPath: string }): string;
}
