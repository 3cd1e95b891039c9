import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Instant, IsoDate } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import { spacing, useAppTheme } from '../../theme';
import { Text } from '../display/Text';

/** The day number above its weekday, as the leading element of a `ListRow`. */
export function DateColumn({ date }: { date: IsoDate | Instant }): ReactNode {
  const { colors } = useAppTheme();
  const { formatDate } = useFormat();
  return (
    <View style={[styles.column, { borderRightColor: colors.outlineVariant }]}>
      <Text variant="heading">{formatDate(date, 'dayNumber')}</Text>
      <Text variant="overline">{formatDate(date, 'weekday')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 46, alignItems: 'center', paddingRight: spacing.gap, borderRightWidth: 1 },
});
