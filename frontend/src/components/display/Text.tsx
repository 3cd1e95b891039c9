import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, textStyles, useAppTheme } from '../../theme';
import type { ColorRole, TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  strikethrough?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'overline'];

/** Sizes that already exceed enlarged body text scale less, so that a figure stays on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1.1,
  display: 1.2,
  heading: 1.6,
};

export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface',
  bold,
  align,
  strikethrough,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        bold && styles.bold,
        strikethrough && styles.strikethrough,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.bold },
  strikethrough: { textDecorationLine: 'line-through' },
});
