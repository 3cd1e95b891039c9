import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildFlaggedShift,
  buildOpenShift,
  buildUncountedShift,
  COLLEAGUE,
  fillField,
  pickTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../support';
import { renderShiftDetail } from './renderShiftDetail';

async function openAdjustmentForm(shift = buildFlaggedShift()) {
  const { api } = await renderShiftDetail(shift);
  await pressButton('Add adjustment');
  await fillField('Reason', 'Counted later in safe');
  const getBodies = () => api.getRequests('createAdjustment').map((request) => request.body);
  return { api, getBodies };
}

async function submitAdjustment(): Promise<void> {
  await pressButton('Add');
  await screen.findByText('Adjustment added');
}

describe('adjustment', () => {
  it('previews the adjusted difference', async () => {
    await openAdjustmentForm();
    await fillField('Amount', '60,50');
    expect(screen.getByText('SRD −39.50')).toBeOnTheScreen();
  });

  it('previews the adjusted hours and labor cost', async () => {
    await openAdjustmentForm();
    await selectOption('Hours');
    await fillField('Hours', '-0.5');
    expect(screen.getByText('7.50 h')).toBeOnTheScreen();
    expect(screen.getByText('SRD 375.00')).toBeOnTheScreen();
  });

  it('sends money that is in the till', async () => {
    const { getBodies } = await openAdjustmentForm();
    await fillField('Amount', '100');
    await toggleSwitch(/This money is in the till/);
    await submitAdjustment();
    expect(getBodies()).toMatchObject([
      { adjustment_type: 'cash', amount_srd: '100.00', affects_till: true },
    ]);
  });

  it('sends hours without an amount or the till option', async () => {
    const { getBodies } = await openAdjustmentForm();
    fireEvent.press(screen.getByRole('switch'));
    await selectOption('Hours');
    await fillField('Hours', '-0.5');
    await submitAdjustment();
    expect(getBodies()).toEqual([
      {
        client_id: expect.any(String),
        adjustment_type: 'hours',
        hours: '-0.50',
        reason: 'Counted later in safe',
        affects_till: false,
      },
    ]);
  });

  it('rejects a commission below 0 without a request', async () => {
    const { getBodies } = await openAdjustmentForm();
    await selectOption('Commission');
    await fillField('Amount', '-150.01');
    await pressButton('Add');
    expect(await screen.findByText(/would be below 0/)).toBeOnTheScreen();
    expect(getBodies()).toEqual([]);
  });

  it('repeats the same request after a lost response', async () => {
    const { api, getBodies } = await openAdjustmentForm();
    api.failNext('createAdjustment', 'timeout');
    await fillField('Amount', '100');
    await pressButton('Add');
    await screen.findByText(/took too long/);

    await submitAdjustment();

    const [firstBody, secondBody] = getBodies();
    expect(secondBody).toEqual(firstBody);
  });

  it('does not offer cash for a shift without a count', async () => {
    await openAdjustmentForm(buildUncountedShift());
    expect(screen.queryByRole('radio', { name: 'Cash' })).toBeNull();
  });
});

describe('force-close', () => {
  async function openForceCloseForm() {
    const shift = buildOpenShift({ ...COLLEAGUE, clock_in_at: '2024-03-04T08:00:00-03:00' });
    const { api } = await renderShiftDetail(shift);
    await pressButton('Force-close');
    return api;
  }

  it('sends the picked time on the day of the shift', async () => {
    const api = await openForceCloseForm();
    await pickTime('Time', '2024-03-04T17:30:00-03:00');
    await pressButton('Force-close');
    await screen.findByText('Shift closed without a count');
    expect(api.getRequests('forceCloseShift')[0]?.body).toEqual({
      clock_out_at: '2024-03-04T20:30:00.000Z',
    });
  });

  it('rejects a time before the clock-in without a request', async () => {
    const api = await openForceCloseForm();
    await pickTime('Time', '2024-03-04T07:00:00-03:00');
    await pressButton('Force-close');
    expect(await screen.findByText('Choose a time after the clock-in.')).toBeOnTheScreen();
    expect(api.getRequests('forceCloseShift')).toEqual([]);
  });
});
