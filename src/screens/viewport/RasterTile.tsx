import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { RasterDocument, RasterSource, RequestOptions } from '../../api/rasterizer/PageRasterizer';
import { loadPageImage } from '../../store/pages/pageImageCache';
import type { TilePlan } from '../../utils/viewport/tiles';
import { useServices } from '../hooks/useServices';
import { TileFrame } from './TileFrame';

interface RasterTileProps {
  /** While this or `plan` is undefined, the last image stays. */
  documentPromise?: Promise<RasterDocument>;
  /** Set for a tile of the whole page, whose images are cached. */
  cachedSource?: RasterSource;
  sourcePageIndex: number;
  plan?: TilePlan;
  priority: RequestOptions['priority'];
  testID: string;
  renderOverlay?(plan: TilePlan): ReactNode;
  onDrawn?(): void;
  onError?(): void;
}

interface TileImage {
  key: number;
  plan: TilePlan;
  uri: string;
  isLoaded: boolean;
}

/** Shows a region of a page. A new image loads invisibly, then replaces the previous one in a single update. */
export function RasterTile(props: RasterTileProps): ReactNode {
  const { documentPromise, cachedSource, sourcePageIndex, plan, priority, testID, renderOverlay, onDrawn, onError } =
    props;
  const { fileSystem, pageRasterizer } = useServices();
  const [images, setImages] = useState<TileImage[]>([]);
  const nextKeyRef = useRef(0);

  const getPriority = useEffectEvent(() => priority);
  const handleError = useEffectEvent(() => onError?.());
  const addImage = useEffectEvent((imagePlan: TilePlan, uri: string) => {
    const image = { key: nextKeyRef.current++, plan: imagePlan, uri, isLoaded: false };
    setImages(current => [...current.filter(({ isLoaded }) => isLoaded), image]);
    onDrawn?.();
  });

  useEffect(() => {
    if (!documentPromise || !plan) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const request = { pageIndex: sourcePageIndex, region: plan.region, sizePx: plan.sizePx, signal };
    const drawImage = async (): Promise<string> =>
      pageRasterizer.rasterizeRegion(await documentPromise, { ...request, priority: getPriority() });
    const imageName = `tile-${plan.sizePx.width}x${plan.sizePx.height}`;
    const uriPromise = cachedSource ? loadPageImage(fileSystem, cachedSource, imageName, drawImage) : drawImage();
    uriPromise.then(
      uri => signal.aborted || addImage(plan, uri),
      () => signal.aborted || handleError(),
    );
    return () => controller.abort();
  }, [fileSystem, pageRasterizer, documentPromise, cachedSource, sourcePageIndex, plan]);

  function revealImage(image: TileImage): void {
    setImages(current => (current.includes(image) && !image.isLoaded ? [{ ...image, isLoaded: true }] : current));
  }

  return images.map(image => (
    <TileFrame key={image.key} plan={image.plan} style={!image.isLoaded && styles.loading}>
      <Image
        testID={image.isLoaded ? testID : undefined}
        source={{ uri: image.uri }}
        style={image.plan.sizeDp}
        resizeMode="stretch"
        resizeMethod="none"
        fadeDuration={0}
        // Android loads the image again when this prop is added or removed.
        onLoad={() => revealImage(image)}
      />
      {renderOverlay?.(image.plan)}
    </TileFrame>
  ));
}

const styles = StyleSheet.create({
  loading: { opacity: 0 },
});
