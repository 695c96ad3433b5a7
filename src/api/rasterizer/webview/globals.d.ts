interface Window {
  /** Injected by react-native-webview before the page's scripts run. */
  ReactNativeWebView: { postMessage(json: string): void };
  /** Defined once the script that is compiled from `pdf/loadPdf.ts` has run. */
  pdfModule?: typeof import('./pdf/loadPdf');
}
