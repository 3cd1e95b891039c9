import { buildTotals, getTimeHoursAgo } from '../../../dev/fake-api';
import { getToday } from '../../src/domain/periods';
import { getShopStatus } from '../../src/domain/shopStatus';
import { buildDashboardShop } from '../support';

const context = { date: getToday(), toleranceCents: 2500, hasReviewItems: false };
const cancellingTotals = buildTotals({ shortage_srd: '-100.00', overage_srd: '100.00' });

describe('getShopStatus', () => {
  it.each([
    ['a count within tolerance', 'balanced', {}],
    ['a discrepancy', 'flagged', { flagged_shift_count: 1 }],
    ['a shop without cash entries', 'no_cash_entries', { has_cash_entries: false }],
    ['a last count of an earlier day', 'neutral', { last_counted_at: getTimeHoursAgo(24) }],
    ['a count of yesterday’s night shift', 'neutral', { closed_shift_count: 0 }],
    ['a shortage and an overage that cancel out', 'neutral', { totals: cancellingTotals }],
  ])('maps %s to %s', (_name, expectedStatus, overrides) => {
    expect(getShopStatus(buildDashboardShop(overrides), context)).toBe(expectedStatus);
  });

  it('is not balanced while the shop has an item in the review queue', () => {
    expect(getShopStatus(buildDashboardShop(), { ...context, hasReviewItems: true })).toBe(
      'neutral',
    );
  });
});
