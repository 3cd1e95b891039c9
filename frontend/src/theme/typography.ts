import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

// Each weight is its own family. Setting `fontWeight` makes Android fall back to the system font.
export const fontFamilies = { regular: 'Nunito_600SemiBold', bold: 'Nunito_800ExtraBold' } as const;

export const textStyles = {
  clock: { fontFamily: fontFamilies.bold, fontSize: 60, lineHeight: 72 },
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
