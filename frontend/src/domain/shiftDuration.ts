import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

const LONG_SHIFT_MS = hoursToMilliseconds(16);
const MAX_SHIFT_MS = hoursToMilliseconds(24);

/** `long` needs a confirmation. `overdue` needs a force-close before the server takes the count. */
export type DurationLevel = 'normal' | 'long' | 'overdue';

export function getDurationLevel(clockInAt: string, nowMs: number): DurationLevel {
  const durationMs = nowMs - Date.parse(clockInAt);
  if (durationMs > MAX_SHIFT_MS) return 'overdue';
  return durationMs > LONG_SHIFT_MS ? 'long' : 'normal';
}
