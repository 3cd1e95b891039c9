import { getOwnHoursQueryKey, getShiftQueryKey } from '../../src/services/api';
import { createQueryClient } from '../../src/services/api/queryClient';
import { HOUR_MS } from '../../../dev/fake-api';

const SHIFT_KEY = getShiftQueryKey({ path: { shift_id: 'shift-1' } });

it.each([
  ['keeps a shift', 6, SHIFT_KEY, {}],
  ['drops a shift', 8, SHIFT_KEY, undefined],
  ['keeps a lookup', 8, getOwnHoursQueryKey(), {}],
])('%s that no screen has read for %i days', (_, dayCount, queryKey, expectedData) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, {});

  jest.advanceTimersByTime(dayCount * 24 * HOUR_MS);

  expect(queryClient.getQueryData(queryKey)).toEqual(expectedData);
});
