import { screen, waitFor } from '@testing-library/react-native';

import { addPeriods, combineDateAndTime, getToday } from '../../../src/domain/periods';
import type { RootStackParamList } from '../../../src/navigation/types';
import { ExpenseFormScreen } from '../../../src/screens/admin/expenses/ExpenseFormScreen';
import type { ExpenseResponse } from '../../../src/services/api';
import {
  buildClosedShift,
  buildExpense,
  buildMe,
  buildShop,
  confirmPicker,
  FakeApiServer,
  fillField,
  pressButton,
  renderScreen,
  selectOption,
  SHOP_ID,
  toggleSwitch,
} from '../../support';

const EARLIER_DATE = addPeriods('day', getToday(), -3);

function renderForm(params?: RootStackParamList['ExpenseForm'], api = new FakeApiServer()) {
  return renderScreen(ExpenseFormScreen, { api, me: buildMe('owner'), params });
}

function renderEditForm(overrides: Partial<ExpenseResponse> = {}) {
  const api = new FakeApiServer();
  const expense = buildExpense(overrides);
  api.expenses = [expense];
  api.respond('updateExpense', expense);
  return renderForm({ expenseId: expense.id }, api);
}

async function fillRequiredFields() {
  await fillField('Amount', '300');
  await selectOption('Supplies');
}

async function pickDate(date: string) {
  await pressButton(/^Date: /);
  await confirmPicker(combineDateAndTime(date, '12:00'));
}

async function saveExpense(api: FakeApiServer, operationId: 'createExpense' | 'updateExpense') {
  await pressButton('Save expense');
  await waitFor(() => expect(api.getRequests(operationId)).toHaveLength(1));
  return api.getRequests(operationId)[0].body;
}

describe('adding an expense', () => {
  it('saves it for today at the only shop, not from the till', async () => {
    const { api } = await renderForm();
    await fillRequiredFields();
    expect(await saveExpense(api, 'createExpense')).toEqual({
      client_id: expect.any(String),
      shop_id: SHOP_ID,
      date: getToday(),
      category: 'supplies',
      amount_srd: '300.00',
      note: null,
      paid_from_till: false,
    });
  });

  it('asks for the shop when there are several', async () => {
    const shops = [buildShop(), buildShop({ id: 'shop-noord', name: 'Noord' })];
    await renderScreen(ExpenseFormScreen, { me: buildMe('owner', { shops }) });
    await fillRequiredFields();
    await pressButton('Save expense');
    expect(await screen.findByText('Choose one.')).toBeVisible();
  });

  it("pays today's expense from the till at the time of the tap", async () => {
    const { api } = await renderForm();
    await fillRequiredFields();
    await toggleSwitch(/Paid from the till/);
    expect(await saveExpense(api, 'createExpense')).toMatchObject({
      paid_from_till: true,
      is_time_entered: false,
    });
  });

  it('requires a payment time for an earlier expense from the till', async () => {
    const { hasGoneBack } = await renderForm();
    await fillRequiredFields();
    await toggleSwitch(/Paid from the till/);
    await pickDate(EARLIER_DATE);
    await pressButton('Save expense');
    expect(await screen.findByText('Choose when the cash left the till.')).toBeVisible();
    expect(hasGoneBack()).toBe(false);
  });

  it('puts the payment before a count of the expense date', async () => {
    const api = new FakeApiServer();
    const shift = buildClosedShift({
      clock_in_at: combineDateAndTime(EARLIER_DATE, '08:00').toISOString(),
    });
    api.shifts = [shift];
    await renderForm(undefined, api);
    await fillRequiredFields();
    await pickDate(EARLIER_DATE);
    await toggleSwitch(/Paid from the till/);
    await selectOption(/Before the count of .* 16:00/);
    expect(await saveExpense(api, 'createExpense')).toMatchObject({
      paid_at: shift.counted_at,
      is_time_entered: true,
    });
  });

  it('starts a picked payment time on the expense date', async () => {
    const { api } = await renderForm();
    await fillRequiredFields();
    await pickDate(EARLIER_DATE);
    await toggleSwitch(/Paid from the till/);
    await selectOption('At another time');
    await pressButton(/^Time: /);
    await confirmPicker(combineDateAndTime(getToday(), '09:30'));
    expect(await saveExpense(api, 'createExpense')).toMatchObject({
      paid_at: combineDateAndTime(EARLIER_DATE, '09:30').toISOString(),
    });
  });
});

describe('the draft', () => {
  it('restores the input after a restart', async () => {
    const phone = await renderForm();
    await fillRequiredFields();
    screen.unmount();

    await renderScreen(ExpenseFormScreen, { phone });
    expect(await screen.findByDisplayValue('300')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Supplies' })).toBeChecked();
  });

  it('is deleted by a save', async () => {
    const phone = await renderForm();
    await fillRequiredFields();
    await saveExpense(phone.api, 'createExpense');
    await waitFor(() => expect(phone.hasGoneBack()).toBe(true));
    screen.unmount();

    await renderScreen(ExpenseFormScreen, { phone });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('is deleted by a discard', async () => {
    const phone = await renderForm();
    await fillRequiredFields();
    await pressButton('Close');
    await pressButton('Discard');
    await waitFor(() => expect(phone.hasGoneBack()).toBe(true));
    screen.unmount();

    await renderScreen(ExpenseFormScreen, { phone });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });
});

describe('editing an expense', () => {
  const tillPayment = {
    date: EARLIER_DATE,
    paid_from_till: true,
    paid_at: `${EARLIER_DATE}T15:00:00Z`,
  };

  it('sends only the changed field and keeps the payment time', async () => {
    const { api } = await renderEditForm(tillPayment);
    await fillField('Amount', '250');
    expect(await saveExpense(api, 'updateExpense')).toEqual({ amount_srd: '250.00' });
  });

  it('asks for the payment time again when the date changes', async () => {
    await renderEditForm(tillPayment);
    await pickDate(getToday());
    await pressButton('Save expense');
    expect(await screen.findByText('Choose when the cash left the till.')).toBeVisible();
  });

  it('removes the receipt', async () => {
    const { api } = await renderEditForm({ receipt_photo_id: 'photo-1' });
    await pressButton('Remove receipt photo');
    expect(await saveExpense(api, 'updateExpense')).toEqual({ receipt_photo_id: null });
  });

  it('says that it needs a connection and keeps the input', async () => {
    const phone = await renderEditForm();
    await fillField('Amount', '250');
    await phone.setOnline(false);
    expect(screen.getByText(/Saving a change needs internet/)).toBeVisible();
    await pressButton('Save expense');
    expect(await screen.findByText(/No connection to the server/)).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
  });
});

describe('repeating an expense', () => {
  it('saves a copy dated today, without the receipt, in one tap', async () => {
    const api = new FakeApiServer();
    const source = buildExpense({
      date: '2026-01-05',
      category: 'rent',
      note: 'Rent',
      receipt_photo_id: 'photo-1',
    });
    api.expenses = [source];
    await renderForm({ repeatExpenseId: source.id }, api);
    const body = await saveExpense(api, 'createExpense');
    expect(body).toMatchObject({
      date: getToday(),
      category: 'rent',
      note: 'Rent',
      amount_srd: '300.00',
    });
    expect(body).not.toMatchObject({ receipt_photo_id: 'photo-1' });
  });
});
