import type { MD3Theme } from 'react-native-paper';

export type AppColors = MD3Theme['colors'] & {
  appBar: string;
  onAppBar: string;
  success: string;
  successContainer: string;
  warning: string;
  warningContainer: string;
  viewfinder: string;
};

export type ColorRole = Exclude<keyof AppColors, 'elevation'>;

type BaseColors = typeof LIGHT_BASE_COLORS;

const LIGHT_BASE_COLORS = {
  primary: '#0071AE',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCECFA',
  onPrimaryContainer: '#00344F',
  appBar: '#0071AE',
  background: '#F3F6FA',
  surface: '#FFFFFF',
  onSurface: '#14212B',
  onSurfaceVariant: '#53636F',
  outline: '#72838F',
  outlineVariant: '#E1E8EF',
  success: '#14703C',
  successContainer: '#DDF3E4',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FDE6E3',
  warning: '#7A4F00',
  warningContainer: '#FFF0CF',
  backdrop: 'rgba(14, 22, 29, 0.5)',
};

const DARK_BASE_COLORS: BaseColors = {
  primary: '#7FCBFF',
  onPrimary: '#00344F',
  primaryContainer: '#123A54',
  onPrimaryContainer: '#CDE8FF',
  appBar: '#0C3550',
  background: '#0E161D',
  surface: '#18232C',
  onSurface: '#E6EDF3',
  onSurfaceVariant: '#A3B3BF',
  outline: '#7C8D99',
  outlineVariant: '#27353F',
  success: '#7BDBA0',
  successContainer: '#133524',
  error: '#FFB4AB',
  onError: '#4A1C19',
  errorContainer: '#4A1C19',
  warning: '#F4C566',
  warningContainer: '#3D2F0E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Derives every remaining MD3 role from `base`, so that none keeps Paper's default. */
function createColors(base: BaseColors, inverse: BaseColors): AppColors {
  return {
    ...base,
    onAppBar: '#FFFFFF',
    viewfinder: '#20272E',
    secondary: base.primary,
    onSecondary: base.onPrimary,
    secondaryContainer: base.primaryContainer,
    onSecondaryContainer: base.onPrimaryContainer,
    tertiary: base.success,
    onTertiary: base.surface,
    tertiaryContainer: base.successContainer,
    onTertiaryContainer: base.success,
    onErrorContainer: base.error,
    onBackground: base.onSurface,
    surfaceVariant: base.outlineVariant,
    surfaceDisabled: base.outlineVariant,
    onSurfaceDisabled: base.onSurfaceVariant,
    inverseSurface: inverse.surface,
    inverseOnSurface: inverse.onSurface,
    inversePrimary: inverse.primary,
    shadow: '#000000',
    scrim: '#000000',
    elevation: {
      level0: 'transparent',
      level1: base.surface,
      level2: base.surface,
      level3: base.surface,
      level4: base.surface,
      level5: base.surface,
    },
  };
}

export const lightColors = createColors(LIGHT_BASE_COLORS, DARK_BASE_COLORS);
export const darkColors = createColors(DARK_BASE_COLORS, LIGHT_BASE_COLORS);

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export const TONE_COLORS: Record<Tone, { background: ColorRole; foreground: ColorRole }> = {
  info: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
};
