import type { DocumentReference } from './bridge/protocol';
import type { WebViewConnection } from './bridge/WebViewConnection';
import type { DocumentRegistry } from './DocumentRegistry';
import type { PageRasterizer } from './PageRasterizer';

export function createPageRasterizer(connection: WebViewConnection, registry: DocumentRegistry): PageRasterizer {
  function getReference(documentId: number): DocumentReference {
    return { documentId, documentType: registry.getSource(documentId).type };
  }

  function releaseDocument(documentId: number): void {
    if (!registry.releaseDocument(documentId)) return;
    // This fails only when the WebView is gone, and the document with it.
    connection.callMethod('unloadDocument', { documentId }, { priority: 'background' }).catch(() => undefined);
  }

  return {
    isWebViewSupported: () => connection.isWebViewSupported(),

    async openDocument(source, options) {
      const id = registry.retainDocument(source);
      try {
        return { id, pages: await connection.callMethod('getPages', getReference(id), options) };
      } catch (error) {
        releaseDocument(id);
        throw error;
      }
    },

    async rasterizeRegion({ id }, { pageIndex, region, sizePx, isGrayscale, priority, signal }) {
      const params = { ...getReference(id), pageIndex, region, sizePx, isGrayscale };
      return connection.callMethod('rasterizeRegion', params, { priority, signal });
    },

    async getPageText({ id }, pageIndex, options) {
      return connection.callMethod('getPageText', { ...getReference(id), pageIndex }, options);
    },

    async getPageComments({ id }, pageIndex, options) {
      return connection.callMethod('getPageComments', { ...getReference(id), pageIndex }, options);
    },
    async getPageLinks({ id }, pageIndex, options) {
      return connection.callMethod('getPageLinks', { ...getReference(id), pageIndex }, options);
    },

    closeDocument: ({ id }) => releaseDocument(id),
  };
}
