import { getIsoDate, type IsoDate } from '../domain/periods';
import { useClock } from './useClock';

/** The current date in Suriname. The component re-renders at midnight. */
export function useToday(): IsoDate {
  return useClock(getIsoDate);
}
