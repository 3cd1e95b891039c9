import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../../theme';
import { Text } from './Text';

interface KeyFigureProps {
  label?: string;
  value: string;
  caption?: string;
  variant?: 'clock' | 'display' | 'heading';
  /** Colors all three lines. */
  color?: ColorRole;
  valueColor?: ColorRole;
  centered?: boolean;
  testID?: string;
}

/** "SRD 999,999.99" is the longest value that fits a 360 dp screen at the display size. */
const MAX_DISPLAY_LENGTH = 14;

/** The large figure of a card or header, with an overline above and a caption below. */
export function KeyFigure({
  label,
  value,
  caption,
  variant = 'display',
  color,
  valueColor = color,
  centered,
  testID,
}: KeyFigureProps): ReactNode {
  const align = centered ? 'center' : undefined;
  const isLong = variant === 'display' && value.length > MAX_DISPLAY_LENGTH;
  return (
    <View accessible style={styles.container} testID={testID}>
      {label ? (
        <Text variant="overline" color={color} align={align}>
          {label}
        </Text>
      ) : null}
      <Text
        variant={variant}
        color={valueColor}
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.value, isLong && styles.longValue]}
      >
        {value}
      </Text>
      {caption ? (
        <Text variant={centered ? 'body' : 'caption'} color={color} align={align}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
  value: { fontVariant: ['tabular-nums'] },
  longValue: { fontSize: 27 },
});
