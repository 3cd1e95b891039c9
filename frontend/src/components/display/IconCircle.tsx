import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, useAppTheme, useIsLargeFont, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DIAMETERS = { small: 40, large: 84 };
const ICON_SIZES = { small: 22, large: 44 };

interface CircleProps {
  tone?: Tone;
  size?: keyof typeof DIAMETERS;
}

/** Decorative. A small circle stands beside text, and is left out when that text is enlarged. */
function Circle({ tone, size, children }: PropsWithChildren<Required<CircleProps>>): ReactNode {
  const { colors } = useAppTheme();
  const isLargeFont = useIsLargeFont();
  if (isLargeFont && size === 'small') return null;
  const backgroundColor = colors[TONE_COLORS[tone].background];
  return (
    <View aria-hidden style={[styles.circle, { width: DIAMETERS[size], backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconCircle({
  icon,
  tone = 'info',
  size = 'small',
}: CircleProps & { icon: IconName }): ReactNode {
  return (
    <Circle tone={tone} size={size}>
      <Icon name={icon} size={ICON_SIZES[size]} color={TONE_COLORS[tone].foreground} />
    </Circle>
  );
}

/** Returns the first letters of the first and last word of `name`. */
function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, tone = 'info' }: { name: string; tone?: Tone }): ReactNode {
  return (
    <Circle tone={tone} size="small">
      <Text bold color={TONE_COLORS[tone].foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { aspectRatio: 1, borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
