import { EnvironmentError, getErrorMessage } from '../../../utils/errors';
import { ImageFormatError } from '../../../utils/images/ImageFormatError';
import { AbortError } from '../../../utils/tasks/abort';
import { ChunkTransfer } from './ChunkTransfer';
import type { WebViewMethods } from './protocol';
import type { RpcClient } from './RpcEndpoint';
import type { WebViewConnection } from './WebViewConnection';

export type CallRunner = Pick<WebViewConnection, 'runCalls'>;

/** Runs work for the engine, which has to tell a fault of its input from a timeout or a terminated process. */
export async function runEngineRequest<Result>(
  connection: CallRunner,
  signal: AbortSignal | undefined,
  makeCalls: (client: RpcClient<WebViewMethods>, transfer: ChunkTransfer) => Promise<Result>,
): Promise<Result> {
  try {
    return await connection.runCalls(client => makeCalls(client, new ChunkTransfer(client, signal)), { signal });
  } catch (error) {
    if (error instanceof ImageFormatError || error instanceof AbortError) throw error;
    throw new EnvironmentError(`WebView request failed: ${getErrorMessage(error)}`);
  }
}
