import { randomUUID } from 'expo-crypto';

import { parseDecimal } from '../../domain/money';
import { getServerTimeMs } from '../../domain/serverClock';
import { calculateShiftTotals } from '../../domain/shiftTotals';
import type { CashMovementCreate, CloseShiftRequest, ExpenseCreate, ShopResponse } from '../api';
import type { OpenShift } from './openShift';
import type { NewOperation, QueuedPhoto } from './operations';

export type ShopLabel = Pick<ShopResponse, 'id' | 'name'>;

export type CloseInput = {
  openShift: Pick<OpenShift, 'clientId' | 'shopId' | 'shopName' | 'clockInAt'>;
  figures: Pick<
    CloseShiftRequest,
    'commission_srd' | 'balance_srd' | 'banknotes' | 'coins_srd' | 'note'
  >;
  photoFileName: string;
  /** The float that the form showed, if any. It is used for the provisional totals only. */
  openingFloatCents: number | null;
};

export type ExpenseInput = {
  /** `client_id` is created once per form, so that a repeated submit stores one expense. */
  request: ExpenseCreate;
  photoFileName?: string | null;
};

export function createQueuedPhoto(fileName: string): QueuedPhoto {
  return { fileName, clientId: randomUUID(), photoId: null };
}

export function createClockInOperation(shop: ShopLabel): NewOperation {
  const clientId = randomUUID();
  return {
    kind: 'clock_in',
    shopId: shop.id,
    shopName: shop.name,
    shiftClientId: clientId,
    photo: null,
    request: { client_id: clientId, shop_id: shop.id, clock_in_at: new Date().toISOString() },
  };
}

export function createCloseOperation(
  { openShift, figures, photoFileName, openingFloatCents }: CloseInput,
  rates: { wageCents: number; toleranceCents: number },
): NewOperation {
  const totals = calculateShiftTotals({
    ...rates,
    openingFloatCents: openingFloatCents ?? 0,
    balanceCents: parseDecimal(figures.balance_srd),
    banknotes: figures.banknotes,
    coinsCents: parseDecimal(figures.coins_srd ?? '0'),
    durationMs: getServerTimeMs() - Date.parse(openShift.clockInAt),
  });
  return {
    kind: 'close',
    shopId: openShift.shopId,
    shopName: openShift.shopName,
    shiftClientId: openShift.clientId,
    photo: createQueuedPhoto(photoFileName),
    clockInAt: openShift.clockInAt,
    totals: { ...totals, openingFloatCents },
    request: {
      ...figures,
      client_id: randomUUID(),
      shift_client_id: openShift.clientId,
      clock_out_at: new Date().toISOString(),
    },
  };
}

/** Without `paid_at`, an expense paid from the till gets the time of the tap. */
export function createExpenseOperation(
  { request, photoFileName }: ExpenseInput,
  shop: ShopLabel,
): NewOperation {
  const needsTime = request.paid_from_till && !request.paid_at;
  return {
    kind: 'expense',
    shopId: shop.id,
    shopName: shop.name,
    shiftClientId: null,
    photo: photoFileName ? createQueuedPhoto(photoFileName) : null,
    request: needsTime
      ? { ...request, paid_at: new Date().toISOString(), is_time_entered: false }
      : request,
  };
}

/** Without `occurred_at`, the movement gets the time of the tap. */
export function createCashMovementOperation(
  request: CashMovementCreate,
  shop: ShopLabel,
  shiftClientId: string | null,
): NewOperation {
  return {
    kind: 'cash_movement',
    shopId: shop.id,
    shopName: shop.name,
    shiftClientId,
    photo: null,
    request: request.occurred_at
      ? { ...request, occurred_at: request.occurred_at }
      : { ...request, occurred_at: new Date().toISOString(), is_time_entered: false },
  };
}
