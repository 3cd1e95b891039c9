import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, useTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type AppColors } from './colors';
import { fontFamilies } from './typography';

export type AppTheme = Omit<MD3Theme, 'colors'> & { colors: AppColors };

const regularFont = { fontFamily: fontFamilies.regular, fontWeight: 'normal' } as const;
const boldFont = { fontFamily: fontFamilies.bold, fontWeight: 'normal' } as const;
const fonts = configureFonts({ config: { ...regularFont, letterSpacing: 0 } });

// Importing Paper's own MD3 themes would defeat its Babel plugin and bundle every component.
const baseTheme = { version: 3, isV3: true, roundness: 4, animation: { scale: 1 }, fonts } as const;

export const lightTheme: AppTheme = { ...baseTheme, dark: false, colors: lightColors };
export const darkTheme: AppTheme = { ...baseTheme, dark: true, colors: darkColors };

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: { regular: regularFont, medium: regularFont, bold: boldFont, heavy: boldFont },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
