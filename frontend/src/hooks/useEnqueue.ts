import { useAccount } from '../contexts/AuthContext';
import { parseDecimal } from '../domain/money';
import type { CashMovementCreate } from '../services/api';
import {
  createCashMovementOperation,
  createClockInOperation,
  createCloseOperation,
  createExpenseOperation,
  type CloseInput,
  type ExpenseInput,
  type ShopLabel,
} from '../services/sync/createOperation';
import { useSession } from './useMe';
import { useOpenShift } from './useOpenShift';

/** Resolves once the operation is on the phone, and rejects with `StorageError` if it is not. */
type Enqueue<Input> = (input: Input) => Promise<void>;

function getShop(shops: ShopLabel[], shopId: string): ShopLabel {
  const shop = shops.find(({ id }) => id === shopId);
  if (!shop) throw new Error(`The member has no shop with shopId=${shopId}`);
  return shop;
}

export function useEnqueueClockIn(): Enqueue<string> {
  const { queue } = useAccount();
  const { shops } = useSession();
  return async (shopId) => queue.enqueueOperation(createClockInOperation(getShop(shops, shopId)));
}

/** The queue takes over the photo file, and deletes it once the server has the close. */
export function useEnqueueClose(): Enqueue<CloseInput> {
  const { queue } = useAccount();
  const { member, business } = useSession();
  const serverShift = useOpenShift()?.shift;
  return async (input) =>
    queue.enqueueOperation(
      createCloseOperation(input, {
        wageCents: parseDecimal(serverShift?.wage_at_shift_srd ?? member.hourly_wage_srd),
        toleranceCents: parseDecimal(business.tolerance_srd),
      }),
    );
}

export function useEnqueueExpense(): Enqueue<ExpenseInput> {
  const { queue } = useAccount();
  const { shops } = useSession();
  return async (input) =>
    queue.enqueueOperation(createExpenseOperation(input, getShop(shops, input.request.shop_id)));
}

/** An employee's movement needs their shift, so it waits for that shift's clock-in. */
export function useEnqueueCashMovement(): Enqueue<CashMovementCreate> {
  const { queue } = useAccount();
  const { shops, role } = useSession();
  const openShift = useOpenShift();
  const shiftClientId = role === 'employee' && openShift ? openShift.clientId : null;
  // A member who loses a shop during a shift still records that shift's movements.
  const tillShops = openShift
    ? [...shops, { id: openShift.shopId, name: openShift.shopName }]
    : shops;
  return async (request) =>
    queue.enqueueOperation(
      createCashMovementOperation(request, getShop(tillShops, request.shop_id), shiftClientId),
    );
}
