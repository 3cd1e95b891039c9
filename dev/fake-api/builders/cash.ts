import { randomUUID } from 'node:crypto';

import { getToday } from '../../../frontend/src/domain/periods';
import type {
  CashBookEntry,
  CashMovementResponse,
  ExpenseResponse,
  OpeningFloatResponse,
  ShiftResponse,
} from '../../../frontend/src/services/api';
import { BUSINESS_ID, getTimeHoursAgo, MEMBER_ID, SHOP_ID } from './common';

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

export function buildMovementEntry(
  movement: CashMovementResponse,
  runningAmount = '510.00',
): CashBookEntry {
  const { id, occurred_at } = movement;
  return { id, occurred_at, running_amount_srd: runningAmount, movement, shift: null };
}

export function buildCountEntry(shift: ShiftResponse): CashBookEntry {
  return {
    id: shift.id,
    occurred_at: shift.counted_at ?? shift.clock_in_at,
    running_amount_srd: shift.counted_cash_srd ?? '0.00',
    movement: null,
    shift,
  };
}
