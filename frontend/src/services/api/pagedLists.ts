import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { getQueryKeyParams, type OperationId } from './queryKeys';

/** A refetch requests every loaded page in turn, so its cost grows with the page count. */
const MAX_LIVE_PAGE_COUNT = 4;

/** Their screens must pass `dropLaterPages` to `PagedList`, which ends the deep scroll. */
const HISTORY_OPERATION_IDS: OperationId[] = [
  'listShifts',
  'listExpenses',
  'getCashBook',
  'listAuditEntries',
];

function hasManyPages({ queryKey, state }: Query): boolean {
  if (!getQueryKeyParams(queryKey)._infinite || !state.data) return false;
  return (state.data as InfiniteData<unknown>).pages.length > MAX_LIVE_PAGE_COUNT;
}

/** True while the user reads old records. Only their own changes refetch such a list. */
export function isDeeplyScrolled(query: Query): boolean {
  const operationId = getQueryKeyParams(query.queryKey)._id;
  return HISTORY_OPERATION_IDS.some((id) => id === operationId) && hasManyPages(query);
}

export function keepFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Reduces a list of many pages to its first page, and refetches that page if it is on screen. */
export function shrinkList(queryClient: QueryClient, queryKey: QueryKey): void {
  const filters = { queryKey, exact: true };
  if (!queryClient.getQueryCache().find({ ...filters, predicate: hasManyPages })) return;
  queryClient.setQueryData<InfiniteData<unknown>>(queryKey, (data) => data && keepFirstPage(data));
  void queryClient.invalidateQueries(filters);
}
