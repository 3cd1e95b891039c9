import { useMemo } from 'react';

import { useAccount } from '../contexts/AuthContext';
import { filterByKind, type OperationKind, type OperationOf } from '../services/sync/operations';
import type { QueueContents } from '../services/sync/operationStorage';
import type { SyncActivity } from '../services/sync/SyncQueue';
import { useStore } from './useStore';

export type SyncQueueState = QueueContents & {
  sync(): Promise<void>;
  retryOperation(id: string): Promise<void>;
  replacePhoto(id: string, fileName: string): Promise<void>;
  discardOperation(id: string): Promise<void>;
  discardUnreadableEntry(key: string): Promise<void>;
};

export function useSyncQueue(): SyncQueueState {
  const { queue } = useAccount();
  const contents = useStore(queue.contents);
  return useMemo(
    () => ({
      ...contents,
      sync: () => queue.sync(),
      retryOperation: (id) => queue.retryOperation(id),
      replacePhoto: (id, fileName) => queue.replacePhoto(id, fileName),
      discardOperation: (id) => queue.removeOperation(id),
      discardUnreadableEntry: (key) => queue.removeUnreadableEntry(key),
    }),
    [contents, queue],
  );
}

/** Oldest first. A list must skip those whose `client_id` the server's items already hold. */
export function useQueuedOperations<Kind extends OperationKind>(kind: Kind): OperationOf<Kind>[] {
  const { operations } = useSyncQueue();
  return useMemo(() => filterByKind(operations, kind), [operations, kind]);
}

/** The operation that is being sent, with the progress of its photo. */
export function useSyncActivity(): SyncActivity | null {
  return useStore(useAccount().queue.activity);
}
