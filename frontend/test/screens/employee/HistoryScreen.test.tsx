import { act, screen } from '@testing-library/react-native';

import { getPresetRange } from '../../../src/domain/periods';
import { HistoryScreen } from '../../../src/screens/employee/HistoryScreen';
import type { ShiftResponse } from '../../../src/services/api';
import { createCloseOperation } from '../../../src/services/sync/createOperation';
import {
  buildClosedShift,
  buildCorrectionRequest,
  buildFlaggedShift,
  buildMe,
  buildOpenShift,
  buildPage,
  FakeApiError,
  getTimeHoursAgo,
  MEMBER_ID,
  pressButton,
  renderScreen,
  selectOption,
  type RenderedPhone,
} from '../../support';
import { createApi, forceCloseShift, getClosingShift } from './support';

const THIS_MONTH = getPresetRange('thisMonth');
const LAST_WEEK = getPresetRange('lastWeek');

function createApiWithHours(shift = buildClosedShift()) {
  const api = createApi([shift]);
  api.respond('getOwnHours', {
    weeks: [{ start_date: LAST_WEEK.startDate, shift_count: 4, hours: '31.50' }],
    months: [{ start_date: THIS_MONTH.startDate, shift_count: 5, hours: '39.75' }],
  });
  return api;
}

/** Queues a close that is SRD 10 over. */
async function enqueueClose(
  phone: RenderedPhone,
  shift: ShiftResponse,
  openingFloatCents: number | null = 0,
): Promise<void> {
  const input = {
    openShift: getClosingShift(shift),
    photoFileName: await phone.adapters.photoStore.savePhoto(),
    openingFloatCents,
    figures: { commission_srd: '0', balance_srd: '0', banknotes: [], coins_srd: '10' },
  };
  const operation = createCloseOperation(input, { wageCents: 5000, toleranceCents: 2500 });
  await act(() => phone.getAccount().queue.enqueueOperation(operation));
}

it('shows hours, difference and status', async () => {
  await renderScreen(HistoryScreen, { api: createApi([buildFlaggedShift()]) });

  expect(await screen.findByRole('button', { name: 'Centrum' })).toHaveTextContent(
    /8\.00 h.*−100\.00.*Flagged/,
  );
});

it('opens a shift', async () => {
  const shift = buildFlaggedShift();
  const { navigate } = await renderScreen(HistoryScreen, { api: createApi([shift]) });

  await pressButton('Centrum');

  expect(navigate).toHaveBeenCalledWith('ShiftDetail', { shiftId: shift.id });
});

it('shows no difference for a force-closed shift', async () => {
  const shift = buildOpenShift();
  forceCloseShift(shift);

  await renderScreen(HistoryScreen, { api: createApi([shift]) });

  expect(await screen.findByText('Not counted')).toBeOnTheScreen();
  expect(screen.queryByText('0.00')).toBeNull();
});

it('asks only for the own shifts of an owner', async () => {
  const { api } = await renderScreen(HistoryScreen, { api: createApi(), me: buildMe('owner') });

  expect(api.getRequests('listShifts')).toMatchObject([{ query: { member_id: MEMBER_ID } }]);
});

it('leads from an empty list to the clock-in', async () => {
  const { navigate } = await renderScreen(HistoryScreen, { api: createApi() });

  await pressButton('Go to clock-in');

  expect(navigate).toHaveBeenCalledWith('EmployeeTabs', { screen: 'Shift' });
});

it('shows why a correction request was rejected', async () => {
  const shift = buildClosedShift();
  const api = createApi([shift]);
  const request = buildCorrectionRequest({
    shift_id: shift.id,
    member_id: MEMBER_ID,
    status: 'rejected',
    rejection_reason: 'The safe was empty',
  });
  api.respond('listCorrectionRequests', buildPage([request]));

  await renderScreen(HistoryScreen, { api });

  expect(await screen.findByText('Correction rejected: The safe was empty')).toBeOnTheScreen();
});

describe('hours', () => {
  it('totals the month', async () => {
    await renderScreen(HistoryScreen, { api: createApiWithHours() });

    expect(await screen.findByRole('button', { name: '39.75 hours' })).toHaveTextContent(
      /5 shifts/,
    );
  });

  it('opens the timesheet of this month', async () => {
    const { navigate } = await renderScreen(HistoryScreen, { api: createApiWithHours() });

    await pressButton('My timesheet');

    expect(navigate).toHaveBeenCalledWith('Exports', { range: THIS_MONTH, ownTimesheet: true });
  });

  it('opens the timesheet of a week', async () => {
    const { navigate } = await renderScreen(HistoryScreen, { api: createApiWithHours() });
    await pressButton(/39\.75 hours/);

    await selectOption('Week');
    await pressButton('31.50 h');

    expect(navigate).toHaveBeenCalledWith('Exports', { range: LAST_WEEK, ownTimesheet: true });
  });
});

describe('a queued close', () => {
  async function renderWithOpenShift() {
    const shift = buildOpenShift({ clock_in_at: getTimeHoursAgo(0) });
    const phone = await renderScreen(HistoryScreen, { api: createApiWithHours(shift) });
    await screen.findByText('Open');
    return { shift, phone };
  }

  it('replaces the open shift and counts toward the month', async () => {
    const { shift, phone } = await renderWithOpenShift();
    await phone.setOnline(false);

    await enqueueClose(phone, shift);

    expect(screen.getByRole('button', { name: /Centrum/ })).toHaveTextContent(/Pending sync/);
    expect(screen.getByText('6 shifts')).toBeOnTheScreen();
  });

  it('shows no difference when the phone had no float', async () => {
    const { shift, phone } = await renderWithOpenShift();
    await phone.setOnline(false);

    await enqueueClose(phone, shift, null);

    expect(screen.getByRole('button', { name: 'Pending sync' })).not.toHaveTextContent(/10\.00/);
  });

  it('becomes one stored shift after the sync', async () => {
    const { shift, phone } = await renderWithOpenShift();
    await phone.setOnline(false);
    await enqueueClose(phone, shift);

    await phone.setOnline(true);

    await screen.findByText('Flagged');
    expect(screen.getAllByText('Centrum')).toHaveLength(1);
  });

  it('opens the sync screen when it was refused', async () => {
    const { shift, phone } = await renderWithOpenShift();
    phone.api.failNext('closeShift', new FakeApiError(422, 'validation_error'));
    await enqueueClose(phone, shift);

    await pressButton('Not sent');

    expect(phone.navigate).toHaveBeenCalledWith('SyncQueue', undefined);
  });
});
