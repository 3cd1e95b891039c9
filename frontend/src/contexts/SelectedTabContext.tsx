import { useNavigationState, type Route } from '@react-navigation/native';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

const SelectedTabContext = createContext(true);

/** A tab's `screenLayout`. Unlike focus, the selection stays while a stack screen covers the tab. */
export function SelectedTabProvider({
  route,
  children,
}: PropsWithChildren<{ route: Route<string> }>): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  return <SelectedTabContext value={isSelected}>{children}</SelectedTabContext>;
}

/** The `subscribed` option of a query: a hidden tab refetches once, when it is selected again. */
export function useIsTabSelected(): boolean {
  return use(SelectedTabContext);
}
