import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: AppTheme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: AppTheme = { isDark: true, colors: DARK_COLORS };

export const AppThemeContext = createContext<AppTheme>(LIGHT_THEME);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

/** Returns a hook that gives the styles of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
