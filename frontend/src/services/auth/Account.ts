import {
  focusManager,
  onlineManager,
  QueryObserver,
  type QueryClient,
} from '@tanstack/react-query';

import { getMeOptions, type MemberResponse, type MeResponse } from '../api';
import { persistCache, type CachePersistence } from '../api/cachePersistence';
import { connectivityStore } from '../api/connectivity';
import { setAuthorization } from '../api/httpClient';
import {
  createInvalidationBatcher,
  invalidateAll,
  invalidateEntities,
  resetScopedQueries,
  type InvalidationBatcher,
} from '../api/invalidation';
import { LiveConnection } from '../api/LiveConnection';
import { createQueryClient } from '../api/queryClient';
import type { PhotoStore } from '../device/adapters';
import type { KeyValueStorage } from '../storage';
import { writeRecordToCache } from '../sync/cacheUpdates';
import { DraftStore } from '../sync/DraftStore';
import { OperationStorage } from '../sync/operationStorage';
import { SyncQueue } from '../sync/SyncQueue';
import { createTransport } from '../sync/transport';
import type { Credentials } from './credentials';

export type SignOutReason = 'session_expired' | 'access_revoked';

export type AccountOptions = {
  credentials: Credentials;
  storage: KeyValueStorage;
  photoStore: PhotoStore;
  onAccessLost(reason: SignOutReason): void;
};

/** Everything that belongs to one signed-in account: its cache, queue, drafts and live events. */
export class Account {
  readonly credentials: Credentials;
  readonly drafts: DraftStore;
  readonly liveConnection: LiveConnection;

  private unsubscribers: (() => void)[] = [];
  private isRunning = false;
  private isRevoking = false;
  private member: MemberResponse | null = null;
  private hasRoleChanged = false;

  /** Reads device storage only, so that the app starts without a network round trip. */
  static async load(options: AccountOptions): Promise<Account> {
    const { credentials, storage, photoStore } = options;
    const queryClient = createQueryClient();
    const batcher = createInvalidationBatcher(queryClient);
    const persistence = await persistCache(queryClient, storage, credentials.email);
    const queue = await SyncQueue.load({
      storage: new OperationStorage(storage, credentials.email),
      transport: createTransport(credentials.token, photoStore),
      photoStore,
      async onRecordStored(syncedRecord) {
        await writeRecordToCache(queryClient, syncedRecord);
        batcher.addChange({ entity: syncedRecord.entity, shopId: syncedRecord.record.shop_id });
        await persistence.saveCache();
      },
    });
    return new Account(options, queryClient, queue, persistence, batcher);
  }

  private constructor(
    private readonly options: AccountOptions,
    readonly queryClient: QueryClient,
    readonly queue: SyncQueue,
    readonly persistence: CachePersistence,
    private readonly batcher: InvalidationBatcher,
  ) {
    this.credentials = options.credentials;
    this.drafts = new DraftStore(options.storage, this.credentials.email, queue);
    this.liveConnection = new LiveConnection({
      token: this.credentials.token,
      onReady: () => {
        void invalidateAll(queryClient);
        void queue.sync();
      },
      onChange: (change) => {
        batcher.addChange(change);
        // A force-close lets a refused clock-in or close through.
        if (change.entity === 'shift') void queue.sync();
      },
      // GET /me tells the causes apart: an invalid token, lost access or an unreachable server.
      onDrop: () => void queryClient.invalidateQueries({ queryKey: getMeOptions().queryKey }),
    });
  }

  start(): void {
    this.isRunning = true;
    setAuthorization({
      token: this.credentials.token,
      onUnauthorized: () => this.options.onAccessLost('session_expired'),
      onForbidden: () => void this.handleForbidden(),
    });
    const meObserver = new QueryObserver(this.queryClient, getMeOptions());
    this.handleMe(meObserver.getCurrentResult().data);
    this.unsubscribers = [
      meObserver.subscribe(({ data }) => this.handleMe(data)),
      connectivityStore.subscribe(() => this.handleConnectivityChange()),
      focusManager.subscribe((isFocused) => this.handleFocusChange(isFocused)),
      this.queue.lastEvent.subscribe(() => this.handleSyncEvent()),
    ];
    void this.queue.sync();
  }

  stop(): void {
    this.isRunning = false;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.updateLiveConnection();
    this.queue.stop();
    this.batcher.cancel();
    this.persistence.stop();
    setAuthorization(null);
  }

  private handleMe(me: MeResponse | undefined): void {
    if (!me) return;
    const previousMember = this.member;
    this.member = me.member;
    if (previousMember && !me.member) void this.revokeAccess();
    if (previousMember && me.member) this.handleMemberChange(previousMember, me.member);
    this.updateLiveConnection();
  }

  private handleMemberChange(previous: MemberResponse, current: MemberResponse): void {
    const isNewRole = previous.role !== current.role;
    const hasLostShop = previous.shop_ids.some((shopId) => !current.shop_ids.includes(shopId));
    if (isNewRole) this.hasRoleChanged = true;
    // A refused refetch keeps its cached data, which the member may no longer see.
    if (isNewRole || hasLostShop) void resetScopedQueries(this.queryClient);
  }

  /** A demoted member keeps the session, although requests made for the earlier role get 403. */
  private async handleForbidden(): Promise<void> {
    const me = await this.queryClient
      .fetchQuery({ ...getMeOptions(), staleTime: 0 })
      .catch(() => undefined);
    this.handleMe(me);
    if (!this.hasRoleChanged) await this.revokeAccess();
  }

  private handleConnectivityChange(): void {
    this.updateLiveConnection();
    if (connectivityStore.getValue() !== 'online') return;
    void this.queue.sync();
    void this.queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  private handleFocusChange(isFocused: boolean): void {
    this.updateLiveConnection();
    // The system may end a backgrounded app before the scheduled write.
    void (isFocused ? this.queue.sync() : this.persistence.saveCache());
  }

  private handleSyncEvent(): void {
    if (this.queue.lastEvent.getValue()?.type !== 'clock_in_conflict') return;
    void invalidateEntities(this.queryClient, ['shift']);
  }

  private updateLiveConnection(): void {
    this.liveConnection.setEnabled(
      this.isRunning &&
        this.member !== null &&
        onlineManager.isOnline() &&
        focusManager.isFocused(),
    );
  }

  /**
   * Replays the whole queue first. The server still accepts the photo and close of a started
   * shift, and each operation refused with 403 becomes failed, so it cannot end the next session.
   */
  private async revokeAccess(): Promise<void> {
    if (this.isRevoking) return;
    this.isRevoking = true;
    await this.queue.sync();
    if (this.isRunning) this.options.onAccessLost('access_revoked');
  }
}
