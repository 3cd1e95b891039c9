import { useQuery } from '@tanstack/react-query';

import { listCorrectionRequestsOptions, type CorrectionRequestResponse } from '../services/api';
import { useSession } from './useMe';

/** The member's latest correction requests, newest first. Empty until they have loaded. */
export function useOwnCorrectionRequests(): CorrectionRequestResponse[] {
  const { member } = useSession();
  const { data } = useQuery(listCorrectionRequestsOptions());
  return data?.items.filter(({ member_id }) => member_id === member.id) ?? [];
}
