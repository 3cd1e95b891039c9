import type { Failure, FailureCode } from '../api/errors';
import {
  findQueuedClose,
  findUnclosedClockIn,
  type NewOperation,
  type Operation,
} from './operations';

/** A force-close by an owner or manager clears these refusals. */
const SELF_CLEARING_CODES: (FailureCode | null)[] = ['open_shift_exists', 'shift_too_long'];

/** Resending the same file cannot clear these refusals. */
const PHOTO_FAILURE_CODES: (FailureCode | null)[] = [
  'photo_missing',
  'not_a_jpeg',
  'photo_too_large',
];
/** After a 401 the operation stays pending, and is sent after the next sign-in. */
const TRANSIENT_STATUSES: (number | null)[] = [401, 408, 429];

const ONLINE_CLOCK_IN_WINDOW_MS = 60_000;

export function isTransientFailure({ kind, status }: Failure): boolean {
  return kind === 'api' ? TRANSIENT_STATUSES.includes(status) : kind !== 'device';
}

export function isSentAutomatically({ status, lastError }: Operation): boolean {
  return status === 'pending' || SELF_CLEARING_CODES.includes(lastError);
}

export function needsNewPhoto({ status, lastError }: Operation): boolean {
  return status === 'failed' && PHOTO_FAILURE_CODES.includes(lastError);
}

export function dependsOn(operation: Operation, other: Operation): boolean {
  return (
    other.kind === 'clock_in' && other.id !== operation.id && other.id === operation.shiftClientId
  );
}

/** Returns the queued clock-in that must reach the server before `operation` is sent. */
export function findBlocker(
  operation: Operation,
  operations: readonly Operation[],
): Operation | undefined {
  return operations.find((other) => {
    // A deactivated member may still close, and the server may hold the clock-in already:
    // the response to an earlier attempt can have been lost.
    const isExempt = operation.kind === 'close' && other.lastError === 'forbidden';
    return dependsOn(operation, other) && !isExempt;
  });
}

/** Returns the operation that `newOperation` repeats, as after a double tap. */
export function findDuplicate(
  newOperation: NewOperation,
  operations: readonly Operation[],
): Operation | undefined {
  if (newOperation.kind === 'clock_in') return findUnclosedClockIn(operations);
  if (newOperation.kind === 'close') {
    return findQueuedClose(operations, newOperation.request.shift_client_id);
  }
  return operations.find(({ id }) => id === newOperation.request.client_id);
}

/**
 * True for the first attempt of a clock-in that was just tapped, with no other shift work queued.
 * Dropping it on a conflict loses nothing, because the user continues the server's open shift.
 */
export function isOnlineClockIn(operation: Operation, operations: readonly Operation[]): boolean {
  const ageMs = Date.now() - Date.parse(operation.createdAt);
  return (
    operation.kind === 'clock_in' &&
    operation.attemptCount === 0 &&
    ageMs < ONLINE_CLOCK_IN_WINDOW_MS &&
    operations.every(({ id, shiftClientId }) => id === operation.id || shiftClientId === null)
  );
}
