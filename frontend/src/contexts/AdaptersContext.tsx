import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

import type { Adapters } from '../services/device/adapters';

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>): ReactNode {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersProvider');
  return adapters;
}
