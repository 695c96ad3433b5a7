import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Size } from '../../utils/graphics/geometry';
import { toScreenPoint } from '../../utils/viewport/pageTransform';
import { usePageTransform } from './usePageTransform';

interface PageNoticeProps {
  pageIndex: number;
  /** In points. */
  pageSize: Size;
  sizeDp: Size;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view that follows the center of a page and keeps its own size at every zoom. */
export function PageNotice({ pageIndex, pageSize, sizeDp, style, children }: PageNoticeProps): ReactElement {
  const pageTransform = usePageTransform(pageIndex);
  const pageCenter = { x: pageSize.width / 2, y: pageSize.height / 2 };
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(pageTransform.get(), pageCenter);
    return { transform: [{ translateX: x - sizeDp.width / 2 }, { translateY: y - sizeDp.height / 2 }] };
  });
  return <Animated.View style={[styles.notice, sizeDp, style, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: 0, top: 0 },
});
