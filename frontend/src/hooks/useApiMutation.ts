import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';

import { invalidateEntities, type ChangedEntity } from '../services/api/invalidation';

/** The result of mutating with the options of a generated `…Mutation` function. */
export type ApiMutation<CreateOptions> = CreateOptions extends () => UseMutationOptions<
  infer Data,
  infer Failure,
  infer Variables
>
  ? UseMutationResult<Data, Failure, Variables>
  : never;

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
