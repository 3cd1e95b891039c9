import { fireEvent, screen } from '@testing-library/react-native';

import { ReviewQueueScreen } from '../../../src/screens/admin/review/ReviewQueueScreen';
import type { ReviewItem, Role } from '../../../src/services/api';
import {
  buildCashMovement,
  buildMe,
  buildReviewItem,
  buildReviewQueue,
  FakeApiServer,
  MEMBER_ID,
  pressButton,
  renderScreen,
} from '../../support';

const movementFields: Partial<ReviewItem> = {
  entity_id: 'movement-1',
  shift_id: null,
  reason_code: 'unconfirmed_movement',
  movement_type: 'bank_deposit',
  amount_srd: '-2000.00',
};

function renderQueue(items: ReviewItem[], role: Role = 'owner') {
  const api = new FakeApiServer();
  api.respond('getReviewQueue', buildReviewQueue(items));
  api.cashMovements = [buildCashMovement({ id: 'movement-1', needs_confirmation: true })];
  return renderScreen(ReviewQueueScreen, { api, me: buildMe(role) });
}

it.each<[string, Partial<ReviewItem>, RegExp]>([
  ['SRD 100.00 short', {}, /^Test Colleague · Centrum/],
  ['SRD 40.00 over', { amount_srd: '40.00' }, /^Test Colleague/],
  ['Cash difference', { amount_srd: '0.00' }, /^Adjusted difference SRD 0\.00/],
  ['Closed without a count', { reason_code: 'force_closed', amount_srd: null }, /^8\.00 h/],
  ['Overlapping shifts', { reason_code: 'overlapping' }, /^8\.00 h/],
  ['To confirm: bank deposit', movementFields, /^SRD −2,000\.00/],
  [
    'Correction requested',
    { reason_code: 'correction_requested', adjustment_type: 'hours', amount_srd: null },
    /^Hours \+8\.00 h/,
  ],
])('describes an item as "%s"', async (expectedTitle, overrides, expectedSubtitle) => {
  await renderQueue([buildReviewItem(overrides)]);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

it('opens the shift of a correction request', async () => {
  const item = buildReviewItem({
    entity_id: 'request-1',
    shift_id: 'shift-1',
    reason_code: 'correction_requested',
    adjustment_type: 'cash',
  });
  const { navigate } = await renderQueue([item]);
  fireEvent.press(await screen.findByText('Correction requested'));
  expect(navigate).toHaveBeenCalledWith('ShiftDetail', {
    shiftId: 'shift-1',
    fromReviewQueue: true,
  });
});

it('shows all clear after the last movement is confirmed', async () => {
  const { api } = await renderQueue([buildReviewItem(movementFields)]);
  fireEvent.press(await screen.findByText('To confirm: bank deposit'));
  api.respond('confirmCashMovement', buildCashMovement());
  api.respond('getReviewQueue', buildReviewQueue([]));

  await pressButton('Confirm');

  expect(await screen.findByText('Nothing needs a look')).toBeOnTheScreen();
});

it('tells a manager who resolves their own item', async () => {
  await renderQueue([buildReviewItem({ member_id: MEMBER_ID })], 'manager');
  expect(await screen.findByText(/Waiting for the owner or another manager/)).toBeOnTheScreen();
});

it('adds an item on a live event', async () => {
  const phone = await renderQueue([]);
  await screen.findByText('Nothing needs a look');

  phone.api.respond('getReviewQueue', buildReviewQueue([buildReviewItem()]));
  await phone.emitEvent('shift.closed');

  expect(await screen.findByText('SRD 100.00 short')).toBeOnTheScreen();
});
