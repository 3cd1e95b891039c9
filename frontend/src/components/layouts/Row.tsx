import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends PropsWithChildren {
  gap?: number;
}

interface RowProps extends StackProps {
  align?: 'center' | 'flex-start';
  /** Moves a child that does not fit to the next line. */
  wrap?: boolean;
}

/** Spreads its children over one line. Wrap the one that may shrink in `<Column fill>`. */
export function Row({ gap = spacing.gap, align = 'center', wrap, children }: RowProps): ReactNode {
  return (
    <View style={[styles.row, { columnGap: gap, alignItems: align }, wrap && styles.wrap]}>
      {children}
    </View>
  );
}

export function Column({ gap = 0, fill, children }: StackProps & { fill?: boolean }): ReactNode {
  return <View style={[{ gap }, fill && styles.fill]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
  fill: { flex: 1 },
});
