import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useStore } from '../hooks/useStore';
import { createQueryClient } from '../services/api/queryClient';
import type { Account, SignOutReason } from '../services/auth/Account';
import type { AuthService } from '../services/auth/AuthService';
import type { Credentials } from '../services/auth/credentials';

type AuthContextValue = {
  session: Credentials | null;
  account: Account | null;
  /** Why the last session ended, when the user did not sign out. */
  signOutReason: SignOutReason | null;
  signIn(email: string, token: string): Promise<void>;
  signOut(): Promise<void>;
};

const AuthContext = createContext<AuthContextValue | null>(null);

/** Renders `children` once the stored session is restored, and remounts them for each session. */
export function AuthProvider({
  authService,
  children,
}: PropsWithChildren<{ authService: AuthService }>): ReactNode {
  const state = useStore(authService.state);
  const [signedOutQueryClient] = useState(createQueryClient);

  const value = useMemo<AuthContextValue | null>(
    () =>
      state && {
        ...state,
        session: state.account?.credentials ?? null,
        signIn: (email, token) => authService.signIn(email, token),
        signOut: () => authService.signOut(),
      },
    [authService, state],
  );
  if (!value) return null;

  return (
    <AuthContext value={value}>
      <QueryClientProvider
        key={value.session?.token}
        client={value.account?.queryClient ?? signedOutQueryClient}
      >
        {children}
      </QueryClientProvider>
    </AuthContext>
  );
}

export function useAuth(): AuthContextValue {
  const value = use(AuthContext);
  if (!value) throw new Error('useAuth was called outside AuthProvider');
  return value;
}

export function useAccount(): Account {
  const { account } = useAuth();
  if (!account) throw new Error('useAccount was called without a signed-in account');
  return account;
}
