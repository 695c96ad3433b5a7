import type { StreamCompressor } from '../../utils/pdf/StreamCompressor';
import { runEngineRequest, type CallRunner } from './bridge/runEngineRequest';

export function createStreamCompressor(connection: CallRunner): StreamCompressor {
  return {
    compressContent: (content, signal) =>
      runEngineRequest(connection, signal, async (client, transfer) => {
        const params = {
          content: await transfer.sendContent('content', content),
          isBase64: typeof content !== 'string',
        };
        return transfer.receiveBytes(await client.callMethod('compressContent', params));
      }),
  };
}
