import { z } from 'zod';

import { getAccountKey, parseJson, wrapStorageError, type KeyValueStorage } from '../storage';
import type { Operation, UnreadableEntry } from './operations';

const FORMAT_VERSION = 1;

/** Checks the queue's own fields. The server validates `request`. */
const entrySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  operation: z.looseObject({
    id: z.string(),
    kind: z.enum(['clock_in', 'close', 'expense', 'cash_movement']),
    sequence: z.number(),
    createdAt: z.iso.datetime(),
    status: z.enum(['pending', 'failed']),
    attemptCount: z.number(),
    lastError: z.string().nullable(),
    shopId: z.string(),
    shopName: z.string(),
    shiftClientId: z.string().nullable(),
    photo: z
      .object({ fileName: z.string(), clientId: z.string(), photoId: z.string().nullable() })
      .nullable(),
    request: z.looseObject({ client_id: z.string() }),
  }),
});

export type QueueContents = {
  /** In replay order. */
  operations: readonly Operation[];
  unreadableEntries: readonly UnreadableEntry[];
};

/** Stores one account's operations, each under its own key. Rejects with `StorageError`. */
export class OperationStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    email: string,
  ) {
    this.keyPrefix = getAccountKey(email, 'queue:');
  }

  async loadContents(): Promise<QueueContents> {
    const keys = await wrapStorageError(this.keyPrefix, () => this.storage.getAllKeys());
    const operations: Operation[] = [];
    const unreadableEntries: UnreadableEntry[] = [];
    for (const key of keys.filter((key) => key.startsWith(this.keyPrefix))) {
      const text = await this.storage.getItem(key).catch(() => null);
      const entry = entrySchema.safeParse(parseJson(text ?? '')).data;
      if (entry) operations.push(entry.operation as Operation);
      else unreadableEntries.push({ key, text });
    }
    operations.sort((first, second) => first.sequence - second.sequence);
    return { operations, unreadableEntries };
  }

  saveOperation(operation: Operation): Promise<void> {
    const text = JSON.stringify({ version: FORMAT_VERSION, operation });
    return this.writeEntry(this.keyPrefix + operation.id, text);
  }

  deleteOperation(id: string): Promise<void> {
    return this.deleteEntry(this.keyPrefix + id);
  }

  async saveUnreadableEntry(name: string, text: string): Promise<UnreadableEntry> {
    const key = this.keyPrefix + name;
    await this.writeEntry(key, text);
    return { key, text };
  }

  deleteEntry(key: string): Promise<void> {
    return wrapStorageError(key, () => this.storage.removeItem(key));
  }

  private writeEntry(key: string, text: string): Promise<void> {
    return wrapStorageError(key, () => this.storage.setItem(key, text));
  }
}
