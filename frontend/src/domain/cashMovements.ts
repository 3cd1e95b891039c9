import type { MovementType } from '../services/api';
import { parseDecimal } from './money';

/** Returns the cents of `amountSrd`, negative when the cash leaves the till. */
export function getSignedMovementCents(movementType: MovementType, amountSrd: string): number {
  return (movementType === 'cash_in' ? 1 : -1) * parseDecimal(amountSrd);
}
