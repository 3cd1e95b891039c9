import { getReviewQueueInfiniteOptions } from '../services/api';
import { usePagedQuery } from './usePagedQuery';

/** An open shift enters the queue after 12 hours, and no live event announces that. */
const REFETCH_INTERVAL_MS = 10 * 60_000;

/** For owners and managers only. `tone` is "error" only when the queue holds a discrepancy. */
export function useReviewQueue() {
  const { query, items, dropLaterPages } = usePagedQuery(getReviewQueueInfiniteOptions(), {
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const firstPage = query.data?.pages[0];
  const tone: 'error' | 'warning' = firstPage?.discrepancy_count ? 'error' : 'warning';
  return { query, items, dropLaterPages, totalCount: firstPage?.total_count ?? 0, tone };
}
