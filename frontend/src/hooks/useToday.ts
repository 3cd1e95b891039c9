import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { addPeriods, combineDateAndTime, getToday, type IsoDate } from '../domain/periods';

function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleNextCheck(): void {
    const midnight = combineDateAndTime(addPeriods('day', getToday(), 1), '00:00');
    timer = setTimeout(checkDate, midnight.getTime() - Date.now());
  }

  function checkDate(): void {
    clearTimeout(timer);
    onChange();
    scheduleNextCheck();
  }

  scheduleNextCheck();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The current date in Suriname. The component re-renders at midnight. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
