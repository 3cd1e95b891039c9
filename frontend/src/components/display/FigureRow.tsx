import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeFont, type ColorRole } from '../../theme';
import { Text } from './Text';

/** The longest Dutch label is one word, which fits a card on a 360 dp screen up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.85;

interface FigureRowProps {
  label: string;
  value: string;
  bold?: boolean;
  valueColor?: ColorRole;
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
  detail,
  action,
  testID,
}: FigureRowProps): ReactNode {
  const isLargeFont = useIsLargeFont();
  return (
    <View accessible={!action} testID={testID}>
      <View style={[styles.row, isLargeFont && styles.wrappingRow]}>
        <Text
          bold={bold}
          color={bold ? 'onSurface' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={isLargeFont ? styles.wrappingLabel : styles.label}
        >
          {label}
        </Text>
        {action}
        <Text
          bold={bold}
          color={valueColor}
          align="right"
          style={isLargeFont ? styles.wrappingValue : styles.value}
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
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.gap },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wrappingLabel: { flexGrow: 1, maxWidth: '100%' },
  wrappingValue: { maxWidth: '100%' },
});
