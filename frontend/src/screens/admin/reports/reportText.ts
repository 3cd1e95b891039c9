import type { TFunction } from 'i18next';

import type { Formatter } from '../../../hooks/useFormat';
import type { ReportResponse } from '../../../services/api';

interface ReportTextOptions {
  businessName: string;
  /** The name of the one shop that the report covers, or "All shops". */
  shopLabel: string;
  t: TFunction;
  format: Formatter;
}

/** Plain lines that need no fixed-width font. WhatsApp shows text between asterisks in bold. */
export function buildReportText(
  report: ReportResponse,
  { businessName, shopLabel, t, format }: ReportTextOptions,
): string {
  const { totals } = report;
  const formatMoney = (amount: string): string => format.formatAmount(amount, { currency: true });
  const formatDifference = (amount: string): string =>
    format.formatAmount(amount, { currency: true, signed: true });
  const period = format.formatDateRange({ startDate: report.start_date, endDate: report.end_date });

  const heading = [`*${businessName}*`, `${period} · ${shopLabel}`];
  const result = [
    `${t('common.figures.commission')}: ${formatMoney(totals.commission_srd)}`,
    `${t('common.figures.laborCost')}: ${formatMoney(totals.labor_cost_srd)} (${format.formatHours(totals.hours)})`,
    `${t('common.figures.expenses')}: ${formatMoney(totals.expenses_srd)}`,
    ...report.category_totals.map(
      ({ category, expenses_srd }) =>
        `- ${t(`common.expenseCategories.${category}`)}: ${formatMoney(expenses_srd)}`,
    ),
    `*${t('common.figures.netResult')}: ${formatMoney(totals.net_result_srd)}*`,
  ];
  const differences = [
    `${t('common.figures.short')}: ${formatDifference(totals.shortage_srd)}`,
    `${t('common.figures.over')}: ${formatDifference(totals.overage_srd)}`,
    `${t('common.figures.difference')}: ${formatDifference(totals.adjusted_difference_srd)}`,
  ];
  const shops = [
    `*${t('reports.share.netResultByShop')}*`,
    ...report.shop_totals.map(
      (shop) => `- ${shop.shop_name}: ${formatMoney(shop.totals.net_result_srd)}`,
    ),
  ];
  const sections = [
    heading,
    result,
    differences,
    ...(report.shop_totals.length > 1 ? [shops] : []),
  ];
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}
