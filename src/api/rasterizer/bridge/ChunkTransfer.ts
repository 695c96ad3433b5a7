import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '../../../utils/binary/concatBytes';
import { AbortError } from '../../../utils/tasks/abort';
import { CHUNK_BYTES, type BufferName, type ChunkedContent, type WebViewMethods } from './protocol';
import type { RpcClient } from './RpcEndpoint';

/** Moves the byte arrays of one request to and from the WebView. Each chunk is converted in a task of its own. */
export class ChunkTransfer {
  constructor(
    private readonly client: RpcClient<WebViewMethods>,
    private readonly signal: AbortSignal | undefined,
  ) {}

  /** Sends bytes as base64, and a string as it is. */
  async sendContent(bufferName: BufferName, content: string | Uint8Array): Promise<ChunkedContent> {
    const encodeChunk = (offset: number): string =>
      typeof content === 'string'
        ? content.slice(offset, offset + CHUNK_BYTES)
        : toBase64(content.subarray(offset, offset + CHUNK_BYTES));
    const chunkCount = Math.ceil(content.length / CHUNK_BYTES);
    for (let chunkIndex = 1; chunkIndex < chunkCount; chunkIndex++) {
      const chunk = encodeChunk(chunkIndex * CHUNK_BYTES);
      await this.client.callMethod('writeChunk', { bufferName, chunkIndex, chunk });
      await this.stopIfAborted();
    }
    return { bufferName, chunkCount, firstChunk: encodeChunk(0) };
  }

  async receiveBytes({ bufferName, chunkCount, firstChunk }: ChunkedContent): Promise<Uint8Array> {
    const chunks = [fromBase64(firstChunk)];
    for (let chunkIndex = 1; chunkIndex < chunkCount; chunkIndex++) {
      await this.stopIfAborted();
      chunks.push(fromBase64(await this.client.callMethod('readChunk', { bufferName, chunkIndex })));
    }
    return concatBytes(chunks);
  }

  private async stopIfAborted(): Promise<void> {
    if (!this.signal?.aborted) return;
    await this.client.callMethod('discardChunks', null);
    throw new AbortError();
  }
}
