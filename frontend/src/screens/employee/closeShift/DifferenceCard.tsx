import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, KeyFigure, Text } from '../../../components';
import type { CashTotals } from '../../../domain/shiftTotals';
import { useFormat } from '../../../hooks/useFormat';
import type { OpeningFloat } from '../../../hooks/useOpeningFloat';
import { spacing } from '../../../theme';

interface DifferenceCardProps {
  totals: CashTotals;
  toleranceCents: number;
  openingFloat: OpeningFloat;
  onRecount(): void;
}

export function DifferenceCard({
  totals,
  toleranceCents,
  openingFloat,
  onRecount,
}: DifferenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();

  // Without a float any difference would be false.
  if (!openingFloat.isKnown) {
    return (
      <Card variant="main" tone="info" centered>
        <KeyFigure
          centered
          color="onPrimaryContainer"
          label={t('common.figures.countedCash')}
          value={formatAmount(totals.countedCashCents, { currency: true })}
          caption={t('closeShift.summary.differenceUnknown')}
        />
      </Card>
    );
  }

  const isFlagged = totals.status === 'flagged';
  const tone = isFlagged ? 'error' : 'success';
  const direction = totals.differenceCents < 0 ? 'short' : 'over';
  return (
    <Card variant="main" tone={tone} centered gap={spacing.xs}>
      <Icon name={isFlagged ? 'alert-circle' : 'check-circle'} size={44} color={tone} />
      <KeyFigure
        centered
        color={tone}
        value={formatAmount(totals.differenceCents, { currency: true, signed: true })}
      />
      <Text bold color={tone} align="center">
        {t(`closeShift.summary.${isFlagged ? direction : 'withinTolerance'}`, {
          tolerance: formatAmount(toleranceCents),
        })}
      </Text>
      {openingFloat.isProvisional && (
        <Text variant="caption" color={tone} align="center">
          {t('closeShift.summary.provisional')}
        </Text>
      )}
      {isFlagged && direction === 'over' && (
        <Text variant="caption" color={tone} align="center">
          {t('closeShift.summary.overHint')}
        </Text>
      )}
      {isFlagged && (
        <Button
          destructive
          variant="outlined"
          icon="refresh"
          label={t('closeShift.summary.countAgain')}
          onPress={onRecount}
          style={{ marginTop: spacing.sm }}
        />
      )}
    </Card>
  );
}
