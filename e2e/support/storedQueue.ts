import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getToday } from '../../frontend/src/domain/periods';
import { getAccountKey } from '../../frontend/src/services/storage';
import type { NewOperation } from '../../frontend/src/services/sync/operations';
import type { ApiUser } from './ApiUser';
import { getTimeHoursAgo } from './time';

const PHOTO_FILE_NAME = 'sheet.jpg';

/** A clock-in 25 hours ago, a cash-in of 500 during the shift, and a close 8 hours later. */
export function buildShiftOperations({ shop }: ApiUser): NewOperation[] {
  const shiftClientId = randomUUID();
  const clockInAt = getTimeHoursAgo(25);
  const common = { shopId: shop.id, shopName: shop.name, shiftClientId, photo: null };
  return [
    {
      ...common,
      kind: 'clock_in',
      request: { client_id: shiftClientId, shop_id: shop.id, clock_in_at: clockInAt },
    },
    {
      ...common,
      kind: 'cash_movement',
      request: {
        client_id: randomUUID(),
        shop_id: shop.id,
        movement_type: 'cash_in',
        amount_srd: '500.00',
        occurred_at: getTimeHoursAgo(24),
      },
    },
    {
      ...common,
      kind: 'close',
      photo: { fileName: PHOTO_FILE_NAME, clientId: randomUUID(), photoId: null },
      clockInAt,
      totals: {
        openingFloatCents: 50_000,
        expectedCashCents: 250_000,
        countedCashCents: 240_000,
        differenceCents: -10_000,
        hoursHundredths: 800,
        laborCostCents: 40_000,
        status: 'flagged',
      },
      request: {
        client_id: randomUUID(),
        shift_client_id: shiftClientId,
        clock_out_at: getTimeHoursAgo(17),
        commission_srd: '150.00',
        balance_srd: '2000.00',
        banknotes: [{ denomination: 200, quantity: 12 }],
      },
    },
  ];
}

export function buildExpenseOperation({ shop }: ApiUser, amount_srd = '300.00'): NewOperation {
  return {
    kind: 'expense',
    shopId: shop.id,
    shopName: shop.name,
    shiftClientId: null,
    photo: null,
    request: {
      client_id: randomUUID(),
      shop_id: shop.id,
      date: getToday(),
      category: 'utilities',
      amount_srd,
    },
  };
}

async function storePhoto(fileName: string): Promise<void> {
  const canvas = new OffscreenCanvas(600, 800);
  canvas.getContext('2d');
  const bytes = await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer();
  const openRequest = indexedDB.open('kasklaar-preview');
  await new Promise((resolve) => (openRequest.onsuccess = resolve));
  const transaction = openRequest.result.transaction('photos', 'readwrite');
  transaction.objectStore('photos').put(bytes, fileName);
  await new Promise((resolve) => (transaction.oncomplete = resolve));
}

/** Restarts the app with a queue in format version 1. A string is stored as it is. */
export async function restartWithQueue(
  page: Page,
  { email }: ApiUser,
  entries: (NewOperation | string)[],
): Promise<void> {
  await page.evaluate(storePhoto, PHOTO_FILE_NAME);
  for (const [sequence, entry] of entries.entries()) {
    const id = typeof entry === 'string' ? randomUUID() : entry.request.client_id;
    const createdAt = getTimeHoursAgo(1);
    const state = { id, sequence, createdAt, status: 'pending', attemptCount: 0, lastError: null };
    const text =
      typeof entry === 'string'
        ? entry
        : JSON.stringify({ version: 1, operation: { ...entry, ...state } });
    const key = getAccountKey(email, `queue:${id}`);
    await page.evaluate((item) => localStorage.setItem(item.key, item.text), { key, text });
  }
  await page.reload();
}
