import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../display/Text';

interface BarStepperProps {
  title: string;
  value: string;
  index: number;
  barCount: number;
  onChange(index: number): void;
}

/** The selected bar between two buttons, because a month's columns are too narrow for a thumb. */
export function BarStepper({
  title,
  value,
  index,
  barCount,
  onChange,
}: BarStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('common.chart.previousBar')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        testID="selected-bar"
        style={styles.selection}
      >
        <Text variant="caption" align="center">
          {title}
        </Text>
        <Text variant="title" align="center">
          {value}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('common.chart.nextBar')}
        disabled={index === barCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  selection: { flex: 1 },
});
