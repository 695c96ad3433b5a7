import { deserializeError, serializeError, type SerializedError } from './errorSerialization';

export type ParamsOf<Method> = Method extends (params: infer Params) => unknown ? Params : never;
export type ResultOf<Method> = Method extends (params: never) => infer Result ? Result : never;

export type RpcHandlers<Methods> = {
  [Name in keyof Methods]: (params: ParamsOf<Methods[Name]>, signal: AbortSignal) => Promise<ResultOf<Methods[Name]>>;
};

export interface RpcClient<Methods> {
  callMethod<Name extends keyof Methods & string>(
    method: Name,
    params: ParamsOf<Methods[Name]>,
    signal?: AbortSignal,
  ): Promise<ResultOf<Methods[Name]>>;
}

export type RpcMessage =
  | { type: 'call'; id: number; method: string; params: unknown }
  | { type: 'cancel'; id: number }
  | { type: 'result'; id: number; result: unknown }
  | { type: 'error'; id: number; error: SerializedError };

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

/** One side of the bridge. Both sides call each other, and every message is JSON that is parsed, never evaluated. */
export class RpcEndpoint<LocalMethods, RemoteMethods> implements RpcClient<RemoteMethods> {
  private readonly outgoingCalls = new Map<number, PendingCall>();
  private readonly incomingCalls = new Map<number, AbortController>();
  private nextCallId = 1;

  constructor(
    private readonly handlers: RpcHandlers<LocalMethods>,
    private readonly postMessage: (json: string) => void,
  ) {}

  /** Aborting `signal` aborts the signal of the remote handler. The call settles when that handler does. */
  async callMethod<Name extends keyof RemoteMethods & string>(
    method: Name,
    params: ParamsOf<RemoteMethods[Name]>,
    signal?: AbortSignal,
  ): Promise<ResultOf<RemoteMethods[Name]>> {
    const id = this.nextCallId++;
    const cancelCall = (): void => this.sendMessage({ type: 'cancel', id });
    signal?.addEventListener('abort', cancelCall);
    try {
      return await new Promise((resolve, reject) => {
        this.outgoingCalls.set(id, { resolve, reject });
        this.sendMessage({ type: 'call', id, method, params });
      });
    } finally {
      this.outgoingCalls.delete(id);
      signal?.removeEventListener('abort', cancelCall);
    }
  }

  receiveMessage(message: RpcMessage): void {
    switch (message.type) {
      case 'call':
        void this.answerCall(message.id, message.method as keyof LocalMethods, message.params);
        break;
      case 'cancel':
        this.incomingCalls.get(message.id)?.abort();
        break;
      case 'result':
        this.outgoingCalls.get(message.id)?.resolve(message.result);
        break;
      case 'error':
        this.outgoingCalls.get(message.id)?.reject(deserializeError(message.error));
        break;
    }
  }

  private async answerCall<Name extends keyof LocalMethods>(id: number, method: Name, params: unknown): Promise<void> {
    const controller = new AbortController();
    this.incomingCalls.set(id, controller);
    try {
      const result = await this.handlers[method](params as ParamsOf<LocalMethods[Name]>, controller.signal);
      this.sendMessage({ type: 'result', id, result });
    } catch (error) {
      this.sendMessage({ type: 'error', id, error: serializeError(error) });
    } finally {
      this.incomingCalls.delete(id);
    }
  }

  private sendMessage(message: RpcMessage): void {
    this.postMessage(JSON.stringify(message));
  }
}
