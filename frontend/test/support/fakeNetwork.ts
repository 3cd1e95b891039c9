import type { NetworkState } from 'expo-network';

// Replaces expo-network in every test.

export const { NetworkStateType } =
  jest.requireActual<typeof import('expo-network')>('expo-network');

const listeners = new Set<(state: NetworkState) => void>();
let networkState: NetworkState = { isConnected: true };

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return networkState;
}

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setNetworkState(state: NetworkState): void {
  networkState = state;
  listeners.forEach((listener) => listener(state));
}

export function setNetworkConnected(isConnected: boolean): void {
  setNetworkState({ isConnected });
}
