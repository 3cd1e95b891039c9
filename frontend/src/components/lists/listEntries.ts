export type ListEntry<TItem> =
  | { type: 'section'; key: string; title: string; firstItem: TItem }
  | { type: 'row'; key: string; item: TItem; isFirst: boolean; isLast: boolean };

/** Flattens sorted `items` into rows, with a section entry wherever the section title changes. */
export function createListEntries<TItem>(
  items: readonly TItem[],
  getKey: (item: TItem) => string,
  getSectionTitle?: (item: TItem) => string,
): ListEntry<TItem>[] {
  const titles = items.map((item) => getSectionTitle?.(item) ?? '');
  return items.flatMap((item, index): ListEntry<TItem>[] => {
    const key = getKey(item);
    const title = titles[index];
    const isFirst = title !== titles[index - 1];
    const row = { type: 'row', key, item, isFirst, isLast: title !== titles[index + 1] } as const;
    return isFirst && title
      ? [{ type: 'section', key: `section:${key}`, title, firstItem: item }, row]
      : [row];
  });
}
