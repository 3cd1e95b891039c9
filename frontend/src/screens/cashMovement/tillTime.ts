import { z } from 'zod';

import { combineDateAndTime, getTimeOfDay, getToday } from '../../domain/periods';
import { getServerTimeMs } from '../../domain/serverClock';

/** The time of the tap on Save, or for a stored expense the time that it already has. */
export const DEFAULT_TIME_CHOICE = 'default';
export const PICKED_TIME_CHOICE = 'picked';

/** The form fields that say when cash entered or left the till. */
export const tillTimeSchema = z.object({
  /** One of the two constants, the `counted_at` of a count, or '' before the user chooses. */
  timeChoice: z.string(),
  pickedDate: z.string(),
  pickedTime: z.string(),
});

export type TillTimeValues = z.infer<typeof tillTimeSchema>;

export function createTillTimeValues(): TillTimeValues {
  return { timeChoice: '', pickedDate: getToday(), pickedTime: getTimeOfDay(getServerTimeMs()) };
}

/**
 * Returns null for the default time. A count's own instant means "before that count", because
 * the server orders a movement before a count at the same instant.
 */
export function getEnteredTime({
  timeChoice,
  pickedDate,
  pickedTime,
}: TillTimeValues): string | null {
  if (timeChoice === DEFAULT_TIME_CHOICE) return null;
  return timeChoice === PICKED_TIME_CHOICE
    ? combineDateAndTime(pickedDate, pickedTime).toISOString()
    : timeChoice;
}
