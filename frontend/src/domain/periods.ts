import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

import { getServerTimeMs } from './serverClock';

/** Suriname time. A fixed offset, because Hermes lacks parts of the `Intl` time zone API. */
const TIME_ZONE = '-03:00';
const TIME_ZONE_OFFSET_MS = getTimezoneOffset(TIME_ZONE);

/** A calendar day in Suriname, as `yyyy-MM-dd`. */
export type IsoDate = string;
/** A wall-clock time in Suriname, as `HH:mm`. */
export type TimeOfDay = string;
/** A point in time: a Date, an ISO 8601 timestamp with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

export type Period = 'day' | 'week' | 'month';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

const PRESET_PERIODS: Record<DateRangePreset, { period: Period; offset: number }> = {
  today: { period: 'day', offset: 0 },
  yesterday: { period: 'day', offset: -1 },
  thisWeek: { period: 'week', offset: 0 },
  lastWeek: { period: 'week', offset: -1 },
  thisMonth: { period: 'month', offset: 0 },
  lastMonth: { period: 'month', offset: -1 },
};

const ADD_FUNCTIONS = { day: addDays, week: addWeeks, month: addMonths };

/** Uses UTC fields only, so a daylight saving gap in the phone's time zone has no effect. */
function formatWallClock(instant: Instant): string {
  return new Date(new Date(instant).getTime() + TIME_ZONE_OFFSET_MS).toISOString();
}

function formatCalendarDay(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: 'date' });
}

export function getIsoDate(instant: Instant): IsoDate {
  return formatWallClock(instant).slice(0, 10);
}

export function getTimeOfDay(instant: Instant): TimeOfDay {
  return formatWallClock(instant).slice(11, 16);
}

export function getToday(): IsoDate {
  return getIsoDate(getServerTimeMs());
}

export function combineDateAndTime(date: IsoDate, time: TimeOfDay): Date {
  return parseISO(`${date}T${time}:00${TIME_ZONE}`);
}

/** Returns the day, the Monday-to-Sunday week or the month that contains `date`. */
export function getPeriodRange(period: Period, date: IsoDate): DateRange {
  if (period === 'day') return { startDate: date, endDate: date };
  const day = parseISO(date);
  return {
    startDate: formatCalendarDay(period === 'week' ? startOfISOWeek(day) : startOfMonth(day)),
    endDate: formatCalendarDay(period === 'week' ? endOfISOWeek(day) : endOfMonth(day)),
  };
}

/** Moves `date` by `count` periods: -1 gives the previous period and 1 the next. */
export function addPeriods(period: Period, date: IsoDate, count: number): IsoDate {
  return formatCalendarDay(ADD_FUNCTIONS[period](parseISO(date), count));
}

export function getPresetRange(preset: DateRangePreset, today: IsoDate = getToday()): DateRange {
  const { period, offset } = PRESET_PERIODS[preset];
  return getPeriodRange(period, addPeriods(period, today, offset));
}

export function countDays(range: DateRange): number {
  return differenceInCalendarDays(parseISO(range.endDate), parseISO(range.startDate)) + 1;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}
