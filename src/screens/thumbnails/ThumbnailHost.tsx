import { useRef, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CaptureRequest } from '../../store/thumbnails/ThumbnailStore';
import { ThumbnailAnnotations } from '../annotator/overlay/ThumbnailAnnotations';
import { useAppStore } from '../hooks/useAppStore';
import { useAppTheme } from '../theme/appTheme';

type Layer = 'page' | 'annotations';

/** Lays out the thumbnail that is being captured. It must be attached, so it is mounted behind the screens. */
export function ThumbnailHost(): ReactElement | null {
  const request = useStore(useAppStore().thumbnails.captureRequest);
  const { colors } = useAppTheme();
  if (request === null) return null;
  // The screens cover it too, but they are translucent during a transition.
  return (
    <View aria-hidden style={styles.host}>
      <CapturedPage key={request.id} request={request} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
    </View>
  );
}

function CapturedPage({ request }: { request: CaptureRequest }): ReactElement {
  const { document, imageUri, size, onReady, onError } = request;
  const viewRef = useRef<View>(null);
  const loadingLayersRef = useRef(new Set<Layer>(['page', 'annotations']));

  function handleLayerLoad(layer: Layer): void {
    loadingLayersRef.current.delete(layer);
    if (loadingLayersRef.current.size === 0 && viewRef.current) onReady(viewRef.current);
  }

  return (
    <View ref={viewRef} collapsable={false} style={size}>
      <Image
        testID="thumbnail-page-image"
        source={{ uri: imageUri }}
        fadeDuration={0}
        onLoad={() => handleLayerLoad('page')}
        onError={() => onError(new Error(`page image of documentId ${document.id} failed to load`))}
        style={size}
      />
      <ThumbnailAnnotations request={request} onLoad={() => handleLayerLoad('annotations')} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
