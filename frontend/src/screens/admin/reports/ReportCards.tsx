import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, FigureRow, KeyFigure, StatGrid, Text } from '../../../components';
import { parseDecimal } from '../../../domain/money';
import { getToday, type Period } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import type { CategoryTotal, ReportResponse } from '../../../services/api';
import { spacing } from '../../../theme';

interface NetResultCardProps {
  report: ReportResponse;
  period: Period;
}

export function NetResultCard({ report, period }: NetResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatHours } = useFormat();
  const { totals } = report;
  const netResult = parseDecimal(totals.net_result_srd);
  const previousNetResult = parseDecimal(report.previous_net_result_srd);
  const change = formatAmount(netResult - previousNetResult, { signed: true });
  // A running period would always look worse than the whole one before it.
  const hasEnded = report.end_date < getToday();
  return (
    <Card gap={spacing.sm}>
      <KeyFigure
        label={t('common.figures.netResult')}
        value={formatAmount(netResult, { currency: true })}
        valueColor={netResult > 0 ? 'success' : undefined}
        testID="net-result"
      />
      <FigureRow
        label={t('common.figures.commission')}
        value={formatAmount(totals.commission_srd)}
      />
      <FigureRow
        label={`${t('common.figures.laborCost')} · ${formatHours(totals.hours)}`}
        value={formatAmount(-parseDecimal(totals.labor_cost_srd))}
      />
      <FigureRow
        label={t('common.figures.expenses')}
        value={formatAmount(-parseDecimal(totals.expenses_srd))}
      />
      <Divider />
      <FigureRow
        label={t(`reports.previousResult.${period}`)}
        value={formatAmount(previousNetResult)}
        detail={hasEnded ? t('reports.change', { amount: change }) : undefined}
      />
    </Card>
  );
}

export function DifferencesCard({ report }: { report: ReportResponse }): ReactNode {
  const { totals } = report;
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const formatSigned = (amount: string): string => formatAmount(amount, { signed: true });
  return (
    <Card>
      <StatGrid
        stats={[
          {
            label: t('common.figures.short'),
            value: formatSigned(totals.shortage_srd),
            color: report.short_shift_count > 0 ? 'error' : undefined,
          },
          { label: t('common.figures.over'), value: formatSigned(totals.overage_srd) },
          {
            label: t('common.figures.difference'),
            value: formatSigned(totals.adjusted_difference_srd),
          },
        ]}
      />
      {totals.difference_srd !== totals.adjusted_difference_srd && (
        <Text variant="caption">
          {t('reports.differenceBeforeAdjustments', {
            amount: formatSigned(totals.difference_srd),
          })}
        </Text>
      )}
    </Card>
  );
}

export function ExpenseCategoriesCard({
  categoryTotals,
}: {
  categoryTotals: CategoryTotal[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  if (categoryTotals.length === 0) return null;
  return (
    <Card gap={spacing.sm}>
      <Text role="heading" variant="overline">
        {t('reports.expensesByCategory')}
      </Text>
      {categoryTotals.map(({ category, expenses_srd }) => (
        <FigureRow
          key={category}
          label={t(`common.expenseCategories.${category}`)}
          value={formatAmount(expenses_srd)}
        />
      ))}
    </Card>
  );
}
