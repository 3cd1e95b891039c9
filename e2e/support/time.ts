import { setTimeout as sleep } from 'node:timers/promises';

import { addPeriods, combineDateAndTime, getToday } from '../../frontend/src/domain/periods';

const HOUR_MS = 3_600_000;

export function getTimeHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * HOUR_MS).toISOString();
}

/** The date in Suriname, as yyyy-MM-dd. */
export function getDateDaysAgo(dayCount: number): string {
  return addPeriods('day', getToday(), -dayCount);
}

/** Waits for the next day in Suriname when less than `durationMs` of this one is left. */
export async function waitUntilDayHasTimeLeft(durationMs: number): Promise<void> {
  const remainingMs = combineDateAndTime(getDateDaysAgo(-1), '00:00').getTime() - Date.now();
  if (remainingMs < durationMs) await sleep(remainingMs);
}
