import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorRole } from '../../theme';
import { Text } from './Text';

interface FigureRowProps {
  label: string;
  value: string;
  bold?: boolean;
  valueColor?: ColorRole;
  strikethrough?: boolean;
  /** A right-aligned caption below the value. */
  detail?: string;
  /** A `LinkButton` before the value. */
  action?: ReactNode;
  testID?: string;
}

export function FigureRow({
  label,
  value,
  bold,
  valueColor,
  strikethrough,
  detail,
  action,
  testID,
}: FigureRowProps): ReactNode {
  return (
    <View accessible={!action} testID={testID}>
      <View style={styles.row}>
        <Text bold={bold} color={bold ? 'onSurface' : 'onSurfaceVariant'} style={styles.label}>
          {label}
        </Text>
        {action}
        <Text
          bold={bold}
          color={valueColor}
          strikethrough={strikethrough}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" align="right">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
