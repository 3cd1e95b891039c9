import { screen, waitFor } from '@testing-library/react-native';

import { CashMovementSheet } from '../../../src/screens/admin/cashBook/CashMovementSheet';
import type { CashBookEntry, CashMovementResponse, Role } from '../../../src/services/api';
import {
  buildCashMovement,
  buildClosedShift,
  buildCountEntry,
  buildMe,
  buildMovementEntry,
  buildOpenShift,
  buildPage,
  FakeApiServer,
  fillField,
  pressButton,
  renderScreen,
} from '../../support';

type SheetOptions = { role?: Role; laterEntries?: CashBookEntry[]; api?: FakeApiServer };

async function renderSheet(
  overrides: Partial<CashMovementResponse>,
  { role = 'owner', laterEntries = [], api = new FakeApiServer() }: SheetOptions = {},
) {
  const movement = buildCashMovement(overrides);
  api.cashMovements = [movement];
  api.respond('getCashBook', buildPage([...laterEntries, buildMovementEntry(movement)]));
  api.respond('confirmCashMovement', movement);
  api.respond('voidCashMovement', movement);
  const onDismiss = jest.fn();
  const phone = await renderScreen(
    () => <CashMovementSheet movementId={movement.id} onDismiss={onDismiss} />,
    { api, me: buildMe(role) },
  );
  await screen.findByText('Recorded by');
  return { ...phone, onDismiss };
}

describe('CashMovementSheet', () => {
  it('confirms an unconfirmed movement', async () => {
    const { api, onDismiss } = await renderSheet({ needs_confirmation: true });
    await pressButton('Confirm');
    await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
    expect(api.getRequests('confirmCashMovement')).toHaveLength(1);
  });

  it('shows the cause when confirming fails', async () => {
    const { api, onDismiss } = await renderSheet({ needs_confirmation: true });
    api.failNext('confirmCashMovement', 'network_error');
    await pressButton('Confirm');
    expect(await screen.findByText(/No connection to the server/)).toBeVisible();
    expect(onDismiss).not.toHaveBeenCalled();
  });

  it('voids with a reason', async () => {
    const { api, onDismiss } = await renderSheet({});
    await pressButton('Void');
    await fillField('Reason', 'Typed twice');
    await pressButton('Void');
    await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
    expect(api.getRequests('voidCashMovement')[0].body).toEqual({ reason: 'Typed twice' });
  });

  it('does not let a manager confirm their own movement', async () => {
    await renderSheet({ needs_confirmation: true }, { role: 'manager' });
    expect(screen.getByText(/the owner or another manager confirms it/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  it("lets a manager confirm a colleague's movement", async () => {
    await renderSheet({ needs_confirmation: true, created_by: 'member-2' }, { role: 'manager' });
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeVisible();
  });

  it('does not let a manager void a movement before their own count', async () => {
    await renderSheet({}, { role: 'manager', laterEntries: [buildCountEntry(buildClosedShift())] });
    expect(await screen.findByText(/This affects your own count/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
  });

  it("lets a manager void a movement before a colleague's count", async () => {
    const laterEntries = [buildClosedShift(), buildClosedShift({ member_id: 'member-2' })].map(
      buildCountEntry,
    );
    await renderSheet({}, { role: 'manager', laterEntries });
    expect(await screen.findByRole('button', { name: 'Void' })).toBeVisible();
  });

  it('does not let a manager void a confirmed movement in the float of their open shift', async () => {
    const api = new FakeApiServer();
    api.shifts = [buildOpenShift()];
    await renderSheet({}, { role: 'manager', api });
    expect(await screen.findByText(/This affects your own count/)).toBeVisible();
  });

  it('links the movement of an expense to that expense instead of voiding it', async () => {
    const { navigate } = await renderSheet({ movement_type: 'expense', expense_id: 'expense-1' });
    expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
    await pressButton('Open expense');
    expect(navigate).toHaveBeenCalledWith('ExpenseDetail', { expenseId: 'expense-1' });
  });

  it('translates the void reason of an edited expense', async () => {
    await renderSheet({ voided: true, void_reason: 'expense_edited' });
    expect(screen.getByText('Voided: The expense was edited')).toBeVisible();
  });
});
