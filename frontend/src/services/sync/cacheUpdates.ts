import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { parseDecimal, serializeDecimal } from '../../domain/money';
import { getMeOptions, getOpeningFloatOptions, type ShiftResponse } from '../api';
import { isAffectedByAny } from '../api/invalidation';
import { createOperationKey, getQueryKeyParams, type OperationId } from '../api/queryKeys';
import { updateCashBook } from './cashBookUpdates';
import { applyTillEvent, EMPTY_FLOAT, getRecordTillEvent } from './openingFloat';
import type { SyncedRecord } from './transport';

type ListItem = SyncedRecord['record'];
type ListPage = { items: ListItem[]; total_srd?: string | null };

const LIST_OPERATION_IDS: Record<SyncedRecord['entity'], OperationId> = {
  shift: 'listShifts',
  expense: 'listExpenses',
  cash_movement: 'listCashMovements',
};

/** Returns the date or time by which the record's list is ordered. */
function getOrderValue(item: ListItem): number {
  if ('clock_in_at' in item) return Date.parse(item.clock_in_at);
  return Date.parse('date' in item ? item.date : item.occurred_at);
}

function matchesFilters(item: ListItem, filters: Record<string, unknown> = {}): boolean {
  const fields: Record<string, unknown> = item;
  const date = String(fields.work_date ?? fields.date);
  return Object.entries(filters).every(([name, value]) => {
    if (value === undefined || value === null || name === 'limit') return true;
    if (name === 'start_date') return date >= String(value);
    if (name === 'end_date') return date <= String(value);
    return fields[name] === value;
  });
}

function insertItem(page: ListPage, item: ListItem): ListPage {
  const items = [item, ...page.items].sort((a, b) => getOrderValue(b) - getOrderValue(a));
  if (!page.total_srd || !('amount_srd' in item)) return { ...page, items };
  const total_srd = serializeDecimal(parseDecimal(page.total_srd) + parseDecimal(item.amount_srd));
  return { ...page, items, total_srd };
}

function upsertItem(pages: ListPage[], item: ListItem, isMatch: boolean): ListPage[] {
  if (pages.some(({ items }) => items.some(({ id }) => id === item.id))) {
    return pages.map((page) => ({
      ...page,
      items: page.items.map((other) => (other.id === item.id ? item : other)),
    }));
  }
  return pages.map((page, index) => (isMatch && index === 0 ? insertItem(page, item) : page));
}

function updateLists(queryClient: QueryClient, { entity, record }: SyncedRecord): void {
  const lists = queryClient.getQueriesData<InfiniteData<ListPage> | ListPage>({
    queryKey: createOperationKey(LIST_OPERATION_IDS[entity]),
  });
  for (const [queryKey, data] of lists) {
    if (!data) continue;
    const isMatch = matchesFilters(record, getQueryKeyParams(queryKey).query);
    queryClient.setQueryData(
      queryKey,
      'pages' in data
        ? { ...data, pages: upsertItem(data.pages, record, isMatch) }
        : upsertItem([data], record, isMatch)[0],
    );
  }
}

function updateOpenShift(queryClient: QueryClient, shift: ShiftResponse): void {
  queryClient.setQueryData(getMeOptions().queryKey, (me) => {
    if (!me?.member) return me;
    if (shift.status === 'open') return { ...me, open_shift: shift, last_shop_id: shift.shop_id };
    return me.open_shift?.id === shift.id ? { ...me, open_shift: null } : me;
  });
}

function updateOpeningFloat(queryClient: QueryClient, syncedRecord: SyncedRecord): void {
  const event = getRecordTillEvent(syncedRecord);
  if (!event) return;
  const { queryKey } = getOpeningFloatOptions({ path: { shop_id: syncedRecord.record.shop_id } });
  // A count is a complete float by itself; a movement is not.
  const baseFloat = queryClient.getQueryData(queryKey) ?? ('count' in event && EMPTY_FLOAT);
  if (baseFloat) queryClient.setQueryData(queryKey, applyTillEvent(baseFloat, event));
}

/**
 * Shows a synced record before any refetch, which may fail. The caller must invalidate the
 * record's entity afterwards, to restart the requests that this function cancels.
 */
export async function writeRecordToCache(
  queryClient: QueryClient,
  syncedRecord: SyncedRecord,
): Promise<void> {
  const change = { entity: syncedRecord.entity, shopId: syncedRecord.record.shop_id };
  // A response in flight may predate the record and would overwrite it.
  await queryClient.cancelQueries({ predicate: (query) => isAffectedByAny(query, [change]) });
  if (syncedRecord.entity === 'shift') updateOpenShift(queryClient, syncedRecord.record);
  updateOpeningFloat(queryClient, syncedRecord);
  updateLists(queryClient, syncedRecord);
  updateCashBook(queryClient, syncedRecord);
}
