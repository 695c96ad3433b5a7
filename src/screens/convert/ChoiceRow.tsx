import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { SegmentedControl } from '../components/SegmentedControl';

type ChoiceRowProps<Value extends string> = Omit<ComponentProps<typeof SegmentedControl<Value>>, 'style'> & {
  /** For choices that explain themselves and need the full width. */
  hidesLabel?: boolean;
};

/** A labeled segmented control, which moves below its label where both do not fit. */
export function ChoiceRow<Value extends string>({ hidesLabel, ...controlProps }: ChoiceRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      {!hidesLabel && (
        <AppText color={controlProps.disabled ? 'onSurfaceVariant' : 'onSurface'} style={styles.label}>
          {controlProps.label}
        </AppText>
      )}
      <SegmentedControl {...controlProps} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 6 },
  label: { minWidth: 104, paddingLeft: 8, paddingRight: 4, paddingVertical: 6 },
  control: { flexGrow: 1, maxWidth: '100%' },
});
