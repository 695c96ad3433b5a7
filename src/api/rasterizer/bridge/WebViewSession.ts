import type { AppMethods, ReadyMessage, WebViewMethods } from './protocol';
import { RpcEndpoint, type RpcHandlers, type RpcMessage } from './RpcEndpoint';

export interface MessageTarget {
  postMessage(json: string): void;
}

/** The bridge to one mounted WebView. A replacement WebView gets a new session, so late messages reach nobody. */
export class WebViewSession {
  readonly webViewRef: { current: MessageTarget | null } = { current: null };
  readonly endpoint: RpcEndpoint<AppMethods, WebViewMethods>;
  /** A message that is posted before the handshake is lost. */
  readonly handshake: Promise<ReadyMessage>;
  private resolveHandshake?: (message: ReadyMessage) => void;

  constructor(
    readonly id: number,
    handlers: RpcHandlers<AppMethods>,
  ) {
    this.endpoint = new RpcEndpoint(handlers, json => this.webViewRef.current?.postMessage(json));
    this.handshake = new Promise(resolve => {
      this.resolveHandshake = resolve;
    });
  }

  receiveMessage(json: string): void {
    const message: ReadyMessage | RpcMessage = JSON.parse(json);
    if (message.type === 'ready') this.resolveHandshake?.(message);
    else this.endpoint.receiveMessage(message);
  }
}
