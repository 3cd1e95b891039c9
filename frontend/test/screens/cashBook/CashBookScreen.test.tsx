import { act, screen } from '@testing-library/react-native';

import { CashBookScreen } from '../../../src/screens/admin/cashBook/CashBookScreen';
import type { CashBookEntry } from '../../../src/services/api';
import { createCashMovementOperation } from '../../../src/services/sync/createOperation';
import {
  buildCashMovement,
  buildCountEntry,
  buildFlaggedShift,
  buildMe,
  buildMovementEntry,
  buildPage,
  buildShop,
  FakeApiServer,
  pressButton,
  renderScreen,
  SHOP_ID,
} from '../../support';

async function renderCashBook(entries: CashBookEntry[]) {
  const api = new FakeApiServer();
  api.cashMovements = entries.flatMap(({ movement }) => movement ?? []);
  api.respond('getCashBook', buildPage(entries));
  return renderScreen(CashBookScreen, { api, me: buildMe('owner'), params: { shopId: SHOP_ID } });
}

describe('CashBookScreen', () => {
  it('shows the amount in the till', async () => {
    await renderCashBook([buildMovementEntry(buildCashMovement())]);
    expect(await screen.findByTestId('till-amount')).toHaveTextContent(/SRD\s500\.00/);
  });

  it('shows a movement with its sign and the running amount', async () => {
    await renderCashBook([buildMovementEntry(buildCashMovement(), '510.00')]);
    expect(await screen.findByRole('button', { name: /Bank deposit/ })).toHaveTextContent(
      /−2,000\.00.*In till 510\.00/,
    );
  });

  it('marks an unconfirmed movement', async () => {
    await renderCashBook([buildMovementEntry(buildCashMovement({ needs_confirmation: true }))]);
    expect(await screen.findByText('Not confirmed')).toBeVisible();
  });

  it('strikes through a voided movement', async () => {
    await renderCashBook([
      buildMovementEntry(buildCashMovement({ voided: true, void_reason: 'Typed twice' })),
    ]);
    expect(await screen.findByText('−2,000.00')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(screen.getByText(/Voided: Typed twice/)).toBeVisible();
  });

  it('opens the shift of a count', async () => {
    const shift = buildFlaggedShift();
    const { navigate } = await renderCashBook([buildCountEntry(shift)]);
    await pressButton(/Till counted/);
    expect(navigate).toHaveBeenCalledWith('ShiftDetail', { shiftId: shift.id });
  });

  it('opens the sheet of a movement', async () => {
    await renderCashBook([buildMovementEntry(buildCashMovement())]);
    await pressButton(/Bank deposit/);
    expect(await screen.findByText('Recorded by')).toBeVisible();
  });

  it('offers starting cash when it is empty', async () => {
    const { navigate } = await renderCashBook([]);
    await pressButton('Add starting cash');
    expect(navigate).toHaveBeenCalledWith('CashMovementForm', {
      shopId: SHOP_ID,
      isStartingCash: true,
    });
  });

  it('lists a queued movement and includes it in a provisional amount', async () => {
    const phone = await renderCashBook([buildMovementEntry(buildCashMovement())]);
    await screen.findByTestId('till-amount');
    await phone.setOnline(false);
    const request = {
      client_id: 'queued-1',
      shop_id: SHOP_ID,
      movement_type: 'cash_out',
      amount_srd: '120.00',
    } as const;
    await act(() =>
      phone
        .getAccount()
        .queue.enqueueOperation(createCashMovementOperation(request, buildShop(), null)),
    );

    expect(await screen.findByRole('button', { name: /Cash out/ })).toHaveTextContent(
      /Pending sync/,
    );
    expect(screen.getByTestId('till-amount')).toHaveTextContent(/380\.00/);
    expect(screen.getByText('Provisional')).toBeVisible();
  });
});
