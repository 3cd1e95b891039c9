import { useCashBook } from '../../../hooks/useCashBook';
import { useSession } from '../../../hooks/useMe';
import type { CashMovementResponse } from '../../../services/api';

interface MovementPermissions {
  canConfirm: boolean;
  canVoid: boolean;
  /** Voiding would adjust the manager's own count, which the server refuses. */
  precedesOwnCount: boolean;
}

export function useMovementPermissions(movement: CashMovementResponse): MovementPermissions {
  const { member, role } = useSession();
  const isManager = role === 'manager';
  const isVoidable = !movement.voided && movement.expense_id === null;
  const { items, query } = useCashBook(movement.shop_id, { enabled: isManager && isVoidable });

  // The cash book is ordered newest first, so the last match is the count after the movement.
  const nextCount = items
    .filter(
      ({ shift, occurred_at }) =>
        shift && Date.parse(occurred_at) >= Date.parse(movement.occurred_at),
    )
    .pop();
  const precedesOwnCount = isManager && isVoidable && nextCount?.shift?.member_id === member.id;

  return {
    canConfirm: movement.needs_confirmation && !(isManager && movement.created_by === member.id),
    canVoid: isVoidable && !precedesOwnCount && !query.isLoading,
    precedesOwnCount,
  };
}
