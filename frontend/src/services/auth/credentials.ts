import type { TokenStore } from '../device/adapters';
import { wrapStorageError, type KeyValueStorage } from '../storage';

/** The iOS keychain outlives an uninstall, so a token without this key is not a session. */
const EMAIL_KEY = 'kasklaar:account-email';

export type Credentials = { email: string; token: string };

export class CredentialStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tokenStore: TokenStore,
  ) {}

  async loadCredentials(): Promise<Credentials | null> {
    const [email, token] = await Promise.all([
      this.storage.getItem(EMAIL_KEY),
      this.tokenStore.getToken(),
    ]);
    return email && token ? { email, token } : null;
  }

  /** The order ensures that an interruption never pairs one account's e-mail with another's token. */
  saveCredentials({ email, token }: Credentials): Promise<void> {
    return wrapStorageError(EMAIL_KEY, async () => {
      await this.storage.removeItem(EMAIL_KEY);
      await this.tokenStore.setToken(token);
      await this.storage.setItem(EMAIL_KEY, email);
    });
  }

  async deleteCredentials(): Promise<void> {
    await Promise.all([this.storage.removeItem(EMAIL_KEY), this.tokenStore.deleteToken()]);
  }
}
