// The WebView's side of `ChunkTransfer`.
import { toBase64 } from '@exodus/bytes/base64.js';
import { CHUNK_BYTES, type BufferName, type ChunkedContent, type WebViewMethods } from '../bridge/protocol';
import type { RpcHandlers } from '../bridge/RpcEndpoint';

const chunksByBufferName = new Map<BufferName, string[]>();

function getChunks(bufferName: BufferName): string[] {
  const chunks = chunksByBufferName.get(bufferName) ?? [];
  chunksByBufferName.set(bufferName, chunks);
  return chunks;
}

/** Returns the text or base64 that the app has sent, and empties its buffer. */
export function takeContent({ bufferName, chunkCount, firstChunk }: ChunkedContent): string {
  return firstChunk + getChunks(bufferName).splice(0).slice(1, chunkCount).join('');
}

/** Keeps `bytes` until the app has fetched them. */
export function storeBytes(bufferName: BufferName, bytes: Uint8Array): ChunkedContent {
  const chunks = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    toBase64(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
  );
  chunksByBufferName.set(bufferName, chunks);
  return { bufferName, chunkCount: chunks.length, firstChunk: chunks[0] };
}

export const chunkHandlers: RpcHandlers<Pick<WebViewMethods, 'writeChunk' | 'readChunk' | 'discardChunks'>> = {
  async writeChunk({ bufferName, chunkIndex, chunk }) {
    getChunks(bufferName)[chunkIndex] = chunk;
  },

  async readChunk({ bufferName, chunkIndex }) {
    const chunks = getChunks(bufferName);
    if (chunkIndex === chunks.length - 1) chunksByBufferName.delete(bufferName);
    return chunks[chunkIndex];
  },

  async discardChunks() {
    chunksByBufferName.clear();
  },
};
