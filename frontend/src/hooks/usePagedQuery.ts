import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryFunction,
  QueryKey,
  SkipToken,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useIsTabSelected } from '../contexts/SelectedTabContext';
import { shrinkList } from '../services/api/pagedLists';

type KeysetPage = { items: unknown[]; next_cursor: string | null };

export type PagedQuery<Page extends KeysetPage> = {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  /** The items of all loaded pages. */
  items: Page['items'];
  /** For `PagedList`. Its identity changes with the query key. */
  dropLaterPages(): void;
};

/** Takes the result of a generated `…InfiniteOptions()` and follows `next_cursor`. */
export function usePagedQuery<Page extends KeysetPage, Key extends QueryKey, PageParam>(
  options: { queryKey: Key; queryFn?: QueryFunction<Page, Key, PageParam> | SkipToken },
  { enabled = true, refetchInterval }: { enabled?: boolean; refetchInterval?: number } = {},
): PagedQuery<Page> {
  const query = useInfiniteQuery<Page, Error, InfiniteData<Page>, Key, PageParam>({
    queryKey: options.queryKey,
    queryFn: options.queryFn,
    enabled,
    refetchInterval,
    subscribed: useIsTabSelected(),
    // The generated query function sends a string as the cursor, and no cursor for an object.
    initialPageParam: {} as PageParam,
    getNextPageParam: (lastPage) => lastPage.next_cursor as PageParam | null,
  });
  const { data } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  const queryClient = useQueryClient();
  // Generated options create a new key on each render.
  const serializedKey = JSON.stringify(options.queryKey);
  const dropLaterPages = useCallback(
    () => shrinkList(queryClient, JSON.parse(serializedKey)),
    [queryClient, serializedKey],
  );
  return { query, items, dropLaterPages };
}
