import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { getAccountKey, type KeyValueStorage } from '../storage';
import { keepFirstPage } from './pagedLists';
import { getQueryKeyParams, type OperationId } from './queryKeys';

/** Increase this when a cached response of an older app would break a screen. */
const CACHE_FORMAT_VERSION = '1';

/** Android gives AsyncStorage 6 MB in all, and the queue must always fit. */
const MAX_CACHE_BYTES = 900_000;

/** Serializing blocks the JavaScript thread, so it must not delay the render of a response. */
const SAVE_DELAY_MS = 1000;

/** Clocking in and closing offline need these, so they are the last to be evicted. */
const ESSENTIAL_OPERATION_IDS: OperationId[] = ['getMe', 'getOpeningFloat'];

/** Reports need a connection, so that nobody shares an outdated total. */
const UNPERSISTED_OPERATION_IDS: OperationId[] = ['getReport', 'getStaffReport'];

type DehydratedQuery = DehydratedState['queries'][number];

function hasOperationId(query: Query | DehydratedQuery, operationIds: OperationId[]): boolean {
  return operationIds.some((id) => id === getQueryKeyParams(query.queryKey)._id);
}

function compareByPriority(first: DehydratedQuery, second: DehydratedQuery): number {
  const getRank = (query: DehydratedQuery) =>
    Number(hasOperationId(query, ESSENTIAL_OPERATION_IDS));
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Drops later pages and the last error, whose request headers hold the token. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const isInfinite = getQueryKeyParams(query.queryKey)._infinite;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfinite ? keepFirstPage(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Anything may have changed while the app was closed.
      isInvalidated: true,
    },
  };
}

/** Each response is measured once, because most writes change one query. */
const byteCountsByData = new WeakMap<object, number>();

function getByteCount(query: DehydratedQuery): number {
  const data = query.state.data as object;
  const byteCount =
    byteCountsByData.get(data) ??
    new TextEncoder().encode(JSON.stringify(compactQuery(query))).length;
  byteCountsByData.set(data, byteCount);
  return byteCount;
}

function serializeWithinCap(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of [...client.clientState.queries].sort(compareByPriority)) {
    const byteCount = getByteCount(query);
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(compactQuery(query));
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export type CachePersistence = {
  /** Writes the cache now, instead of `SAVE_DELAY_MS` after its first unsaved change. */
  saveCache(): Promise<void>;
  stop(): void;
  deleteCache(): Promise<void>;
};

/** Restores the account's cache into `queryClient`, and persists each change until stopped. */
export async function persistCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  email: string,
): Promise<CachePersistence> {
  // A reused persister would wait for the time of its last write after the clock is set back.
  const createOptions = () => ({
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage,
      key: getAccountKey(email, 'cache'),
      serialize: serializeWithinCap,
    }),
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, as every refetch does offline.
      shouldDehydrateQuery: (query: Query) =>
        query.state.data !== undefined && !hasOperationId(query, UNPERSISTED_OPERATION_IDS),
    },
  });
  let latestSave = Promise.resolve();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelScheduledSave(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
  }

  function saveCache(): Promise<void> {
    cancelScheduledSave();
    latestSave = persistQueryClientSave(createOptions());
    return latestSave;
  }

  // The persister deletes a cache that it cannot read; the app then starts without one.
  await persistQueryClientRestore(createOptions()).catch(() => undefined);

  return {
    saveCache,
    stop: queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed')
        saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }),
    async deleteCache() {
      cancelScheduledSave();
      await latestSave;
      await createOptions().persister.removeClient();
    },
  };
}
