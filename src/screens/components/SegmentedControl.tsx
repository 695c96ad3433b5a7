import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET, RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel(value: Value): string;
  onChange(value: Value): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getValueLabel,
  onChange,
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              >
                {getValueLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SEGMENT_INSET,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, paddingVertical: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: RADII.field - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, borderColor: colors.primary },
}));
