import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { clamp } from '../../utils/graphics/geometry';
import { useAppTheme } from '../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderRowProps {
  label: string;
  /** The value with its unit. */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange(value: number): void;
  onSlidingComplete?(): void;
}

export function SliderRow({ label, valueText, ...sliderProps }: SliderRowProps): ReactElement {
  const { colors } = useAppTheme();

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const { value, minimumValue, maximumValue, step, onValueChange, onSlidingComplete } = sliderProps;
    onValueChange(clamp(value + (actionName === 'increment' ? step : -step), minimumValue, maximumValue));
    onSlidingComplete?.();
  }

  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {/* On iOS, the library's view hides its UISlider from VoiceOver and is not adjustable itself. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.control}
      >
        <Slider
          {...sliderProps}
          importantForAccessibility="no"
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <AppText color="onSurfaceVariant" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, paddingHorizontal: 14 },
  label: { minWidth: 68 },
  control: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
  value: { minWidth: 54, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
