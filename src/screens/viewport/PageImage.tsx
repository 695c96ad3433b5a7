import { useEffect, useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { AppServices } from '../../api/AppServices';
import type { RasterSource, RequestOptions } from '../../api/rasterizer/PageRasterizer';
import type { PageImageRequest } from '../../api/rasterizer/rasterizePage';
import type { Size } from '../../utils/graphics/geometry';
import { useServices } from '../hooks/useServices';
import { ThumbnailLoader } from './ThumbnailLoader';
import { useStableValue } from './useStableValue';

interface PageImageProps {
  /** Undefined while the page is being prepared. */
  source?: RasterSource;
  /** The index within a PDF. */
  pageIndex?: number;
  /** The size of the view, in dp. The page is centered in it at its own aspect ratio. */
  size: Size;
  isGrayscale?: boolean;
  /** The default is `background`. */
  priority?: RequestOptions['priority'];
  /** Shows the previous image until the next one is drawn, as a live preview should and a recycled row should not. */
  keepsPreviousImage?: boolean;
  style?: StyleProp<ViewStyle>;
}

const loaders = new WeakMap<AppServices, ThumbnailLoader>();

function getLoader(services: AppServices): ThumbnailLoader {
  const loader = loaders.get(services) ?? new ThumbnailLoader(services);
  loaders.set(services, loader);
  return loader;
}

/** A thumbnail of a whole page. It stays blank when the page cannot be drawn. */
export function PageImage(props: PageImageProps): ReactElement {
  const { source, pageIndex = 0, size, isGrayscale, priority = 'background', keepsPreviousImage, style } = props;
  const loader = getLoader(useServices());
  const { width, height } = size;
  const maxSizePx = {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  };
  const request = useStableValue(source && { source, pageIndex, maxSizePx, isGrayscale, priority });
  const [result, setResult] = useState<{ request: PageImageRequest; uri?: string }>();

  useEffect(() => {
    if (!request) return undefined;
    const controller = new AbortController();
    loader.loadImage({ ...request, signal: controller.signal }).then(
      uri => setResult({ request, uri }),
      () => controller.signal.aborted || setResult({ request }),
    );
    return () => controller.abort();
  }, [loader, request]);

  const shownResult = result?.request === request || keepsPreviousImage ? result : undefined;
  const uri = (request && loader.getCachedImage(request)) ?? shownResult?.uri;
  return (
    <View style={[styles.container, { width, height }, style]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          resizeMode="contain"
          resizeMethod="none"
          fadeDuration={0}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
