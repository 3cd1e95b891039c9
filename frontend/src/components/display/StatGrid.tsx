import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type ColorRole } from '../../theme';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  color?: ColorRole;
}

/** The characters of a value that fit across a card on a 360 dp screen at the default font size. */
const LINE_LENGTH = 30;
const MIN_CELL_LENGTH = 7;

/** Three columns, or fewer when the font is enlarged or a value is long. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellLength = Math.max(MIN_CELL_LENGTH, ...stats.map(({ value }) => value.length));
  const fittingCount = Math.floor(LINE_LENGTH / (cellLength * fontScale));
  const columnCount = Math.max(1, Math.min(fittingCount, fontScale > 1.2 ? 2 : 3));
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="title" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { paddingRight: spacing.xs, justifyContent: 'space-between' },
});
