import { QueryClient, type Query } from '@tanstack/react-query';

import { classifyError } from './errors';
import { isDeeplyScrolled } from './pagedLists';
import { createOperationKey, type OperationId } from './queryKeys';

const STALE_TIME_MS = 60_000;

/** An unmounted query stays available offline for this long while the process lives. */
const GC_TIME_MS = 7 * 24 * 60 * 60_000;

/** Many screens read these, and live events and every reconnect invalidate them. */
const LOOKUP_OPERATION_IDS: OperationId[] = [
  'getMe',
  'listMembers',
  'listShops',
  'getReviewQueue',
  'getOwnHours',
  'listCorrectionRequests',
];
const LOOKUP_STALE_TIME_MS = 30 * 60_000;

function canRefetchAutomatically(query: Query): boolean {
  return !isDeeplyScrolled(query);
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request fails at once instead of pausing, so a screen can name the cause.
        networkMode: 'always',
        refetchOnMount: canRefetchAutomatically,
        refetchOnReconnect: canRefetchAutomatically,
        refetchOnWindowFocus: canRefetchAutomatically,
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && classifyError(error).kind === 'server',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const operationId of LOOKUP_OPERATION_IDS) {
    queryClient.setQueryDefaults(createOperationKey(operationId), {
      staleTime: LOOKUP_STALE_TIME_MS,
      gcTime: Infinity,
      refetchOnMount: ({ state }) => state.isInvalidated,
    });
  }
  return queryClient;
}
