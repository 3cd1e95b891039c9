import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, KeyFigure, Text } from '../../components';
import { getDifferenceColor, getShiftDisplayStatus } from '../../domain/shiftStatus';
import { useFormat } from '../../hooks/useFormat';
import type { ShiftDetailResponse } from '../../services/api';
import { spacing } from '../../theme';
import { formatVerdict } from './shiftTexts';

function getTone(shift: ShiftDetailResponse): 'success' | 'warning' | 'error' {
  const color = getDifferenceColor(shift);
  if (color !== 'onSurface') return color;
  return getShiftDisplayStatus(shift) === 'explained' ? 'warning' : 'success';
}

/** Renders nothing for a shift without a cash count. */
export function DifferenceCard({ shift }: { shift: ShiftDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const {
    difference_srd: original,
    adjusted_difference_srd: adjusted,
    tolerance_srd: tolerance,
  } = shift;
  if (original === null || adjusted === null || tolerance === null) return null;

  const tone = getTone(shift);
  return (
    <Card tone={tone} gap={0} testID="difference-card">
      <KeyFigure
        color={tone}
        label={formatVerdict(shift, t)}
        value={formatAmount(adjusted, { signed: true, currency: true })}
      />
      <View style={styles.captions}>
        {original !== adjusted && (
          <Text variant="label" color={tone}>
            {t('shifts.detail.originally', { value: formatAmount(original, { signed: true }) })}
          </Text>
        )}
        <Text variant="label" color={tone}>
          {t('common.figures.tolerance')} {formatAmount(tolerance)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
