import { getSignedMovementCents } from '../../domain/cashMovements';
import { parseDecimal, serializeDecimal } from '../../domain/money';
import type {
  FloatMovement,
  MovementType,
  OpeningFloatResponse,
  PreviousCount,
} from '../api/generated';
import type { Operation } from './operations';
import { getOperationTime } from './operationTime';
import { isSentAutomatically } from './queueRules';
import type { SyncedRecord } from './transport';

/** Something that changes the cash in a till. */
export type TillEvent = { count: PreviousCount } | { movement: FloatMovement };

export const EMPTY_FLOAT: OpeningFloatResponse = {
  opening_float_srd: '0.00',
  previous_count: null,
  movements: [],
  follows_uncounted_shift: false,
};

function createMovementEvent(
  { client_id, amount_srd }: { client_id: string; amount_srd: string },
  movement_type: MovementType,
  occurred_at: string,
): TillEvent {
  const signed_amount_srd = serializeDecimal(getSignedMovementCents(movement_type, amount_srd));
  // `id` only keys the row; the next refetch replaces it with the server's.
  return {
    movement: {
      id: client_id,
      client_id,
      movement_type,
      amount_srd,
      signed_amount_srd,
      occurred_at,
    },
  };
}

function getOperationEvent(operation: Operation): TillEvent | null {
  const { kind, request } = operation;
  const time = getOperationTime(operation);
  if (kind === 'close') {
    const counted_cash_srd = serializeDecimal(operation.totals.countedCashCents);
    return { count: { counted_at: time, counted_cash_srd } };
  }
  if (kind === 'cash_movement') {
    return createMovementEvent(request, request.movement_type, time);
  }
  if (kind === 'expense' && request.paid_from_till) {
    return createMovementEvent(request, 'expense', time);
  }
  return null;
}

/** Leaves out refused operations, because the server will not count them either. */
export function getQueuedTillEvents(operations: readonly Operation[], shopId: string): TillEvent[] {
  return operations
    .filter((operation) => operation.shopId === shopId && isSentAutomatically(operation))
    .flatMap((operation) => getOperationEvent(operation) ?? []);
}

export function getRecordTillEvent({ entity, record }: SyncedRecord): TillEvent | null {
  if (entity === 'shift') {
    const { counted_at, counted_cash_srd } = record;
    return counted_at && counted_cash_srd ? { count: { counted_at, counted_cash_srd } } : null;
  }
  if (record.voided) return null;
  if (entity === 'cash_movement') {
    return createMovementEvent(record, record.movement_type, record.occurred_at);
  }
  return record.paid_from_till && record.paid_at
    ? createMovementEvent(record, 'expense', record.paid_at)
    : null;
}

/** A movement at the same instant as a count comes before that count. */
function isAfterCount(instant: string, count: PreviousCount | null): boolean {
  return !count || Date.parse(instant) > Date.parse(count.counted_at);
}

/** Idempotent: an event that `openingFloat` already includes changes nothing. */
export function applyTillEvent(
  openingFloat: OpeningFloatResponse,
  event: TillEvent,
): OpeningFloatResponse {
  let { previous_count, movements, follows_uncounted_shift } = openingFloat;
  if ('movement' in event) {
    const isKnown = movements.some(({ client_id }) => client_id === event.movement.client_id);
    if (!isKnown) movements = [...movements, event.movement];
  } else if (isAfterCount(event.count.counted_at, previous_count)) {
    previous_count = event.count;
    follows_uncounted_shift = false;
  }

  movements = movements
    .filter(({ occurred_at }) => isAfterCount(occurred_at, previous_count))
    .sort((first, second) => Date.parse(first.occurred_at) - Date.parse(second.occurred_at));
  const floatCents = movements.reduce(
    (totalCents, { signed_amount_srd }) => totalCents + parseDecimal(signed_amount_srd),
    parseDecimal(previous_count?.counted_cash_srd ?? '0'),
  );
  const opening_float_srd = serializeDecimal(floatCents);
  return { opening_float_srd, previous_count, movements, follows_uncounted_shift };
}
