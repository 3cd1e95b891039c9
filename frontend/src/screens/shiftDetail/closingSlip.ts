import type { TFunction } from 'i18next';

import type { Formatter } from '../../hooks/useFormat';
import type { ShiftDetailResponse } from '../../services/api';
import { formatBanknotes, formatShiftTimes, formatSlipNumber, formatVerdict } from './shiftTexts';

interface SlipOptions {
  shift: ShiftDetailResponse;
  slipNumber: number;
  businessName: string;
  t: TFunction;
  format: Formatter;
}

/**
 * Returns a counted shift as a chat message: short unaligned lines, with WhatsApp's *bold*.
 * It has no wage or labor cost, because a slip is often posted in a group.
 */
export function formatClosingSlip(options: SlipOptions): string {
  const { shift, slipNumber, businessName, t, format } = options;
  const formatMoney = (amount: string) => format.formatAmount(amount, { currency: true });
  const formatDifference = (amount: string) =>
    format.formatAmount(amount, { currency: true, signed: true });

  function formatLine(label: string, value: string | null, formatValue = formatMoney): string {
    return value === null ? '' : `${label}: ${formatValue(value)}`;
  }

  function formatOriginal(
    original: string | null,
    adjusted: string | null,
    formatValue = formatMoney,
  ): string {
    if (original === null || original === adjusted) return '';
    return `(${t('shifts.detail.originally', { value: formatValue(original) })})`;
  }

  const difference = shift.adjusted_difference_srd;
  const banknotes = formatBanknotes(shift.banknote_counts, t, format);
  const paragraphs = [
    [
      `*${t('shifts.slip.title', { number: formatSlipNumber(slipNumber) })}*`,
      `${businessName} · ${shift.shop_name}`,
      shift.member_name,
      `${format.formatDate(shift.work_date, 'medium')}, ${formatShiftTimes(shift, t, format)}`,
    ],
    [
      formatLine(t('common.figures.openingFloat'), shift.opening_float_srd),
      formatLine(t('common.figures.balance'), shift.balance_srd),
      formatLine(t('common.figures.expectedCash'), shift.expected_cash_srd),
      formatLine(t('common.figures.countedCash'), shift.counted_cash_srd),
      banknotes && `(${banknotes})`,
    ],
    [
      `*${formatLine(t('common.figures.difference'), difference, formatDifference)}*`,
      formatOriginal(shift.difference_srd, difference, formatDifference),
      formatVerdict(shift, t),
    ],
    [
      formatLine(t('common.figures.commission'), shift.adjusted_commission_srd),
      formatOriginal(shift.commission_srd, shift.adjusted_commission_srd),
      formatLine(t('common.figures.hours'), shift.adjusted_hours, format.formatAmount),
      formatOriginal(shift.hours, shift.adjusted_hours, format.formatAmount),
    ],
    [formatLine(t('shifts.detail.note'), shift.note, String)],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
