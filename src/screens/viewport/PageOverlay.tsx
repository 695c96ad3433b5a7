import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { TilePlan } from '../../utils/viewport/tiles';
import type { ViewportProps } from './ViewportProps';

interface PageOverlayProps extends Pick<ViewportProps, 'renderPageOverlay'> {
  pageIndex: number;
  plan: TilePlan;
}

/** Draws the caller's overlay inside a `TileFrame` of the same `plan`. */
export const PageOverlay = memo(function PageOverlay({
  pageIndex,
  plan,
  renderPageOverlay,
}: PageOverlayProps): ReactNode {
  const { region, sizeDp, scale } = plan;
  const elements = renderPageOverlay?.({ pageIndex, region, scale });
  // Even an empty Svg holds a bitmap of its size.
  if (!elements) return null;
  return (
    <Svg
      width={sizeDp.width}
      height={sizeDp.height}
      viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {elements}
    </Svg>
  );
});
