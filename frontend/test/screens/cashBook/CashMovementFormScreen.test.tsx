import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CashMovementFormScreen } from '../../../src/screens/cashMovement/CashMovementFormScreen';
import type { Role } from '../../../src/services/api';
import {
  buildClosedShift,
  buildMe,
  buildOpenShift,
  FakeApiServer,
  getTimeHoursAgo,
  renderScreen,
  SHOP_ID,
} from '../../support';
import { fillField, pressByRole } from '../../support/interactions';

function renderForm(role: Role, api = new FakeApiServer(), isStartingCash = false) {
  return renderScreen(CashMovementFormScreen, {
    api,
    me: buildMe(role),
    params: { shopId: SHOP_ID, isStartingCash },
  });
}

async function saveMovement(api: FakeApiServer) {
  await pressByRole('button', 'Save');
  await waitFor(() => expect(api.getRequests('createCashMovement')).toHaveLength(1));
  return api.getRequests('createCashMovement')[0].body;
}

describe('CashMovementFormScreen', () => {
  it('records a bank deposit at the time of the tap', async () => {
    const { api } = await renderForm('owner');
    await pressByRole('radio', /Bank deposit/);
    await fillField('Amount', '2 000,50');
    expect(await saveMovement(api)).toMatchObject({
      movement_type: 'bank_deposit',
      amount_srd: '2000.50',
      is_time_entered: false,
    });
  });

  it('requires a type', async () => {
    const { hasGoneBack } = await renderForm('owner');
    await fillField('Amount', '100');
    await pressByRole('button', 'Save');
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
    await pressByRole('radio', /Bank deposit/);
    await fillField('Amount', '2000');
    await pressByRole('radio', /Before the count of today/);
    expect(await saveMovement(api)).toMatchObject({
      occurred_at: countedAt,
      is_time_entered: true,
    });
  });

  it('refuses a picked time in the future', async () => {
    const { hasGoneBack } = await renderForm('owner', undefined, true);
    await fillField('Amount', '500');
    await pressByRole('radio', 'At another time');
    await pressByRole('button', 'Day: Today');
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(getTimeHoursAgo(-48)));
    await pressByRole('button', 'Save');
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
    await pressByRole('radio', /Cash out/);
    await fillField('Amount', '250');
    await pressByRole('button', 'Save');
    await waitFor(() => expect(phone.hasGoneBack()).toBe(true));

    await phone.setOnline(true);
    await waitFor(() => expect(api.cashMovements).toMatchObject([{ amount_srd: '250.00' }]));
  });
});
