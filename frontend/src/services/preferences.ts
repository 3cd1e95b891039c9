import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { LANGUAGES } from '../domain/language';

const PREFERENCES_STORAGE_KEY = 'kasklaar:preferences';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const preferencesSchema = z.object({
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  appearance: z.enum(APPEARANCES).catch('system'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Resolves to the defaults when the stored value is absent or unreadable. */
export async function loadPreferences(): Promise<Preferences> {
  try {
    const storedValue = await AsyncStorage.getItem(PREFERENCES_STORAGE_KEY);
    return preferencesSchema.parse(JSON.parse(storedValue ?? '{}'));
  } catch {
    return { language: null, appearance: 'system' };
  }
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(PREFERENCES_STORAGE_KEY, JSON.stringify(preferences));
}
