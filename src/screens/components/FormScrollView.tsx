import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { BOTTOM_BAR_PADDING, BottomBar } from './BottomBar';

/** Keeps the error below the focused field clear of the keyboard too. */
const FIELD_CLEARANCE = 44;

export type FormScrollViewHandle = ComponentRef<typeof KeyboardAwareScrollView>;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  ref?: Ref<FormScrollViewHandle>;
  /** Shown in a bar that stays above the keyboard. */
  footer: ReactNode;
}

/** Scrolls the focused field clear of the keyboard and of `footer`. */
export function FormScrollView({ footer, ...scrollViewProps }: FormScrollViewProps): ReactElement {
  const [barSize, handleBarLayout] = useMeasuredSize();
  // The keyboard covers the home indicator, so the bar gives up that padding.
  const coveredPadding = Math.max(useSafeAreaInsets().bottom - BOTTOM_BAR_PADDING, 0);
  return (
    <>
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={FIELD_CLEARANCE + (footer ? barSize.height - coveredPadding : 0)}
        keyboardShouldPersistTaps="handled"
      />
      {footer && (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>
          <BottomBar onLayout={handleBarLayout} style={styles.bar}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8 },
});
