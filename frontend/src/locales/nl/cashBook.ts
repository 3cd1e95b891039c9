import type { cashBook as english } from '../en/cashBook';

export const cashBook: typeof english = {};
