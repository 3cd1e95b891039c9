import { randomUUID } from 'node:crypto';

import { getToday } from '../../../frontend/src/domain/periods';
import type {
  DashboardResponse,
  DashboardShop,
  ReviewItem,
  ReviewQueuePage,
  Totals,
} from '../../../frontend/src/services/api';
import { buildPage, COLLEAGUE, getTimeHoursAgo, SHOP_ID } from './common';

export function buildTotals(overrides: Partial<Totals> = {}): Totals {
  return {
    shift_count: 0,
    commission_srd: '0.00',
    difference_srd: '0.00',
    adjusted_difference_srd: '0.00',
    shortage_srd: '0.00',
    overage_srd: '0.00',
    hours: '0.00',
    labor_cost_srd: '0.00',
    expenses_srd: '0.00',
    net_result_srd: '0.00',
    ...overrides,
  };
}

export function buildDashboardShop(overrides: Partial<DashboardShop> = {}): DashboardShop {
  return {
    shop_id: SHOP_ID,
    shop_name: 'Centrum',
    totals: buildTotals(),
    open_shift_count: 0,
    closed_shift_count: 1,
    flagged_shift_count: 0,
    latest_flagged_shift_id: null,
    last_counted_at: getTimeHoursAgo(0),
    last_counted_cash_srd: '2400.00',
    has_cash_entries: true,
    ...overrides,
  };
}

export function buildDashboard(overrides: Partial<DashboardResponse> = {}): DashboardResponse {
  return { date: getToday(), totals: buildTotals(), shops: [buildDashboardShop()], ...overrides };
}

/** A colleague's shift that is SRD 100 short. */
export function buildReviewItem(overrides: Partial<ReviewItem> = {}): ReviewItem {
  const shiftId = overrides.shift_id ?? randomUUID();
  return {
    entity_id: shiftId,
    shift_id: shiftId,
    reason_code: 'flagged',
    occurred_at: getTimeHoursAgo(8),
    shop_id: SHOP_ID,
    shop_name: 'Centrum',
    ...COLLEAGUE,
    amount_srd: '-100.00',
    hours: '8.00',
    movement_type: null,
    adjustment_type: null,
    ...overrides,
  };
}

export function buildReviewQueue(items: ReviewItem[]): ReviewQueuePage {
  const discrepancies = items.filter((item) => item.reason_code === 'flagged');
  return {
    ...buildPage(items),
    total_count: items.length,
    discrepancy_count: discrepancies.length,
  };
}
