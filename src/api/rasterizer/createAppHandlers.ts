import type { FileSystem } from '../device/FileSystem';
import type { AppMethods } from './bridge/protocol';
import type { RpcHandlers } from './bridge/RpcEndpoint';
import type { DocumentRegistry } from './DocumentRegistry';

/** Serves everything that the WebView loads, since it has neither file nor network access. */
export function createAppHandlers(fileSystem: FileSystem, registry: DocumentRegistry): RpcHandlers<AppMethods> {
  return {
    readDocumentText: ({ documentId }) => fileSystem.readText(registry.getSource(documentId).path),

    async getDocumentSize({ documentId }) {
      const { path } = registry.getSource(documentId);
      const sizeBytes = await fileSystem.getFileSize(path);
      if (sizeBytes === undefined) throw new Error(`path "${path}" does not exist`);
      return sizeBytes;
    },

    async readDocumentRange({ documentId, offset, length }) {
      return fileSystem.readRangeAsBase64(registry.getSource(documentId).path, offset, length);
    },

    async readPdfScript() {
      return (await import('./pdfScript.generated')).PDF_SCRIPT;
    },

    async readPdfAsset({ assetPath }) {
      const base64 = (await import('./pdfAssets.generated')).PDF_ASSETS.get(assetPath);
      if (base64 === undefined) throw new Error(`assetPath "${assetPath}" is not bundled`);
      return base64;
    },
  };
}
