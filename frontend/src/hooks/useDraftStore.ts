import { useAccount } from '../contexts/AuthContext';
import type { DraftStore } from '../services/sync/DraftStore';

export function useDraftStore(): DraftStore {
  return useAccount().drafts;
}
