import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { CloseShiftScreen } from '../../../src/screens/employee/CloseShiftScreen';
import type { CorrectionRequestResponse, ShiftResponse } from '../../../src/services/api';
import {
  buildOpenShift,
  FakeApiServer,
  getTimeHoursAgo,
  MEMBER_ID,
  renderScreen,
  SHOP_ID,
  type RenderOptions,
} from '../../support';

export function createApi(shifts: FakeApiServer['shifts'] = []): FakeApiServer {
  const api = new FakeApiServer();
  api.shifts = shifts;
  api.respond('getOwnHours', { weeks: [], months: [] });
  api.respond('listCorrectionRequests', { items: [], next_cursor: null });
  return api;
}

export function buildCorrectionRequest(
  overrides: Partial<CorrectionRequestResponse>,
): CorrectionRequestResponse {
  return {
    id: 'request-1',
    client_id: 'request-client-1',
    shift_id: 'shift-1',
    shop_id: SHOP_ID,
    member_id: MEMBER_ID,
    adjustment_type: 'cash',
    amount_srd: '100.00',
    hours: null,
    reason: 'Found in the safe',
    status: 'open',
    created_at: getTimeHoursAgo(2),
    decided_at: null,
    rejection_reason: null,
    adjustment_id: null,
    ...overrides,
  };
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

/** Waits for the button to be enabled, and for the draft and validation work that it starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function advanceToCount(balance = '2000'): Promise<void> {
  await pressButton('Next');
  await typeText('Commission', '150');
  await typeText('System balance', balance);
  await pressButton('Next');
}

/** With the default float of 500, 25 notes of SRD 100 leave no difference. */
export async function advanceToPhoto(quantity = '25'): Promise<void> {
  await advanceToCount();
  await typeText('Notes of SRD 100', quantity);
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
