import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import {
  createRasterizer,
  type RasterizerDependencies,
  type RasterizerServices,
  type ScriptViewProps,
} from './createRasterizer';

/** iOS asks before it loads `source.html`, under this URL. */
const INLINE_HTML_URL = 'about:blank';

function DeviceScriptView({ ref, html, onMessage, onProcessGone }: ScriptViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: json => webViewRef.current?.postMessage(json) }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      // A URL outside originWhitelist would open in the system browser, so every URL passes it and is refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_HTML_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessGone}
      onRenderProcessGone={onProcessGone}
      allowFileAccess={false}
      domStorageEnabled={false}
      scrollEnabled={false}
    />
  );
}

export function createDeviceRasterizer(dependencies: RasterizerDependencies): RasterizerServices {
  return createRasterizer(dependencies, DeviceScriptView);
}
