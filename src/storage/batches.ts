import { splitIntoBatches } from '../lib/arrays/splitIntoBatches';
import type { StorageService } from '../services/services';

/** SQLite binds one variable per key, and allows 999 on Android 11 and older. */
export const MAX_KEYS_PER_CALL = 500;

export type StorageEntry = [key: string, value: string];

/** Returns the value of each key, in order. An absent key gives null. */
export async function readValues(
  storage: StorageService,
  keys: readonly string[],
): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    const valuesByKey = await storage.getMany(batch);
    values.push(...batch.map((key) => valuesByKey[key] ?? null));
  }
  return values;
}

export async function readValue(storage: StorageService, key: string): Promise<string | null> {
  return (await storage.getMany([key]))[key] ?? null;
}

/** Writes `entries` in order. Only the entries of one call are atomic. */
export async function writeEntries(
  storage: StorageService,
  entries: readonly StorageEntry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries, MAX_KEYS_PER_CALL)) {
    await storage.setMany(Object.fromEntries(batch));
  }
}

export async function removeKeys(storage: StorageService, keys: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(batch);
  }
}
