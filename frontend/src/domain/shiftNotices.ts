import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { ShiftDetailResponse } from '../services/api';
import { parseDecimal } from './money';
import { getServerTimeMs } from './serverClock';

const LONG_OPEN_DURATION_MS = hoursToMilliseconds(12);
const MAX_RECEIPT_DELAY_MS = minutesToMilliseconds(5);

export type ShiftNotice =
  | 'open_too_long'
  | 'force_closed'
  | 'late_count'
  | 'reconciled_after_review'
  | 'explained'
  | 'reconciled'
  | 'adjusted_outside_tolerance'
  | 'follows_uncounted_shift'
  | 'time_replaced'
  | 'overlapping';

/** Returns every circumstance that applies; `review_reason` holds only the main one. */
export function getShiftNotices(shift: ShiftDetailResponse): ShiftNotice[] {
  const reason = shift.review_reason;
  const isReconciled = shift.adjustments.some(
    (adjustment) => adjustment.adjustment_type === 'cash' && adjustment.reconciliation_cause,
  );
  const conditions: Record<ShiftNotice, boolean> = {
    open_too_long:
      shift.status === 'open' &&
      differenceInMilliseconds(getServerTimeMs(), shift.clock_in_at) > LONG_OPEN_DURATION_MS,
    force_closed: shift.force_closed && shift.counted_at === null,
    late_count: shift.force_closed && shift.counted_at !== null,
    reconciled_after_review: reason === 'reconciled_after_review',
    explained: reason === 'explained',
    reconciled: isReconciled && reason !== 'explained',
    adjusted_outside_tolerance: reason === 'adjusted_outside_tolerance',
    follows_uncounted_shift: shift.follows_uncounted_shift,
    time_replaced: shift.time_replaced,
    overlapping: shift.overlapping,
  };
  return (Object.keys(conditions) as ShiftNotice[]).filter((notice) => conditions[notice]);
}

/** An overage after an uncounted shift is probably the takings of that shift. */
export function hasUnrecordedTakings(shift: ShiftDetailResponse): boolean {
  const isOver = parseDecimal(shift.adjusted_difference_srd ?? '0') > 0;
  return shift.follows_uncounted_shift && shift.has_discrepancy && isOver;
}

/** Returns `receivedAt` when it is more than 5 minutes after `occurredAt`, and null otherwise. */
export function getLateReceiptTime(
  occurredAt: string | null,
  receivedAt: string | null,
): string | null {
  if (occurredAt === null || receivedAt === null) return null;
  return differenceInMilliseconds(receivedAt, occurredAt) > MAX_RECEIPT_DELAY_MS
    ? receivedAt
    : null;
}
