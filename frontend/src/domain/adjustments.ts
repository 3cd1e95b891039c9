import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type {
  AdjustmentType,
  CorrectionRequestCreate,
  ShiftDetailResponse,
  ShiftResponse,
} from '../services/api';
import { parseDecimal, serializeDecimal } from './money';
import { combineDateAndTime, getTimeOfDay, type TimeOfDay } from './periods';
import { calculateHours } from './shiftTotals';

// A change or a value is cents, or hundredths of an hour for the type "hours".

const DAY_MS = hoursToMilliseconds(24);

type ChangeFields = Pick<CorrectionRequestCreate, 'adjustment_type' | 'amount_srd' | 'hours'>;

/** The figure that a member reports as wrong. */
export type CorrectionSubject = 'countedCash' | 'balance' | 'commission' | 'hours';

export const SUBJECT_TYPES: Record<CorrectionSubject, AdjustmentType> = {
  countedCash: 'cash',
  balance: 'cash',
  commission: 'commission',
  hours: 'hours',
};

/** A shift without a cash count has no difference to adjust. */
export function getAdjustmentTypes(shift: ShiftResponse): [AdjustmentType, ...AdjustmentType[]] {
  return shift.counted_at === null ? ['hours', 'commission'] : ['cash', 'commission', 'hours'];
}

export function getAdjustedValue(shift: ShiftResponse, type: AdjustmentType): number {
  const values = {
    cash: shift.adjusted_difference_srd,
    commission: shift.adjusted_commission_srd,
    hours: shift.adjusted_hours,
  };
  return parseDecimal(values[type] ?? '0');
}

/** Reads the signed change of an adjustment or a correction request. */
export function parseChange({ amount_srd, hours }: ChangeFields): number {
  return parseDecimal(amount_srd ?? hours ?? '0');
}

export function serializeChange(type: AdjustmentType, change: number): ChangeFields {
  const fieldName = type === 'hours' ? 'hours' : 'amount_srd';
  return { adjustment_type: type, [fieldName]: serializeDecimal(change) };
}

export function sumManualCashAdjustments(shift: ShiftDetailResponse): number {
  return shift.adjustments
    .filter((adjustment) => adjustment.adjustment_type === 'cash')
    .filter((adjustment) => adjustment.reconciliation_cause === null)
    .reduce((total, adjustment) => total + parseChange(adjustment), 0);
}

/** Omits a subject whose type has an open request, because approving both would count twice. */
export function getCorrectionSubjects(shift: ShiftDetailResponse): CorrectionSubject[] {
  if (shift.status === 'open') return [];
  const availableTypes = getAdjustmentTypes(shift).filter(
    (type) =>
      !shift.correction_requests.some(
        (request) => request.status === 'open' && request.adjustment_type === type,
      ),
  );
  return (Object.keys(SUBJECT_TYPES) as CorrectionSubject[]).filter((subject) =>
    availableTypes.includes(SUBJECT_TYPES[subject]),
  );
}

export function getSubjectValue(shift: ShiftResponse, subject: CorrectionSubject): number {
  if (subject === 'countedCash') return parseDecimal(shift.counted_cash_srd ?? '0');
  if (subject === 'balance') return parseDecimal(shift.balance_srd ?? '0');
  return getAdjustedValue(shift, subject);
}

/** Returns the change that has the effect of entering `correctValue` for `subject`. */
export function calculateCorrection(
  shift: ShiftResponse,
  subject: CorrectionSubject,
  correctValue: number,
): number {
  const currentValue = getSubjectValue(shift, subject);
  // A higher balance raises the expected cash, which lowers the difference.
  return subject === 'balance' ? currentValue - correctValue : correctValue - currentValue;
}

export interface WorkTimes {
  startTime: TimeOfDay;
  endTime: TimeOfDay;
}

export function getWorkTimes(shift: ShiftResponse): WorkTimes {
  return {
    startTime: getTimeOfDay(shift.clock_in_at),
    endTime: getTimeOfDay(shift.clock_out_at ?? shift.clock_in_at),
  };
}

/** An `endTime` before `startTime` falls on the next day. */
export function calculateWorkedHours(shift: ShiftResponse, times: WorkTimes): number {
  const recordedTimes = getWorkTimes(shift);
  // The recorded times have seconds, so recomputing from minutes would invent a change.
  if (times.startTime === recordedTimes.startTime && times.endTime === recordedTimes.endTime) {
    return getAdjustedValue(shift, 'hours');
  }
  const start = combineDateAndTime(shift.work_date, times.startTime);
  const end = combineDateAndTime(shift.work_date, times.endTime);
  return calculateHours((end.getTime() - start.getTime() + DAY_MS) % DAY_MS);
}
