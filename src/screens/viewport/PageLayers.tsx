import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { planBaseTile, planDetailTile, type TilePlan } from '../../utils/viewport/tiles';
import type { ViewportLayout } from '../../utils/viewport/viewportLayout';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { LIGHT_COLORS } from '../theme/colors';
import { PROGRESS_DELAY_MS } from '../theme/tokens';
import { PageNotice } from './PageNotice';
import { PageOverlay } from './PageOverlay';
import { RasterTile } from './RasterTile';
import type { CameraReport } from './sharedCamera';
import { TileFrame } from './TileFrame';
import { usePageTransform } from './usePageTransform';
import { useRasterDocument } from './useRasterDocument';
import { useStableValue } from './useStableValue';
import type { ViewportPage, ViewportProps } from './ViewportProps';

const INDICATOR_SIZE = { width: 28, height: 28 };

export interface PageLayersProps extends Pick<ViewportProps, 'renderPageOverlay' | 'onPageReady'> {
  page: ViewportPage;
  pageIndex: number;
  layout: ViewportLayout;
  report: CameraReport;
  isVisible: boolean;
  onError(): void;
}

/** One page under one animated transform: paper, base image, overlay, and a detail tile with its own overlay. */
export function PageLayers(props: PageLayersProps): ReactElement {
  const { page, pageIndex, layout, report, isVisible, renderPageOverlay, onPageReady, onError } = props;
  const priority = isVisible ? 'visible' : 'background';
  const source = useStableValue(page.source);
  const documentPromise = useRasterDocument(source, priority);
  const tileProps = {
    documentPromise,
    priority,
    sourcePageIndex: source?.type === 'pdf' ? pageIndex : 0,
  } as const;

  const basePlan = useStableValue(planBaseTile(layout, pageIndex));
  const detailPlan = useStableValue(planDetailTile(layout, report.camera, pageIndex));
  const [isDrawn, setIsDrawn] = useState(false);
  const isIndicatorVisible = useDelayedFlag(isVisible && !isDrawn, PROGRESS_DELAY_MS);

  const pageTransform = usePageTransform(pageIndex);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = pageTransform.get();
    // `scale` also scales z, which makes Android drop the transform at extreme values.
    return { transform: [{ translateX: x }, { translateY: y }, { scaleX: scale }, { scaleY: scale }] };
  });

  const renderOverlay = (plan: TilePlan): ReactElement => (
    <PageOverlay pageIndex={pageIndex} plan={plan} renderPageOverlay={renderPageOverlay} />
  );

  return (
    <>
      <Animated.View testID={`viewport-page-${pageIndex}`} style={[styles.origin, animatedStyle]}>
        <TileFrame plan={basePlan} style={styles.paper} />
        <RasterTile
          {...tileProps}
          testID="base-tile"
          cachedSource={source}
          plan={basePlan}
          onDrawn={() => {
            setIsDrawn(true);
            onPageReady?.();
          }}
          onError={onError}
        />
        <TileFrame plan={basePlan}>{renderOverlay(basePlan)}</TileFrame>
        {/* The last detail tile stays until the camera has left it. */}
        {(detailPlan !== undefined || report.isMoving) && (
          <RasterTile {...tileProps} testID="detail-tile" plan={detailPlan} renderOverlay={renderOverlay} />
        )}
      </Animated.View>
      {isIndicatorVisible && (
        <PageNotice pageIndex={pageIndex} pageSize={page} sizeDp={INDICATOR_SIZE}>
          <ActivityIndicator size={INDICATOR_SIZE.width} color={LIGHT_COLORS.primary} />
        </PageNotice>
      )}
    </>
  );
}

// Pages stay white in dark mode, so what lies on them takes the light colors.
const styles = StyleSheet.create({
  // Without a size, the view scales around the page's top-left corner, and no layout pass can disturb it.
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0, pointerEvents: 'none' },
  paper: { backgroundColor: LIGHT_COLORS.page, boxShadow: '0 2px 8px rgba(18, 29, 34, 0.16)' },
});
