import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { parseDecimal } from '../domain/money';
import { getIsoDate, getPeriodRange, type IsoDate } from '../domain/periods';
import { getOwnHoursOptions, type HoursResponse } from '../services/api';
import { useMe } from './useMe';
import { useQueuedOperations } from './useSyncQueue';

export type HoursPeriod = 'week' | 'month';
export type PeriodTotal = { shiftCount: number; hoursHundredths: number };

export type OwnHours = {
  query: UseQueryResult<HoursResponse>;
  /** Returns the total of the period that contains `date`, queued closes included. */
  getTotal(period: HoursPeriod, date: IsoDate): PeriodTotal;
};

export function useOwnHours(): OwnHours {
  const query = useQuery(getOwnHoursOptions());
  const serverOpenShift = useMe().data?.open_shift;
  const clockIns = useQueuedOperations('clock_in');
  // The server's totals already include a shift that was force-closed.
  const uncountedCloses = useQueuedOperations('close').filter(
    ({ status, shiftClientId }) =>
      status === 'pending' &&
      (shiftClientId === serverOpenShift?.client_id ||
        clockIns.some(({ id }) => id === shiftClientId)),
  );

  function getTotal(period: HoursPeriod, date: IsoDate): PeriodTotal {
    const { startDate } = getPeriodRange(period, date);
    const stored = query.data?.[`${period}s`].find(({ start_date }) => start_date === startDate);
    const closes = uncountedCloses.filter(
      ({ clockInAt }) => getPeriodRange(period, getIsoDate(clockInAt)).startDate === startDate,
    );
    return {
      shiftCount: (stored?.shift_count ?? 0) + closes.length,
      hoursHundredths: closes.reduce(
        (sum, { totals }) => sum + totals.hoursHundredths,
        parseDecimal(stored?.hours ?? '0'),
      ),
    };
  }

  return { query, getTotal };
}
