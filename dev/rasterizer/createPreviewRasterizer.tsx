import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  createRasterizer,
  type RasterizerDependencies,
  type RasterizerServices,
  type ScriptViewProps,
} from '../../src/api/rasterizer/createRasterizer';

/** What react-native-webview injects. It precedes the page's content security policy, which would refuse it. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: json => parent.postMessage(json, "*") }</script>';

function IframeScriptView({ ref, html, onMessage }: ScriptViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({ postMessage: json => iframeRef.current?.contentWindow?.postMessage(json, '*') }));

  useLayoutEffect(() => {
    const handleMessage = (event: MessageEvent<string>): void => {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Rasterizer"
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      tabIndex={-1}
      style={{ width: 1, height: 1, border: 0 }}
    />
  );
}

/** The app's own rasterizer client and script, with a sandboxed iframe in place of the WebView. */
export function createPreviewRasterizer(dependencies: RasterizerDependencies): RasterizerServices {
  return createRasterizer(dependencies, IframeScriptView);
}
