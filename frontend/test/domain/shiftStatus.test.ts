import { buildClosedShift, buildFlaggedShift, buildOpenShift } from '../../../dev/fake-api';
import { getDifferenceColor, getShiftDisplayStatus } from '../../src/domain/shiftStatus';
import { buildExplainedShift, buildUncountedShift } from '../support';

const reviewedShortage = buildFlaggedShift({ status: 'reviewed', has_discrepancy: false });

describe('getShiftDisplayStatus', () => {
  it.each([
    ['an open shift', 'open', buildOpenShift()],
    ['a count within tolerance', 'closed', buildClosedShift()],
    ['a discrepancy', 'flagged', buildFlaggedShift()],
    ['a discrepancy found by reconciliation', 'flagged', buildFlaggedShift({ status: 'closed' })],
    ['a reconciled difference', 'explained', buildExplainedShift()],
    ['a reviewed shortage', 'reviewed', reviewedShortage],
    ['a force-close', 'not_counted', buildUncountedShift()],
    ['a reviewed force-close', 'not_counted', buildUncountedShift({ status: 'reviewed' })],
    ['a force-close with a late count', 'closed', buildClosedShift({ force_closed: true })],
  ])('maps %s to %s', (_name, expectedStatus, shift) => {
    expect(getShiftDisplayStatus(shift)).toBe(expectedStatus);
  });
});

describe('getDifferenceColor', () => {
  it.each([
    ['a discrepancy', 'error', buildFlaggedShift()],
    ['a reviewed shortage', 'warning', reviewedShortage],
    ['a shortage adjusted to 0', 'onSurface', buildFlaggedShift({ adjusted_difference_srd: '0' })],
    ['the tolerance itself', 'onSurface', buildClosedShift({ adjusted_difference_srd: '-25.00' })],
    ['a reconciled difference', 'onSurface', buildExplainedShift()],
    ['a force-close', 'onSurface', buildUncountedShift()],
  ])('maps %s to %s', (_name, expectedColor, shift) => {
    expect(getDifferenceColor(shift)).toBe(expectedColor);
  });
});
