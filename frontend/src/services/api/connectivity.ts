import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

import { createStore } from '../store';

/** `unreachable`: the phone has a network, but the last request got no answer from the server. */
export type Connectivity = 'online' | 'offline' | 'unreachable';

export const connectivityStore = createStore<Connectivity>('online');

export function reportServerReachable(isReachable: boolean): void {
  if (onlineManager.isOnline()) connectivityStore.setValue(isReachable ? 'online' : 'unreachable');
}

function applyNetworkState({ isConnected, type }: NetworkState): void {
  // On Android, expo-network reports a working network of an unlisted type as not connected.
  const isOnline = isConnected !== false || type === NetworkStateType.UNKNOWN;
  if (isOnline === onlineManager.isOnline()) return;
  onlineManager.setOnline(isOnline);
  connectivityStore.setValue(isOnline ? 'online' : 'offline');
}

/** Feeds React Query's online and focus managers. Returns the unsubscribe function. */
export function watchDeviceState(): () => void {
  const readNetworkState = (): void => void getNetworkStateAsync().then(applyNetworkState);
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    // Network events are not delivered while the app is suspended.
    if (appState === 'active') readNetworkState();
  });
  readNetworkState();

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
