import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost, ToastHost } from '../../src/components';
import { useAuth } from '../../src/contexts/AuthContext';
import { DataProvider } from '../../src/contexts/DataProvider';
import { PreferencesProvider } from '../../src/contexts/PreferencesContext';
import { ThemeProvider } from '../../src/contexts/ThemeProvider';
import { useMe } from '../../src/hooks/useMe';
import type { RootScreenProps, RootStackParamList } from '../../src/navigation/types';
import type { Account } from '../../src/services/auth/Account';
import { API_URL, createPhone, type Phone, type PhoneOptions } from './phone';

export type RenderOptions = PhoneOptions & {
  /** Restarts the app on this phone instead of creating one. */
  phone?: Phone;
};

export type RenderedPhone = Phone & { getAccount(): Account };

/** Renders `element` below the app's providers, once GET /me has answered or is restored. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderedPhone> {
  const phone = options.phone ?? (await createPhone(options));
  const onReady = jest.fn<void, [Account | null]>();

  function SessionGate({ children }: PropsWithChildren) {
    const { account } = useAuth();
    const { data: me } = useMe();
    // A member's screen must unmount at sign-out, as it does in the app's navigator.
    if (options.me !== null && !me) return null;
    onReady(account);
    return children;
  }

  render(
    <SafeAreaProvider>
      <PreferencesProvider>
        <ThemeProvider>
          <DataProvider adapters={phone.adapters} apiUrl={API_URL}>
            <SessionGate>{element}</SessionGate>
          </DataProvider>
          <ToastHost />
        </ThemeProvider>
      </PreferencesProvider>
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  await act(async () => {});

  function getAccount(): Account {
    const account = onReady.mock.lastCall?.[0];
    if (!account) throw new Error('No account is signed in');
    return account;
  }
  return { ...phone, getAccount };
}

type ScreenOptions<Name extends keyof RootStackParamList> = RenderOptions & {
  params?: RootStackParamList[Name];
};

/**
 * Renders one screen on top of an empty `Previous` route. `navigate` records the actions that
 * lead to any other route, as `(name, params)`.
 */
export async function renderScreen<Name extends keyof RootStackParamList>(
  component: ComponentType<RootScreenProps<Name>>,
  options: ScreenOptions<Name> = {},
) {
  const Stack = createNativeStackNavigator();
  const navigationRef = createNavigationContainerRef();
  const navigate = jest.fn();
  const routes = [{ name: 'Previous' }, { name: 'ScreenUnderTest', params: options.params }];

  const phone = await renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes }}
      onUnhandledAction={({ payload = {} }) => {
        const { name, params } = payload as { name?: string; params?: object };
        navigate(name, params);
      }}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="ScreenUnderTest" component={component as ComponentType} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>,
    options,
  );
  return { ...phone, navigate, hasGoneBack: () => !navigationRef.canGoBack() };
}

/** Renders a hook below the providers. `result.current` is its latest return value. */
export async function renderAppHook<Result>(useHook: () => Result, options: RenderOptions = {}) {
  const onRender = jest.fn<void, [Result]>();
  function HookHost() {
    onRender(useHook());
    return null;
  }
  const phone = await renderWithProviders(<HookHost />, options);
  const getResults = () => onRender.mock.calls.map(([result]) => result);
  const result = {
    get current() {
      return getResults().at(-1) as Result;
    },
  };
  return { ...phone, result, getResults };
}
