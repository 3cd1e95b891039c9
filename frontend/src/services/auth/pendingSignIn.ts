import AsyncStorage from '@react-native-async-storage/async-storage';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { z } from 'zod';

const STORAGE_KEY = 'kasklaar:pending-sign-in';
const CODE_LIFETIME_MS = minutesToMilliseconds(10);

const pendingSignInSchema = z.object({ email: z.string(), requestedAtMs: z.number() });

/**
 * Android can kill the app while the user reads the code in the mail app.
 * A storage failure is ignored here and below: the user then requests a new code.
 */
export async function savePendingSignIn(email: string): Promise<void> {
  const storedValue = JSON.stringify({ email, requestedAtMs: Date.now() });
  await AsyncStorage.setItem(STORAGE_KEY, storedValue).catch(() => undefined);
}

export async function deletePendingSignIn(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);
}

/** Resolves to the address whose code is still valid, or to null. */
export async function loadPendingEmail(): Promise<string | null> {
  try {
    const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
    const { email, requestedAtMs } = pendingSignInSchema.parse(JSON.parse(storedValue ?? '{}'));
    return Date.now() - requestedAtMs < CODE_LIFETIME_MS ? email : null;
  } catch {
    return null;
  }
}
