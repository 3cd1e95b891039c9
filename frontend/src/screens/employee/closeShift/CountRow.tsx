import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';

interface CountRowProps extends PropsWithChildren {
  label: ReactNode;
  /** Null while the input is invalid. */
  amountCents: number | null;
  errorMessage?: string;
}

/** One line of the count. An amount that does not fit wraps onto a line of its own. */
export function CountRow({ label, amountCents, errorMessage, children }: CountRowProps): ReactNode {
  const { formatAmount } = useFormat();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.label}>{label}</View>
        <View style={styles.controls}>{children}</View>
        <Text
          bold
          align="right"
          color={amountCents ? 'onSurface' : 'onSurfaceVariant'}
          style={styles.amount}
        >
          {amountCents === null ? '–' : formatAmount(amountCents)}
        </Text>
      </View>
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.gap, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  label: { minWidth: 56 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
