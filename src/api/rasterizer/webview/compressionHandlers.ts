import { fromBase64 } from '@exodus/bytes/base64.js';
import { compressBytes } from '../../../utils/compressBytes';
import type { WebViewMethods } from '../bridge/protocol';
import type { RpcHandlers } from '../bridge/RpcEndpoint';
import { storeBytes, takeContent } from './chunkBuffers';

export const compressionHandlers: RpcHandlers<Pick<WebViewMethods, 'compressContent'>> = {
  async compressContent({ content, isBase64 }) {
    const text = takeContent(content);
    return storeBytes('content', compressBytes(isBase64 ? fromBase64(text) : new TextEncoder().encode(text)));
  },
};
