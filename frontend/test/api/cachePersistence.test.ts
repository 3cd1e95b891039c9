import type { QueryClient } from '@tanstack/react-query';

import {
  getMeOptions,
  getReportQueryKey,
  getShiftQueryKey,
  listShiftsInfiniteQueryKey,
} from '../../src/services/api';
import { persistCache } from '../../src/services/api/cachePersistence';
import { createQueryClient } from '../../src/services/api/queryClient';
import { buildClosedShift, buildMe, buildPage, HOUR_MS } from '../../../dev/fake-api';
import { connectFakeApi, InMemoryStorage } from '../sync/fixtures';

const ME = buildMe();
const ME_KEY = getMeOptions().queryKey;

let storage: InMemoryStorage;
let queryClient: QueryClient;

async function saveAndRestore(): Promise<QueryClient> {
  const persistence = await persistCache(queryClient, storage, ME.email);
  persistence.stop();
  await persistence.saveCache();
  const restoredClient = createQueryClient();
  (await persistCache(restoredClient, storage, ME.email)).stop();
  return restoredClient;
}

function getStoredText(): string {
  return [...storage.values.values()].join('');
}

beforeEach(() => {
  storage = new InMemoryStorage();
  queryClient = createQueryClient();
  queryClient.setQueryData(ME_KEY, ME, { updatedAt: 1 });
});

it('stays under 1 MB by evicting the oldest queries, but never the member', async () => {
  const getKey = (index: number) => getShiftQueryKey({ path: { shift_id: String(index) } });
  for (let index = 1; index <= 500; index += 1) {
    const shift = buildClosedShift({ note: '€'.repeat(1000) });
    queryClient.setQueryData(getKey(index), shift, { updatedAt: 1 + index });
  }
  const restoredClient = await saveAndRestore();

  expect(Buffer.byteLength(getStoredText())).toBeLessThan(1_000_000);
  expect(restoredClient.getQueryData(ME_KEY)).toEqual(ME);
  expect(restoredClient.getQueryData(getKey(500))).toBeDefined();
  expect(restoredClient.getQueryData(getKey(1))).toBeUndefined();
});

it('keeps the first page of a list of 5,000 shifts', async () => {
  const page = buildPage(
    Array.from({ length: 50 }, () => buildClosedShift()),
    'cursor',
  );
  const pages = Array.from({ length: 100 }, () => page);
  queryClient.setQueryData(listShiftsInfiniteQueryKey(), {
    pages,
    pageParams: pages.map(() => ({})),
  });
  expect((await saveAndRestore()).getQueryData(listShiftsInfiniteQueryKey())).toEqual({
    pages: [page],
    pageParams: [{}],
  });
});

it('does not persist reports', async () => {
  const reportKey = getReportQueryKey({ query: { period: 'day', date: '2027-01-11' } });
  queryClient.setQueryData(reportKey, {});
  expect((await saveAndRestore()).getQueryData(reportKey)).toBeUndefined();
});

it('keeps the data of a query whose refetch failed, without its token', async () => {
  connectFakeApi().setReachable(false);
  const { queryFn } = getMeOptions({ headers: { Authorization: 'Bearer secret-token' } });
  await queryClient.prefetchQuery({ queryKey: ME_KEY, queryFn });
  expect(queryClient.getQueryState(ME_KEY)?.status).toBe('error');

  expect((await saveAndRestore()).getQueryData(ME_KEY)).toEqual(ME);
  expect(getStoredText()).not.toContain('secret-token');
});

it('marks restored data for a refetch', async () => {
  queryClient.setQueryData(ME_KEY, ME);
  expect((await saveAndRestore()).getQueryState(ME_KEY)?.isInvalidated).toBe(true);
});

it('writes a burst of changes once, a second after the first', async () => {
  await persistCache(queryClient, storage, ME.email);
  const setItem = jest.spyOn(storage, 'setItem');
  queryClient.setQueryData(ME_KEY, ME);
  await jest.advanceTimersByTimeAsync(999);
  queryClient.setQueryData(ME_KEY, { ...ME, last_shop_id: 'shop-noord' });
  expect(setItem).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(5000);

  expect(setItem.mock.calls).toEqual([[expect.any(String), expect.stringContaining('shop-noord')]]);
});

it('discards a scheduled write when the cache is deleted', async () => {
  const persistence = await persistCache(queryClient, storage, ME.email);
  queryClient.setQueryData(ME_KEY, ME);
  persistence.stop();

  await persistence.deleteCache();
  await jest.advanceTimersByTimeAsync(5000);

  expect(getStoredText()).toBe('');
});

it('saves at once after the clock is set back', async () => {
  const persistence = await persistCache(queryClient, storage, ME.email);
  persistence.stop();
  await persistence.saveCache();
  jest.setSystemTime(Date.now() - HOUR_MS);
  queryClient.setQueryData(ME_KEY, { ...ME, last_shop_id: 'shop-noord' });

  await persistence.saveCache();

  expect(getStoredText()).toContain('shop-noord');
});

it('leaves nothing stored when the cache is deleted during a save', async () => {
  const persistence = await persistCache(queryClient, storage, ME.email);
  persistence.stop();
  queryClient.setQueryData(ME_KEY, ME);

  await Promise.all([persistence.saveCache(), persistence.deleteCache()]);

  expect(getStoredText()).toBe('');
});
