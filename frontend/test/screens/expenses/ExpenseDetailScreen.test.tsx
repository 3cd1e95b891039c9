import { screen, waitFor } from '@testing-library/react-native';

import { ExpenseDetailScreen } from '../../../src/screens/admin/expenses/ExpenseDetailScreen';
import type { ExpenseDetailResponse } from '../../../src/services/api';
import {
  buildAuditEntry,
  buildCashMovement,
  buildClosedShift,
  buildCountEntry,
  buildExpense,
  buildMe,
  buildMovementEntry,
  buildPage,
  FakeApiError,
  FakeApiServer,
  fillField,
  pressButton,
  renderScreen,
} from '../../support';

const EXPENSE_ID = 'expense-1';

async function renderDetail(
  overrides: Partial<ExpenseDetailResponse> = {},
  api = new FakeApiServer(),
  me = buildMe('owner'),
) {
  const expense = { ...buildExpense({ id: EXPENSE_ID }), audit_entries: [], ...overrides };
  api.respond('getExpense', expense);
  api.respond('voidExpense', expense);
  const phone = await renderScreen(ExpenseDetailScreen, {
    api,
    me,
    params: { expenseId: EXPENSE_ID },
  });
  await screen.findByText('Supplies');
  return phone;
}

describe('ExpenseDetailScreen', () => {
  it('voids with a reason', async () => {
    const { api } = await renderDetail();
    await pressButton('Void');
    await fillField('Reason', 'Booked twice');
    await pressButton('Void');
    await waitFor(() =>
      expect(api.getRequests('voidExpense')[0]?.body).toEqual({ reason: 'Booked twice' }),
    );
  });

  it('offers no edit or void for a voided expense', async () => {
    await renderDetail({ voided: true, void_reason: 'Booked twice' });
    expect(screen.getByText('Voided: Booked twice')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Edit|Void)$/ })).toBeNull();
  });

  it('does not let a manager void a till payment before their own count', async () => {
    const api = new FakeApiServer();
    const movement = buildCashMovement({ movement_type: 'expense', expense_id: EXPENSE_ID });
    api.respond(
      'getCashBook',
      buildPage([buildCountEntry(buildClosedShift()), buildMovementEntry(movement)]),
    );
    await renderDetail(
      { paid_from_till: true, paid_at: movement.occurred_at },
      api,
      buildMe('manager'),
    );
    expect(await screen.findByText(/This affects your own count/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
  });

  it('tells a manager whom to ask when the server refuses their void', async () => {
    const { api } = await renderDetail({}, new FakeApiServer(), buildMe('manager'));
    api.failNext('voidExpense', new FakeApiError(422, 'self_approval_forbidden'));
    await pressButton('Void');
    await fillField('Reason', 'Booked twice');
    await pressButton('Void');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /your own shift or count. Ask the owner or another manager/,
    );
  });

  it('shows its changes with before and after', async () => {
    await renderDetail({ audit_entries: [buildAuditEntry()] });
    expect(screen.getByLabelText(/^Amount: from SRD\s300.00 to SRD\s250.00$/)).toBeVisible();
  });

  it('opens the receipt', async () => {
    const { navigate } = await renderDetail({ receipt_photo_id: 'photo-1' });
    await pressButton(/Receipt photo/);
    expect(navigate).toHaveBeenCalledWith('PhotoViewer', {
      title: 'Receipt photo',
      photoId: 'photo-1',
    });
  });

  it('opens the form to repeat the expense', async () => {
    const { navigate } = await renderDetail();
    await pressButton('Repeat for this month');
    expect(navigate).toHaveBeenCalledWith('ExpenseForm', { repeatExpenseId: EXPENSE_ID });
  });
});
