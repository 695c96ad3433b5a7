import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { getFirstPageAppearanceQuery } from '../../../store/annotations/artworkQueries';
import type { CaptureRequest } from '../../../store/thumbnails/ThumbnailStore';
import { createScale, transformRect } from '../../../utils/graphics/matrix';
import { useAppStore } from '../../hooks/useAppStore';
import { SvgItems } from './SvgItems';

interface ThumbnailAnnotationsProps {
  request: CaptureRequest;
  /** Called once everything is drawn, also for a document without annotations. */
  onLoad(): void;
}

/** Covers the page image of a thumbnail with the first page's annotations. */
export function ThumbnailAnnotations({ request, onLoad }: ThumbnailAnnotationsProps): ReactNode {
  const { document, page, size } = request;
  const { data: appearance, error } = useQuery(getFirstPageAppearanceQuery(useAppStore(), document, page));
  const [loadedImageCount, setLoadedImageCount] = useState(0);
  const isLoaded = appearance !== undefined && loadedImageCount >= appearance.images.length;

  const reportOutcome = useEffectEvent(() => (error ? request.onError(error) : onLoad()));
  useEffect(() => {
    if (isLoaded || error) reportOutcome();
  }, [isLoaded, error]);

  if (!appearance) return null;
  const pageToView = createScale(size.width / page.width, size.height / page.height);
  return (
    <>
      {/* An image of react-native-svg reports no failure, and on Android no load from the cache. */}
      {appearance.images.map(({ uri, rect, opacity }, index) => {
        const { x: left, y: top, width, height } = transformRect(pageToView, rect);
        return (
          <Image
            key={index}
            source={{ uri }}
            fadeDuration={0}
            resizeMode="stretch"
            onLoadEnd={() => setLoadedImageCount(count => count + 1)}
            // An image view without a size never loads.
            style={[styles.image, { left, top, width: Math.max(1, width), height: Math.max(1, height), opacity }]}
          />
        );
      })}
      {appearance.items.length > 0 && (
        <Svg
          testID="thumbnail-annotations"
          {...size}
          viewBox={`0 0 ${page.width} ${page.height}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <SvgItems items={appearance.items} />
        </Svg>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute' },
});
