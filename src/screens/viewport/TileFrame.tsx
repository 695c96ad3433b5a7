import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { TilePlan } from '../../utils/viewport/tiles';

interface TileFrameProps {
  plan: TilePlan;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * Covers `plan.region` inside a parent whose units are page points. It is laid out at screen size and placed by
 * transform only, because layout rounds to pixels, which the zoom would magnify, and iOS decodes an image at its
 * layout size.
 */
export function TileFrame({ plan: { region, sizeDp }, style, children }: TileFrameProps): ReactElement {
  const width = PixelRatio.roundToNearestPixel(sizeDp.width);
  const height = PixelRatio.roundToNearestPixel(sizeDp.height);
  // A view scales around its center.
  const transform = [
    { translateX: region.x + (region.width - width) / 2 },
    { translateY: region.y + (region.height - height) / 2 },
    { scaleX: region.width / width },
    { scaleY: region.height / height },
  ];
  return <View style={[styles.frame, sizeDp, { transform }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0 },
});
