import { QueryObserver } from '@tanstack/react-query';

import {
  getDashboardQueryKey,
  getOpeningFloatQueryKey,
  invalidateEntities,
  listMembersQueryKey,
} from '../../src/services/api';
import { isAffectedByAny, type EntityChange } from '../../src/services/api/invalidation';
import { createQueryClient } from '../../src/services/api/queryClient';

const floatKey = getOpeningFloatQueryKey({ path: { shop_id: 'centrum' } });

it.each<[string, unknown[], EntityChange, boolean]>([
  ['the dashboard, an expense', getDashboardQueryKey(), { entity: 'expense' }, true],
  ['members, a shift', listMembersQueryKey(), { entity: 'shift' }, false],
  ['members, a shop', listMembersQueryKey(), { entity: 'shop' }, true],
  ['a float, a shift at that shop', floatKey, { entity: 'shift', shopId: 'centrum' }, true],
  ['a float, a shift elsewhere', floatKey, { entity: 'shift', shopId: 'noord' }, false],
  ['a float, an expense moved elsewhere', floatKey, { entity: 'expense', shopId: 'noord' }, true],
])('decides on a refetch for %s', (_description, queryKey, change, expected) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, {});
  expect(isAffectedByAny(queryClient.getQueryCache().getAll()[0], [change])).toBe(expected);
});

it('restarts a first load that began before the change', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('current');
  const observer = new QueryObserver(queryClient, { queryKey: getDashboardQueryKey(), queryFn });
  const unsubscribe = observer.subscribe(() => {});

  await invalidateEntities(queryClient, ['shift']);
  unsubscribe();
  expect(queryClient.getQueryData(getDashboardQueryKey())).toBe('current');
});
