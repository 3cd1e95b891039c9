import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatDateRange, resolveIsoDate, type DateStyle } from '../domain/dateFormat';
import type { Language } from '../domain/language';
import { formatAmount, parseDecimal, type AmountFormatOptions } from '../domain/money';
import { addPeriods, getTimeOfDay, getToday } from '../domain/periods';
import type { DateRange, Instant, IsoDate } from '../domain/periods';
import { preventLineBreaks } from '../domain/text';
import { getCurrentLanguage } from '../locales/i18n';

/** Integer cents or hundredths of an hour, or the API's decimal string. */
export type DecimalValue = number | string;

export interface Formatter {
  language: Language;
  /** "2,510.00", with "SRD" and "+" on request. */
  formatAmount(value: DecimalValue, options?: AmountFormatOptions): string;
  /** "8.00 h" */
  formatHours(value: DecimalValue, options?: { signed?: boolean }): string;
  formatDate(value: IsoDate | Instant, style?: DateStyle): string;
  /** "Today", "Yesterday" or the date, with the year when it is not the current one. */
  formatRelativeDate(value: IsoDate | Instant, style?: 'short' | 'long'): string;
  formatDateRange(range: DateRange): string;
  /** "08:00" */
  formatTime(instant: Instant): string;
  /** "08:00–16:00" */
  formatTimeRange(start: Instant, end: Instant): string;
  /** "today 07:40" or "Mon 4 Jan 22:04", for use inside a sentence. */
  formatDateTime(instant: Instant): string;
}

function resolveCents(value: DecimalValue): number {
  return typeof value === 'string' ? parseDecimal(value) : value;
}

function createFormatter(language: Language, t: TFunction): Formatter {
  function getRelativeDayName(date: IsoDate): string | undefined {
    const today = getToday();
    if (date === today) return t('common.dates.today');
    return date === addPeriods('day', today, -1) ? t('common.dates.yesterday') : undefined;
  }

  function formatUnambiguousDate(date: IsoDate, style: 'short' | 'long'): string {
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
    const styleWithYear = style === 'short' ? 'medium' : 'full';
    return formatDate(date, isCurrentYear ? style : styleWithYear, language);
  }

  function formatRelativeDate(value: IsoDate | Instant, style: 'short' | 'long' = 'long'): string {
    const date = resolveIsoDate(value);
    return getRelativeDayName(date) ?? formatUnambiguousDate(date, style);
  }

  return {
    language,
    formatAmount: (value, options) => formatAmount(resolveCents(value), language, options),
    formatHours: (value, options) =>
      t('common.hoursWithUnit', { hours: formatAmount(resolveCents(value), language, options) }),
    formatDate: (value, style = 'short') => formatDate(value, style, language),
    formatRelativeDate,
    formatDateRange: (range) => formatDateRange(range, language),
    formatTime: getTimeOfDay,
    formatTimeRange: (start, end) => `${getTimeOfDay(start)}–${getTimeOfDay(end)}`,
    formatDateTime(instant) {
      const date = resolveIsoDate(instant);
      const day = getRelativeDayName(date)?.toLowerCase() ?? formatUnambiguousDate(date, 'short');
      return preventLineBreaks(`${day} ${getTimeOfDay(instant)}`);
    },
  };
}

/** Formats amounts, hours, dates and times in the current language and in Suriname time. */
export function useFormat(): Formatter {
  const { t } = useTranslation();
  const language = getCurrentLanguage();
  return useMemo(() => createFormatter(language, t), [language, t]);
}
