import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { useAppTheme } from '../theme/appTheme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. Undefined shows an indeterminate bar. */
  progress: number | undefined;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, style }: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress}
        indeterminate={progress === undefined}
        width={null}
        height={4}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.surfaceVariant}
        // The engine keeps the JavaScript thread busy while this bar is visible.
        useNativeDriver
      />
    </View>
  );
}
