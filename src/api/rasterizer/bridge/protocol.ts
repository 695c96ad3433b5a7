import type { Size } from '../../../utils/graphics/geometry';
import type { PageTextRun } from '../../../utils/graphics/PageTextRun';
import type { PictureFormat } from '../../../utils/images/detectPictureFormat';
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

/**
 * The most bytes that one chunk holds, so that converting it is a short task on Hermes.
 * It is a multiple of 3, so that only the last chunk has base64 padding.
 */
export const CHUNK_BYTES = 3 * 128 * 1024;

/** One request runs at a time, so the WebView needs one buffer for each byte array of a request and its result. */
export type BufferName = 'image' | 'mask' | 'color' | 'alpha' | 'content';

/**
 * Bytes as base64, or text. The chunks after the first are sent with `writeChunk` before a call, and fetched with
 * `readChunk` after it.
 */
export interface ChunkedContent {
  bufferName: BufferName;
  chunkCount: number;
  firstChunk: string;
}

export interface ImageRequest extends Omit<TranscodeOptions, 'signal' | 'maskBytes'> {
  format: PictureFormat | undefined;
  image: ChunkedContent;
  mask?: ChunkedContent;
}

/** The methods that the app calls in the WebView. */
export interface WebViewMethods {
  getPages(params: DocumentReference): RasterPage[];
  rasterizeRegion(params: DocumentReference & RasterRegion): string;
  getPageText(params: PageReference): PageTextRun[];
  getPageLinks(params: PageReference): PageLink[];
  getPageComments(params: PageReference): PageComment[];
  unloadDocument(params: { documentId: number }): void;
  transcodeImage(params: ImageRequest): Omit<EncodedImage, 'bytes'> & { image: ChunkedContent };
  extractSamples(params: ImageRequest): Size & { color: ChunkedContent; alpha?: ChunkedContent };
  compressContent(params: { content: ChunkedContent; isBase64: boolean }): ChunkedContent;
  writeChunk(params: { bufferName: BufferName; chunkIndex: number; chunk: string }): void;
  readChunk(params: { bufferName: BufferName; chunkIndex: number }): string;
  discardChunks(params: null): void;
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
