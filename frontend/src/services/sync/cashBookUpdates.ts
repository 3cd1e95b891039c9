import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { parseDecimal, serializeDecimal } from '../../domain/money';
import { getCashBookInfiniteQueryKey, type CashBookEntry, type CashBookPage } from '../api';
import type { SyncedRecord } from './transport';

type NewEntry = Omit<CashBookEntry, 'running_amount_srd'>;

/** An expense's movement is not part of the response, so it appears with the next refetch. */
function createEntry({ entity, record }: SyncedRecord): NewEntry | null {
  if (entity === 'cash_movement') {
    return { id: record.id, occurred_at: record.occurred_at, shift: null, movement: record };
  }
  if (entity === 'shift' && record.counted_at) {
    return { id: record.id, occurred_at: record.counted_at, shift: record, movement: null };
  }
  return null;
}

function getAmountAfter({ shift, movement }: NewEntry, previousAmount: string): string {
  if (!movement || movement.voided) return shift?.counted_cash_srd ?? previousAmount;
  return serializeDecimal(parseDecimal(previousAmount) + parseDecimal(movement.signed_amount_srd));
}

/** Inserts `entry` in time order, and recomputes the running amounts from there on. */
function insertEntry(page: CashBookPage, entry: NewEntry): CashBookPage {
  const isNewer = ({ occurred_at }: NewEntry) =>
    Date.parse(occurred_at) > Date.parse(entry.occurred_at);
  const items = page.items.filter((other) => !isNewer(other));
  const belongsToLaterPage = items.length === 0 && page.next_cursor !== null;
  if (belongsToLaterPage || page.items.some(({ id }) => id === entry.id)) return page;

  for (const nextEntry of [entry, ...page.items.filter(isNewer).reverse()]) {
    const running_amount_srd = getAmountAfter(nextEntry, items[0]?.running_amount_srd ?? '0.00');
    items.unshift({ ...nextEntry, running_amount_srd });
  }
  return { ...page, items };
}

export function updateCashBook(queryClient: QueryClient, syncedRecord: SyncedRecord): void {
  const entry = createEntry(syncedRecord);
  if (!entry) return;
  queryClient.setQueriesData<InfiniteData<CashBookPage>>(
    { queryKey: getCashBookInfiniteQueryKey({ path: { shop_id: syncedRecord.record.shop_id } }) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => (index === 0 ? insertEntry(page, entry) : page)),
      },
  );
}
