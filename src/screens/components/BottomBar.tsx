import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { createThemedStyles } from '../theme/appTheme';

const VERTICAL_PADDING = 10;

/** Holds a screen's main actions above the home indicator. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { insets, screenPadding } = useScreenLayout();
  const paddingBottom = Math.max(insets.bottom, VERTICAL_PADDING);
  return <View {...viewProps} style={[styles.bar, screenPadding, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: VERTICAL_PADDING,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
