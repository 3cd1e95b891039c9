import { createContext, useContext, type PropsWithChildren } from 'react';

import type { Adapters } from '../services/device/adapters';

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersProvider');
  return adapters;
}
