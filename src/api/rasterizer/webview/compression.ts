import { fromBase64 } from '@exodus/bytes/base64.js';
import type { WebViewMethods } from '../bridge/protocol';
import type { RpcHandlers } from '../bridge/RpcEndpoint';
import { storeBytes, takeContent } from './chunkBuffers';

/** Returns a zlib stream. `CompressionStream` exists from Chrome 80 and Safari 16.4. */
export async function compressBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const { readable, writable } = new CompressionStream('deflate');
  const writer = writable.getWriter();
  const [buffer] = await Promise.all([new Response(readable).arrayBuffer(), writer.write(bytes), writer.close()]);
  return new Uint8Array(buffer);
}

export const compressionHandlers: RpcHandlers<Pick<WebViewMethods, 'compressContent'>> = {
  async compressContent({ content, isBase64 }) {
    const text = takeContent(content);
    return storeBytes('content', await compressBytes(isBase64 ? fromBase64(text) : new TextEncoder().encode(text)));
  },
};
