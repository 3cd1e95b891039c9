import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useIsLargeFont } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../display/Text';
import { Column } from '../layouts/Row';

/** The narrowest text column beside an amount or badge, at the default font size. */
const MIN_TEXT_WIDTH = 120;

interface AmountRowProps {
  /** A decorative icon, left out when the text needs its width. */
  leading: ReactNode;
  title: string;
  amount: string;
  subtitle: string;
  /** A caption or badge below the amount. */
  amountDetail?: ReactNode;
  /** A third line, with `badge` at its end. */
  remark?: string | null;
  badge?: ReactNode;
  /** Strikes through the title and the amount. */
  voided?: boolean;
  onPress(): void;
}

/**
 * A list row for free text beside a large amount. Unlike in `ListRow`, each line wraps by itself,
 * so that a wide amount or badge does not squeeze the other lines.
 */
export function AmountRow({
  leading,
  title,
  amount,
  subtitle,
  amountDetail,
  remark,
  badge,
  voided,
  onPress,
}: AmountRowProps): ReactNode {
  const textStyle = [styles.text, { flexBasis: MIN_TEXT_WIDTH * useWindowDimensions().fontScale }];
  const isLargeFont = useIsLargeFont();
  const color = voided ? 'onSurfaceVariant' : undefined;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {!isLargeFont && leading}
      <Column fill>
        <View style={styles.line}>
          <Text
            variant="title"
            color={color}
            strikethrough={voided}
            numberOfLines={2}
            style={textStyle}
          >
            {title}
          </Text>
          <Text variant="title" color={color} strikethrough={voided}>
            {amount}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" numberOfLines={2} style={textStyle}>
            {subtitle}
          </Text>
          {amountDetail}
        </View>
        <View style={styles.line}>
          {remark ? (
            <Text variant="caption" numberOfLines={2} style={textStyle}>
              {remark}
            </Text>
          ) : null}
          {badge}
        </View>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
