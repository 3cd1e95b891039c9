import { randomUUID } from 'node:crypto';

import { getIsoDate } from '../../../frontend/src/domain/periods';
import type { ShiftDetailResponse } from '../../../frontend/src/services/api';
import { buildAdjustment } from './adjustments';
import { BUSINESS_ID, getTimeHoursAgo, HOUR_MS, MEMBER_ID, SHOP_ID } from './common';

/** Clocked in 8 hours ago. A `ShiftDetailResponse` also serves as a list item. */
export function buildOpenShift(overrides: Partial<ShiftDetailResponse> = {}): ShiftDetailResponse {
  const clockInAt = overrides.clock_in_at ?? getTimeHoursAgo(8);
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    business_id: BUSINESS_ID,
    shop_id: SHOP_ID,
    shop_name: 'Centrum',
    member_id: MEMBER_ID,
    member_name: 'Test Member',
    status: 'open',
    work_date: getIsoDate(clockInAt),
    clock_in_at: clockInAt,
    clock_out_at: null,
    counted_at: null,
    slip_number: null,
    hours: null,
    wage_at_shift_srd: '50.00',
    labor_cost_srd: null,
    opening_float_srd: '500.00',
    commission_srd: null,
    balance_srd: null,
    expected_cash_srd: null,
    counted_cash_srd: null,
    difference_srd: null,
    tolerance_srd: null,
    adjusted_difference_srd: null,
    adjusted_commission_srd: null,
    adjusted_hours: null,
    adjusted_labor_cost_srd: null,
    sheet_photo_id: null,
    note: null,
    force_closed: false,
    reviewed_by: null,
    has_discrepancy: false,
    review_reason: null,
    clock_in_received_at: clockInAt,
    close_received_at: null,
    reviewed_at: null,
    time_replaced: false,
    overlapping: false,
    follows_uncounted_shift: false,
    banknote_counts: [],
    adjustments: [],
    correction_requests: [],
    ...overrides,
  };
}

function buildEightHours(clockInAt = getTimeHoursAgo(8)): Partial<ShiftDetailResponse> {
  return {
    status: 'closed',
    clock_in_at: clockInAt,
    clock_out_at: new Date(Date.parse(clockInAt) + 8 * HOUR_MS).toISOString(),
    hours: '8.00',
    labor_cost_srd: '400.00',
    adjusted_hours: '8.00',
    adjusted_labor_cost_srd: '400.00',
  };
}

/** Eight hours, closed SRD 10 over. */
export function buildClosedShift(
  overrides: Partial<ShiftDetailResponse> = {},
): ShiftDetailResponse {
  const workedTime = buildEightHours(overrides.clock_in_at);
  return buildOpenShift({
    ...workedTime,
    counted_at: workedTime.clock_out_at,
    close_received_at: workedTime.clock_out_at,
    slip_number: 1,
    commission_srd: '150.00',
    balance_srd: '2000.00',
    expected_cash_srd: '2500.00',
    counted_cash_srd: '2510.00',
    difference_srd: '10.00',
    tolerance_srd: '25.00',
    adjusted_difference_srd: '10.00',
    adjusted_commission_srd: '150.00',
    sheet_photo_id: randomUUID(),
    banknote_counts: [
      { denomination: 500, quantity: 5, amount_srd: '2500.00' },
      { denomination: 10, quantity: 1, amount_srd: '10.00' },
    ],
    ...overrides,
  });
}

/** Eight hours, closed SRD 100 short. */
export function buildFlaggedShift(
  overrides: Partial<ShiftDetailResponse> = {},
): ShiftDetailResponse {
  return buildClosedShift({
    status: 'flagged',
    counted_cash_srd: '2400.00',
    difference_srd: '-100.00',
    adjusted_difference_srd: '-100.00',
    has_discrepancy: true,
    review_reason: 'flagged',
    banknote_counts: [{ denomination: 200, quantity: 12, amount_srd: '2400.00' }],
    ...overrides,
  });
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
  return buildOpenShift({
    ...buildEightHours(overrides.clock_in_at),
    force_closed: true,
    review_reason: 'force_closed',
    ...overrides,
  });
}
