import { formatInTimeZone } from 'date-fns-tz';

const HOUR_MS = 3_600_000;

export function getTimeHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * HOUR_MS).toISOString();
}

/** The date in Suriname, as yyyy-MM-dd. */
export function getDateDaysAgo(dayCount: number): string {
  return formatInTimeZone(getTimeHoursAgo(dayCount * 24), '-03:00', 'yyyy-MM-dd');
}
