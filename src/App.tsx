import '@i18n/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@components/ui/ErrorBoundary';
import { ToastOverlay } from '@components/ui/ToastOverlay';
import type { ViewAdapters } from '@device/deviceAdapters';
import { createQueryClient } from '@hooks/queries/queryClient';
import { ServicesContext, ViewsContext } from '@hooks/useServices';
import { RootNavigator } from '@navigation/RootNavigator';
import { FatalErrorScreen } from '@screens/shared/FatalErrorScreen';
import type { Services } from '@services/createServices';
import { ThemeContext, themes } from '@theme/theme';

interface AppProps {
  services: Services;
  views: ViewAdapters;
}

export function App({ services, views }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const themeSetting = useStore(services.settingsStore, (state) => state.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[themeSetting === 'system' ? systemThemeName : themeSetting];
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider preload={false}>
                <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />
                <ErrorBoundary renderFallback={(reset) => <FatalErrorScreen onRetry={reset} />}>
                  <ViewsContext value={views}>
                    <RootNavigator />
                  </ViewsContext>
                </ErrorBoundary>
                <ToastOverlay />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
