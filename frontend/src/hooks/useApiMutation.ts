import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';

import { invalidateEntities, type ChangedEntity } from '../services/api/invalidation';

/**
 * A mutation that needs the server and fails at once without it. It stays pending until the
 * mounted queries that depend on `changedEntities` show the change.
 */
export function useApiMutation<Data, Failure, Variables>(
  options: UseMutationOptions<Data, Failure, Variables>,
  changedEntities: ChangedEntity[],
): UseMutationResult<Data, Failure, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    async onSuccess(...parameters) {
      await options.onSuccess?.(...parameters);
      await invalidateEntities(queryClient, changedEntities);
    },
  });
}
