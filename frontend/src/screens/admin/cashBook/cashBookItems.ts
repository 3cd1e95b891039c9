import { getSignedMovementCents } from '../../../domain/cashMovements';
import type { CashBookEntry, MovementType } from '../../../services/api';
import type { Operation } from '../../../services/sync/operations';
import { getOperationTime } from '../../../services/sync/operationTime';

/** A count or a cash movement that is still in the device queue. */
export interface QueuedEntry {
  id: string;
  occurred_at: string;
  entryType: MovementType | 'count';
  /** Negative when cash leaves the till. */
  amountCents: number;
  note?: string | null;
  syncStatus: Operation['status'];
}

export type CashBookItem = CashBookEntry | QueuedEntry;

function createQueuedEntry(operation: Operation): QueuedEntry | null {
  const { id, kind, request, status: syncStatus } = operation;
  const occurred_at = getOperationTime(operation);
  if (kind === 'close') {
    const amountCents = operation.totals.countedCashCents;
    return { id, syncStatus, entryType: 'count', amountCents, occurred_at };
  }
  if (kind === 'clock_in' || (kind === 'expense' && !request.paid_from_till)) return null;

  const entryType = kind === 'expense' ? 'expense' : request.movement_type;
  return {
    id,
    syncStatus,
    entryType,
    amountCents: getSignedMovementCents(entryType, request.amount_srd),
    note: request.note,
    occurred_at,
  };
}

/** Returns the server's entries and the shop's queued ones, newest first. */
export function mergeCashBookItems(
  entries: readonly CashBookEntry[],
  operations: readonly Operation[],
  shopId: string,
): CashBookItem[] {
  const isStored = (operation: Operation): boolean =>
    entries.some(({ movement, shift }) =>
      operation.kind === 'close'
        ? shift?.client_id === operation.shiftClientId
        : movement?.client_id === operation.id,
    );
  const queuedEntries = operations
    .filter((operation) => operation.shopId === shopId && !isStored(operation))
    .flatMap((operation) => createQueuedEntry(operation) ?? []);
  // The sort is stable, which keeps the server's order of entries at the same instant.
  return [...entries, ...queuedEntries].sort(
    (first, second) => Date.parse(second.occurred_at) - Date.parse(first.occurred_at),
  );
}
