import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { AppServices } from './api/AppServices';
import { ServicesContext } from './screens/hooks/useServices';
import { i18n } from './screens/locales/i18n';
import { AppShell } from './screens/navigation/AppShell';
import { AppStoreProvider } from './screens/startup/AppStoreProvider';
import { ThemeProvider } from './screens/theme/ThemeProvider';

export function App({ services }: { services: AppServices }): ReactElement {
  const { RasterizerHost, SafeAreaProvider } = services;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <RasterizerHost />
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider appearance="system">
                <AppStoreProvider>
                  <AppShell />
                </AppStoreProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
