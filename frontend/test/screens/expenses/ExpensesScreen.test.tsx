import { act, screen, waitFor } from '@testing-library/react-native';

import { getPresetRange, getToday } from '../../../src/domain/periods';
import { ExpensesScreen } from '../../../src/screens/admin/expenses/ExpensesScreen';
import type { ExpenseCreate, ExpenseResponse } from '../../../src/services/api';
import { createExpenseOperation } from '../../../src/services/sync/createOperation';
import {
  buildExpense,
  buildMe,
  buildShop,
  FakeApiError,
  FakeApiServer,
  pressButton,
  renderScreen,
  selectOption,
  SHOP_ID,
  type RenderedPhone,
} from '../../support';

function renderExpenses(expenses: ExpenseResponse[], params?: { shopId: string }) {
  const api = new FakeApiServer();
  api.expenses = expenses;
  return renderScreen(ExpensesScreen, { api, me: buildMe('owner'), params });
}

async function enqueueExpense(phone: RenderedPhone, overrides: Partial<ExpenseCreate> = {}) {
  const request: ExpenseCreate = {
    client_id: 'queued-1',
    shop_id: SHOP_ID,
    date: getToday(),
    category: 'transport',
    amount_srd: '45.00',
    note: 'Taxi',
    ...overrides,
  };
  await act(() =>
    phone.getAccount().queue.enqueueOperation(createExpenseOperation({ request }, buildShop())),
  );
}

describe('ExpensesScreen', () => {
  it('requests the current month by default', async () => {
    const { api } = await renderExpenses([]);
    await screen.findByText('No expenses in this period');
    const { startDate, endDate } = getPresetRange('thisMonth');
    expect(api.getRequests('listExpenses')[0].query).toEqual({
      start_date: startDate,
      end_date: endDate,
    });
  });

  it('filters by the shop of the route', async () => {
    const { api } = await renderExpenses([], { shopId: SHOP_ID });
    expect(await screen.findByRole('button', { name: 'Shop: Centrum' })).toBeVisible();
    expect(api.getRequests('listExpenses')[0].query).toMatchObject({ shop_id: SHOP_ID });
  });

  it('drops the period for all dates', async () => {
    const { api } = await renderExpenses([]);
    await pressButton('Period: This month');
    await selectOption('All dates');
    await waitFor(() => expect(api.getRequests('listExpenses').at(-1)?.query).toEqual({}));
  });

  it('strikes through a voided expense and shows its reason', async () => {
    await renderExpenses([
      buildExpense({ note: 'Delivery', voided: true, void_reason: 'booked twice' }),
    ]);
    expect(await screen.findByText('Delivery')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('Voided: booked twice')).toBeVisible();
  });

  it('opens the detail of an expense', async () => {
    const { navigate } = await renderExpenses([
      buildExpense({ id: 'expense-1', note: 'Paper rolls' }),
    ]);
    await pressButton(/Paper rolls/);
    expect(navigate).toHaveBeenCalledWith('ExpenseDetail', { expenseId: 'expense-1' });
  });

  it('adds a pending expense to the list and the total', async () => {
    const phone = await renderExpenses([buildExpense()]);
    await screen.findByTestId('expense-total');
    await phone.setOnline(false);
    await enqueueExpense(phone);
    expect(await screen.findByRole('button', { name: /Taxi/ })).toHaveTextContent(/Pending sync/);
    expect(screen.getByTestId('expense-total')).toHaveTextContent(/SRD\s345\.00/);
  });

  it('lists a refused expense but leaves it out of the total', async () => {
    const phone = await renderExpenses([buildExpense()]);
    phone.api.failNext('createExpense', new FakeApiError(422, 'time_out_of_range'));
    await enqueueExpense(phone);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Taxi/ })).toHaveTextContent(/Not sent/),
    );
    expect(screen.getByTestId('expense-total')).toHaveTextContent(/SRD\s300\.00/);
  });

  it('hides a queued expense outside the period', async () => {
    const phone = await renderExpenses([buildExpense()]);
    await screen.findByTestId('expense-total');
    await phone.setOnline(false);
    await enqueueExpense(phone, { date: getPresetRange('lastMonth').endDate });
    expect(screen.queryByText('Taxi')).toBeNull();
  });

  it('counts an expense once when it is both stored and still queued', async () => {
    const phone = await renderExpenses([
      buildExpense({ client_id: 'queued-1', note: 'Taxi', amount_srd: '45.00' }),
    ]);
    await screen.findByTestId('expense-total');
    await phone.setOnline(false);
    await enqueueExpense(phone);
    expect(screen.getAllByText('Taxi')).toHaveLength(1);
    expect(screen.getByTestId('expense-total')).toHaveTextContent(/SRD\s45\.00/);
  });
});

it('offers no new expense without an active shop', async () => {
  const me = buildMe('owner', { shops: [buildShop({ active: false })] });
  await renderScreen(ExpensesScreen, { me });

  expect(screen.queryByRole('button', { name: 'Add expense' })).toBeNull();
});
