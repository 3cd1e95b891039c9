import type { employee as english } from '../en/employee';

export const employee: typeof english = {};
