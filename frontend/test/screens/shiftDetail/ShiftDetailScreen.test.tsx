import { screen } from '@testing-library/react-native';

import { lightColors } from '../../../src/theme/colors';
import {
  buildAdjustment,
  buildClosedShift,
  buildCorrectionRequest,
  buildExplainedShift,
  buildFlaggedShift,
  buildOpenShift,
  buildUncountedShift,
  COLLEAGUE,
  FakeApiError,
  pressButton,
} from '../../support';
import { renderShiftDetail } from './renderShiftDetail';

const ACTION_LABELS = [
  'Add adjustment',
  'Mark reviewed',
  'Force-close',
  'Ask for a correction',
  'Approve',
];

describe('figures', () => {
  it.each([
    ['a discrepancy', 'errorContainer', buildFlaggedShift()],
    ['an explained difference', 'warningContainer', buildExplainedShift()],
    ['a count within tolerance', 'successContainer', buildClosedShift()],
  ] as const)('shows %s on %s', async (_name, colorRole, shift) => {
    await renderShiftDetail(shift);
    expect(screen.getByTestId('difference-card')).toHaveStyle({
      backgroundColor: lightColors[colorRole],
    });
  });

  it('shows no cash figures for a shift without a count', async () => {
    await renderShiftDetail(buildUncountedShift());
    expect(screen.getByText('Not counted')).toBeOnTheScreen();
    expect(screen.queryByTestId('difference-card')).toBeNull();
    expect(screen.queryByText('Counted cash')).toBeNull();
  });

  it('lists the banknotes and coins', async () => {
    const banknote_counts = [
      { denomination: 500, quantity: 5, amount_srd: '2500.00' },
      { denomination: 0, quantity: 1, amount_srd: '4.50' },
    ];
    await renderShiftDetail(buildClosedShift({ banknote_counts }));
    expect(screen.getByText('5 × 500 · coins 4.50')).toBeOnTheScreen();
  });

  it('shows the original beside an adjusted commission', async () => {
    const commissions = { commission_srd: '5250.00', adjusted_commission_srd: '525.00' };
    await renderShiftDetail(buildClosedShift(commissions));
    expect(screen.getByText('525.00')).toBeOnTheScreen();
    expect(screen.getByText('Originally 5,250.00')).toBeOnTheScreen();
  });

  it('shows when a late count was received', async () => {
    const times = { counted_at: '2024-03-04T19:00:00Z', close_received_at: '2024-03-04T21:10:00Z' };
    await renderShiftDetail(buildClosedShift(times));
    expect(screen.getByText(/^Count received .* 18:10$/)).toBeOnTheScreen();
  });

  it('opens the full-size photo', async () => {
    const { navigate } = await renderShiftDetail(buildClosedShift({ sheet_photo_id: 'photo-1' }));
    await pressButton(/Commission sheet/);
    expect(navigate).toHaveBeenCalledWith('PhotoViewer', {
      title: 'Commission sheet',
      photoId: 'photo-1',
    });
  });
});

describe('adjustments', () => {
  it('shows the reason, author and time', async () => {
    await renderShiftDetail(buildFlaggedShift({ adjustments: [buildAdjustment()] }));
    expect(screen.getByText('Cash SRD +100.00')).toBeOnTheScreen();
    expect(screen.getByText(/Counted later in safe Test Member · today/)).toBeOnTheScreen();
  });

  it('replaces the technical reason of an automatic adjustment', async () => {
    await renderShiftDetail(buildExplainedShift());
    expect(screen.getByText(/An earlier count arrived later\. Automatic/)).toBeOnTheScreen();
    expect(screen.queryByText(/late_count/)).toBeNull();
  });
});

describe('actions', () => {
  const requested = { correction_requests: [buildCorrectionRequest()] };
  const reviewed = { status: 'reviewed' } as const;
  const supervisorActions = ['Add adjustment', 'Mark reviewed'];

  it.each([
    ['owner', 'their own shift', supervisorActions, buildFlaggedShift()],
    ['owner', 'a reviewed shift', ['Add adjustment'], buildClosedShift(reviewed)],
    [
      'owner',
      'a shift that changed after review',
      supervisorActions,
      buildClosedShift({ ...reviewed, review_reason: 'reconciled_after_review' }),
    ],
    ['owner', 'a request', ['Add adjustment', 'Approve'], buildClosedShift(requested)],
    ['manager', 'a colleague’s shift', supervisorActions, buildFlaggedShift(COLLEAGUE)],
    ['manager', 'a colleague’s open shift', ['Force-close'], buildOpenShift(COLLEAGUE)],
    ['manager', 'their own request', ['Ask for a correction'], buildFlaggedShift(requested)],
    ['manager', 'their own open shift', [], buildOpenShift()],
    ['employee', 'their own request', ['Ask for a correction'], buildFlaggedShift(requested)],
    ['employee', 'their own open shift', [], buildOpenShift()],
  ] as const)('offers the %s, for %s, %j', async (role, _name, expectedLabels, shift) => {
    await renderShiftDetail(shift, role);
    const labels = ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }));
    expect(labels).toEqual(expectedLabels);
  });

  it('does not request the review queue for an employee', async () => {
    const { api } = await renderShiftDetail(buildFlaggedShift(), 'employee');
    expect(api.getRequests('getReviewQueue')).toEqual([]);
  });

  it('marks the shift as reviewed', async () => {
    const { api } = await renderShiftDetail(buildFlaggedShift({ id: 'shift-1' }));
    await pressButton('Mark reviewed');
    await screen.findByText('Marked as reviewed');
    expect(api.getRequests('reviewShift')[0]?.path).toEqual({ shift_id: 'shift-1' });
  });

  it('names the cause when the review fails', async () => {
    const { api } = await renderShiftDetail(buildFlaggedShift());
    api.failNext('reviewShift', new FakeApiError(503, 'database_unavailable'));
    await pressButton('Mark reviewed');
    expect(await screen.findByText(/temporarily unavailable/)).toBeOnTheScreen();
  });
});
