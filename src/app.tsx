import './locales/i18n';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/error-boundary';
import { useConnectionMonitor } from './hooks/use-connection-monitor';
import { RootNavigator } from './navigation/root-navigator';
import { PlatformContext, type PlatformServices } from './platform/services';
import { ThemeProvider } from './providers/theme-provider';
import { queryClient } from './services/query-cache';
import { restoreSession } from './services/session';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

void preventAutoHideAsync();

interface AppProps {
  platform: PlatformServices;
  /** Used until the user enters a server address. */
  defaultServerUrl: string;
  /** The screens to open with, in place of Home. */
  initialState?: InitialState;
}

export function App({ platform, defaultServerUrl, initialState }: AppProps) {
  const [isReady, setIsReady] = useState(false);
  useConnectionMonitor();

  useEffect(() => {
    void Promise.allSettled([loadFonts(FONTS), restoreSession(platform.tokenStorage, defaultServerUrl)]).then(() => {
      setIsReady(true);
      hideSplashScreen();
    });
  }, [platform, defaultServerUrl]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <ErrorBoundary>
                  <RootNavigator initialState={initialState} />
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
