import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { APPEARANCE_PREFERENCE } from '../../store/preferences/appearance';
import { ModalLayerHost } from '../components/ModalLayer';
import { ToastProvider } from '../components/ToastProvider';
import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';
import { ImportHost } from '../import/ImportHost';
import { ShareHost } from '../share/ShareHost';
import { ShareRequestProvider } from '../share/ShareRequestProvider';
import { ErrorBoundary } from '../startup/ErrorBoundary';
import { WebViewGate } from '../startup/WebViewGate';
import { useAppTheme } from '../theme/appTheme';
import { createNavigationTheme } from '../theme/libraryThemes';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ThumbnailHost } from '../thumbnails/ThumbnailHost';
import { RootNavigator } from './RootNavigator';

/** The running app, in the appearance that the user chose. */
export function AppShell(): ReactElement {
  const { systemActions } = useServices();
  const [appearance] = usePreference(APPEARANCE_PREFERENCE);

  useEffect(() => {
    systemActions.setAppearance(appearance);
  }, [systemActions, appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <WebViewGate>
          <Navigation />
        </WebViewGate>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function Navigation(): ReactElement {
  const { systemActions } = useServices();
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} onReady={() => systemActions.hideLaunchScreen()}>
      <ToastProvider>
        <ShareRequestProvider>
          <ModalLayerHost>
            <ThumbnailHost />
            <RootNavigator />
            <ImportHost />
            <ShareHost />
          </ModalLayerHost>
        </ShareRequestProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
