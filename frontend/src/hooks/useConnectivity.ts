import { useAccount } from '../contexts/AuthContext';
import { connectivityStore, type Connectivity } from '../services/api/connectivity';
import type { LiveStatus } from '../services/api/LiveConnection';
import { useStore } from './useStore';

export function useConnectivity(): Connectivity {
  return useStore(connectivityStore);
}

/** False when the phone is offline and when the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivity() === 'online';
}

export function useLiveStatus(): LiveStatus {
  return useStore(useAccount().liveConnection.status);
}
