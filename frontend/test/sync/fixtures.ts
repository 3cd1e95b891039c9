import { randomUUID } from 'node:crypto';

import type { ExpenseCreate } from '../../src/services/api';
import { httpClient, setApiUrl } from '../../src/services/api/httpClient';
import type { PhotoStore } from '../../src/services/device/adapters';
import type { KeyValueStorage } from '../../src/services/storage';
import {
  createCashMovementOperation,
  createClockInOperation,
  createCloseOperation,
  createExpenseOperation,
} from '../../src/services/sync/createOperation';
import type { NewOperation } from '../../src/services/sync/operations';
import { OperationStorage } from '../../src/services/sync/operationStorage';
import { SyncQueue } from '../../src/services/sync/SyncQueue';
import { createTransport } from '../../src/services/sync/transport';
import { buildShop, FakeApiServer, SHOP_ID } from '../../../dev/fake-api';
import { API_URL } from '../support/phone';

export class InMemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('database or disk is full');
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  /** AsyncStorage guarantees no key order. */
  async getAllKeys() {
    return [...this.values.keys()].sort();
  }
}

export function connectFakeApi(): FakeApiServer {
  const api = new FakeApiServer();
  httpClient.defaults.adapter = api.adapter;
  setApiUrl(API_URL);
  return api;
}

export function loadQueue(
  storage: KeyValueStorage,
  photoStore: PhotoStore,
  { email, token }: { email: string; token: string },
): Promise<SyncQueue> {
  return SyncQueue.load({
    storage: new OperationStorage(storage, email),
    transport: createTransport(token, photoStore),
    photoStore,
    onRecordStored: async () => {},
  });
}

export function buildClockIn(): NewOperation {
  return createClockInOperation(buildShop());
}

/** Counts 2,510 on a float of 500 and a balance of 2,000. */
export function buildClose(
  shiftClientId: string,
  photoFileName: string,
  clockInAt = new Date().toISOString(),
): NewOperation {
  return createCloseOperation(
    {
      openShift: { clientId: shiftClientId, shopId: SHOP_ID, shopName: 'Centrum', clockInAt },
      photoFileName,
      openingFloatCents: 50_000,
      figures: {
        commission_srd: '150.00',
        balance_srd: '2000.00',
        banknotes: [
          { denomination: 500, quantity: 5 },
          { denomination: 10, quantity: 1 },
        ],
      },
    },
    { wageCents: 5000, toleranceCents: 2500 },
  );
}

export function buildQueuedExpense(
  overrides: Partial<ExpenseCreate> = {},
  photoFileName?: string,
): NewOperation {
  const request: ExpenseCreate = {
    client_id: randomUUID(),
    shop_id: SHOP_ID,
    date: '2027-01-11',
    category: 'supplies',
    amount_srd: '300.00',
    ...overrides,
  };
  return createExpenseOperation({ request, photoFileName }, buildShop());
}

export function buildBankDeposit(
  shiftClientId: string | null = null,
  occurredAt?: string,
): NewOperation {
  return createCashMovementOperation(
    {
      client_id: randomUUID(),
      shop_id: SHOP_ID,
      movement_type: 'bank_deposit',
      amount_srd: '2000.00',
      occurred_at: occurredAt,
    },
    buildShop(),
    shiftClientId,
  );
}
