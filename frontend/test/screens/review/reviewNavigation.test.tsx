import { fireEvent, screen } from '@testing-library/react-native';

import type { ReviewItem } from '../../../src/services/api';
import { lightColors } from '../../../src/theme/colors';
import {
  buildDashboard,
  buildFlaggedShift,
  buildMe,
  buildReviewItem,
  buildReviewQueue,
  COLLEAGUE,
  FakeApiServer,
  MEMBER_ID,
  pressButton,
} from '../../support';
import { renderApp } from '../../support/renderApp';

function createApi(items: ReviewItem[]): FakeApiServer {
  const api = new FakeApiServer();
  api.respond('getDashboard', buildDashboard());
  api.respond('getReviewQueue', buildReviewQueue(items));
  return api;
}

it.each([
  ['flagged', 'error'],
  ['force_closed', 'warning'],
] as const)('colors the tab badge of a %s item as %s', async (reason_code, colorRole) => {
  await renderApp({ api: createApi([buildReviewItem({ reason_code })]), me: buildMe('owner') });
  expect(await screen.findByTestId('tab-badge')).toHaveStyle({
    backgroundColor: lightColors[colorRole],
  });
});

it('skips a manager’s own shift when opening the next item', async () => {
  const ownItem = buildReviewItem({ member_id: MEMBER_ID, amount_srd: '-70.00' });
  const nextItem = buildReviewItem({ shift_id: 'shift-2', amount_srd: '-80.00' });
  const api = createApi([buildReviewItem({ shift_id: 'shift-1' }), ownItem, nextItem]);
  const firstShift = buildFlaggedShift({ id: 'shift-1', ...COLLEAGUE });
  api.shifts = [firstShift, buildFlaggedShift({ id: 'shift-2', slip_number: 2, ...COLLEAGUE })];
  api.respond('reviewShift', () => {
    api.respond('getReviewQueue', buildReviewQueue([ownItem, nextItem]));
    return Object.assign(firstShift, { status: 'reviewed', review_reason: null } as const);
  });
  await renderApp({ api, me: buildMe('manager') });

  fireEvent.press(await screen.findByText('3 shifts need a look'));
  fireEvent.press(await screen.findByText('SRD 100.00 short'));
  await pressButton('Mark reviewed');
  await pressButton('Next item');

  expect(await screen.findByText('Shift 0002')).toBeOnTheScreen();
});
