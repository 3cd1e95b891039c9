import type { CashBookEntry, CashMovementResponse, ShiftResponse } from '../../../src/services/api';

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
