import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getServerTimeMs } from '../domain/serverClock';

const TICK_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(handleTick, TICK_MS - (getServerTimeMs() % TICK_MS));
  }
  function handleTick(): void {
    scheduleTick();
    onTick();
  }
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Derives a value from the current second, and re-renders only when that value changes. */
export function useClock<Value extends string | number>(select: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    select(Math.floor(getServerTimeMs() / TICK_MS) * TICK_MS),
  );
}
