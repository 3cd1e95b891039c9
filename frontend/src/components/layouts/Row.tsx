import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends PropsWithChildren {
  gap?: number;
}

/** Spreads its children over one line. Wrap the one that may shrink in `<Column fill>`. */
export function Row({
  gap = spacing.gap,
  align = 'center',
  children,
}: StackProps & { align?: 'center' | 'flex-start' }): ReactNode {
  return <View style={[styles.row, { gap, alignItems: align }]}>{children}</View>;
}

export function Column({ gap = 0, fill, children }: StackProps & { fill?: boolean }): ReactNode {
  return <View style={[{ gap }, fill && styles.fill]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  fill: { flex: 1 },
});
