import type { ShiftTotals } from '../../domain/shiftTotals';
import type { FailureCode } from '../api/errors';
import type {
  CashMovementCreate,
  ClockInRequest,
  CloseShiftRequest,
  ExpenseCreate,
} from '../api/generated';

export type QueuedPhoto = {
  fileName: string;
  clientId: string;
  /** Set after the upload, so that a retry of the record does not upload again. */
  photoId: string | null;
};

/** A null `openingFloatCents` means that the phone had no float, so the difference is unknown. */
export type ProvisionalTotals = ShiftTotals & { openingFloatCents: number | null };

type OperationBase = {
  shopId: string;
  shopName: string;
  /** The shift whose clock-in this operation is, or must be sent after. */
  shiftClientId: string | null;
  photo: QueuedPhoto | null;
};

export type NewOperation = OperationBase &
  (
    | { kind: 'clock_in'; request: ClockInRequest & { clock_in_at: string } }
    | {
        kind: 'close';
        request: Omit<CloseShiftRequest, 'sheet_photo_id'> & { clock_out_at: string };
        photo: QueuedPhoto;
        clockInAt: string;
        totals: ProvisionalTotals;
      }
    | { kind: 'expense'; request: ExpenseCreate }
    | { kind: 'cash_movement'; request: CashMovementCreate & { occurred_at: string } }
  );

export type OperationState = {
  /** Equals `request.client_id`. */
  id: string;
  /** The replay order. Not a time, because the phone's clock can be set back. */
  sequence: number;
  createdAt: string;
  /** `failed`: the server refused it, or it cannot be sent. */
  status: 'pending' | 'failed';
  attemptCount: number;
  lastError: FailureCode | null;
};

export type Operation = NewOperation & OperationState;
export type OperationKind = Operation['kind'];
export type OperationOf<Kind extends OperationKind> = Extract<Operation, { kind: Kind }>;

/** A stored value that this version of the app cannot parse. `text` is null if reading failed. */
export type UnreadableEntry = { key: string; text: string | null };

export function filterByKind<Kind extends OperationKind>(
  operations: readonly Operation[],
  kind: Kind,
): OperationOf<Kind>[] {
  return operations.filter((operation): operation is OperationOf<Kind> => operation.kind === kind);
}

export function findQueuedClose(
  operations: readonly Operation[],
  shiftClientId: string,
): OperationOf<'close'> | undefined {
  return filterByKind(operations, 'close').find((close) => close.shiftClientId === shiftClientId);
}

/** Returns the latest queued clock-in that has no queued close. */
export function findUnclosedClockIn(
  operations: readonly Operation[],
): OperationOf<'clock_in'> | undefined {
  return filterByKind(operations, 'clock_in')
    .filter((clockIn) => !findQueuedClose(operations, clockIn.id))
    .pop();
}
