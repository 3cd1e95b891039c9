import type { ShiftResponse } from '../services/api';
import { parseDecimal } from './money';
import { isWithinTolerance } from './shiftTotals';

export type ShiftDisplayStatus = ShiftResponse['status'] | 'explained' | 'not_counted';
export type ShiftStatusFilter = Exclude<ShiftDisplayStatus, 'not_counted'>;
export type DifferenceColor = 'error' | 'warning' | 'onSurface';

export function getShiftDisplayStatus(shift: ShiftResponse): ShiftDisplayStatus {
  if (shift.status === 'open') return 'open';
  if (shift.counted_at === null) return 'not_counted';
  // Reconciliation can move a difference across the tolerance without changing `status`.
  if (shift.has_discrepancy) return 'flagged';
  return shift.status === 'flagged' ? 'explained' : shift.status;
}

/** False for a shift without a cash count. */
export function isAdjustedDifferenceWithinTolerance(shift: ShiftResponse): boolean {
  const { adjusted_difference_srd: difference, tolerance_srd: tolerance } = shift;
  if (difference === null || tolerance === null) return false;
  return isWithinTolerance(parseDecimal(difference), parseDecimal(tolerance));
}

/** Returns the color role of `adjusted_difference_srd`. Only a discrepancy is red. */
export function getDifferenceColor(shift: ShiftResponse): DifferenceColor {
  if (shift.counted_at === null || isAdjustedDifferenceWithinTolerance(shift)) return 'onSurface';
  return shift.has_discrepancy ? 'error' : 'warning';
}
