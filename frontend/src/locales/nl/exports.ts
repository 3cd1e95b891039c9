import type { exportFiles as english } from '../en/exports';

export const exportFiles: typeof english = {};
