export type ListEntry<TItem> =
  | { type: 'section'; key: string; firstItem: TItem }
  | { type: 'row'; key: string; item: TItem; isFirst: boolean; isLast: boolean };

/** Flattens sorted `items` into rows, with a section entry wherever the section key changes. */
export function createListEntries<TItem>(
  items: readonly TItem[],
  getKey: (item: TItem) => string,
  getSectionKey?: (item: TItem) => string,
): ListEntry<TItem>[] {
  const sectionKeys = items.map((item) => getSectionKey?.(item) ?? '');
  return items.flatMap((item, index): ListEntry<TItem>[] => {
    const key = getKey(item);
    const sectionKey = sectionKeys[index];
    const isFirst = sectionKey !== sectionKeys[index - 1];
    const isLast = sectionKey !== sectionKeys[index + 1];
    const row = { type: 'row', key, item, isFirst, isLast } as const;
    return isFirst && sectionKey
      ? [{ type: 'section', key: `section:${key}`, firstItem: item }, row]
      : [row];
  });
}
