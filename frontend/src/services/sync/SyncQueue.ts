import { classifyError, type Failure } from '../api/errors';
import { getBackoffDelayMs } from '../backoff';
import type { PhotoStore } from '../device/adapters';
import { createSerialExecutor } from '../serialExecutor';
import { createStore, type Store } from '../store';
import { createQueuedPhoto } from './createOperation';
import type { NewOperation, Operation, OperationState, QueuedPhoto } from './operations';
import type { OperationStorage, QueueContents } from './operationStorage';
import {
  dependsOn,
  findBlocker,
  findDuplicate,
  isOnlineClockIn,
  isSentAutomatically,
  isTransientFailure,
} from './queueRules';
import type { SyncedRecord, Transport } from './transport';

const MAX_RETRY_DELAY_MS = 60_000;

/** `clock_in_conflict`: an online clock-in was dropped because a shift is already open. */
export type SyncEvent = { type: 'synced' | 'failed' | 'clock_in_conflict'; operation: Operation };

export type SyncActivity = { operationId: string; uploadFraction: number | null };

export type SyncQueueOptions = {
  storage: OperationStorage;
  transport: Transport;
  photoStore: PhotoStore;
  /** Awaited before the operation leaves the queue, so that it is never missing from the UI. */
  onRecordStored(syncedRecord: SyncedRecord): Promise<void>;
};

/** One account's persisted operations and their replay. See docs/offline.md. */
export class SyncQueue {
  readonly contents: Store<QueueContents>;
  /** The operation that is being sent. */
  readonly activity = createStore<SyncActivity | null>(null);
  readonly lastEvent = createStore<SyncEvent | null>(null);

  private readonly serializeWrite = createSerialExecutor();
  private currentSync: Promise<void> | null = null;
  private isSyncRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  static async load(options: SyncQueueOptions): Promise<SyncQueue> {
    return new SyncQueue(options, await options.storage.loadContents());
  }

  private constructor(
    private readonly options: SyncQueueOptions,
    contents: QueueContents,
  ) {
    this.contents = createStore(contents);
  }

  private get operations(): readonly Operation[] {
    return this.contents.getValue().operations;
  }

  /** Resolves once the operation is persisted, and rejects with `StorageError` if it is not. */
  async enqueueOperation(newOperation: NewOperation): Promise<void> {
    await this.serializeWrite(async () => {
      if (findDuplicate(newOperation, this.operations)) return;
      const operation: Operation = {
        ...newOperation,
        id: newOperation.request.client_id,
        sequence: (this.operations.at(-1)?.sequence ?? 0) + 1,
        createdAt: new Date().toISOString(),
        status: 'pending',
        attemptCount: 0,
        lastError: null,
      };
      await this.options.storage.saveOperation(operation);
      this.updateContents({ operations: [...this.operations, operation] });
    });
    void this.sync();
  }

  /** Also resets the operations that depend on `id`. */
  async retryOperation(id: string): Promise<void> {
    const target = this.findOperation(id);
    for (const operation of this.operations) {
      if (target && (operation === target || dependsOn(operation, target))) {
        await this.updateOperation(operation.id, { status: 'pending' });
      }
    }
    await this.sync();
  }

  /** Takes over the file `fileName`, deletes the earlier photo and sends the operation again. */
  async replacePhoto(id: string, fileName: string): Promise<void> {
    const earlierPhoto = this.findOperation(id)?.photo;
    await this.updateOperation(id, { photo: createQueuedPhoto(fileName) });
    await this.deletePhoto(earlierPhoto);
    await this.retryOperation(id);
  }

  /** Deletes the operation and then its photo. Operations that depend on it stay. */
  removeOperation(id: string): Promise<void> {
    return this.serializeWrite(async () => {
      const photo = this.findOperation(id)?.photo;
      await this.options.storage.deleteOperation(id);
      this.updateContents({ operations: this.operations.filter((other) => other.id !== id) });
      await this.deletePhoto(photo);
    });
  }

  async addUnreadableEntry(name: string, text: string): Promise<void> {
    const entry = await this.options.storage.saveUnreadableEntry(name, text);
    this.updateContents({
      unreadableEntries: [...this.contents.getValue().unreadableEntries, entry],
    });
  }

  async removeUnreadableEntry(key: string): Promise<void> {
    await this.options.storage.deleteEntry(key);
    const { unreadableEntries } = this.contents.getValue();
    this.updateContents({ unreadableEntries: unreadableEntries.filter((e) => e.key !== key) });
  }

  /** Resolves when a replay that started after this call has ended. Never rejects. */
  sync(): Promise<void> {
    this.isSyncRequested = true;
    this.currentSync ??= this.replayWhileRequested();
    return this.currentSync;
  }

  /** Ends the replay. A request in flight is ignored, and is repeated by the next instance. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async replayWhileRequested(): Promise<void> {
    while (this.isSyncRequested) {
      this.isSyncRequested = false;
      clearTimeout(this.retryTimer);
      const transientFailure = await this.replayOperations();
      if (transientFailure) this.scheduleRetry(transientFailure);
      else this.failureCount = 0;
    }
    this.currentSync = null;
  }

  /** Stops at the first transient failure and returns it, which preserves the order. */
  private async replayOperations(): Promise<Failure | null> {
    for (const { id } of this.operations) {
      const operation = this.findOperation(id);
      if (this.isStopped) break;
      if (!operation || !isSentAutomatically(operation)) continue;
      if (findBlocker(operation, this.operations)) continue;
      try {
        await this.sendOperation(operation);
      } catch (error) {
        const failure = classifyError(error);
        if (!this.isStopped) await this.recordFailure(operation, failure);
        if (isTransientFailure(failure)) return failure;
      } finally {
        this.activity.setValue(null);
      }
    }
    return null;
  }

  private async sendOperation(operation: Operation): Promise<void> {
    const { id: operationId, photo } = operation;
    const { transport, onRecordStored } = this.options;
    this.activity.setValue({ operationId, uploadFraction: null });

    if (photo && !photo.photoId) {
      const photoId = await transport.uploadPhoto(photo, (uploadFraction) =>
        this.activity.setValue({ operationId, uploadFraction }),
      );
      if (this.isStopped) return;
      this.activity.setValue({ operationId, uploadFraction: null });
      await this.updateOperation(operationId, { photo: { ...photo, photoId } });
    }

    // The user may have discarded the operation during the upload.
    const uploadedOperation = this.findOperation(operationId);
    if (!uploadedOperation) return;
    const syncedRecord = await transport.sendRecord(uploadedOperation);
    if (this.isStopped) return;
    await onRecordStored(syncedRecord);
    await this.removeOperation(operationId);
    this.failureCount = 0;
    this.lastEvent.setValue({ type: 'synced', operation });
  }

  private async recordFailure(operation: Operation, failure: Failure): Promise<void> {
    const isConflict = failure.code === 'open_shift_exists';
    if (isConflict && (await this.dropOnlineClockIn(operation))) return;

    const status = isTransientFailure(failure) ? 'pending' : 'failed';
    const attemptCount = operation.attemptCount + 1;
    await this.updateOperation(operation.id, { status, attemptCount, lastError: failure.code });
    const failedOperation = this.findOperation(operation.id);
    if (failedOperation?.status === 'failed' && operation.status === 'pending') {
      this.lastEvent.setValue({ type: 'failed', operation: failedOperation });
    }
  }

  private async dropOnlineClockIn(operation: Operation): Promise<boolean> {
    if (!isOnlineClockIn(operation, this.operations)) return false;
    await this.removeOperation(operation.id).catch(() => undefined);
    if (this.findOperation(operation.id)) return false;
    this.lastEvent.setValue({ type: 'clock_in_conflict', operation });
    return true;
  }

  private scheduleRetry({ retryAfterSeconds }: Failure): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    const backoffMs = getBackoffDelayMs(this.failureCount, MAX_RETRY_DELAY_MS);
    const delayMs = Math.max(backoffMs, (retryAfterSeconds ?? 0) * 1000);
    this.retryTimer = setTimeout(() => void this.sync(), delayMs);
  }

  private updateOperation(
    id: string,
    changes: Partial<OperationState> | { photo: QueuedPhoto },
  ): Promise<void> {
    return this.serializeWrite(async () => {
      const operation = this.findOperation(id);
      if (!operation) return;
      const updated = { ...operation, ...changes };
      this.updateContents({
        operations: this.operations.map((other) => (other === operation ? updated : other)),
      });
      // Full storage must not stop the replay, and the earlier stored state is safe to resend.
      await this.options.storage.saveOperation(updated).catch(() => undefined);
    });
  }

  /** A file that cannot be deleted only takes up storage. */
  private async deletePhoto(photo: QueuedPhoto | null | undefined): Promise<void> {
    if (photo) await this.options.photoStore.deletePhoto(photo.fileName).catch(() => undefined);
  }

  private findOperation(id: string): Operation | undefined {
    return this.operations.find((operation) => operation.id === id);
  }

  private updateContents(changes: Partial<QueueContents>): void {
    this.contents.setValue({ ...this.contents.getValue(), ...changes });
  }
}
