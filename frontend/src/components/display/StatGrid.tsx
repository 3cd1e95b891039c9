import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type ColorRole } from '../../theme';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  color?: ColorRole;
}

const MAX_THREE_COLUMN_LENGTH = 10;

/** Three columns, or fewer when the font is enlarged or a value is long. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasLongValue = stats.some(({ value }) => value.length > MAX_THREE_COLUMN_LENGTH);
  const columnCount = 3 - Number(hasLongValue) - Number(fontScale > 1.2);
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
