import type { InfiniteData } from '@tanstack/react-query';

/** Spread after a generated `…InfiniteOptions()`. The empty first parameter sends no cursor. */
export const keysetPagination = {
  initialPageParam: {},
  getNextPageParam: (lastPage: { next_cursor: string | null }) => lastPage.next_cursor,
};

export function getPageItems<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
