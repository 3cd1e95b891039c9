import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, FigureRow, StatGrid } from '../../components';
import { getDifferenceColor } from '../../domain/shiftStatus';
import { useFormat } from '../../hooks/useFormat';
import type { ShiftDetailResponse } from '../../services/api';
import { spacing } from '../../theme';
import { formatBanknotes } from './shiftTexts';

const MISSING_VALUE = '–';

export function CashFigures({ shift }: { shift: ShiftDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const formatFigure = (value: string | null, signed = false) =>
    value === null ? MISSING_VALUE : format.formatAmount(value, { signed });

  if (shift.status === 'open') {
    return (
      <Card gap={spacing.sm}>
        <FigureRow
          label={t('common.figures.openingFloat')}
          value={formatFigure(shift.opening_float_srd)}
          detail={t('shifts.detail.provisionalFloat')}
        />
        <FigureRow
          label={t('common.figures.hourlyWage')}
          value={formatFigure(shift.wage_at_shift_srd)}
        />
      </Card>
    );
  }
  if (shift.counted_at === null) return null;

  const hasCashAdjustment = shift.adjustments.some(
    (adjustment) => adjustment.adjustment_type === 'cash',
  );
  return (
    <Card gap={spacing.sm}>
      <FigureRow
        label={t('common.figures.openingFloat')}
        value={formatFigure(shift.opening_float_srd)}
      />
      <FigureRow label={t('common.figures.balance')} value={formatFigure(shift.balance_srd)} />
      <Divider />
      <FigureRow
        label={t('common.figures.expectedCash')}
        value={formatFigure(shift.expected_cash_srd)}
        bold
      />
      <FigureRow
        label={t('common.figures.countedCash')}
        value={formatFigure(shift.counted_cash_srd)}
        detail={formatBanknotes(shift.banknote_counts, t, format)}
      />
      {hasCashAdjustment && (
        <>
          <Divider />
          <FigureRow
            label={t('shifts.detail.originalDifference')}
            value={formatFigure(shift.difference_srd, true)}
            testID="original-difference"
          />
          <FigureRow
            label={t('common.figures.adjustedDifference')}
            value={formatFigure(shift.adjusted_difference_srd, true)}
            valueColor={getDifferenceColor(shift)}
            bold
            testID="adjusted-difference"
          />
        </>
      )}
    </Card>
  );
}

/** Commission, hours and labor cost: a grid, or rows with the originals once one is adjusted. */
export function WorkFigures({ shift }: { shift: ShiftDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  if (shift.status === 'open') return null;

  const formatFigure = (value: string | null) =>
    value === null ? MISSING_VALUE : formatAmount(value);
  const figures = (
    [
      ['commission', shift.commission_srd, shift.adjusted_commission_srd],
      ['hours', shift.hours, shift.adjusted_hours],
      ['laborCost', shift.labor_cost_srd, shift.adjusted_labor_cost_srd],
    ] as const
  ).map(([key, original, adjusted]) => ({
    label: t(`common.figures.${key}`),
    value: formatFigure(adjusted),
    detail:
      original === adjusted
        ? undefined
        : t('shifts.detail.originally', { value: formatFigure(original) }),
  }));

  return (
    <Card gap={spacing.sm}>
      {figures.some((figure) => figure.detail) ? (
        figures.map((figure) => <FigureRow key={figure.label} {...figure} bold />)
      ) : (
        <StatGrid stats={figures} />
      )}
    </Card>
  );
}
