import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '../../../utils/binary/concatBytes';
import { throwIfAborted } from '../../../utils/tasks/abort';
import { CHUNK_BYTES, type BufferName, type ChunkedBytes, type WebViewMethods } from './protocol';
import type { RpcClient } from './RpcEndpoint';

/** Moves the byte arrays of one request to and from the WebView. Each chunk is converted in a task of its own. */
export class ChunkTransfer {
  constructor(
    private readonly client: RpcClient<WebViewMethods>,
    private readonly signal: AbortSignal | undefined,
  ) {}

  async sendBytes(bufferName: BufferName, bytes: Uint8Array): Promise<ChunkedBytes> {
    const encodeChunk = (index: number): string =>
      toBase64(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES));
    const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
    for (let chunkIndex = 1; chunkIndex < chunkCount; chunkIndex++) {
      await this.client.callMethod('writeChunk', { bufferName, chunkIndex, base64: encodeChunk(chunkIndex) });
      throwIfAborted(this.signal);
    }
    return { bufferName, chunkCount, firstChunkBase64: encodeChunk(0) };
  }

  async receiveBytes({ bufferName, chunkCount, firstChunkBase64 }: ChunkedBytes): Promise<Uint8Array> {
    const chunks = [fromBase64(firstChunkBase64)];
    for (let chunkIndex = 1; chunkIndex < chunkCount; chunkIndex++) {
      throwIfAborted(this.signal);
      chunks.push(fromBase64(await this.client.callMethod('readChunk', { bufferName, chunkIndex })));
    }
    return concatBytes(chunks);
  }
}
