import type { NetworkState } from 'expo-network';

// Replaces expo-network in every test.

const listeners = new Set<(state: NetworkState) => void>();
let networkState: NetworkState = { isConnected: true };

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return networkState;
}

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setNetworkConnected(isConnected: boolean): void {
  networkState = { isConnected };
  listeners.forEach((listener) => listener(networkState));
}
