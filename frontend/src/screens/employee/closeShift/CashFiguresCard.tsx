import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, FigureRow, LinkButton } from '../../../components';
import type { CashTotals } from '../../../domain/shiftTotals';
import { useFormat } from '../../../hooks/useFormat';
import type { OpeningFloat } from '../../../hooks/useOpeningFloat';
import type { CloseStep } from '../../../services/sync/closeDrafts';
import { spacing } from '../../../theme';

interface CashFiguresCardProps {
  openingFloat: OpeningFloat;
  balanceCents: number;
  totals: CashTotals;
  onSelectStep(step: CloseStep): void;
}

export function CashFiguresCard({
  openingFloat,
  balanceCents,
  totals,
  onSelectStep,
}: CashFiguresCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const formatFloatAmount = (cents: number): string =>
    openingFloat.isKnown ? formatAmount(cents) : t('closeShift.summary.unknown');
  return (
    <Card gap={spacing.sm}>
      <FigureRow
        label={t('common.figures.openingFloat')}
        value={formatFloatAmount(openingFloat.cents)}
      />
      <FigureRow
        label={t('common.figures.balance')}
        value={formatAmount(balanceCents)}
        action={
          <LinkButton
            label={t('common.actions.edit')}
            accessibilityLabel={t('closeShift.summary.editFigures')}
            onPress={() => onSelectStep('figures')}
          />
        }
      />
      <Divider />
      <FigureRow
        bold
        label={t('common.figures.expectedCash')}
        value={formatFloatAmount(totals.expectedCashCents)}
      />
      <FigureRow
        bold
        label={t('common.figures.countedCash')}
        value={formatAmount(totals.countedCashCents)}
        action={
          <LinkButton
            label={t('closeShift.summary.recount')}
            onPress={() => onSelectStep('count')}
          />
        }
      />
    </Card>
  );
}
