import { nodeStreamCompressor } from '../../../scripts/engine/nodeStreamCompressor';
import type { FileSystem } from '../../../src/api/device/FileSystem';
import type { RasterizerServices } from '../../../src/api/rasterizer/createRasterizer';
import type {
  PageRasterizer,
  RasterDocument,
  RasterRequest,
  RasterSource,
  RequestOptions,
} from '../../../src/api/rasterizer/PageRasterizer';
import { readSvgSize } from '../../../src/api/rasterizer/svgRoot';
import type { LoadedDocument } from '../../../src/api/rasterizer/webview/LoadedDocument';
import { IDENTITY_MATRIX } from '../../../src/utils/graphics/matrix';
import type { ImageProcessor } from '../../../src/utils/images/ImageProcessor';
import { throwIfAborted } from '../../../src/utils/tasks/abort';
import { loadPdfInNode } from './loadPdfInNode';

const WHITE_PIXEL_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC';

/** Results cross the real bridge as JSON. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** Reads real page geometry, text and links, and draws every region as one white pixel. */
class TestPageRasterizer implements PageRasterizer {
  /** Every region that was drawn, oldest first. */
  readonly requests: (RasterRequest & { source: RasterSource })[] = [];
  isSupported = true;
  private readonly documents = new Map<number, { source: RasterSource; pdf?: LoadedDocument }>();
  private nextDocumentId = 1;

  constructor(private readonly fileSystem: FileSystem) {}

  get openDocumentCount() {
    return this.documents.size;
  }

  async isWebViewSupported() {
    return this.isSupported;
  }

  async openDocument(source: RasterSource, options?: RequestOptions) {
    const pdf = source.type === 'pdf' ? await loadPdfInNode(this.fileSystem, source.path) : undefined;
    const pages = pdf?.pages ?? [
      { ...readSvgSize(await this.fileSystem.readText(source.path)), userSpaceToPage: IDENTITY_MATRIX },
    ];
    throwIfAborted(options?.signal);
    const id = this.nextDocumentId++;
    this.documents.set(id, { source, pdf });
    return { id, pages: copyAsJson(pages) };
  }

  async rasterizeRegion(document: RasterDocument, request: RasterRequest) {
    this.requests.push({ ...request, source: this.getOpenDocument(document, request).source });
    return WHITE_PIXEL_URI;
  }

  async getPageText(document: RasterDocument, pageIndex: number, options?: RequestOptions) {
    return copyAsJson((await this.getOpenDocument(document, options).pdf?.getPageText(pageIndex)) ?? []);
  }

  async getPageLinks(document: RasterDocument, pageIndex: number, options?: RequestOptions) {
    return copyAsJson((await this.getOpenDocument(document, options).pdf?.getPageLinks(pageIndex)) ?? []);
  }

  async getPageComments(document: RasterDocument, pageIndex: number, options?: RequestOptions) {
    return copyAsJson((await this.getOpenDocument(document, options).pdf?.getPageComments(pageIndex)) ?? []);
  }

  closeDocument(document: RasterDocument) {
    this.getOpenDocument(document);
    this.documents.delete(document.id);
  }

  private getOpenDocument({ id }: RasterDocument, options?: RequestOptions) {
    throwIfAborted(options?.signal);
    const document = this.documents.get(id);
    if (!document) throw new Error(`documentId ${id} is not open`);
    return document;
  }
}

// sharp is slow to load, and most tests process no image.
function getNodeImageProcessor(): ImageProcessor {
  return require('../../../scripts/engine/nodeImageProcessor').nodeImageProcessor;
}

export function createTestRasterizer(
  fileSystem: FileSystem,
): RasterizerServices & { pageRasterizer: TestPageRasterizer } {
  return {
    pageRasterizer: new TestPageRasterizer(fileSystem),
    imageProcessor: {
      transcodeImage: (bytes, options) => getNodeImageProcessor().transcodeImage(bytes, options),
      extractSamples: (bytes, options) => getNodeImageProcessor().extractSamples(bytes, options),
    },
    streamCompressor: nodeStreamCompressor,
    RasterizerHost: () => null,
  };
}
