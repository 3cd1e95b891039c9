import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsTabSelected } from '../contexts/SelectedTabContext';
import type { DateRange, IsoDate, Period } from '../domain/periods';
import { getReportOptions, getStaffReportOptions } from '../services/api';
import type { ReportResponse, StaffReportResponse } from '../services/api';

export function useReport(
  period: Period,
  date: IsoDate,
  shopId: string | null,
): UseQueryResult<ReportResponse> {
  return useQuery({
    ...getReportOptions({ query: { period, date, shop: shopId } }),
    subscribed: useIsTabSelected(),
  });
}

export function useStaffReport(
  range: DateRange,
  shopId: string | null,
): UseQueryResult<StaffReportResponse> {
  const query = { start_date: range.startDate, end_date: range.endDate, shop_id: shopId };
  return useQuery(getStaffReportOptions({ query }));
}
