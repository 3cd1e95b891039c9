import type { Query, QueryClient } from '@tanstack/react-query';

import type { Entity } from './generated';
import { isDeeplyScrolled } from './pagedLists';
import { getQueryKeyParams, type OperationId } from './queryKeys';

export type ChangedEntity = Entity | 'opening_float';
export type EntityChange = { entity: ChangedEntity; shopId?: string | null };

const BATCH_DELAY_MS = 200;

/** These decide names and access, so they can change the result of any query. */
const GLOBAL_ENTITIES: ChangedEntity[] = ['business', 'shop', 'member'];

/** A query that is not listed depends on every entity, so a new one is never stale by omission. */
const QUERY_DEPENDENCIES: Partial<Record<OperationId, ChangedEntity[]>> = {
  getMe: ['shift'],
  listMembers: [],
  listShops: [],
  listExpenses: ['expense'],
  getExpense: ['expense'],
};

function isAffectedBy(query: Query, { entity, shopId }: EntityChange): boolean {
  if (GLOBAL_ENTITIES.includes(entity)) return true;
  const { _id: operationId, path } = getQueryKeyParams(query.queryKey);
  const isOtherShop = Boolean(shopId && path?.shop_id && path.shop_id !== shopId);
  // An edit can move an expense, and so also change the shop that it was in before.
  if (isOtherShop && entity !== 'expense') return false;
  const dependencies = operationId && QUERY_DEPENDENCIES[operationId];
  return dependencies?.includes(entity) ?? true;
}

export function isAffectedByAny(query: Query, changes: EntityChange[]): boolean {
  return changes.some((change) => isAffectedBy(query, change));
}

async function invalidateQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // Invalidation restarts a refetch but not a first load, whose response may predate the change.
  await queryClient.cancelQueries({
    predicate: (query) => query.state.data === undefined && predicate(query),
  });
  await queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  await queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => predicate(query) && !isDeeplyScrolled(query),
  });
}

/**
 * For the user's own change. Resolves when the mounted queries that depend on `entities` have
 * refetched or failed, without waiting for a deeply scrolled list.
 */
export function invalidateEntities(
  queryClient: QueryClient,
  entities: ChangedEntity[],
): Promise<void> {
  const changes = entities.map((entity) => ({ entity }));
  void queryClient.invalidateQueries({
    predicate: (query) => isDeeplyScrolled(query) && isAffectedByAny(query, changes),
  });
  return invalidateQueries(queryClient, (query) => isAffectedByAny(query, changes));
}

export function invalidateAll(queryClient: QueryClient): Promise<void> {
  return invalidateQueries(queryClient, () => true);
}

/** Drops the data of every query except GET /me, and refetches the mounted ones. */
export function resetScopedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.resetQueries({
    predicate: ({ queryKey }) => getQueryKeyParams(queryKey)._id !== 'getMe',
  });
}

export type InvalidationBatcher = { addChange(change: EntityChange): void; cancel(): void };

/** Coalesces a burst of changes, such as a replayed queue and its events, into one refetch. */
export function createInvalidationBatcher(queryClient: QueryClient): InvalidationBatcher {
  const pendingChanges: EntityChange[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    const changes = pendingChanges.splice(0);
    void invalidateQueries(queryClient, (query) => isAffectedByAny(query, changes));
  }

  return {
    addChange(change) {
      if (pendingChanges.length === 0) timer = setTimeout(flushChanges, BATCH_DELAY_MS);
      pendingChanges.push(change);
    },
    cancel: () => clearTimeout(timer),
  };
}
