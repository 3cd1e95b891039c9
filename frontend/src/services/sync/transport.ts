import {
  clockIn,
  closeShift,
  createCashMovement,
  createExpense,
  type CashMovementResponse,
  type ExpenseResponse,
  type ShiftResponse,
} from '../api/generated';
import { createBearerHeaders } from '../api/httpClient';
import { uploadStoredPhoto } from '../api/photos';
import type { PhotoStore } from '../device/adapters';
import type { Operation, QueuedPhoto } from './operations';

export type SyncedRecord =
  | { entity: 'shift'; record: ShiftResponse }
  | { entity: 'expense'; record: ExpenseResponse }
  | { entity: 'cash_movement'; record: CashMovementResponse };

export type Transport = {
  uploadPhoto(photo: QueuedPhoto, onProgress: (fraction: number) => void): Promise<string>;
  /** The operation's photo must have been uploaded. */
  sendRecord(operation: Operation): Promise<SyncedRecord>;
};

function getPhotoId({ photoId, fileName }: QueuedPhoto): string {
  if (!photoId) throw new Error(`Photo with fileName=${fileName} has not been uploaded`);
  return photoId;
}

/** Sends with `token` only, so that an operation cannot be stored under another account. */
export function createTransport(token: string, photoStore: PhotoStore): Transport {
  const headers = createBearerHeaders(token);
  return {
    uploadPhoto: ({ fileName, clientId }, onProgress) =>
      uploadStoredPhoto({ photoStore, fileName, clientId, token, onProgress }),

    async sendRecord(operation) {
      switch (operation.kind) {
        case 'clock_in': {
          const { data } = await clockIn({ body: operation.request, headers });
          return { entity: 'shift', record: data };
        }
        case 'close': {
          const body = { ...operation.request, sheet_photo_id: getPhotoId(operation.photo) };
          return { entity: 'shift', record: (await closeShift({ body, headers })).data };
        }
        case 'expense': {
          const { request, photo } = operation;
          const body = photo ? { ...request, receipt_photo_id: getPhotoId(photo) } : request;
          return { entity: 'expense', record: (await createExpense({ body, headers })).data };
        }
        case 'cash_movement': {
          const { data } = await createCashMovement({ body: operation.request, headers });
          return { entity: 'cash_movement', record: data };
        }
      }
    },
  };
}
