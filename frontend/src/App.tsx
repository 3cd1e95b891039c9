import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components';
import { DataProvider } from './contexts/DataProvider';
import { PreferencesProvider } from './contexts/PreferencesContext';
import { ThemeProvider } from './contexts/ThemeProvider';
import { AppNavigation } from './navigation/AppNavigation';
import type { Adapters } from './services/device/adapters';
import { fontAssets } from './theme';

// AppNavigation hides the splash screen once fonts, preferences and stored data are loaded.
void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PreferencesProvider>
            <ThemeProvider>
              <DataProvider adapters={adapters} apiUrl={apiUrl}>
                {(areFontsLoaded || fontError) && <AppNavigation />}
              </DataProvider>
              <ToastHost />
              <StatusBar style="light" />
            </ThemeProvider>
          </PreferencesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
