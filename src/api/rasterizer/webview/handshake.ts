import type { ReadyMessage } from '../bridge/protocol';

// This is its own script, so that a WebView that is too old to parse the main script still reports its version.
const message: ReadyMessage = { type: 'ready', userAgent: navigator.userAgent };
window.ReactNativeWebView.postMessage(JSON.stringify(message));
