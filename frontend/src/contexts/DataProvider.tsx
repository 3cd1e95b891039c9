import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useOpeningFloatPrefetch } from '../hooks/useOpeningFloat';
import { useShiftReminder } from '../hooks/useShiftReminder';
import { watchDeviceState } from '../services/api/connectivity';
import { setApiUrl } from '../services/api/httpClient';
import { AuthService } from '../services/auth/AuthService';
import type { Adapters } from '../services/device/adapters';
import { AdaptersProvider } from './AdaptersContext';
import { AuthProvider, useAuth } from './AuthContext';

type DataProviderProps = PropsWithChildren<{ adapters: Adapters; apiUrl: string }>;

function AccountEffects(): ReactNode {
  useOpeningFloatPrefetch();
  useShiftReminder();
  return null;
}

function SessionEffects(): ReactNode {
  return useAuth().account && <AccountEffects />;
}

/** Provides the adapters, the session, server data and the device queue. */
export function DataProvider({ adapters, apiUrl, children }: DataProviderProps): ReactNode {
  const [authService] = useState(() => new AuthService(AsyncStorage, adapters));

  useEffect(() => {
    setApiUrl(apiUrl);
    const stopWatching = watchDeviceState();
    void authService.restoreSession();
    return () => {
      stopWatching();
      void authService.suspendSession();
    };
  }, [apiUrl, authService]);

  return (
    <AdaptersProvider adapters={adapters}>
      <AuthProvider authService={authService}>
        <SessionEffects />
        {children}
      </AuthProvider>
    </AdaptersProvider>
  );
}
