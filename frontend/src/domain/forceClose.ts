import { addHours } from 'date-fns/addHours';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isAfter } from 'date-fns/isAfter';
import { min } from 'date-fns/min';
import { startOfMinute } from 'date-fns/startOfMinute';

import { combineDateAndTime, type IsoDate, type TimeOfDay } from './periods';
import { getServerTimeMs } from './serverClock';

const TYPICAL_SHIFT_HOURS = 8;

export type ClockOutResult =
  | { ok: true; clockOutAt: string; durationMs: number }
  | { ok: false; error: 'beforeClockIn' | 'inFuture' };

/** Defaulting to the current time would pay a forgotten shift through the night. */
export function getSuggestedClockOut(clockInAt: string): Date {
  return min([addHours(clockInAt, TYPICAL_SHIFT_HOURS), getServerTimeMs()]);
}

/** Validates a picked clock-out. The minute of the clock-in gives a shift of zero hours. */
export function resolveClockOut(clockInAt: string, date: IsoDate, time: TimeOfDay): ClockOutResult {
  const clockOut = combineDateAndTime(date, time);
  if (clockOut < startOfMinute(clockInAt)) return { ok: false, error: 'beforeClockIn' };
  if (isAfter(clockOut, getServerTimeMs())) return { ok: false, error: 'inFuture' };
  const durationMs = differenceInMilliseconds(clockOut, clockInAt);
  // `clockInAt` is passed on as text, because a Date would drop its microseconds.
  return durationMs > 0
    ? { ok: true, clockOutAt: clockOut.toISOString(), durationMs }
    : { ok: true, clockOutAt: clockInAt, durationMs: 0 };
}
