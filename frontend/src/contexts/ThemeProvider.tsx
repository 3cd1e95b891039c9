import type { PropsWithChildren, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../theme';
import { usePreferences } from './PreferencesContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { isDark } = usePreferences();
  return <PaperProvider theme={isDark ? darkTheme : lightTheme}>{children}</PaperProvider>;
}
