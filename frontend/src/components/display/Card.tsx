import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing, TONE_COLORS, useAppTheme, type Tone } from '../../theme';
import { Touchable } from '../buttons/Touchable';

interface CardProps extends PropsWithChildren {
  /** "main" is the large card of a screen, such as the one that overlaps the curved header. */
  variant?: 'default' | 'main';
  /** "brand" has the app bar's color and takes `onAppBar` text. */
  tone?: Tone | 'brand';
  centered?: boolean;
  gap?: number;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'default',
  tone,
  centered,
  gap = spacing.gap,
  onPress,
  style,
  testID,
  children,
}: CardProps): ReactNode {
  const { colors } = useAppTheme();
  const toneRole = tone === 'brand' ? 'appBar' : tone && TONE_COLORS[tone].background;
  const cardStyle = [
    styles[variant],
    { gap, backgroundColor: colors[toneRole ?? 'surface'] },
    tone && styles.flat,
    centered && styles.centered,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} testID={testID}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  default: { padding: spacing.gutter, borderRadius: radii.card, boxShadow: shadows.card },
  main: { padding: spacing.lg, borderRadius: radii.sheet, boxShadow: shadows.raised },
  flat: { boxShadow: [] },
  centered: { alignItems: 'center' },
});
