import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { CloseShiftScreen } from '../../../src/screens/employee/CloseShiftScreen';
import type { ShiftResponse } from '../../../src/services/api';
import {
  buildOpenShift,
  FakeApiServer,
  fillField,
  getTimeHoursAgo,
  pressButton,
  renderScreen,
  type RenderOptions,
} from '../../support';

export function createApi(shifts: FakeApiServer['shifts'] = []): FakeApiServer {
  const api = new FakeApiServer();
  api.shifts = shifts;
  api.respond('getOwnHours', { weeks: [], months: [] });
  api.respond('listCorrectionRequests', { items: [], next_cursor: null });
  return api;
}

export function getClosingShift(shift: ShiftResponse) {
  const { client_id: clientId, shop_id: shopId, shop_name: shopName } = shift;
  return { clientId, shopId, shopName, clockInAt: shift.clock_in_at };
}

/** Opens Close Shift for the first shift of the API, by default one of 8 hours. */
export async function renderCloseShift(options: RenderOptions = {}) {
  const api = options.phone?.api ?? options.api ?? createApi([buildOpenShift()]);
  const params = { shift: getClosingShift(api.shifts[0]!) };
  const phone = await renderScreen(CloseShiftScreen, { ...options, api, params });
  await screen.findByText(/^Step \d|^Stap \d|^Check and submit/);
  return phone;
}

export async function advanceToCount(balance = '2000'): Promise<void> {
  await pressButton('Next');
  await fillField('Commission', '150');
  await fillField('System balance', balance);
  await pressButton('Next');
}

/** With the default float of 500, 25 notes of SRD 100 leave no difference. */
export async function advanceToPhoto(quantity = '25'): Promise<void> {
  await advanceToCount();
  await fillField('Notes of SRD 100', quantity);
  await pressButton('Next');
}

export async function advanceToSummary(quantity?: string): Promise<void> {
  await advanceToPhoto(quantity);
  await pressButton('Take photo');
}

/** React Native's Jest preset replaces `AppState.addEventListener` with a mock function. */
export async function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index]?.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}

export function forceCloseShift(shift: ShiftResponse): void {
  const hours = { hours: '7.00', adjusted_hours: '7.00', clock_out_at: getTimeHoursAgo(1) };
  Object.assign(shift, { status: 'closed', force_closed: true, ...hours });
}

const setItem = jest.mocked(AsyncStorage.setItem);
const storeItem = setItem.getMockImplementation();

/** Rejects every write until `freeStorage` is called. */
export function fillStorage(): void {
  setItem.mockRejectedValue(new Error('SQLITE_FULL'));
}

export function freeStorage(): void {
  setItem.mockImplementation(storeItem);
}
