import { getReviewQueueInfiniteOptions, type ReviewQueuePage } from '../services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** An open shift enters the queue after 12 hours, and no live event announces that. */
const REFETCH_INTERVAL_MS = 10 * 60_000;

export type ReviewQueue = PagedQuery<ReviewQueuePage> & {
  totalCount: number;
  /** "error" only when the queue holds a discrepancy. */
  tone: 'error' | 'warning';
};

/** For owners and managers only. */
export function useReviewQueue(): ReviewQueue {
  const pagedQuery = usePagedQuery(getReviewQueueInfiniteOptions(), {
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const firstPage = pagedQuery.query.data?.pages[0];
  return {
    ...pagedQuery,
    totalCount: firstPage?.total_count ?? 0,
    tone: firstPage?.discrepancy_count ? 'error' : 'warning',
  };
}
