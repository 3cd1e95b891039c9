import {
  buildAdjustment,
  buildClosedShift,
  buildOpenShift,
  getTimeHoursAgo,
} from '../../../dev/fake-api';
import { getLateReceiptTime, getShiftNotices } from '../../src/domain/shiftNotices';
import { buildExplainedShift, buildUncountedShift } from '../support';

describe('getShiftNotices', () => {
  it.each([
    [[], buildClosedShift()],
    [[], buildOpenShift({ clock_in_at: getTimeHoursAgo(11) })],
    [['open_too_long'], buildOpenShift({ clock_in_at: getTimeHoursAgo(13) })],
    [['force_closed'], buildUncountedShift()],
    [['late_count'], buildClosedShift({ force_closed: true })],
    [['explained'], buildExplainedShift()],
    [
      ['reconciled_after_review', 'reconciled'],
      buildExplainedShift({ review_reason: 'reconciled_after_review' }),
    ],
    [
      ['adjusted_outside_tolerance'],
      buildClosedShift({ review_reason: 'adjusted_outside_tolerance' }),
    ],
    [['follows_uncounted_shift'], buildClosedShift({ follows_uncounted_shift: true })],
    [
      ['time_replaced', 'overlapping'],
      buildClosedShift({ time_replaced: true, overlapping: true }),
    ],
  ])('returns %j for case %#', (expectedNotices, shift) => {
    expect(getShiftNotices(shift)).toEqual(expectedNotices);
  });

  it('does not attribute an automatic commission adjustment to the float', () => {
    const adjustment = buildAdjustment({
      adjustment_type: 'commission',
      reconciliation_cause: 'late_commission',
    });
    expect(getShiftNotices(buildClosedShift({ adjustments: [adjustment] }))).toEqual([]);
  });
});

describe('getLateReceiptTime', () => {
  it('ignores a delay of exactly 5 minutes', () => {
    expect(getLateReceiptTime('2026-03-02T10:00:00Z', '2026-03-02T10:05:00Z')).toBeNull();
  });

  it('returns the time of receipt after a longer delay', () => {
    const receivedAt = '2026-03-02T10:05:01Z';
    expect(getLateReceiptTime('2026-03-02T10:00:00Z', receivedAt)).toBe(receivedAt);
  });
});
