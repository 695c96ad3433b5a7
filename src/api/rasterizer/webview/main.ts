import type { AppMethods, WebViewMethods } from '../bridge/protocol';
import { RpcEndpoint, type RpcHandlers } from '../bridge/RpcEndpoint';
import { chunkHandlers } from './chunkBuffers';
import { compressionHandlers } from './compressionHandlers';
import { DocumentCache } from './DocumentCache';
import { imageHandlers } from './imageHandlers';
import { rasterizeRegion } from './rasterizeRegion';
import { replaceAnimationFrames } from './replaceAnimationFrames';

const handlers: RpcHandlers<WebViewMethods> = {
  ...chunkHandlers,
  ...compressionHandlers,
  ...imageHandlers,
  getPages: async params => (await cache.getDocument(params)).pages,
  rasterizeRegion: async (params, signal) => rasterizeRegion(await cache.getDocument(params), params, signal),
  getPageText: async params => (await cache.getDocument(params)).getPageText(params.pageIndex),
  getPageLinks: async params => (await cache.getDocument(params)).getPageLinks(params.pageIndex),
  getPageComments: async params => (await cache.getDocument(params)).getPageComments(params.pageIndex),
  unloadDocument: async ({ documentId }) => cache.unloadDocument(documentId),
};

const endpoint = new RpcEndpoint<WebViewMethods, AppMethods>(handlers, json =>
  window.ReactNativeWebView.postMessage(json),
);
const cache = new DocumentCache(endpoint);

replaceAnimationFrames();
// Messages are dispatched on `window` on iOS and on `document` on Android. The capture phase sees both.
window.addEventListener('message', event => endpoint.receiveMessage(JSON.parse(event.data)), { capture: true });
