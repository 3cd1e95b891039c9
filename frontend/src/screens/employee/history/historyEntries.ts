import type { ShiftResponse } from '../../../services/api';
import { filterByKind, type Operation, type OperationOf } from '../../../services/sync/operations';
import { getOperationTime } from '../../../services/sync/operationTime';

export type HistoryEntry = { clientId: string; clockInAt: string } & (
  | { source: 'server'; shift: ShiftResponse }
  | { source: 'queue'; operation: OperationOf<'clock_in' | 'close'> }
);

/** Returns one entry per shift, newest first, from whichever source is furthest along. */
export function mergeHistoryEntries(
  shifts: readonly ShiftResponse[],
  operations: readonly Operation[],
): HistoryEntry[] {
  const entries = new Map<string, HistoryEntry>();

  for (const operation of filterByKind(operations, 'clock_in')) {
    const { client_id: clientId } = operation.request;
    const clockInAt = getOperationTime(operation);
    entries.set(clientId, { source: 'queue', clientId, clockInAt, operation });
  }
  for (const shift of shifts) {
    const { client_id: clientId, clock_in_at: clockInAt } = shift;
    entries.set(clientId, { source: 'server', clientId, clockInAt, shift });
  }
  for (const operation of filterByKind(operations, 'close')) {
    const { shift_client_id: clientId } = operation.request;
    const entry = entries.get(clientId);
    if (entry?.source === 'server' && entry.shift.counted_at !== null) continue;
    entries.set(clientId, { source: 'queue', clientId, clockInAt: operation.clockInAt, operation });
  }

  return [...entries.values()].sort(
    (first, second) => Date.parse(second.clockInAt) - Date.parse(first.clockInAt),
  );
}
