import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildCashMovement,
  buildMe,
  buildOpeningFloat,
  buildOpenShift,
  fillField,
  getTimeHoursAgo,
  pressButton,
} from '../../support';
import {
  advanceToCount,
  advanceToPhoto,
  advanceToSummary,
  createApi,
  renderCloseShift,
} from './support';

function createApiWithShift(hours = 8) {
  return createApi([buildOpenShift({ clock_in_at: getTimeHoursAgo(hours) })]);
}

describe('opening float', () => {
  it('shows how the float is made up', async () => {
    const api = createApiWithShift();
    const parts = { opening_float_srd: '500.00', movements: [buildCashMovement()] };
    api.respond('getOpeningFloat', buildOpeningFloat('2500.00', parts));

    await renderCloseShift({ api });

    expect(await screen.findByText('SRD 500.00')).toBeOnTheScreen();
    expect(screen.getByText('2,500.00')).toBeOnTheScreen();
    expect(screen.getByText('−2,000.00')).toBeOnTheScreen();
  });

  it('is provisional while offline', async () => {
    const phone = await renderCloseShift();
    await screen.findByText('SRD 500.00');

    await phone.setOnline(false);

    expect(screen.getByText('Provisional')).toBeOnTheScreen();
  });

  it('says when the previous shift was not counted', async () => {
    const api = createApiWithShift();
    api.respond('getOpeningFloat', buildOpeningFloat('500.00', { follows_uncounted_shift: true }));

    await renderCloseShift({ api });

    expect(await screen.findByText(/closed without a count/)).toBeOnTheScreen();
  });
});

describe('figures and count', () => {
  it('gives the time of the previous count in the balance help', async () => {
    const api = createApiWithShift();
    const previous_count = { counted_at: '2026-03-03T01:04:00Z', counted_cash_srd: '500.00' };
    api.respond('getOpeningFloat', buildOpeningFloat('500.00', { previous_count }));
    await renderCloseShift({ api });

    await pressButton('Next');

    expect(await screen.findByText(/since the previous count .*22:04/)).toBeOnTheScreen();
  });

  it('refuses a blank balance and keeps the commission', async () => {
    await renderCloseShift();

    await advanceToCount('');

    expect(screen.getByText('Enter a number. Use 0 if there is none.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Commission')).toHaveDisplayValue('150');
  });

  it('adds up typed notes, stepped notes and coins', async () => {
    await renderCloseShift();
    await advanceToCount();

    await fillField('Notes of SRD 500', '4');
    await pressButton('One less of SRD 500');
    await pressButton('One more of SRD 20');
    await fillField('Coins', '2,5');

    expect(screen.getByText('SRD 1,522.50')).toBeOnTheScreen();
  });

  it.each(['1.5', '-1', '10000'])('refuses the quantity %s', async (quantity) => {
    await renderCloseShift();

    await advanceToPhoto(quantity);

    expect(screen.getByText('Enter the number of notes, from 0 to 9999.')).toBeOnTheScreen();
  });

  it('makes a quantity field multiline on Android, so that a drag on it scrolls', async () => {
    await renderCloseShift();

    await advanceToCount();

    const field = screen.getByLabelText('Notes of SRD 500');
    expect(field).toHaveProp('multiline', Platform.OS === 'android');
    expect(field).toHaveProp('submitBehavior', 'submit');
  });

  it('steps back without losing input', async () => {
    const phone = await renderCloseShift();
    await advanceToPhoto();

    await pressButton('Back');
    expect(screen.getByLabelText('Notes of SRD 100')).toHaveDisplayValue('25');
    await pressButton('Back');

    expect(screen.getByLabelText('System balance')).toHaveDisplayValue('2000');
    expect(phone.hasGoneBack()).toBe(false);
  });

  it('leaves from the first step', async () => {
    const phone = await renderCloseShift();

    await pressButton('Back');

    expect(phone.hasGoneBack()).toBe(true);
  });
});

describe('summary', () => {
  it('sends the figures and leads to History', async () => {
    const { api, adapters, navigate } = await renderCloseShift();
    await advanceToSummary();
    await fillField('Note (optional)', ' Printer jammed ');

    await pressButton('Submit');

    await waitFor(() =>
      expect(api.shifts[0]).toMatchObject({
        commission_srd: '150.00',
        balance_srd: '2000.00',
        counted_cash_srd: '2500.00',
        note: 'Printer jammed',
      }),
    );
    expect(adapters.haptics.playSuccess).toHaveBeenCalled();
    expect(navigate).toHaveBeenCalledWith('EmployeeTabs', { screen: 'History' });
  });

  it('leads a manager to their own history', async () => {
    const { navigate } = await renderCloseShift({ me: buildMe('manager') });
    await advanceToSummary();

    await pressButton('Submit');

    expect(navigate).toHaveBeenCalledWith('MyHistory', undefined);
  });

  it('does not wait for the network', async () => {
    const { api, navigate } = await renderCloseShift();
    api.respond('uploadPhoto', () => new Promise(() => undefined));
    await advanceToSummary();

    await pressButton('Submit');

    expect(navigate).toHaveBeenCalled();
  });

  it('keeps its difference once the queued count has become the next float', async () => {
    const phone = await renderCloseShift();
    await advanceToSummary();
    await phone.setOnline(false);

    await pressButton('Submit');

    expect(screen.getByText('SRD 0.00')).toBeOnTheScreen();
  });

  it('leaves Submit enabled for a shortage', async () => {
    await renderCloseShift();

    await advanceToSummary('24');

    expect(screen.getByText('SRD −100.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });

  it('returns from a recount without a new photo', async () => {
    await renderCloseShift();
    await advanceToSummary('24');

    await pressButton('Count again');
    await pressButton('One more of SRD 100');
    await pressButton('Next');

    expect(screen.getByText('Within tolerance (25.00)')).toBeOnTheScreen();
  });

  it('shows no difference when the float could not be loaded', async () => {
    const api = createApiWithShift();
    api.chooseFault = ({ operationId }) =>
      operationId === 'getOpeningFloat' ? 'network_error' : undefined;
    await renderCloseShift({ api });

    await advanceToSummary();

    expect(screen.getByText(/The difference follows/)).toBeOnTheScreen();
    expect(screen.queryByText(/tolerance/)).toBeNull();
  });

  it('warns when a colleague has counted the till since the form was started', async () => {
    const phone = await renderCloseShift();
    await advanceToSummary();
    jest.setSystemTime(Date.now() + 60_000);
    const previous_count = { counted_at: getTimeHoursAgo(0), counted_cash_srd: '900.00' };
    phone.api.respond('getOpeningFloat', buildOpeningFloat('900.00', { previous_count }));

    await phone.emitEvent('shift.closed');

    expect(await screen.findByText(/counted this till after you started/)).toBeOnTheScreen();
  });

  it('asks for confirmation after 16 hours', async () => {
    const { navigate } = await renderCloseShift({ api: createApiWithShift(17) });
    await advanceToSummary();

    await pressButton('Submit');
    expect(navigate).not.toHaveBeenCalled();
    await pressButton('Submit anyway');

    expect(navigate).toHaveBeenCalled();
  });

  it('explains after 24 hours that the count waits for a force-close', async () => {
    await renderCloseShift({ api: createApiWithShift(25) });

    await advanceToSummary();

    expect(screen.getByText(/until an owner or manager has force-closed it/)).toBeOnTheScreen();
  });
});
