import { useRef, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CaptureRequest } from '../../store/thumbnails/ThumbnailStore';
import { useAppStore } from '../hooks/useAppStore';

/** Lays out the thumbnail that is being captured. It must be attached, so it is mounted behind the screens. */
export function ThumbnailHost(): ReactElement | null {
  const request = useStore(useAppStore().thumbnails.captureRequest);
  return request && <CapturedPage key={request.id} request={request} />;
}

function CapturedPage({ request }: { request: CaptureRequest }): ReactElement {
  const { document, imageUri, size, onReady, onError } = request;
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={[styles.page, size]}>
      <Image
        testID="thumbnail-page-image"
        source={{ uri: imageUri }}
        fadeDuration={0}
        onLoad={() => viewRef.current && onReady(viewRef.current)}
        onError={() => onError(new Error(`page image of documentId ${document.id} failed to load`))}
        style={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
