import { fromBase64 } from '@exodus/bytes/base64.js';
import type { AppMethods } from '../bridge/protocol';
import type { RpcClient } from '../bridge/RpcEndpoint';
import { UnreadablePdfError } from '../PageRasterizer';
import type { LoadedDocument } from './LoadedDocument';

/** pdf.js is 1.6 MB of script, so the WebView receives it with the first PDF. */
async function loadPdfModule(app: RpcClient<AppMethods>): Promise<NonNullable<Window['pdfModule']>> {
  if (!window.pdfModule) {
    const script = document.createElement('script');
    script.textContent = await app.callMethod('readPdfScript', null);
    document.head.append(script);
  }
  if (!window.pdfModule) throw new Error('PDF script did not define window.pdfModule');
  return window.pdfModule;
}

export async function loadPdfFromApp(
  app: RpcClient<AppMethods>,
  documentId: number,
  onReadError: () => void,
): Promise<LoadedDocument> {
  const { loadPdf } = await loadPdfModule(app);
  const result = await loadPdf({
    sizeBytes: await app.callMethod('getDocumentSize', { documentId }),
    readRange: async (offset, length) =>
      fromBase64(await app.callMethod('readDocumentRange', { documentId, offset, length })),
    readAsset: async assetPath => fromBase64(await app.callMethod('readPdfAsset', { assetPath })),
    onReadError,
  });
  if (result.status !== 'loaded') throw new UnreadablePdfError(result.status, result.message);
  return result.document;
}
