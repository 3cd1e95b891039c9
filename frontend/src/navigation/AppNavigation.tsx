import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';

import { ErrorBoundary, OverlayHost } from '../components';
import { createNavigationTheme, useAppTheme } from '../theme';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactNode {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => hideSplashScreen(), []);

  return (
    <ErrorBoundary>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <OverlayHost>
          <RootNavigator />
        </OverlayHost>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
