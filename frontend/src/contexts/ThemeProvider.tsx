import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../theme';
import { usePreferences } from './PreferencesContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = usePreferences().isDark ? darkTheme : lightTheme;

  // The native root view shows through during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
