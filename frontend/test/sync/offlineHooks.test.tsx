import { act, screen, waitFor } from '@testing-library/react-native';

import { useApiMutation } from '../../src/hooks/useApiMutation';
import { useConnectivity } from '../../src/hooks/useConnectivity';
import { useOpeningFloat } from '../../src/hooks/useOpeningFloat';
import { useOpenShift } from '../../src/hooks/useOpenShift';
import { usePagedQuery } from '../../src/hooks/usePagedQuery';
import { useQueuedOperations } from '../../src/hooks/useSyncQueue';
import {
  createShopMutation,
  getCashBookInfiniteOptions,
  listExpensesInfiniteOptions,
} from '../../src/services/api';
import type { NewOperation } from '../../src/services/sync/operations';
import {
  buildClosedShift,
  buildExpense,
  buildMe,
  buildOpenShift,
  buildPage,
  FakeApiServer,
  getTimeHoursAgo,
  HOUR_MS,
  renderAppHook,
  SHOP_ID,
  type RenderedPhone,
} from '../support';
import { buildBankDeposit, buildClockIn, buildClose, buildQueuedExpense } from './fixtures';

async function enqueueOperation(phone: RenderedPhone, operation: NewOperation): Promise<void> {
  const { queue } = phone.getAccount();
  await act(async () => {
    await queue.enqueueOperation(operation);
    await queue.sync();
  });
}

async function enqueueClose(phone: RenderedPhone, shiftClientId: string): Promise<void> {
  await enqueueOperation(
    phone,
    buildClose(shiftClientId, await phone.adapters.photoStore.savePhoto()),
  );
}

/** Lets writes through and fails every read, as when the connection drops right after a sync. */
function failReads(api: FakeApiServer): void {
  api.chooseFault = ({ operationId }) => (/^(get|list)/.test(operationId) ? 'timeout' : undefined);
}

function createApiWithOpenShift(): FakeApiServer {
  return Object.assign(new FakeApiServer(), { shifts: [buildOpenShift()] });
}

describe('useOpenShift', () => {
  it('shows an offline clock-in after an offline restart', async () => {
    const phone = await renderAppHook(useOpenShift);
    await act(() => phone.getAccount().persistence.saveCache());
    await phone.setOnline(false);
    await enqueueOperation(phone, buildClockIn());
    screen.unmount();

    const { result } = await renderAppHook(useOpenShift, { phone });
    expect(result.current).toMatchObject({ shopName: 'Centrum', shift: null });
  });

  it('never loses the shift between the queue and the cache', async () => {
    const phone = await renderAppHook(useOpenShift);
    await phone.setOnline(false);
    await enqueueOperation(phone, buildClockIn());
    const firstResultIndex = phone.getResults().length - 1;
    await phone.setOnline(true);

    await waitFor(() => expect(phone.result.current?.shift).toBeTruthy());
    expect(phone.getResults().slice(firstResultIndex)).not.toContain(null);
  });

  it('stays closed after a restart that follows a synced close', async () => {
    const phone = await renderAppHook(useOpenShift, { api: createApiWithOpenShift() });
    failReads(phone.api);
    await enqueueClose(phone, phone.api.shifts[0].client_id);
    screen.unmount();

    const { getResults } = await renderAppHook(useOpenShift, { phone });
    expect(getResults().filter(Boolean)).toEqual([]);
  });

  it('loads the shift of another device when a clock-in conflicts', async () => {
    const phone = await renderAppHook(useOpenShift);
    phone.api.shifts = [buildOpenShift({ shop_name: 'Noord' })];
    await enqueueOperation(phone, buildClockIn());
    await waitFor(() => expect(phone.result.current?.shopName).toBe('Noord'));
  });
});

describe('useOpeningFloat', () => {
  async function renderFloat() {
    const api = createApiWithOpenShift();
    const phone = await renderAppHook(() => useOpeningFloat(SHOP_ID), { api });
    await waitFor(() => expect(phone.result.current.cents).toBe(50_000));
    return phone;
  }

  it('is not provisional when the server has just answered', async () => {
    expect((await renderFloat()).result.current.isProvisional).toBe(false);
  });

  it('follows the count of the previous offline shift', async () => {
    const phone = await renderFloat();
    await phone.setOnline(false);
    await enqueueClose(phone, phone.api.shifts[0].client_id);
    expect(phone.result.current).toMatchObject({ cents: 251_000, isProvisional: true });
  });

  it('includes only the queued movements that follow the latest count', async () => {
    const phone = await renderFloat();
    await phone.setOnline(false);
    await enqueueOperation(phone, buildBankDeposit(null, getTimeHoursAgo(1)));
    await enqueueClose(phone, phone.api.shifts[0].client_id);
    await enqueueOperation(
      phone,
      buildQueuedExpense({ paid_from_till: true, paid_at: getTimeHoursAgo(-1) }),
    );
    await enqueueOperation(phone, buildQueuedExpense({ paid_from_till: false }));
    expect(phone.result.current.cents).toBe(221_000);
  });

  it('counts a movement once while it moves from the queue to the cache', async () => {
    const phone = await renderFloat();
    failReads(phone.api);
    await enqueueOperation(phone, buildBankDeposit());
    expect(new Set(phone.getResults().map(({ cents }) => cents))).toEqual(
      new Set([0, 50_000, -150_000]),
    );
    expect(phone.result.current.cents).toBe(-150_000);
  });

  it('is prefetched for the open shift at a shop that the member has lost', async () => {
    const api = createApiWithOpenShift();
    await renderAppHook(useOpenShift, { api, me: buildMe('employee', { shops: [] }) });
    await waitFor(() =>
      expect(api.getRequests('getOpeningFloat')).toMatchObject([{ path: { shop_id: SHOP_ID } }]),
    );
  });

  it('is unknown when it was never loaded', async () => {
    const api = new FakeApiServer();
    api.chooseFault = ({ operationId }) => (operationId === 'getMe' ? undefined : 'timeout');
    const { result } = await renderAppHook(() => useOpeningFloat(SHOP_ID), { api });
    await waitFor(() => expect(result.current).toMatchObject({ isKnown: false, isLoading: false }));
  });
});

describe('cached lists', () => {
  function useExpenses(shopId: string) {
    const { query, items } = usePagedQuery(
      listExpensesInfiniteOptions({ query: { shop_id: shopId } }),
    );
    const queuedCount = useQueuedOperations('expense').length;
    return { items, queuedCount, total: query.data?.pages[0].total_srd };
  }

  it('shows a synced expense and its total when the refetch fails', async () => {
    const phone = await renderAppHook(() => useExpenses(SHOP_ID));
    await waitFor(() => expect(phone.result.current.total).toBe('0.00'));
    failReads(phone.api);
    await enqueueOperation(phone, buildQueuedExpense());
    expect(phone.result.current).toMatchObject({ items: [{}], queuedCount: 0, total: '300.00' });
  });

  it('leaves a synced expense out of the list of another shop', async () => {
    const phone = await renderAppHook(() => useExpenses('shop-noord'));
    await waitFor(() => expect(phone.result.current.total).toBe('0.00'));
    failReads(phone.api);
    await enqueueOperation(phone, buildQueuedExpense());
    expect(phone.result.current.items).toEqual([]);
  });

  it('recomputes the running amounts of the cash book after a back-dated movement', async () => {
    const api = new FakeApiServer();
    const shift = buildClosedShift({ clock_in_at: getTimeHoursAgo(20) });
    const count = { id: shift.id, occurred_at: shift.counted_at!, shift, movement: null };
    api.respond('getCashBook', buildPage([{ ...count, running_amount_srd: '2510.00' }]));
    const options = getCashBookInfiniteOptions({ path: { shop_id: SHOP_ID } });
    const phone = await renderAppHook(() => usePagedQuery(options).items, { api });
    await waitFor(() => expect(phone.result.current).toHaveLength(1));

    failReads(api);
    await enqueueOperation(phone, buildBankDeposit(null, getTimeHoursAgo(1)));
    await enqueueOperation(phone, buildBankDeposit(null, getTimeHoursAgo(2)));
    await waitFor(() =>
      expect(phone.result.current.map((entry) => entry.running_amount_srd)).toEqual([
        '-1490.00',
        '510.00',
        '2510.00',
      ]),
    );
  });

  it('refetches once for a burst of live events', async () => {
    const phone = await renderAppHook(() => useExpenses(SHOP_ID));
    await waitFor(() => expect(phone.result.current.total).toBe('0.00'));
    phone.api.expenses = [buildExpense()];
    await phone.emitEvent('expense.created', SHOP_ID);
    await phone.emitEvent('expense.updated', SHOP_ID);

    await waitFor(() => expect(phone.result.current.total).toBe('300.00'));
    expect(phone.api.getRequests('listExpenses')).toHaveLength(2);
  });
});

describe('connectivity', () => {
  it('reports an unreachable server while the phone has a network', async () => {
    const phone = await renderAppHook(useConnectivity);
    phone.api.setReachable(false);
    await enqueueOperation(phone, buildQueuedExpense());
    expect(phone.result.current).toBe('unreachable');
  });

  it('fails an online-only mutation at once when offline', async () => {
    const phone = await renderAppHook(() => useApiMutation(createShopMutation(), ['shop']));
    await phone.setOnline(false);
    act(() => phone.result.current.mutate({ body: { name: 'Noord' } }));
    await waitFor(() => expect(phone.result.current.isError).toBe(true));
  });
});

describe('the reminder', () => {
  it('is set for 12 hours after an offline clock-in', async () => {
    const phone = await renderAppHook(useOpenShift);
    await phone.setOnline(false);
    await enqueueOperation(phone, buildClockIn());
    const expectedDate = new Date(Date.parse(phone.result.current!.clockInAt) + 12 * HOUR_MS);
    expect(phone.adapters.reminderScheduler.reminder?.date).toEqual(expectedDate);
  });

  it('is cancelled by an offline close', async () => {
    const phone = await renderAppHook(useOpenShift, { api: createApiWithOpenShift() });
    await waitFor(() => expect(phone.adapters.reminderScheduler.reminder).not.toBeNull());
    await phone.setOnline(false);
    await enqueueClose(phone, phone.api.shifts[0].client_id);
    expect(phone.adapters.reminderScheduler.reminder).toBeNull();
  });

  it('is cancelled by a force-close', async () => {
    const phone = await renderAppHook(useOpenShift, { api: createApiWithOpenShift() });
    await waitFor(() => expect(phone.adapters.reminderScheduler.reminder).not.toBeNull());
    phone.api.shifts[0].status = 'closed';
    await phone.emitEvent('shift.force_closed', SHOP_ID);
    await waitFor(() => expect(phone.adapters.reminderScheduler.reminder).toBeNull());
  });

  it('does not block a clock-in when scheduling fails', async () => {
    const phone = await renderAppHook(useOpenShift);
    jest.spyOn(phone.adapters.reminderScheduler, 'scheduleReminder').mockRejectedValue(new Error());
    await enqueueOperation(phone, buildClockIn());
    expect(phone.api.shifts).toHaveLength(1);
  });
});
