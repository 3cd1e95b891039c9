import { useEffect, useMemo } from 'react';

import { listMembersInfiniteOptions } from '../services/api';
import type { MemberPage, MemberResponse } from '../services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const MAX_PAGE_SIZE = 200;

/** Every member that an owner or manager can see, by name. */
export function useMembers(): {
  query: PagedQuery<MemberPage>['query'];
  members: MemberResponse[];
} {
  const { query, items } = usePagedQuery(
    listMembersInfiniteOptions({ query: { limit: MAX_PAGE_SIZE } }),
  );
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const members = useMemo(
    () => [...items].sort((first, second) => first.display_name.localeCompare(second.display_name)),
    [items],
  );
  return { query, members };
}
