import { useMemo } from 'react';

import { mergeOpenShift, type OpenShift } from '../services/sync/openShift';
import { useMe } from './useMe';
import { useSyncQueue } from './useSyncQueue';

/** The member's open shift: the server's last answer merged with the device queue. */
export function useOpenShift(): OpenShift | null {
  const serverShift = useMe().data?.open_shift ?? null;
  const { operations } = useSyncQueue();
  return useMemo(() => mergeOpenShift(serverShift, operations), [serverShift, operations]);
}
