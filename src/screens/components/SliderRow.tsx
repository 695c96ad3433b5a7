import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';

interface SliderRowProps extends Pick<
  SliderProps,
  'value' | 'minimumValue' | 'maximumValue' | 'step' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string;
  /** The value with its unit. */
  valueText: string;
}

export function SliderRow({ label, valueText, ...sliderProps }: SliderRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <Slider
        {...sliderProps}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <AppText color="onSurfaceVariant" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, paddingHorizontal: 14 },
  label: { minWidth: 68 },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
  value: { minWidth: 54, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
