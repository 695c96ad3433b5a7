import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import type { Appearance } from '../../store/preferences/appearance';
import { AppThemeContext, DARK_THEME, LIGHT_THEME } from './appTheme';
import { createPaperTheme } from './libraryThemes';

export function ThemeProvider({ appearance, children }: PropsWithChildren<{ appearance: Appearance }>): ReactElement {
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </AppThemeContext>
  );
}
