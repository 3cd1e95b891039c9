import type { ShiftResponse } from '../api/generated';
import {
  findQueuedClose,
  findUnclosedClockIn,
  type Operation,
  type OperationOf,
} from './operations';
import { getOperationTime } from './operationTime';

export type OpenShift = {
  clientId: string;
  shopId: string;
  shopName: string;
  clockInAt: string;
  /** Null until the server has the clock-in. */
  shift: ShiftResponse | null;
  /** Null once the server has the clock-in. */
  queuedClockIn: OperationOf<'clock_in'> | null;
};

/** A queued clock-in opens a shift and a queued close ends one, whatever the server last said. */
export function mergeOpenShift(
  serverShift: ShiftResponse | null,
  operations: readonly Operation[],
): OpenShift | null {
  const queuedClockIn = findUnclosedClockIn(operations);
  if (queuedClockIn && queuedClockIn.id !== serverShift?.client_id) {
    const { id: clientId, shopId, shopName } = queuedClockIn;
    return {
      clientId,
      shopId,
      shopName,
      clockInAt: getOperationTime(queuedClockIn),
      shift: null,
      queuedClockIn,
    };
  }
  if (!serverShift || findQueuedClose(operations, serverShift.client_id)) return null;
  return {
    clientId: serverShift.client_id,
    shopId: serverShift.shop_id,
    shopName: serverShift.shop_name,
    clockInAt: serverShift.clock_in_at,
    shift: serverShift,
    queuedClockIn: null,
  };
}
