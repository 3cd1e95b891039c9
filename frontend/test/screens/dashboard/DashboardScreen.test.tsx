import { act, screen } from '@testing-library/react-native';

import { addPeriods, getToday } from '../../../src/domain/periods';
import { DashboardScreen } from '../../../src/screens/admin/dashboard/DashboardScreen';
import type { DashboardResponse, MeResponse, ReviewItem } from '../../../src/services/api';
import { lightColors } from '../../../src/theme/colors';
import {
  buildDashboard,
  buildDashboardShop,
  buildMe,
  buildMember,
  buildOpenShift,
  buildPage,
  buildReviewItem,
  buildReviewQueue,
  buildShop,
  buildTotals,
  FakeApiError,
  FakeApiServer,
  pressButton,
  renderScreen,
  SHOP_ID,
} from '../../support';

const flaggedDashboard = buildDashboard({
  shops: [
    buildDashboardShop({
      flagged_shift_count: 1,
      latest_flagged_shift_id: 'shift-1',
      totals: buildTotals({ adjusted_difference_srd: '-100.00', shortage_srd: '-100.00' }),
    }),
  ],
});

function createApi(dashboard: DashboardResponse = buildDashboard(), items: ReviewItem[] = []) {
  const api = new FakeApiServer();
  api.respond('getDashboard', dashboard);
  api.respond('getReviewQueue', buildReviewQueue(items));
  api.respond('listMembers', buildPage([buildMember()]));
  return api;
}

function renderDashboard(api = createApi(), me: MeResponse = buildMe('owner')) {
  return renderScreen(DashboardScreen, { api, me });
}

describe('totals', () => {
  it('shows the commission of all shops and the number at work', async () => {
    const shops = ['a', 'b'].map((shop_id) => buildDashboardShop({ shop_id, open_shift_count: 1 }));
    const totals = buildTotals({ commission_srd: '1370.00' });
    await renderDashboard(createApi(buildDashboard({ shops, totals })));

    expect(await screen.findByText('SRD 1,370.00')).toBeOnTheScreen();
    expect(screen.getByText('Commission in 2 shops · 2 at work now')).toBeOnTheScreen();
  });

  it('shows the difference in red after a live event reports a shortage', async () => {
    const phone = await renderDashboard();
    await screen.findByText('All good');

    phone.api.respond('getDashboard', flaggedDashboard);
    await phone.emitEvent('shift.closed', SHOP_ID);

    expect(await screen.findByText('−100.00')).toHaveStyle({ color: lightColors.error });
  });

  it('shows the time of the last load instead of "Live" after a failed refresh', async () => {
    const phone = await renderDashboard();
    await phone.emitEvent('ready');
    await screen.findByText('Live');

    phone.api.failNext('getDashboard', new FakeApiError(404, 'not_found'));
    await phone.emitEvent('shift.closed', SHOP_ID);

    expect(await screen.findByText('Updated today 17:00')).toBeOnTheScreen();
  });

  it('names the day of cached totals when they cannot be refreshed', async () => {
    const api = createApi();
    api.respond('getDashboard', () => {
      api.setReachable(false);
      return buildDashboard({ date: addPeriods('day', getToday(), -1) });
    });
    await renderDashboard(api);

    expect(await screen.findByText(/These figures are not today’s/)).toBeOnTheScreen();
    expect(screen.getByText(/^Yesterday · /)).toBeOnTheScreen();
  });

  it('loads again on a retry after an error', async () => {
    const api = createApi();
    api.failNext('getDashboard', new FakeApiError(429, 'rate_limited'));
    await renderDashboard(api);

    await pressButton('Try again');

    expect(await screen.findByText('All good')).toBeOnTheScreen();
  });
});

describe('at midnight', () => {
  it('loads the totals of the new day', async () => {
    jest.setSystemTime(new Date('2026-03-02T23:59:30-03:00'));
    const totals = buildTotals({ commission_srd: '900.00' });
    const phone = await renderDashboard(createApi(buildDashboard({ totals })));
    await screen.findByText('SRD 900.00');

    phone.api.respond('getDashboard', buildDashboard({ date: '2026-03-03' }));
    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(await screen.findByText('SRD 0.00')).toBeOnTheScreen();
    expect(screen.getByText('Today · Tue 3 Mar')).toBeOnTheScreen();
  });
});

describe('shop card', () => {
  it('opens the cash book', async () => {
    const { navigate } = await renderDashboard();
    await pressButton('Cash book of Centrum');
    expect(navigate).toHaveBeenCalledWith('CashBook', { shopId: SHOP_ID });
  });

  it('opens the flagged shift from the red badge', async () => {
    const { navigate } = await renderDashboard(createApi(flaggedDashboard));
    await pressButton('1 flagged at Centrum');
    expect(navigate).toHaveBeenCalledWith('ShiftDetail', {
      shiftId: 'shift-1',
      fromReviewQueue: true,
    });
  });

  it('offers starting cash for a shop without cash entries', async () => {
    const shops = [buildDashboardShop({ has_cash_entries: false, last_counted_at: null })];
    const { navigate } = await renderDashboard(createApi(buildDashboard({ shops })));
    await pressButton('Add starting cash');
    expect(navigate).toHaveBeenCalledWith('CashMovementForm', {
      shopId: SHOP_ID,
      isStartingCash: true,
    });
  });
});

describe('review summary', () => {
  it('names a discrepancy before a newer item', async () => {
    const items = [buildReviewItem({ reason_code: 'force_closed' }), buildReviewItem()];
    await renderDashboard(createApi(flaggedDashboard, items));

    expect(await screen.findByText('2 shifts need a look')).toBeOnTheScreen();
    expect(screen.getByText('Test · Centrum · SRD 100.00 short')).toBeOnTheScreen();
  });

  it('dates the all-clear while offline', async () => {
    const { setOnline } = await renderDashboard();
    await setOnline(false);
    const card = await screen.findByRole('button', { name: /Nothing needs a look/ });
    expect(card).toHaveTextContent(/Updated today/);
  });

  it('does not report all clear when the queue failed to load', async () => {
    const api = createApi();
    api.failNext('getReviewQueue', new FakeApiError(429, 'rate_limited'));
    await renderDashboard(api);

    expect(await screen.findByText('Needs a look')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing needs a look')).toBeNull();
  });
});

describe('setup', () => {
  it('leads a business without staff to the invite form', async () => {
    const api = createApi();
    api.respond('listMembers', buildPage([buildMember({ status: 'deactivated' })]));
    const { navigate } = await renderDashboard(api);
    await pressButton('Invite staff');
    expect(navigate).toHaveBeenCalledWith('MemberForm', undefined);
  });

  it('opens the shop form for an owner without an active shop', async () => {
    const me = buildMe('owner', { shops: [buildShop({ active: false })] });
    await renderDashboard(createApi(buildDashboard({ shops: [] })), me);
    await pressButton('Add shop');
    expect(await screen.findByLabelText('Shop name')).toBeOnTheScreen();
  });

  it('does not offer a manager to add a shop', async () => {
    const me = buildMe('manager', { shops: [] });
    await renderDashboard(createApi(buildDashboard({ shops: [] })), me);

    expect(await screen.findByText('Ask the owner to assign you to a shop.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add shop' })).toBeNull();
  });
});

it('opens the member’s own open shift', async () => {
  const api = createApi();
  api.shifts = [buildOpenShift()];
  const { navigate } = await renderDashboard(api);
  await pressButton(/Centrum · since/);
  expect(navigate).toHaveBeenCalledWith('MyShift', undefined);
});
