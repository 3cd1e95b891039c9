import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { Divider } from '../display/Divider';

interface RowGroupProps extends PropsWithChildren {
  /** Drops the card and cancels the rows' padding, so that they line up with a sheet's fields. */
  inSheet?: boolean;
}

/** A card of rows with a divider between them. */
export function RowGroup({ inSheet, children }: RowGroupProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={inSheet ? styles.sheetGroup : [styles.group, { backgroundColor: colors.surface }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.gutter} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a `RowGroup`, for a virtualized list that renders its rows separately. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider inset={spacing.gutter} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card, boxShadow: shadows.card, overflow: 'hidden' },
  sheetGroup: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.card,
  },
});
