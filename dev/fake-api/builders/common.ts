export const HOUR_MS = 3_600_000;

export const BUSINESS_ID = 'business-1';

export const SHOP_ID = 'shop-centrum';

/** The member that `buildMe` signs in. */
export const MEMBER_ID = 'member-1';

export const COLLEAGUE = { member_id: 'member-2', member_name: 'Test Colleague' };

export function getTimeHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * HOUR_MS).toISOString();
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): { items: Item[]; next_cursor: string | null } {
  return { items, next_cursor: nextCursor };
}
