import { randomUUID } from 'node:crypto';

import { getIsoDate, getToday } from '../../frontend/src/domain/periods';
import type {
  BusinessResponse,
  CashMovementResponse,
  ExpenseResponse,
  MemberResponse,
  MeResponse,
  OpeningFloatResponse,
  Role,
  ShiftDetailResponse,
  ShopResponse,
  Totals,
} from '../../frontend/src/services/api';

const HOUR_MS = 3_600_000;
const CREATED_AT = '2026-01-05T12:00:00Z';

export const BUSINESS_ID = 'business-1';
export const SHOP_ID = 'shop-centrum';
/** The member that `buildMe` signs in. */
export const MEMBER_ID = 'member-1';

export function getTimeHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * HOUR_MS).toISOString();
}

export function buildPage<Item>(items: Item[], next_cursor: string | null = null) {
  return { items, next_cursor };
}

export function buildBusiness(overrides: Partial<BusinessResponse> = {}): BusinessResponse {
  return {
    id: BUSINESS_ID,
    name: 'Demo Retail',
    currency: 'SRD',
    tolerance_srd: '25.00',
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildShop(overrides: Partial<ShopResponse> = {}): ShopResponse {
  return { id: SHOP_ID, business_id: BUSINESS_ID, name: 'Centrum', active: true, ...overrides };
}

export function buildMember(overrides: Partial<MemberResponse> = {}): MemberResponse {
  return {
    id: randomUUID(),
    business_id: BUSINESS_ID,
    auth_user_id: randomUUID(),
    email: 'colleague@example.com',
    display_name: 'Test Colleague',
    role: 'employee',
    hourly_wage_srd: '50.00',
    shop_ids: overrides.role === 'owner' ? [] : [SHOP_ID],
    status: 'active',
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildMe(role: Role = 'employee', overrides: Partial<MeResponse> = {}): MeResponse {
  const email = overrides.email ?? `${role}@example.com`;
  return {
    email,
    member: buildMember({ id: MEMBER_ID, email, role, display_name: 'Test Member' }),
    business: buildBusiness(),
    shops: [buildShop()],
    open_shift: null,
    last_shop_id: null,
    ...overrides,
  };
}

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

/** Eight hours, closed SRD 10 over. */
export function buildClosedShift(
  overrides: Partial<ShiftDetailResponse> = {},
): ShiftDetailResponse {
  const clockInAt = overrides.clock_in_at ?? getTimeHoursAgo(8);
  const clockOutAt = new Date(Date.parse(clockInAt) + 8 * HOUR_MS).toISOString();
  return buildOpenShift({
    status: 'closed',
    clock_in_at: clockInAt,
    clock_out_at: clockOutAt,
    counted_at: clockOutAt,
    close_received_at: clockOutAt,
    slip_number: 1,
    hours: '8.00',
    labor_cost_srd: '400.00',
    commission_srd: '150.00',
    balance_srd: '2000.00',
    expected_cash_srd: '2500.00',
    counted_cash_srd: '2510.00',
    difference_srd: '10.00',
    tolerance_srd: '25.00',
    adjusted_difference_srd: '10.00',
    adjusted_commission_srd: '150.00',
    adjusted_hours: '8.00',
    adjusted_labor_cost_srd: '400.00',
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

export function buildExpense(overrides: Partial<ExpenseResponse> = {}): ExpenseResponse {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    business_id: BUSINESS_ID,
    shop_id: SHOP_ID,
    date: getToday(),
    category: 'supplies',
    amount_srd: '300.00',
    note: null,
    receipt_photo_id: null,
    paid_from_till: false,
    paid_at: null,
    voided: false,
    void_reason: null,
    created_by: MEMBER_ID,
    created_at: getTimeHoursAgo(0),
    updated_at: getTimeHoursAgo(0),
    ...overrides,
  };
}

export function buildCashMovement(
  overrides: Partial<CashMovementResponse> = {},
): CashMovementResponse {
  const amount = overrides.amount_srd ?? '2000.00';
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    shop_id: SHOP_ID,
    shop_name: 'Centrum',
    movement_type: 'bank_deposit',
    amount_srd: amount,
    signed_amount_srd: overrides.movement_type === 'cash_in' ? amount : `-${amount}`,
    note: null,
    occurred_at: getTimeHoursAgo(1),
    expense_id: null,
    adjustment_id: null,
    needs_confirmation: false,
    confirmed_by: null,
    voided: false,
    void_reason: null,
    created_by: MEMBER_ID,
    created_by_name: 'Test Member',
    created_at: getTimeHoursAgo(1),
    ...overrides,
  };
}

/** A count of `amount`, 20 hours ago, with no movements since. */
export function buildOpeningFloat(
  amount = '500.00',
  overrides: Partial<OpeningFloatResponse> = {},
): OpeningFloatResponse {
  return {
    opening_float_srd: amount,
    previous_count: { counted_at: getTimeHoursAgo(20), counted_cash_srd: amount },
    movements: [],
    follows_uncounted_shift: false,
    ...overrides,
  };
}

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
