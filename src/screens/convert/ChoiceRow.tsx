import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { SegmentedControl } from '../components/SegmentedControl';

/** Fits three choices at the default text size. */
const MIN_CONTROL_WIDTH = 204;

type ChoiceRowProps<Value extends string> = Omit<ComponentProps<typeof SegmentedControl<Value>>, 'style'> & {
  /** For choices that explain themselves and need the full width. */
  hidesLabel?: boolean;
};

/** A labeled segmented control, which moves below its label where both do not fit. */
export function ChoiceRow<Value extends string>({ hidesLabel, ...controlProps }: ChoiceRowProps<Value>): ReactElement {
  // Without a basis, Yoga measures a row of growing segments at the full width, so the control would always wrap.
  const flexBasis = MIN_CONTROL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {!hidesLabel && (
        <AppText color={controlProps.disabled ? 'onSurfaceVariant' : 'onSurface'} style={styles.label}>
          {controlProps.label}
        </AppText>
      )}
      <SegmentedControl {...controlProps} style={[styles.control, { flexBasis }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 6 },
  label: { minWidth: 104, paddingLeft: 8, paddingRight: 4, paddingVertical: 6 },
  control: { flexGrow: 1, maxWidth: '100%' },
});
