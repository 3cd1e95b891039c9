import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsTabSelected } from '../contexts/SelectedTabContext';
import { getDashboardOptions, type DashboardResponse } from '../services/api';
import { useToday } from './useToday';

/** Covers a phone whose clock reaches midnight before the server's. */
const OUTDATED_REFETCH_INTERVAL_MS = 60_000;

export type Dashboard = {
  query: UseQueryResult<DashboardResponse>;
  /** True while the loaded totals belong to an earlier day. */
  isOutdated: boolean;
};

export function useDashboard(): Dashboard {
  const today = useToday();
  const query = useQuery({
    ...getDashboardOptions(),
    subscribed: useIsTabSelected(),
    refetchInterval: ({ state }) =>
      state.data && state.data.date < today ? OUTDATED_REFETCH_INTERVAL_MS : false,
  });
  const { data, refetch } = query;
  const isOutdated = data !== undefined && data.date < today;

  // No live event announces a new day.
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  return { query, isOutdated };
}
