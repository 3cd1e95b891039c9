import { useEffect, useMemo } from 'react';

import {
  inviteMemberMutation,
  listMembersInfiniteOptions,
  resendInviteMutation,
  updateMemberMutation,
} from '../services/api';
import type { MemberPage, MemberResponse } from '../services/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const MAX_PAGE_SIZE = 200;

/** On Hermes, `localeCompare` creates a native collator for each comparison. */
const nameCollator = new Intl.Collator();

type Members = { query: PagedQuery<MemberPage>['query']; members: MemberResponse[] };

/** Every member that an owner or manager can see. */
export function useMembers(): Members {
  const { query, items } = usePagedQuery(
    listMembersInfiniteOptions({ query: { limit: MAX_PAGE_SIZE } }),
  );
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { query, members: items };
}

export function useSortedMembers(): Members {
  const { query, members } = useMembers();
  const sortedMembers = useMemo(
    () =>
      [...members].sort((first, second) =>
        nameCollator.compare(first.display_name, second.display_name),
      ),
    [members],
  );
  return { query, members: sortedMembers };
}

export function useInviteMember(): ApiMutation<typeof inviteMemberMutation> {
  return useApiMutation(inviteMemberMutation(), ['member']);
}

export function useUpdateMember(): ApiMutation<typeof updateMemberMutation> {
  return useApiMutation(updateMemberMutation(), ['member']);
}

export function useResendInvite(): ApiMutation<typeof resendInviteMutation> {
  return useApiMutation(resendInviteMutation(), []);
}
