import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeFont } from '../../theme';

/** Lays buttons out side by side, or stacked when the font is enlarged. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isStacked = useIsLargeFont();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={!isStacked && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  cell: { flex: 1 },
});
