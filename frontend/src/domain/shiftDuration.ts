const MS_PER_HOUR = 3_600_000;
const LONG_SHIFT_MS = 16 * MS_PER_HOUR;
const MAX_SHIFT_MS = 24 * MS_PER_HOUR;

/** `long` needs a confirmation. `overdue` needs a force-close before the server takes the count. */
export type DurationLevel = 'normal' | 'long' | 'overdue';

export function getDurationLevel(clockInAt: string, nowMs: number): DurationLevel {
  const durationMs = nowMs - Date.parse(clockInAt);
  if (durationMs > MAX_SHIFT_MS) return 'overdue';
  return durationMs > LONG_SHIFT_MS ? 'long' : 'normal';
}
