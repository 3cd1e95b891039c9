import shiftCases from '../../../fixtures/shift-totals.json';
import { parseDecimal } from '../../src/domain/money';
import { calculateShiftTotals } from '../../src/domain/shiftTotals';

describe('calculateShiftTotals', () => {
  it.each(shiftCases)('$name', ({ expected, ...figures }) => {
    const totals = calculateShiftTotals({
      openingFloatCents: parseDecimal(figures.opening_float_srd),
      balanceCents: parseDecimal(figures.balance_srd),
      banknotes: Object.entries(figures.banknotes).map(([denomination, quantity]) => ({
        denomination: Number(denomination),
        quantity,
      })),
      coinsCents: parseDecimal(figures.coins_srd),
      durationMs: figures.duration_seconds * 1000,
      wageCents: parseDecimal(figures.wage_at_shift_srd),
      toleranceCents: parseDecimal(figures.tolerance_srd),
    });

    expect(totals).toEqual({
      expectedCashCents: parseDecimal(expected.expected_cash_srd),
      countedCashCents: parseDecimal(expected.counted_cash_srd),
      differenceCents: parseDecimal(expected.difference_srd),
      hoursHundredths: parseDecimal(expected.hours),
      laborCostCents: parseDecimal(expected.labor_cost_srd),
      status: expected.status,
    });
  });
});
