import type { TFunction } from 'i18next';

import { parseDecimal } from '../../domain/money';
import { getIsoDate } from '../../domain/periods';
import { isAdjustedDifferenceWithinTolerance } from '../../domain/shiftStatus';
import { preventLineBreaks } from '../../domain/text';
import type { Formatter } from '../../hooks/useFormat';
import type { BanknoteCountResponse, ShiftDetailResponse } from '../../services/api';

const COINS_DENOMINATION = 0;
const SLIP_NUMBER_LENGTH = 4;

export function formatSlipNumber(slipNumber: number): string {
  return String(slipNumber).padStart(SLIP_NUMBER_LENGTH, '0');
}

/** "06:00–14:00", with the clock-out's date when that is a later day, or "since 06:00". */
export function formatShiftTimes(
  shift: ShiftDetailResponse,
  t: TFunction,
  format: Formatter,
): string {
  const { clock_in_at: clockInAt, clock_out_at: clockOutAt } = shift;
  if (clockOutAt === null) return t('shifts.since', { time: format.formatTime(clockInAt) });
  const timeRange = format.formatTimeRange(clockInAt, clockOutAt);
  return getIsoDate(clockOutAt) === shift.work_date
    ? timeRange
    : `${timeRange} (${format.formatDate(clockOutAt, 'dayMonth')})`;
}

/** "2 × 500 · 3 × 200 · coins 4.50". A line breaks only between the parts. */
export function formatBanknotes(
  counts: BanknoteCountResponse[],
  t: TFunction,
  format: Formatter,
): string {
  return counts
    .map(({ denomination, quantity, amount_srd }) =>
      denomination === COINS_DENOMINATION
        ? t('shifts.detail.coins', { amount: format.formatAmount(amount_srd) })
        : `${quantity} × ${denomination}`,
    )
    .map(preventLineBreaks)
    .join(' · ');
}

/** "Within tolerance", "Short" or "Over", for the adjusted difference. */
export function formatVerdict(shift: ShiftDetailResponse, t: TFunction): string {
  if (isAdjustedDifferenceWithinTolerance(shift)) return t('common.figures.withinTolerance');
  const isShort = parseDecimal(shift.adjusted_difference_srd ?? '0') < 0;
  return t(isShort ? 'common.figures.short' : 'common.figures.over');
}
