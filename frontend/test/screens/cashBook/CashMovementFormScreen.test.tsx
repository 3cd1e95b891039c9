import { screen, waitFor } from '@testing-library/react-native';

import { CashMovementFormScreen } from '../../../src/screens/cashMovement/CashMovementFormScreen';
import type { Role } from '../../../src/services/api';
import {
  buildClosedShift,
  buildMe,
  buildOpenShift,
  confirmPicker,
  FakeApiServer,
  fillField,
  getTimeHoursAgo,
  pressButton,
  renderScreen,
  selectOption,
  SHOP_ID,
} from '../../support';

function renderForm(role: Role, api = new FakeApiServer(), isStartingCash = false) {
  return renderScreen(CashMovementFormScreen, {
    api,
    me: buildMe(role),
    params: { shopId: SHOP_ID, isStartingCash },
  });
}

async function saveMovement(api: FakeApiServer) {
  await pressButton('Save');
  await waitFor(() => expect(api.getRequests('createCashMovement')).toHaveLength(1));
  return api.getRequests('createCashMovement')[0].body;
}

describe('CashMovementFormScreen', () => {
  it('records a bank deposit at the time of the tap', async () => {
    const { api } = await renderForm('owner');
    await selectOption(/Bank deposit/);
    await fillField('Amount', '2 000,50');
    expect(await saveMovement(api)).toMatchObject({
      movement_type: 'bank_deposit',
      amount_srd: '2000.50',
      is_time_entered: false,
    });
  });

  it('records a deposit at the shop of the open shift after the employee lost it', async () => {
    const api = Object.assign(new FakeApiServer(), { shifts: [buildOpenShift()] });
    const me = buildMe('employee', { shops: [] });
    await renderScreen(CashMovementFormScreen, { api, me, params: { shopId: SHOP_ID } });
    await selectOption(/Bank deposit/);
    await fillField('Amount', '100');
    expect(await saveMovement(api)).toMatchObject({ shop_id: SHOP_ID });
  });

  it('marks the takings of an uncounted shift', async () => {
    const shift = buildClosedShift();
    const api = Object.assign(new FakeApiServer(), { shifts: [shift] });
    const params = { shopId: SHOP_ID, takingsCountedAt: shift.counted_at };
    await renderScreen(CashMovementFormScreen, { api, me: buildMe('owner'), params });
    await screen.findByText(/^Before the count/);
    await fillField('Amount', '700');
    expect(await saveMovement(api)).toMatchObject({
      occurred_at: shift.counted_at,
      is_uncounted_takings: true,
    });
  });

  it('does not mark an ordinary movement as takings', async () => {
    const { api } = await renderForm('employee');
    await selectOption(/Cash in/);
    await fillField('Amount', '700');
    expect(await saveMovement(api)).not.toHaveProperty('is_uncounted_takings');
  });

  it('requires a type', async () => {
    const { hasGoneBack } = await renderForm('owner');
    await fillField('Amount', '100');
    await pressButton('Save');
    expect(await screen.findByText('Choose one.')).toBeVisible();
    expect(hasGoneBack()).toBe(false);
  });

  it('records starting cash as cash in', async () => {
    const { api } = await renderForm('owner', undefined, true);
    await fillField('Amount', '500');
    expect(await saveMovement(api)).toMatchObject({
      movement_type: 'cash_in',
      note: 'Starting cash',
    });
  });

  it('records a movement before an earlier count', async () => {
    const api = new FakeApiServer();
    const countedAt = getTimeHoursAgo(0);
    api.shifts = [buildClosedShift({ counted_at: countedAt })];
    await renderForm('owner', api);
    await selectOption(/Bank deposit/);
    await fillField('Amount', '2000');
    await selectOption(/Before the count of today/);
    expect(await saveMovement(api)).toMatchObject({
      occurred_at: countedAt,
      is_time_entered: true,
    });
  });

  it('refuses a picked time in the future', async () => {
    const { hasGoneBack } = await renderForm('owner', undefined, true);
    await fillField('Amount', '500');
    await selectOption('At another time');
    await pressButton('Day: Today');
    await confirmPicker(new Date(getTimeHoursAgo(-48)));
    await pressButton('Save');
    expect(await screen.findByText('This time has not come yet.')).toBeVisible();
    expect(hasGoneBack()).toBe(false);
  });

  it('gives an employee no time choice', async () => {
    await renderForm('employee');
    expect(await screen.findByText(/confirms it later/)).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Just now' })).toBeNull();
  });

  it("queues an employee's movement while offline", async () => {
    const api = new FakeApiServer();
    api.shifts = [buildOpenShift()];
    const phone = await renderForm('employee', api);
    await phone.setOnline(false);
    await selectOption(/Cash out/);
    await fillField('Amount', '250');
    await pressButton('Save');
    await waitFor(() => expect(phone.hasGoneBack()).toBe(true));

    await phone.setOnline(true);
    await waitFor(() => expect(api.cashMovements).toMatchObject([{ amount_srd: '250.00' }]));
  });
});
