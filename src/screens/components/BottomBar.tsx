import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { createThemedStyles } from '../theme/appTheme';

export const BOTTOM_BAR_PADDING = 10;

/** Holds a screen's main actions above the home indicator. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { insets, screenPadding } = useScreenLayout();
  const paddingBottom = Math.max(insets.bottom, BOTTOM_BAR_PADDING);
  return <View {...viewProps} style={[styles.bar, screenPadding, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: BOTTOM_BAR_PADDING,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
