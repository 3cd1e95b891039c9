export const DENOMINATIONS = [500, 200, 100, 50, 20, 10, 5] as const;
export type Denomination = (typeof DENOMINATIONS)[number];

export const MAX_BANKNOTE_QUANTITY = 9999;

const MS_PER_HUNDREDTH_HOUR = 36_000;

export interface BanknoteQuantity {
  denomination: number;
  quantity: number;
}

interface CashFigures {
  openingFloatCents: number;
  balanceCents: number;
  banknotes: readonly BanknoteQuantity[];
  coinsCents: number;
  toleranceCents: number;
}

export interface ShiftFigures extends CashFigures {
  durationMs: number;
  wageCents: number;
}

export interface CashTotals {
  expectedCashCents: number;
  countedCashCents: number;
  differenceCents: number;
  status: 'closed' | 'flagged';
}

export interface ShiftTotals extends CashTotals {
  hoursHundredths: number;
  laborCostCents: number;
}

/** Divides non-negative integers and rounds half up, without a fractional intermediate value. */
function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

export function calculateCountedCash(
  banknotes: readonly BanknoteQuantity[],
  coinsCents: number,
): number {
  return banknotes.reduce(
    (totalCents, { denomination, quantity }) => totalCents + denomination * 100 * quantity,
    coinsCents,
  );
}

/** Returns hundredths of an hour. A negative duration counts as zero. */
export function calculateHours(durationMs: number): number {
  return divideHalfUp(Math.max(0, durationMs), MS_PER_HUNDREDTH_HOUR);
}

export function calculateLaborCost(hoursHundredths: number, wageCents: number): number {
  return divideHalfUp(hoursHundredths * wageCents, 100);
}

export function isWithinTolerance(differenceCents: number, toleranceCents: number): boolean {
  return Math.abs(differenceCents) <= toleranceCents;
}

export function calculateCashTotals(figures: CashFigures): CashTotals {
  const expectedCashCents = figures.openingFloatCents + figures.balanceCents;
  const countedCashCents = calculateCountedCash(figures.banknotes, figures.coinsCents);
  const differenceCents = countedCashCents - expectedCashCents;
  return {
    expectedCashCents,
    countedCashCents,
    differenceCents,
    status: isWithinTolerance(differenceCents, figures.toleranceCents) ? 'closed' : 'flagged',
  };
}

/** Previews the figures that the server stores. `fixtures/shift-totals.json` keeps both equal. */
export function calculateShiftTotals(figures: ShiftFigures): ShiftTotals {
  const hoursHundredths = calculateHours(figures.durationMs);
  return {
    ...calculateCashTotals(figures),
    hoursHundredths,
    laborCostCents: calculateLaborCost(hoursHundredths, figures.wageCents),
  };
}
