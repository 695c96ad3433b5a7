// The WebView's side of `ChunkTransfer`.
import { toBase64 } from '@exodus/bytes/base64.js';
import { CHUNK_BYTES, type BufferName, type ChunkedBytes, type WebViewMethods } from '../bridge/protocol';
import type { RpcHandlers } from '../bridge/RpcEndpoint';

const base64ChunksByBufferName = new Map<BufferName, string[]>();

function getChunks(bufferName: BufferName): string[] {
  const chunks = base64ChunksByBufferName.get(bufferName) ?? [];
  base64ChunksByBufferName.set(bufferName, chunks);
  return chunks;
}

/** Returns the bytes that the app has sent, as base64, and empties their buffer. */
export function takeBase64({ bufferName, chunkCount, firstChunkBase64 }: ChunkedBytes): string {
  // A canceled request can have left further chunks.
  return firstChunkBase64 + getChunks(bufferName).splice(0).slice(1, chunkCount).join('');
}

/** Keeps `bytes` until the app has fetched them. */
export function storeBytes(bufferName: BufferName, bytes: Uint8Array): ChunkedBytes {
  const chunks = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    toBase64(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
  );
  base64ChunksByBufferName.set(bufferName, chunks);
  return { bufferName, chunkCount: chunks.length, firstChunkBase64: chunks[0] };
}

export const chunkHandlers: RpcHandlers<Pick<WebViewMethods, 'writeChunk' | 'readChunk'>> = {
  async writeChunk({ bufferName, chunkIndex, base64 }) {
    getChunks(bufferName)[chunkIndex] = base64;
  },

  async readChunk({ bufferName, chunkIndex }) {
    const chunks = getChunks(bufferName);
    if (chunkIndex === chunks.length - 1) base64ChunksByBufferName.delete(bufferName);
    return chunks[chunkIndex];
  },
};
