import { randomUUID } from 'node:crypto';

import {
  buildClosedShift,
  buildPage,
  buildTotals,
  getTimeHoursAgo,
  MEMBER_ID,
  SHOP_ID,
} from '../../../dev/fake-api';
import { getToday } from '../../src/domain/periods';
import type {
  AdjustmentResponse,
  CorrectionRequestResponse,
  DashboardResponse,
  DashboardShop,
  ReviewItem,
  ReviewQueuePage,
  ShiftDetailResponse,
} from '../../src/services/api';

export const COLLEAGUE = { member_id: 'member-2', member_name: 'Test Colleague' };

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

export function buildAdjustment(overrides: Partial<AdjustmentResponse> = {}): AdjustmentResponse {
  return {
    id: randomUUID(),
    shift_id: randomUUID(),
    adjustment_type: 'cash',
    amount_srd: '100.00',
    hours: null,
    reason: 'Counted later in safe',
    affects_till: false,
    reconciliation_cause: null,
    created_by: MEMBER_ID,
    created_by_name: 'Test Member',
    created_at: getTimeHoursAgo(0),
    ...overrides,
  };
}

export function buildCorrectionRequest(
  overrides: Partial<CorrectionRequestResponse> = {},
): CorrectionRequestResponse {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    shift_id: randomUUID(),
    shop_id: SHOP_ID,
    member_id: COLLEAGUE.member_id,
    adjustment_type: 'cash',
    amount_srd: '100.00',
    hours: null,
    reason: 'A note was under the drawer',
    status: 'open',
    created_at: getTimeHoursAgo(0),
    decided_at: null,
    rejection_reason: null,
    adjustment_id: null,
    ...overrides,
  };
}

/** Closed SRD 2,000 over, and brought to 0 by a count that arrived late. */
export function buildExplainedShift(
  overrides: Partial<ShiftDetailResponse> = {},
): ShiftDetailResponse {
  const adjustment = buildAdjustment({
    amount_srd: '-2000.00',
    reconciliation_cause: 'late_count',
    reason: 'late_count: the correct opening float is 2500.00',
    created_by_name: null,
  });
  return buildClosedShift({
    status: 'flagged',
    review_reason: 'explained',
    difference_srd: '2000.00',
    adjusted_difference_srd: '0.00',
    adjustments: [adjustment],
    ...overrides,
  });
}

/** Force-closed after eight hours. */
export function buildUncountedShift(
  overrides: Partial<ShiftDetailResponse> = {},
): ShiftDetailResponse {
  return buildClosedShift({
    force_closed: true,
    review_reason: 'force_closed',
    counted_at: null,
    close_received_at: null,
    slip_number: null,
    commission_srd: null,
    balance_srd: null,
    expected_cash_srd: null,
    counted_cash_srd: null,
    difference_srd: null,
    tolerance_srd: null,
    adjusted_difference_srd: null,
    adjusted_commission_srd: null,
    sheet_photo_id: null,
    banknote_counts: [],
    ...overrides,
  });
}
