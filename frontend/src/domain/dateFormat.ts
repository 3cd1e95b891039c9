import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './language';
import { getIsoDate, getPeriodRange, isSameRange } from './periods';
import type { DateRange, Instant, IsoDate } from './periods';

const LOCALES = { nl, en: enGB };

const DATE_PATTERNS = {
  /** 11 */
  dayNumber: 'd',
  /** Mon */
  weekday: 'EEE',
  /** 11 Jan */
  dayMonth: 'd MMM',
  /** Mon 11 Jan */
  short: 'EEE d MMM',
  /** 11 Jan 2027 */
  medium: 'd MMM yyyy',
  /** Monday 11 January */
  long: 'EEEE d MMMM',
  /** Monday 11 January 2027 */
  full: 'EEEE d MMMM yyyy',
  /** January */
  month: 'LLLL',
  /** January 2027 */
  monthYear: 'LLLL yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Accepts a calendar day as it is, and converts an instant to its day in Suriname. */
export function resolveIsoDate(value: IsoDate | Instant): IsoDate {
  return typeof value === 'string' && !value.includes('T') ? value : getIsoDate(value);
}

export function formatDate(value: IsoDate | Instant, style: DateStyle, language: Language): string {
  // Dutch weekdays are abbreviated to two letters ("ma"), without the locale's trailing period.
  const pattern =
    language === 'nl' ? DATE_PATTERNS[style].replace(/^EEE\b/, 'EEEEEE') : DATE_PATTERNS[style];
  const day = parseISO(resolveIsoDate(value));
  return format(day, pattern, { locale: LOCALES[language] }).replace(/\./g, '');
}

/** Formats a range as "11 Jan 2027", "January 2027" or "4–10 Jan 2027". */
export function formatDateRange(range: DateRange, language: Language): string {
  const { startDate, endDate } = range;
  if (startDate === endDate) return formatDate(startDate, 'medium', language);
  if (isSameRange(range, getPeriodRange('month', startDate))) {
    return formatDate(startDate, 'monthYear', language);
  }
  const end = formatDate(endDate, 'medium', language);
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatDate(startDate, 'dayNumber', language)}–${end}`;
  }
  const startStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'dayMonth' : 'medium';
  return `${formatDate(startDate, startStyle, language)} – ${end}`;
}

/** Formats a duration as `H:mm:ss`. A negative duration is shown as zero. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}
