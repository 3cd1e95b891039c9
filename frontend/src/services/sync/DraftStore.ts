import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getAccountKey, parseJson, wrapStorageError, type KeyValueStorage } from '../storage';
import type { SyncQueue } from './SyncQueue';

export type DraftDefinition<Value> = {
  /** Unique within an account, such as `close-shift:<shift client id>`. */
  name: string;
  /** Increase this when `schema` no longer accepts drafts that an older app saved. */
  version: number;
  schema: z.ZodType<Value>;
};

/** One account's unfinished forms. Every method rejects with `StorageError`. */
export class DraftStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly email: string,
    private readonly queue: SyncQueue,
  ) {}

  /** Moves an unreadable draft to the queue's unreadable entries, where no save overwrites it. */
  async loadDraft<Value>(definition: DraftDefinition<Value>): Promise<Value | null> {
    const key = this.getKey(definition);
    const text = await wrapStorageError(key, () => this.storage.getItem(key));
    if (text === null) return null;

    const entrySchema = z.object({ version: z.literal(definition.version), value: z.unknown() });
    const entry = entrySchema.safeParse(parseJson(text)).data;
    const result = entry && definition.schema.safeParse(entry.value);
    if (result?.success) return result.data;

    await this.queue.addUnreadableEntry(`draft-${randomUUID()}`, text);
    await this.deleteDraft(definition);
    return null;
  }

  saveDraft<Value>(definition: DraftDefinition<Value>, value: Value): Promise<void> {
    const key = this.getKey(definition);
    const text = JSON.stringify({ version: definition.version, value });
    return wrapStorageError(key, () => this.storage.setItem(key, text));
  }

  deleteDraft(definition: DraftDefinition<unknown>): Promise<void> {
    const key = this.getKey(definition);
    return wrapStorageError(key, () => this.storage.removeItem(key));
  }

  private getKey({ name }: DraftDefinition<unknown>): string {
    return getAccountKey(this.email, `draft:${name}`);
  }
}
