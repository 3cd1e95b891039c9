import { MAX_BANKNOTE_QUANTITY } from './shiftTotals';

/** Returns 0 for blank text, and null for anything but a whole number up to the maximum. */
export function parseQuantity(text: string): number | null {
  const digits = text.trim();
  if (!/^\d*$/.test(digits)) return null;
  const quantity = Number(digits);
  return quantity <= MAX_BANKNOTE_QUANTITY ? quantity : null;
}
