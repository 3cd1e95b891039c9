import { useQuery } from '@tanstack/react-query';

import { listCorrectionRequestsOptions, type CorrectionRequestResponse } from '../services/api';
import { LOOKUP_STALE_TIME_MS } from '../services/api/queryClient';
import { useSession } from './useMe';

/** The member's latest correction requests, newest first. Empty until they have loaded. */
export function useOwnCorrectionRequests(): CorrectionRequestResponse[] {
  const { member } = useSession();
  const { data } = useQuery({
    ...listCorrectionRequestsOptions(),
    staleTime: LOOKUP_STALE_TIME_MS,
  });
  return data?.items.filter(({ member_id }) => member_id === member.id) ?? [];
}
