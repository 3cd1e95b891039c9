import { useQuery } from '@tanstack/react-query';

import { getSignedMovementCents } from '../domain/cashMovements';
import { parseDecimal } from '../domain/money';
import { listCashMovementsOptions, type MovementType } from '../services/api';
import type { OpenShift } from '../services/sync/openShift';
import type { Operation } from '../services/sync/operations';
import { getOperationTime } from '../services/sync/operationTime';
import { useSession } from './useMe';
import { useQueuedOperations } from './useSyncQueue';

export type ShiftMovement = {
  clientId: string;
  movementType: MovementType;
  signedCents: number;
  note: string | null;
  occurredAt: string;
  isVoided: boolean;
  /** Null once the server has the movement. */
  syncStatus: Operation['status'] | null;
};

/** The movements that the member recorded during `openShift`, queued ones included, newest first. */
export function useShiftMovements({ shopId, clockInAt }: OpenShift): ShiftMovement[] {
  const { member } = useSession();
  const { data } = useQuery(listCashMovementsOptions({ query: { shop_id: shopId } }));
  const operations = useQueuedOperations('cash_movement');

  const storedMovements = (data?.items ?? [])
    .filter(({ created_by }) => created_by === member.id)
    .map<ShiftMovement>((movement) => ({
      clientId: movement.client_id,
      movementType: movement.movement_type,
      signedCents: parseDecimal(movement.signed_amount_srd),
      note: movement.note,
      occurredAt: movement.occurred_at,
      isVoided: movement.voided,
      syncStatus: null,
    }));
  const queuedMovements = operations
    .filter((operation) => operation.shopId === shopId)
    .filter(({ id }) => storedMovements.every(({ clientId }) => clientId !== id))
    .map<ShiftMovement>((operation) => {
      const { movement_type, amount_srd, note } = operation.request;
      return {
        clientId: operation.id,
        movementType: movement_type,
        signedCents: getSignedMovementCents(movement_type, amount_srd),
        note: note ?? null,
        occurredAt: getOperationTime(operation),
        isVoided: false,
        syncStatus: operation.status,
      };
    });

  return [...queuedMovements, ...storedMovements]
    .filter(({ occurredAt }) => Date.parse(occurredAt) >= Date.parse(clockInAt))
    .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
}
