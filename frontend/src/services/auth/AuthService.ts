import { Image } from 'expo-image';

import { signOut } from '../api/generated';
import { createBearerHeaders } from '../api/httpClient';
import type { Adapters } from '../device/adapters';
import { createSerialExecutor } from '../serialExecutor';
import type { KeyValueStorage } from '../storage';
import { createStore } from '../store';
import { Account, type SignOutReason } from './Account';
import { CredentialStore, type Credentials } from './credentials';

export type AuthState = { account: Account | null; signOutReason: SignOutReason | null };

/** Starts and ends sessions. Ending one never deletes its queue, drafts or photos. */
export class AuthService {
  /** Null until the stored session has been restored. */
  readonly state = createStore<AuthState | null>(null);

  private readonly credentialStore: CredentialStore;
  private readonly serializeTransition = createSerialExecutor();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly adapters: Adapters,
  ) {
    this.credentialStore = new CredentialStore(storage, adapters.tokenStore);
  }

  restoreSession(): Promise<void> {
    return this.serializeTransition(async () => {
      try {
        const credentials = await this.credentialStore.loadCredentials();
        if (credentials) return await this.startAccount(credentials);
      } catch {
        // Android cannot decrypt a token that was restored from a backup; signing in replaces it.
      }
      this.state.setValue({ account: null, signOutReason: null });
    });
  }

  /** Rejects with `StorageError` when the session cannot be stored. */
  signIn(email: string, token: string): Promise<void> {
    const credentials = { email: email.trim().toLowerCase(), token };
    return this.serializeTransition(async () => {
      await this.credentialStore.saveCredentials(credentials);
      await this.startAccount(credentials);
    });
  }

  /** Works offline: the token is then deleted from the phone without being revoked. */
  signOut(reason: SignOutReason | null = null): Promise<void> {
    return this.serializeTransition(async () => {
      const account = this.state.getValue()?.account;
      if (!account) return;
      account.stop();
      this.state.setValue({ account: null, signOutReason: reason });
      if (reason !== 'session_expired') {
        signOut({ headers: createBearerHeaders(account.credentials.token) }).catch(() => undefined);
      }
      await Promise.allSettled([
        this.credentialStore.deleteCredentials(),
        account.persistence.deleteCache(),
        this.adapters.reminderScheduler.cancelReminder(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ]);
      // The garbage collection timers of its queries would keep the cache in memory.
      account.queryClient.clear();
    });
  }

  /** Stops the background work and keeps the stored session. */
  suspendSession(): Promise<void> {
    return this.serializeTransition(async () => this.state.getValue()?.account?.stop());
  }

  private async startAccount(credentials: Credentials): Promise<void> {
    const account = await Account.load({
      credentials,
      storage: this.storage,
      photoStore: this.adapters.photoStore,
      onAccessLost: (reason) => void this.signOut(reason),
    });
    this.state.getValue()?.account?.stop();
    account.start();
    this.state.setValue({ account, signOutReason: null });
  }
}
