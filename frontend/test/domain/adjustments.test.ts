import { buildClosedShift, buildFlaggedShift, buildOpenShift } from '../../../dev/fake-api';
import {
  calculateCorrection,
  calculateWorkedHours,
  getCorrectionSubjects,
  sumManualCashAdjustments,
} from '../../src/domain/adjustments';
import { buildAdjustment, buildCorrectionRequest, buildUncountedShift } from '../support';

describe('calculateCorrection', () => {
  it.each([
    ['countedCash', 250_000, 10_000],
    ['balance', 190_000, 10_000],
    ['commission', 1_500, -13_500],
    ['hours', 750, -50],
  ] as const)('turns %s=%i into a change of %i', (subject, correctValue, expectedChange) => {
    expect(calculateCorrection(buildFlaggedShift(), subject, correctValue)).toBe(expectedChange);
  });

  it('starts from the adjusted commission', () => {
    const shift = buildClosedShift({ adjusted_commission_srd: '200.00' });
    expect(calculateCorrection(shift, 'commission', 25_000)).toBe(5_000);
  });
});

describe('calculateWorkedHours', () => {
  const shift = buildClosedShift({
    clock_in_at: '2026-03-02T08:00:05-03:00',
    clock_out_at: '2026-03-02T16:00:55-03:00',
    adjusted_hours: '8.01',
  });

  it.each([
    ['08:00', '15:30', 750],
    ['22:00', '02:00', 400],
  ])('counts %s to %s as %i hundredths', (startTime, endTime, expectedHours) => {
    expect(calculateWorkedHours(shift, { startTime, endTime })).toBe(expectedHours);
  });

  it('keeps the hours when the times are unchanged', () => {
    expect(calculateWorkedHours(shift, { startTime: '08:00', endTime: '16:00' })).toBe(801);
  });
});

describe('getCorrectionSubjects', () => {
  it('has none for an open shift', () => {
    expect(getCorrectionSubjects(buildOpenShift())).toEqual([]);
  });

  it('has no cash subject for a shift without a count', () => {
    expect(getCorrectionSubjects(buildUncountedShift())).toEqual(['commission', 'hours']);
  });

  it('omits only the subjects of an open request', () => {
    const correction_requests = [
      buildCorrectionRequest(),
      buildCorrectionRequest({ adjustment_type: 'commission', status: 'rejected' }),
    ];
    const subjects = getCorrectionSubjects(buildClosedShift({ correction_requests }));
    expect(subjects).toEqual(['commission', 'hours']);
  });
});

it('sums neither automatic nor commission adjustments as manual cash', () => {
  const adjustments = [
    buildAdjustment({ amount_srd: '40.00' }),
    buildAdjustment({ reconciliation_cause: 'late_movement' }),
    buildAdjustment({ adjustment_type: 'commission' }),
  ];
  expect(sumManualCashAdjustments(buildClosedShift({ adjustments }))).toBe(4_000);
});
