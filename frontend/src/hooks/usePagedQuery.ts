import { useInfiniteQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryFunction,
  QueryKey,
  SkipToken,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

type KeysetPage = { items: unknown[]; next_cursor: string | null };

export type PagedQuery<Page extends KeysetPage> = {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  /** The items of all loaded pages. */
  items: Page['items'];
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
    // The generated query function sends a string as the cursor, and no cursor for an object.
    initialPageParam: {} as PageParam,
    getNextPageParam: (lastPage) => lastPage.next_cursor as PageParam | null,
  });
  const { data } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { query, items };
}
