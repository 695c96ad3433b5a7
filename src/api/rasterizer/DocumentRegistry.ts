import type { RasterSource } from './PageRasterizer';

interface OpenDocument {
  source: RasterSource;
  referenceCount: number;
}

/** The open documents. The WebView knows them only by id, so it can read no other file. */
export class DocumentRegistry {
  private readonly documents = new Map<number, OpenDocument>();
  private nextDocumentId = 1;

  /** Returns the document id, which all current users of `source` share. */
  retainDocument(source: RasterSource): number {
    for (const [documentId, document] of this.documents) {
      if (document.source.path !== source.path) continue;
      document.referenceCount += 1;
      return documentId;
    }
    const documentId = this.nextDocumentId++;
    this.documents.set(documentId, { source, referenceCount: 1 });
    return documentId;
  }

  /** Returns true when the document has no user left. */
  releaseDocument(documentId: number): boolean {
    const document = this.getDocument(documentId);
    document.referenceCount -= 1;
    return document.referenceCount === 0 && this.documents.delete(documentId);
  }

  getSource(documentId: number): RasterSource {
    return this.getDocument(documentId).source;
  }

  private getDocument(documentId: number): OpenDocument {
    const document = this.documents.get(documentId);
    if (!document) throw new Error(`documentId ${documentId} is not open`);
    return document;
  }
}
