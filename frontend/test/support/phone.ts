import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { buildMe, FakeApiServer, FakeWebSocket } from '../../../dev/fake-api';
import type { Language } from '../../src/domain/language';
import type { MeResponse } from '../../src/services/api';
import { connectivityStore } from '../../src/services/api/connectivity';
import { httpClient } from '../../src/services/api/httpClient';
import { CredentialStore } from '../../src/services/auth/credentials';
import { savePreferences } from '../../src/services/preferences';
import { setNetworkConnected } from './fakeNetwork';
import { createInMemoryAdapters, type InMemoryAdapters } from './inMemoryAdapters';

export const API_URL = 'https://api.example.com';

export type PhoneOptions = {
  /** The signed-in account; null starts signed out. Defaults to an employee. */
  me?: MeResponse | null;
  api?: FakeApiServer;
  language?: Language;
};

/** A phone's storage, adapters and server. Rendering twice on one phone is a restart of the app. */
export type Phone = {
  api: FakeApiServer;
  adapters: InMemoryAdapters;
  setOnline(isOnline: boolean): Promise<void>;
  /** Delivers a live event such as `shift.closed`. */
  emitEvent(type: string, shopId?: string): Promise<void>;
};

export async function createPhone(options: PhoneOptions = {}): Promise<Phone> {
  const { me = buildMe(), api = new FakeApiServer(), language = 'en' } = options;
  const adapters = createInMemoryAdapters();

  httpClient.defaults.adapter = api.adapter;
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  setNetworkConnected(true);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  connectivityStore.setValue('online');

  await savePreferences({ language, appearance: 'light' });
  if (me) {
    const credentials = { email: me.email, token: api.setAccount(me) };
    await new CredentialStore(AsyncStorage, adapters.tokenStore).saveCredentials(credentials);
  }

  return {
    api,
    adapters,
    setOnline: (isOnline) =>
      act(async () => {
        api.setReachable(isOnline);
        setNetworkConnected(isOnline);
      }),
    emitEvent: (type, shopId) =>
      act(async () => FakeWebSocket.getLatest().receiveMessage({ type, shop_id: shopId })),
  };
}
