import { EnvironmentError, getErrorMessage } from '../../utils/errors';
import { detectPictureFormat } from '../../utils/images/detectPictureFormat';
import { ImageFormatError } from '../../utils/images/ImageFormatError';
import type { ImageProcessor, TranscodeOptions } from '../../utils/images/ImageProcessor';
import { AbortError } from '../../utils/tasks/abort';
import { ChunkTransfer } from './bridge/ChunkTransfer';
import type { ImageRequest, WebViewMethods } from './bridge/protocol';
import type { RpcClient } from './bridge/RpcEndpoint';
import type { WebViewConnection } from './bridge/WebViewConnection';

/** Only a refusal to decode says something about the image. A timeout or a terminated process does not. */
function throwProcessorError(error: unknown): never {
  if (error instanceof ImageFormatError || error instanceof AbortError) throw error;
  throw new EnvironmentError(`image processor failed: ${getErrorMessage(error)}`);
}

async function createRequest(
  transfer: ChunkTransfer,
  bytes: Uint8Array,
  { maskBytes, ...options }: Omit<TranscodeOptions, 'signal'>,
): Promise<ImageRequest> {
  return {
    ...options,
    format: detectPictureFormat(bytes),
    image: await transfer.sendBytes('image', bytes),
    mask: maskBytes && (await transfer.sendBytes('mask', maskBytes)),
  };
}

export function createImageProcessor(connection: WebViewConnection): ImageProcessor {
  function runRequest<Result>(
    signal: AbortSignal | undefined,
    makeCalls: (client: RpcClient<WebViewMethods>, transfer: ChunkTransfer) => Promise<Result>,
  ): Promise<Result> {
    return connection
      .runCalls(client => makeCalls(client, new ChunkTransfer(client, signal)), { signal })
      .catch(throwProcessorError);
  }

  return {
    transcodeImage: (bytes, { signal, ...options }) =>
      runRequest(signal, async (client, transfer) => {
        const request = await createRequest(transfer, bytes, options);
        const { image, ...fields } = await client.callMethod('transcodeImage', request);
        return { ...fields, bytes: await transfer.receiveBytes(image) };
      }),

    extractSamples: (bytes, { signal, ...options }) =>
      runRequest(signal, async (client, transfer) => {
        const request = await createRequest(transfer, bytes, options);
        const { color, alpha, ...size } = await client.callMethod('extractSamples', request);
        const colorBytes = await transfer.receiveBytes(color);
        return { ...size, colorBytes, alphaBytes: alpha && (await transfer.receiveBytes(alpha)) };
      }),
  };
}
