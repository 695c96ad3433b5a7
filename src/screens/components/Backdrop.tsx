import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppTheme } from '../theme/appTheme';
import { MOTION_DURATION_MS } from '../theme/tokens';

interface BackdropProps extends Pick<ViewProps, 'children' | 'style'> {
  isVisible: boolean;
  onPress?(): void;
}

/** Dims the screen behind a sheet or dialog. It fades together with its children. */
export function Backdrop({ isVisible, onPress, children, style }: BackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }));
  }, [isVisible, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, style, fadeStyle]}>
      {onPress && (
        <Pressable role="button" aria-label={t('dismiss')} onPress={onPress} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </Animated.View>
  );
}
