import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components';
import { useAdapters } from './contexts/AdaptersContext';
import { DataProvider } from './contexts/DataProvider';
import { PreferencesProvider, usePreferences } from './contexts/PreferencesContext';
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

function NativeAppearance(): null {
  const { appearance } = usePreferences();
  const { setNativeAppearance } = useAdapters();
  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);
  return null;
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
                <NativeAppearance />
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
