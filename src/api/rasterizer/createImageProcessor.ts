import { detectPictureFormat } from '../../utils/images/detectPictureFormat';
import type { ImageProcessor, TranscodeOptions } from '../../utils/images/ImageProcessor';
import type { ChunkTransfer } from './bridge/ChunkTransfer';
import type { ImageRequest } from './bridge/protocol';
import { runEngineRequest, type CallRunner } from './bridge/runEngineRequest';

async function createRequest(
  transfer: ChunkTransfer,
  bytes: Uint8Array,
  { maskBytes, ...options }: Omit<TranscodeOptions, 'signal'>,
): Promise<ImageRequest> {
  return {
    ...options,
    format: detectPictureFormat(bytes),
    image: await transfer.sendContent('image', bytes),
    mask: maskBytes && (await transfer.sendContent('mask', maskBytes)),
  };
}

export function createImageProcessor(connection: CallRunner): ImageProcessor {
  return {
    transcodeImage: (bytes, { signal, ...options }) =>
      runEngineRequest(connection, signal, async (client, transfer) => {
        const request = await createRequest(transfer, bytes, options);
        const { image, ...fields } = await client.callMethod('transcodeImage', request);
        return { ...fields, bytes: await transfer.receiveBytes(image) };
      }),

    extractSamples: (bytes, { signal, ...options }) =>
      runEngineRequest(connection, signal, async (client, transfer) => {
        const request = await createRequest(transfer, bytes, options);
        const { color, alpha, ...size } = await client.callMethod('extractSamples', request);
        const colorBytes = await transfer.receiveBytes(color);
        return { ...size, colorBytes, alphaBytes: alpha && (await transfer.receiveBytes(alpha)) };
      }),
  };
}
