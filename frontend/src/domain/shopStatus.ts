import type { DashboardShop } from '../services/api';
import { parseDecimal } from './money';
import { getIsoDate, type IsoDate } from './periods';
import { isWithinTolerance } from './shiftTotals';

export type ShopStatus = 'flagged' | 'no_cash_entries' | 'balanced' | 'neutral';

export interface ShopContext {
  date: IsoDate;
  toleranceCents: number;
  hasReviewItems: boolean;
}

/** "balanced" needs a count on `date`. Shortages and overages are checked apart. */
export function getShopStatus(shop: DashboardShop, context: ShopContext): ShopStatus {
  if (shop.flagged_shift_count > 0) return 'flagged';
  if (!shop.has_cash_entries) return 'no_cash_entries';
  const isCounted =
    shop.last_counted_at !== null && getIsoDate(shop.last_counted_at) === context.date;
  const isBalanced = [shop.totals.shortage_srd, shop.totals.overage_srd].every((amount) =>
    isWithinTolerance(parseDecimal(amount), context.toleranceCents),
  );
  const hasClosedShift = shop.closed_shift_count > 0;
  return isCounted && hasClosedShift && isBalanced && !context.hasReviewItems
    ? 'balanced'
    : 'neutral';
}
