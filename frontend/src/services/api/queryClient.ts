import { QueryClient } from '@tanstack/react-query';

import { classifyError } from './errors';
import { createOperationKey, type OperationId } from './queryKeys';

const STALE_TIME_MS = 60_000;

/** These rarely change, and live events and every reconnect invalidate them. */
const LOOKUP_OPERATION_IDS: OperationId[] = ['getMe', 'listMembers', 'listShops'];
export const LOOKUP_STALE_TIME_MS = 30 * 60_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request fails at once instead of pausing, so a screen can name the cause.
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        // Unmounted queries stay available offline. The persisted cache has its own size cap.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && classifyError(error).kind === 'server',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const operationId of LOOKUP_OPERATION_IDS) {
    queryClient.setQueryDefaults(createOperationKey(operationId), {
      staleTime: LOOKUP_STALE_TIME_MS,
    });
  }
  return queryClient;
}
