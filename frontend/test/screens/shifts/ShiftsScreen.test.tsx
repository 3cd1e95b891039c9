import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getPresetRange } from '../../../src/domain/periods';
import type { ShiftFilters } from '../../../src/screens/admin/shifts/ShiftFilterBar';
import { ShiftsScreen } from '../../../src/screens/admin/shifts/ShiftsScreen';
import type { ShiftDetailResponse } from '../../../src/services/api';
import { lightColors } from '../../../src/theme/colors';
import {
  buildClosedShift,
  buildExplainedShift,
  buildFlaggedShift,
  buildMe,
  buildOpenShift,
  buildPage,
  buildUncountedShift,
  FakeApiServer,
  getTimeHoursAgo,
  MEMBER_ID,
  pressButton,
  renderScreen,
  selectOption,
  SHOP_ID,
} from '../../support';
import { buildClose } from '../../sync/fixtures';

async function renderShifts(shifts: ShiftDetailResponse[], params?: ShiftFilters) {
  const api = new FakeApiServer();
  api.shifts = shifts;
  const phone = await renderScreen(ShiftsScreen, { api, me: buildMe('owner'), params });
  return { ...phone, getLastQuery: () => api.getRequests('listShifts').at(-1)?.query };
}

describe('rows', () => {
  it('groups shifts by the day of their clock-in', async () => {
    await renderShifts(
      [0, 24].map((hours) => buildClosedShift({ clock_in_at: getTimeHoursAgo(hours) })),
    );
    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('shows a discrepancy in red', async () => {
    await renderShifts([buildFlaggedShift()]);
    expect(await screen.findByText('−100.00')).toHaveStyle({ color: lightColors.error });
  });

  it('shows the adjusted difference of an explained shift', async () => {
    await renderShifts([buildExplainedShift()]);
    expect(await screen.findByRole('button', { name: /Explained/ })).toHaveTextContent(/h0\.00/);
  });

  it('shows no difference for a shift without a count', async () => {
    await renderShifts([buildUncountedShift()]);
    expect(await screen.findByText('Not counted')).toBeOnTheScreen();
    expect(screen.queryByText('0.00')).toBeNull();
  });

  it('opens a shift', async () => {
    const { navigate } = await renderShifts([buildClosedShift({ id: 'shift-1' })]);
    fireEvent.press(await screen.findByText('+10.00'));
    expect(navigate).toHaveBeenCalledWith('ShiftDetail', { shiftId: 'shift-1' });
  });

  it('loads the next page at the end of the list', async () => {
    const api = new FakeApiServer();
    api.respond('listShifts', ({ query }) =>
      query?.cursor ? buildPage([buildFlaggedShift()]) : buildPage([buildClosedShift()], 'page-2'),
    );
    await renderScreen(ShiftsScreen, { api, me: buildMe('owner') });
    fireEvent(await screen.findByText('+10.00'), 'endReached');
    expect(await screen.findByText('−100.00')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('starts with this month', async () => {
    const { getLastQuery } = await renderShifts([]);
    const { startDate, endDate } = getPresetRange('thisMonth');
    await waitFor(() =>
      expect(getLastQuery()).toEqual({ start_date: startDate, end_date: endDate }),
    );
  });

  it('applies the route params', async () => {
    const params = { shopId: SHOP_ID, memberId: MEMBER_ID, status: 'open', range: null } as const;
    const { getLastQuery } = await renderShifts([], params);
    await waitFor(() =>
      expect(getLastQuery()).toEqual({ shop_id: SHOP_ID, member_id: MEMBER_ID, status: 'open' }),
    );
  });

  it('applies a picked status', async () => {
    const { getLastQuery } = await renderShifts([], { range: null });
    await pressButton('Status: All statuses');
    await selectOption('Flagged');
    await waitFor(() => expect(getLastQuery()).toEqual({ review_reason: 'flagged' }));
  });

  it('removes one filter and keeps the others', async () => {
    const { getLastQuery } = await renderShifts([], {
      shopId: SHOP_ID,
      status: 'open',
      range: null,
    });
    await pressButton('Clear filter Shop');
    await waitFor(() => expect(getLastQuery()).toEqual({ status: 'open' }));
  });

  it('clears all filters from the empty state', async () => {
    const { getLastQuery } = await renderShifts([], { shopId: SHOP_ID });
    await pressButton('Show all shifts');
    await screen.findByText('No shifts yet');
    expect(getLastQuery()).toEqual({});
  });
});

describe('the member’s own queued close', () => {
  async function renderQueuedClose(filters: ShiftFilters): Promise<void> {
    const shift = buildOpenShift();
    const phone = await renderShifts([shift], { range: null, ...filters });
    await screen.findByText(shift.member_name);
    await phone.setOnline(false);
    const close = buildClose(shift.client_id, await phone.adapters.photoStore.savePhoto());
    await act(() => phone.getAccount().queue.enqueueOperation(close));
  }

  it('replaces the open shift', async () => {
    await renderQueuedClose({});
    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
    expect(screen.queryByText('Open')).toBeNull();
  });

  it('is not listed among the open shifts', async () => {
    await renderQueuedClose({ status: 'open' });
    expect(await screen.findByText('No shifts match')).toBeOnTheScreen();
  });
});
