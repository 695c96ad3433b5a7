import { useEffect, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { AppServices } from '../AppServices';
import { WebViewConnection } from './bridge/WebViewConnection';
import type { MessageTarget } from './bridge/WebViewSession';
import { createAppHandlers } from './createAppHandlers';
import { createImageProcessor } from './createImageProcessor';
import { createPageRasterizer } from './createPageRasterizer';
import { createStreamCompressor } from './createStreamCompressor';
import { DocumentRegistry } from './DocumentRegistry';
import { RASTERIZER_HTML } from './rasterizerHtml.generated';

export type RasterizerDependencies = Pick<AppServices, 'fileSystem' | 'foregroundStatus'>;
export type RasterizerServices = Pick<
  AppServices,
  'pageRasterizer' | 'imageProcessor' | 'streamCompressor' | 'RasterizerHost'
>;

/** A view that runs `html` and exchanges messages with it through `window.ReactNativeWebView`. */
export interface ScriptViewProps {
  ref: Ref<MessageTarget>;
  html: string;
  onMessage(json: string): void;
  onProcessGone(): void;
}

export function createRasterizer(
  { fileSystem, foregroundStatus }: RasterizerDependencies,
  ScriptView: ComponentType<ScriptViewProps>,
): RasterizerServices {
  const registry = new DocumentRegistry();
  const connection = new WebViewConnection(createAppHandlers(fileSystem, registry), foregroundStatus);

  function RasterizerHost(): ReactNode {
    const session = useStore(connection.sessionStore, state => state.session);
    // Android recreates the activity, and with it the WebView, while the JavaScript runtime keeps running.
    useEffect(() => () => session && connection.reportProcessGone(session), [session]);
    return (
      <View style={styles.host} aria-hidden>
        {session && (
          <ScriptView
            key={session.id}
            ref={session.webViewRef}
            html={RASTERIZER_HTML}
            onMessage={json => session.receiveMessage(json)}
            onProcessGone={() => connection.reportProcessGone(session)}
          />
        )}
      </View>
    );
  }

  return {
    pageRasterizer: createPageRasterizer(connection, registry),
    imageProcessor: createImageProcessor(connection),
    streamCompressor: createStreamCompressor(connection),
    RasterizerHost,
  };
}

const styles = StyleSheet.create({
  // Both systems throttle a hidden WebView, so it keeps a size and the app's screens cover it.
  host: { position: 'absolute', left: 0, top: 0, width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
