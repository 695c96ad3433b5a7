import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/appTheme';
import { MOTION_DURATION_MS, SHADOWS } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return <ListRow role="switch" aria-checked={value} {...rowProps} onPress={() => onChange(!value)} trailing={track} />;
}

const useStyles = createThemedStyles(colors => ({
  track: { width: 48, padding: 2, borderRadius: 14, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.controlThumb, boxShadow: SHADOWS.control },
}));
