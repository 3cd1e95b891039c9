import type { closeShift as english } from '../en/closeShift';

export const closeShift: typeof english = {};
