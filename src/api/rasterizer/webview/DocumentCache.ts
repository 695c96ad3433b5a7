import { clamp } from '../../../utils/graphics/geometry';
import type { AppMethods, DocumentReference } from '../bridge/protocol';
import type { RpcClient } from '../bridge/RpcEndpoint';
import { LruCache } from '../LruCache';
import type { LoadedDocument } from './LoadedDocument';
import { loadPdfFromApp } from './loadPdfFromApp';
import { loadSvg } from './loadSvg';

const MAX_TOTAL_BYTES = 48 * 1024 * 1024;
/** Limits the cache to 12 documents, however small their files are. */
const MIN_DOCUMENT_BYTES = MAX_TOTAL_BYTES / 12;
/** Lets a very large document stay loaded beside the small ones that thumbnails need. */
const MAX_DOCUMENT_BYTES = MAX_TOTAL_BYTES * 0.75;

/** The documents in memory. One that was evicted is read from the app again on its next use. */
export class DocumentCache {
  private readonly documents = new LruCache<number, LoadedDocument>({
    maxWeight: MAX_TOTAL_BYTES,
    getWeight: ({ sizeBytes }) => clamp(sizeBytes, MIN_DOCUMENT_BYTES, MAX_DOCUMENT_BYTES),
    onRemove: document => document.releaseMemory(),
  });

  constructor(private readonly app: RpcClient<AppMethods>) {}

  async getDocument({ documentId, documentType }: DocumentReference): Promise<LoadedDocument> {
    const cachedDocument = this.documents.get(documentId);
    if (cachedDocument) return cachedDocument;
    const document =
      documentType === 'svg'
        ? await loadSvg(await this.app.callMethod('readDocumentText', { documentId }))
        : await loadPdfFromApp(this.app, documentId, () => this.unloadDocument(documentId));
    this.documents.set(documentId, document);
    return document;
  }

  unloadDocument(documentId: number): void {
    this.documents.delete(documentId);
  }
}
