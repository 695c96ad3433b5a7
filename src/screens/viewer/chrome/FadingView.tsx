import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/tokens';

/** A group of controls that keeps its layout while hidden. Touches between its children pass through. */
export function FadingView({ isVisible, style, ...viewProps }: ViewProps & { isVisible: boolean }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View
      {...viewProps}
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[styles.view, style, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute' },
});
