import { act, fireEvent, screen } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';

import { httpClient } from '../src/services/api/httpClient';
import { createOperationKey } from '../src/services/api/queryKeys';
import { getAccountKey } from '../src/services/storage';
import { invalidateEntities } from '../src/services/api';
import { ShiftsScreen } from '../src/screens/admin/shifts/ShiftsScreen';
import {
  buildClosedShift,
  buildMe,
  buildPage,
  buildShop,
  FakeApiServer,
  renderScreen,
} from './support';
import type { Phone } from './support/phone';
import { renderApp } from './support/renderApp';

const PAGE_SIZE = 50;

function waitMs(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the sorted operation ids of the requests that `action` causes. */
async function collectRequests({ api }: Phone, action: () => unknown): Promise<string[]> {
  await waitMs(1000);
  const startIndex = api.getRequests().length;
  await action();
  await waitMs(1000);
  return api
    .getRequests()
    .slice(startIndex)
    .map(({ operationId }) => operationId)
    .sort();
}

function openTab(name: string): void {
  fireEvent.press(screen.getByRole('tab', { name }));
}

function renderOwnerApp(): Promise<Phone> {
  const shops = Array.from({ length: 20 }, (_, index) => buildShop({ id: `shop-${index}` }));
  return renderApp({ me: { ...buildMe('owner'), shops, last_shop_id: 'shop-0' } });
}

function buildShiftPage(pageIndex: number) {
  const shifts = Array.from({ length: PAGE_SIZE }, (_, index) =>
    buildClosedShift({ id: `${pageIndex}-${index}`, client_id: `${pageIndex}-${index}` }),
  );
  return { ...buildPage(shifts), next_cursor: String(pageIndex + 1) };
}

async function renderLongList(pageCount: number) {
  const api = new FakeApiServer();
  api.respond('listShifts', ({ query }) => buildShiftPage(Number(query.cursor ?? 0)));
  const phone = await renderScreen(ShiftsScreen, { api, me: buildMe('owner') });
  await waitMs(1000);
  const pageIndexes = [...Array(pageCount).keys()];
  phone
    .getAccount()
    .queryClient.setQueriesData(
      { queryKey: createOperationKey('listShifts') },
      { pages: pageIndexes.map(buildShiftPage), pageParams: pageIndexes.map(String) },
    );
  await waitMs(1000);
  return phone;
}

describe('a start with cached data', () => {
  async function restartWithSilentServer() {
    const phone = await renderApp();
    await waitMs(2000);
    screen.unmount();
    httpClient.defaults.adapter = () => new Promise(() => {});
    await renderApp({ phone });
  }

  it('shows the Shift screen before any response', async () => {
    await restartWithSilentServer();
    expect(await screen.findByRole('button', { name: 'Clock in at Centrum' })).toBeOnTheScreen();
  });

  it('clocks in with one tap before any response', async () => {
    await restartWithSilentServer();
    fireEvent.press(await screen.findByRole('button', { name: 'Clock in at Centrum' }));
    expect(await screen.findByRole('button', { name: 'Close shift' })).toBeOnTheScreen();
  });
});

describe('an owner of 20 shops', () => {
  it('prefetches the float of one shop', async () => {
    const { api } = await renderOwnerApp();
    await waitMs(1000);
    const shopIds = api.getRequests('getOpeningFloat').map(({ path }) => path.shop_id);
    expect(new Set(shopIds)).toEqual(new Set(['shop-0']));
  });

  it.each([
    ['Shifts', ['listShifts']],
    ['Expenses', ['listExpenses']],
    ['Reports', ['getReport']],
    ['Staff', []],
  ])('opens %s after an hour with the requests %j', async (name, expected) => {
    const phone = await renderOwnerApp();
    await waitMs(1000);
    jest.setSystemTime(Date.now() + 3_600_000);
    expect(await collectRequests(phone, () => openTab(name))).toEqual(expected);
  });

  it('refetches no hidden tab on a live event', async () => {
    const phone = await renderOwnerApp();
    for (const name of ['Shifts', 'Reports', 'Dashboard'])
      await collectRequests(phone, () => openTab(name));
    const requests = await collectRequests(phone, () =>
      phone.emitEvent('expense.created', 'shop-5'),
    );
    expect(requests).toEqual(['getDashboard', 'getOpeningFloat', 'getReviewQueue']);
  });

  it('refetches a tab that missed an event when it is selected again', async () => {
    const phone = await renderOwnerApp();
    for (const name of ['Shifts', 'Staff']) await collectRequests(phone, () => openTab(name));
    await phone.emitEvent('shift.closed');
    expect(await collectRequests(phone, () => openTab('Shifts'))).toEqual(['listShifts']);
  });
});

describe('a list of shifts', () => {
  it('mounts few of 5,000 loaded rows and stores under 1 MB', async () => {
    const { getAccount } = await renderLongList(100);
    await waitMs(2000);
    const cache = await AsyncStorage.getItem(
      getAccountKey(getAccount().credentials.email, 'cache'),
    );

    expect(screen.UNSAFE_getByType(FlashList).props.data.length).toBeGreaterThan(5000);
    expect(screen.getAllByText('Closed').length).toBeLessThan(PAGE_SIZE);
    expect(cache?.length).toBeLessThan(1_000_000);
  });

  it('refetches its two loaded pages on a live event', async () => {
    const phone = await renderLongList(2);
    const requests = await collectRequests(phone, () => phone.emitEvent('shift.closed'));
    expect(requests.filter((id) => id === 'listShifts')).toHaveLength(2);
  });

  it('refetches none of ten loaded pages on a live event', async () => {
    const phone = await renderLongList(10);
    const requests = await collectRequests(phone, () => phone.emitEvent('shift.closed'));
    expect(requests).not.toContain('listShifts');
  });

  it("refetches all ten loaded pages after the user's own change", async () => {
    const phone = await renderLongList(10);
    const { queryClient } = phone.getAccount();
    const requests = await collectRequests(phone, () =>
      act(() => invalidateEntities(queryClient, ['shift'])),
    );
    expect(requests.filter((id) => id === 'listShifts')).toHaveLength(10);
  });

  it('refetches one page when it is scrolled back to the top', async () => {
    const phone = await renderLongList(10);
    const scrollToTop = () => fireEvent(screen.UNSAFE_getByType(FlashList), 'startReached');
    expect(await collectRequests(phone, scrollToTop)).toEqual(['listShifts']);
  });
});
