import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAdjustment,
  buildCorrectionRequest,
  buildFlaggedShift,
  COLLEAGUE,
  FakeApiError,
  fillField,
  pickTime,
  pressButton,
  selectOption,
} from '../../support';
import { renderShiftDetail } from './renderShiftDetail';

describe('requesting', () => {
  async function openRequestForm(shift = buildFlaggedShift()) {
    const { api } = await renderShiftDetail(shift, 'employee');
    await pressButton('Ask for a correction');
    await fillField('Reason', 'Typed it wrong');
    return () => api.getRequests('createCorrectionRequest').map((request) => request.body);
  }

  async function submitRequest(): Promise<void> {
    await pressButton('Send request');
    await screen.findByText('Request sent');
  }

  it.each([
    ['Counted cash', '2500', { adjustment_type: 'cash', amount_srd: '100.00' }],
    ['System balance', '2050', { adjustment_type: 'cash', amount_srd: '-50.00' }],
    ['Commission', '15', { adjustment_type: 'commission', amount_srd: '-135.00' }],
  ])('sends the change for %s=%s', async (subject, amount, expectedFields) => {
    const getBodies = await openRequestForm();
    await selectOption(subject);
    await fillField('Correct amount', amount);
    await submitRequest();
    expect(getBodies()).toMatchObject([{ ...expectedFields, reason: 'Typed it wrong' }]);
  });

  it('sends the change in hours for another end time', async () => {
    const getBodies = await openRequestForm(
      buildFlaggedShift({ clock_in_at: '2024-03-04T08:00:00-03:00' }),
    );
    await selectOption('Hours');
    await pickTime('Stopped at', '2024-03-04T16:45:00-03:00');
    await submitRequest();
    expect(getBodies()).toMatchObject([{ adjustment_type: 'hours', hours: '0.75' }]);
  });

  it('rejects the value that the shift already has', async () => {
    const getBodies = await openRequestForm();
    await fillField('Correct amount', '2400');
    await pressButton('Send request');
    expect(await screen.findByText('This is what the shift already shows.')).toBeOnTheScreen();
    expect(getBodies()).toEqual([]);
  });

  it('warns about an earlier cash adjustment', async () => {
    await openRequestForm(buildFlaggedShift({ adjustments: [buildAdjustment()] }));
    expect(screen.getByText(/already adjusted by SRD \+100\.00/)).toBeOnTheScreen();
  });

  it('shows the reason of a rejection', async () => {
    const request = buildCorrectionRequest({
      status: 'rejected',
      rejection_reason: 'It was empty',
    });
    await renderShiftDetail(buildFlaggedShift({ correction_requests: [request] }), 'employee');
    expect(screen.getByText('Reason for rejecting: It was empty')).toBeOnTheScreen();
  });
});

describe('deciding', () => {
  const shift = buildFlaggedShift({
    ...COLLEAGUE,
    correction_requests: [buildCorrectionRequest({ id: 'request-1' })],
  });

  it('approves with the till option', async () => {
    const { api } = await renderShiftDetail(shift, 'manager');
    await pressButton('Approve');
    fireEvent.press(await screen.findByRole('switch'));
    await pressButton('Approve');
    await screen.findByText('Correction approved');
    expect(api.getRequests('approveCorrectionRequest')).toMatchObject([
      { path: { request_id: 'request-1' }, body: { affects_till: true } },
    ]);
  });

  it('rejects with a reason', async () => {
    const { api } = await renderShiftDetail(shift);
    await pressButton('Reject');
    await fillField('Reason', 'It was empty');
    await pressButton('Reject');
    await screen.findByText('Correction rejected');
    expect(api.getRequests('rejectCorrectionRequest')[0]?.body).toEqual({ reason: 'It was empty' });
  });

  it('reports that someone else has decided', async () => {
    const { api } = await renderShiftDetail(shift);
    api.failNext('approveCorrectionRequest', new FakeApiError(409, 'request_already_decided'));
    await pressButton('Approve');
    await screen.findByText('Approve correction');
    await pressButton('Approve');
    expect(await screen.findByText('Someone has already answered this request.')).toBeOnTheScreen();
  });
});
