import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

/** The phone could not read or write its own storage, usually because it is full. */
export class StorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Device storage failed for key=${key}`, { cause });
  }
}

export async function wrapStorageError<Result>(
  key: string,
  accessStorage: () => Promise<Result>,
): Promise<Result> {
  try {
    return await accessStorage();
  } catch (error) {
    throw new StorageError(key, error);
  }
}

/** `email` is percent-encoded, so that one account's prefix cannot match another's keys. */
export function getAccountKey(email: string, name: string): string {
  return `kasklaar:account:${encodeURIComponent(email)}:${name}`;
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
